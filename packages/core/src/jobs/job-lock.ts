export type JobLock = <Result>(jobId: string, task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs the tasks of one job one after another, in call order. */
export function createJobLock(): JobLock {
  const lastTasks = new Map<string, Promise<unknown>>()
  return (jobId, task) => {
    const result = (lastTasks.get(jobId) ?? Promise.resolve()).then(task)
    lastTasks.set(jobId, Promise.allSettled([result]))
    return result
  }
}
