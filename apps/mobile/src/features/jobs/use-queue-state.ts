import type { Job, RunProgress } from '@subweld/core/jobs'
import { useStore } from 'zustand'
import { useStores } from '@/stores/stores-context'

/** Null unless this job is running, so that a progress update renders no other job. */
export function useRunProgress(jobId: string): RunProgress | null {
  return useStore(useStores().jobQueue.store, ({ runProgress }) =>
    runProgress?.jobId === jobId ? runProgress : null,
  )
}

/** Returns the number of queued jobs that start before `job`; 0 when it is not queued. */
export function useQueueIndex(job: Job): number {
  return useStore(useStores().jobQueue.store, ({ jobs }) =>
    job.status === 'queued'
      ? jobs.filter((other) => other.status === 'queued' && other.queuedAt < job.queuedAt).length
      : 0,
  )
}
