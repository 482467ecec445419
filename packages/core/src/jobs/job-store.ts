import { createStore } from 'zustand/vanilla'
import type { Job } from './job'
import type { JobQueueState } from './job-queue-types'

export type JobStore = ReturnType<typeof createJobStore>

function compareNewestFirst(first: Job, second: Job): number {
  // ISO dates in UTC sort as text.
  return Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt)
}

/** The queue's state in memory. */
export function createJobStore() {
  const store = createStore<JobQueueState>(() => ({
    jobs: [],
    loadStatus: 'loading',
    unreadableRecordCount: 0,
    runProgress: null,
    canContinueInBackground: true,
  }))
  const getJobs = () => store.getState().jobs

  return {
    store,
    getJobs,
    findJob: (jobId: string) => getJobs().find(({ id }) => id === jobId),

    /** Adds or replaces `jobs`, in one update with `otherState`. */
    putJobs(jobs: readonly Job[], otherState: Partial<JobQueueState> = {}) {
      const jobsById = new Map([...getJobs(), ...jobs].map((job) => [job.id, job]))
      store.setState({ ...otherState, jobs: [...jobsById.values()].sort(compareNewestFirst) })
    },

    removeJobs(jobs: readonly Job[]) {
      const removedIds = new Set(jobs.map(({ id }) => id))
      store.setState({ jobs: getJobs().filter(({ id }) => !removedIds.has(id)) })
    },

    /** Oldest `queuedAt` first. */
    listQueuedJobs(): Job[] {
      return getJobs()
        .filter(({ status }) => status === 'queued')
        .sort((first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt))
    },
  }
}
