import { UserFacingError } from '../errors'
import { selectAudioTrack, type MediaInput } from '../media'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { deleteUnneededJobFiles, getJobUris } from './job-files'
import type { SubtitleRequest } from './job-request'
import { isJobRetryable } from './job-status'
import { rebuildJobSubtitle, writeJobSubtitle } from './job-subtitle'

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
    await repository.saveJob(job)
    jobStore.putJobs([job])
    await deleteUnneededJobFiles(services.fileStore, job)
  })
}

function isSameVideo(first: MediaInput, second: MediaInput): boolean {
  const keys = ['sizeBytes', 'durationMs', 'width', 'height'] as const
  return keys.every((key) => first[key] === second[key])
}

export async function replaceInput(
  context: JobContext,
  jobId: string,
  inputId: string,
  replacement: MediaInput,
): Promise<void> {
  const previousInputs = context.jobStore.findJob(jobId)?.inputs ?? []
  await editJob(context, jobId, async (job) => {
    const previous = job.inputs.find(({ id }) => id === inputId)
    if (!previous) throw new Error(`Job ${jobId} has no input with id "${inputId}".`)
    const isSame = isSameVideo(previous, replacement)
    // The same video, found in a new location, keeps the audio track that the user chose.
    const input = isSame ? selectAudioTrack(replacement, previous.audioStreamIndex) : replacement
    const editedJob = {
      ...job,
      inputs: job.inputs.map((old) => (old === previous ? { ...input, order: old.order } : old)),
      faultyInputId: job.faultyInputId === inputId ? null : job.faultyInputId,
    }
    if (isSame || !job.subtitle) return editedJob
    const fonts = context.getImportedFonts()
    const subtitle = await rebuildJobSubtitle(context.services, editedJob, job.subtitle, fonts)
    return { ...editedJob, subtitle, progress: 0 }
  }).finally(() => context.fileCleaner.releaseInputs([...previousInputs, replacement]))
}

export function replaceSubtitle(
  context: JobContext,
  jobId: string,
  request: SubtitleRequest,
): Promise<void> {
  return editJob(context, jobId, async (job) => {
    const subtitle = await writeJobSubtitle(context.services, job, request)
    await context.services.fileStore.delete(getJobUris(jobId).workDirectoryUri)
    return { ...job, subtitle, style: request.style, progress: 0 }
  })
}
