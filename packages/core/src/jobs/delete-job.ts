import { UserFacingError } from '../errors'
import type { FileStore } from '../services'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { getJobUris } from './job-files'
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
  await context.fileCleaner.releaseUris([job.outputDirectory?.uri])
}

/** The caller holds the job's lock. The record goes first: launch sweeps files that have none. */
export async function deleteJob(
  { services, repository, jobStore, fileCleaner }: JobContext,
  job: Job,
  deletesOutput: boolean,
): Promise<void> {
  if (deletesOutput) await deleteOutputFile(services.fileStore, job)
  if (job.status !== 'succeeded') await deletePartialCopies(services.fileStore, job)
  await repository.removeUnfinishedMarker(job)
  await repository.removeJob(job)
  jobStore.removeJob(job.id)
  await fileCleaner.releaseInputs(job.inputs)
  await fileCleaner.releaseUris([getJobUris(job.id).directoryUri, job.outputDirectory?.uri])
}
