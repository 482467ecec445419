import type { Job } from './job'
import type { JobContext } from './job-context'
import { deleteUnneededJobFiles } from './job-files'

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
