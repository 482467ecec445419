import pLimit from 'p-limit'

export type JobLock = <Result>(jobId: string, task: () => Promise<Result>) => Promise<Result>

/** Returns a function that runs the tasks of one job one after another, in call order. */
export function createJobLock(): JobLock {
  const limitsByJobId = new Map<string, ReturnType<typeof pLimit>>()
  return (jobId, task) => {
    const limit = limitsByJobId.get(jobId) ?? pLimit(1)
    limitsByJobId.set(jobId, limit)
    return limit(task)
  }
}
