import { UserFacingError } from '../errors'
import type { MediaInput } from '../media'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { deleteUnneededJobFiles, getJobUris, getStagedOutputUri } from './job-files'
import type { SubtitleRequest } from './job-request'
import { isJobRetryable } from './job-status'
import { writeJobSubtitle } from './job-subtitle'

/** Replaces a failed or cancelled job with the result of `edit`. */
async function editJob(
  { services, repository, jobStore, withJobLock }: JobContext,
  jobId: string,
  edit: (job: Job) => Promise<Job>,
): Promise<void> {
  function getEditableJob(): Job {
    const job = jobStore.findJob(jobId)
    if (!job || !isJobRetryable(job)) throw new UserFacingError('This job can’t be changed now.')
    return job
  }

  // Refuses at once, without waiting for the lock that a run holds.
  getEditableJob()
  await withJobLock(jobId, async () => {
    const job = await edit(getEditableJob())
    await services.fileStore.delete(getStagedOutputUri(job))
    await repository.saveJob(job)
    jobStore.putJobs([job])
    await deleteUnneededJobFiles(services.fileStore, job)
  })
}

export async function replaceInput(
  context: JobContext,
  jobId: string,
  inputId: string,
  replacement: MediaInput,
): Promise<void> {
  const previousInputs = context.jobStore.findJob(jobId)?.inputs ?? []
  await editJob(context, jobId, async (job) => {
    const inputs = job.inputs.map((input) =>
      input.id === inputId ? { ...replacement, order: input.order } : input,
    )
    const missingInputId = job.missingInputId === inputId ? null : job.missingInputId
    return { ...job, inputs, missingInputId }
  })
  await context.fileCleaner.releaseInputs(previousInputs)
}

export function replaceSubtitle(
  context: JobContext,
  jobId: string,
  request: SubtitleRequest,
): Promise<void> {
  return editJob(context, jobId, async (job) => {
    const subtitle = await writeJobSubtitle(context.services, job, request)
    await context.services.fileStore.delete(getJobUris(jobId).workDirectoryUri)
    return { ...job, subtitle, style: request.style }
  })
}
