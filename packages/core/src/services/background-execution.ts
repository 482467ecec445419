export interface BackgroundTaskStatus {
  title: string
  /** From 0 to 1. */
  progress: number
}

/**
 * `suspending`: iOS is about to freeze the process, and the job continues when the user returns.
 * `stopped`: the OS ended the task, and the job must stop now.
 */
export type BackgroundExpiration = 'suspending' | 'stopped'

/** Keeps the process running while the queue has work. */
export interface BackgroundExecution {
  /**
   * Resolves to whether the OS lets the work run to its end while the app is not visible. Never
   * rejects: a refused task resolves to false.
   */
  start(status: BackgroundTaskStatus): Promise<{ canContinueInBackground: boolean }>
  update(status: BackgroundTaskStatus): void
  stop(): Promise<void>
  /** Returns a function that removes the listener. */
  addExpirationListener(listener: (expiration: BackgroundExpiration) => void): () => void
}
