import type { BackgroundExecution, BackgroundTaskStatus } from '../services'

/** Holds one background task across consecutive jobs. */
export function createBackgroundSession(
  backgroundExecution: BackgroundExecution,
  onCapabilityChange: (canContinueInBackground: boolean) => void,
) {
  let isStarted = false

  function updateTask(status: BackgroundTaskStatus) {
    if (isStarted) backgroundExecution.update(status)
  }

  return {
    updateTask,

    /** Starts the task, or retitles the one that is running. */
    async startTask(title: string): Promise<void> {
      const status = { title, progress: 0 }
      if (isStarted) return updateTask(status)
      isStarted = true
      const { canContinueInBackground } = await backgroundExecution.start(status)
      onCapabilityChange(canContinueInBackground)
    },

    async stopTask(): Promise<void> {
      if (!isStarted) return
      isStarted = false
      // The OS may have ended the task already.
      await backgroundExecution.stop().catch(() => {})
    },
  }
}
