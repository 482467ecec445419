import type { BackgroundExecution, BackgroundTaskStatus } from '../services'

/** Holds one background task across consecutive jobs. */
export function createBackgroundSession(
  backgroundExecution: BackgroundExecution,
  onCapabilityChange: (canContinueInBackground: boolean) => void,
) {
  let isStarted = false

  function update(status: BackgroundTaskStatus) {
    if (isStarted) backgroundExecution.update(status)
  }

  return {
    update,

    /** Starts the task, or retitles the one that is running. */
    async start(title: string): Promise<void> {
      const status = { title, progress: 0 }
      if (isStarted) return update(status)
      isStarted = true
      const { canContinueInBackground } = await backgroundExecution.start(status)
      onCapabilityChange(canContinueInBackground)
    },

    async stop(): Promise<void> {
      if (!isStarted) return
      isStarted = false
      // The OS may have ended the task already.
      await backgroundExecution.stop().catch(() => {})
    },
  }
}
