import { UserFacingError } from '../errors'
import type { FileStore } from '../services'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { isJobActive } from './job-status'
import { markOutputDeleted } from './job-transitions'
import { deletePartialCopies } from './publish-output'

async function deleteOutputFile(fileStore: FileStore, job: Job): Promise<void> {
  if (!job.outputUri) return
  // A file of another size is one that the user has put in the output's place.
  const info = await fileStore.getInfo(job.outputUri)
  if (info?.sizeBytes !== job.outputBytes) return
  try {
    await fileStore.delete(job.outputUri)
  } catch (cause) {
    throw new UserFacingError(`${job.outputFileName} couldn’t be deleted.`, { cause })
  }
}

/** The caller holds the job's lock. */
export async function deleteJobOutput(context: JobContext, job: Job): Promise<void> {
  await deleteOutputFile(context.services.fileStore, job)
  const changedJob = markOutputDeleted(job)
  await context.repository.saveJob(changedJob)
  context.jobStore.putJobs([changedJob])
  await context.fileCleaner.releaseJobs([job])
}

/** The record goes before the job's own files: launch sweeps files that have no record. */
async function deleteRecord({ services, repository }: JobContext, job: Job): Promise<void> {
  if (job.status !== 'succeeded') await deletePartialCopies(services.fileStore, job)
  await repository.removeUnfinishedMarker(job)
  await repository.removeJob(job)
}

/** The caller holds the job's lock. */
export async function deleteJob(
  context: JobContext,
  job: Job,
  deletesOutput: boolean,
): Promise<void> {
  if (deletesOutput) await deleteOutputFile(context.services.fileStore, job)
  await deleteRecord(context, job)
  context.jobStore.removeJobs([job])
  await context.fileCleaner.releaseJobs([job])
}

export async function deleteFinishedJobs(context: JobContext, jobIds: readonly string[]) {
  const { jobStore, fileCleaner, withJobLock } = context
  const selectedIds = new Set(jobIds)
  const jobs = jobStore.getJobs().filter((job) => selectedIds.has(job.id) && !isJobActive(job))
  // Out of the state first, so that nothing starts to change them.
  jobStore.removeJobs(jobs)
  const results = await Promise.allSettled(
    jobs.map((job) =>
      withJobLock(job.id, async () => {
        // A change that was under way, such as Retry, has put the job back.
        if (!jobStore.findJob(job.id)) await deleteRecord(context, job)
      }),
    ),
  )
  const keptJobs = jobs.filter((_job, index) => results[index]?.status === 'rejected')
  if (keptJobs.length > 0) jobStore.putJobs(keptJobs)
  await fileCleaner.releaseJobs(jobs)
  if (keptJobs.length > 0) throw new UserFacingError('Some jobs couldn’t be cleared.')
}
