import type { Job } from './job'
import type { JobContext } from './job-context'
import { deleteUnneededJobFiles } from './job-files'
import { markOutputDeleted } from './job-transitions'

/**
 * Stores a job that has ended, then deletes its unneeded files. Never rejects: if a step fails, as
 * on a full disk, the marker stays and the next launch finishes the job from its files.
 */
export async function storeFinishedJob(
  { services, repository }: JobContext,
  job: Job,
): Promise<void> {
  try {
    await repository.saveJob(job)
    await deleteUnneededJobFiles(services.fileStore, job)
    await repository.removeUnfinishedMarker(job)
  } catch {
    // Cancel must free the disk even when the disk is too full to record it.
    if (job.status !== 'cancelled') return
    await deleteUnneededJobFiles(services.fileStore, job).catch(() => {})
  }
}

/**
 * An older job whose output the user removed must not play or delete a new file of the same name.
 * Never rejects.
 */
export async function detachOlderOutputs(
  { repository, jobStore, withJobLock }: JobContext,
  { id, outputUri }: Job,
): Promise<void> {
  async function detachOutput(jobId: string) {
    const job = jobStore.findJob(jobId)
    if (!job) return
    const detachedJob = markOutputDeleted(job)
    jobStore.putJobs([detachedJob])
    await repository.saveJob(detachedJob)
  }

  if (!outputUri) return
  const olderJobs = jobStore.getJobs().filter((job) => job.id !== id && job.outputUri === outputUri)
  await Promise.allSettled(olderJobs.map((job) => withJobLock(job.id, () => detachOutput(job.id))))
}
