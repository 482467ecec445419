import type { BackgroundExecution, BackgroundTaskStatus } from '@subweld/core/services'
import { AppState } from 'react-native'
import type { EncodingTaskModule } from '../../modules/media-encoder'

type TaskArguments = Parameters<EncodingTaskModule['update']>

function getTaskArguments({ title, progress }: BackgroundTaskStatus): TaskArguments {
  // iOS ends a task whose progress seems stuck, so it gets finer steps than the text shows.
  const permille = Math.floor(progress * 1000)
  return [title, `${Math.floor(permille / 10)}% done`, permille]
}

/** Uses no timer, since Android stops them when the app leaves the screen. */
export function createBackgroundExecution(task: EncodingTaskModule): BackgroundExecution {
  /** Null while the queue has no work. */
  let taskArguments: TaskArguments | null = null
  let isTaskActive = false
  let lastTransition: Promise<unknown> = Promise.resolve()

  /** Android's service starts asynchronously, and a stop must not overtake that. */
  function enqueueTransition<T>(transition: () => Promise<T>): Promise<T> {
    const result = lastTransition.then(transition)
    lastTransition = result.catch(() => {})
    return result
  }

  async function startTask(): Promise<boolean> {
    if (!taskArguments) return false
    // The OS refuses while the app is not visible. The job then runs for as long as it is allowed.
    const canContinue = await task.start(...taskArguments).catch(() => null)
    isTaskActive = canContinue !== null
    return canContinue ?? false
  }

  task.addListener('onExpiration', () => {
    isTaskActive = false
  })
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void enqueueTransition(async () => isTaskActive || startTask())
  })

  return {
    async start(status) {
      taskArguments = getTaskArguments(status)
      return { canContinueInBackground: await enqueueTransition(startTask) }
    },

    update(status) {
      const nextArguments = getTaskArguments(status)
      if (!taskArguments || nextArguments.join() === taskArguments.join()) return
      taskArguments = nextArguments
      // The next update replaces a lost one.
      task.update(...nextArguments).catch(() => {})
    },

    stop() {
      taskArguments = null
      return enqueueTransition(async () => {
        // Work that arrived meanwhile keeps the task, which could not restart in the background.
        if (taskArguments) return
        isTaskActive = false
        await task.stop()
      })
    },

    addExpirationListener(listener) {
      const subscription = task.addListener('onExpiration', (event) => listener(event.expiration))
      return () => subscription.remove()
    },
  }
}
