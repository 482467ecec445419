import { JobError, MISSING_INPUT_MESSAGE, type encodeVideo } from '../encoding'
import { findSubtitleFailure } from '../subtitle-rendering'
import type { Job } from './job'
import { getJobUris } from './job-files'
import type { JobLog } from './job-log'
import type { JobServices } from './job-services'
import type { JobOutput } from './job-transitions'
import type { ProgressTracker } from './progress-tracker'
import { publishOutput } from './publish-output'
import { findStorageShortage } from './storage-space'

export interface PipelineOptions {
  encodeVideo: typeof encodeVideo
  segmentDurationSeconds?: number
}

interface Run extends PipelineOptions {
  job: Job
  signal: AbortSignal
  log: JobLog
  progressTracker: ProgressTracker
}

async function checkInputsExist({ fileStore }: JobServices, { inputs }: Job): Promise<void> {
  const infos = await Promise.all(inputs.map(({ uri }) => fileStore.getInfo(uri)))
  const missingInput = inputs[infos.indexOf(null)]
  if (!missingInput) return
  throw new JobError('media', MISSING_INPUT_MESSAGE, { faultyInputId: missingInput.id })
}

/** libass reports most failures in the log while FFmpeg still exits 0. */
async function checkSubtitleLog(services: JobServices, { subtitle }: Job, logLines: string[]) {
  const subtitleProblem =
    subtitle && (await findSubtitleFailure(services, subtitle.track, logLines))
  if (!subtitleProblem) return
  const message = `Line ${subtitleProblem.lineNumber} of ${subtitle.name} couldn’t be burned in.`
  throw new JobError('subtitle', message, { subtitleProblem })
}

function encodeJob(services: JobServices, run: Run) {
  const { job, signal, log, progressTracker, segmentDurationSeconds } = run
  const request = { ...job, subtitleTrack: job.subtitle?.track ?? null }
  const { workDirectoryUri, posterUri } = getJobUris(job.id)
  return run.encodeVideo(services, request, {
    workDirectoryUri,
    // A merge needs no poster: it starts with its first clip.
    poster: job.subtitle ? { timeMs: job.subtitle.posterTimeMs, uri: posterUri } : undefined,
    signal,
    segmentDurationSeconds,
    onProgress: progressTracker.reportEncoding,
    onLogLine: log.append,
    async inspectLog(logLines) {
      // Saved after each segment, so that a killed process leaves a log.
      await log.save()
      await checkSubtitleLog(services, job, logLines)
    },
  })
}

async function findPosterUri({ fileStore }: JobServices, job: Job): Promise<string | null> {
  const { posterUri } = getJobUris(job.id)
  return (await fileStore.getInfo(posterUri))?.sizeBytes ? posterUri : null
}

/**
 * Takes a running job from its inputs to a published output. The pipeline deletes its segments and
 * keeps the verified output, which a later run reuses if this one is stopped while it saves.
 */
export async function runJob(services: JobServices, run: Run): Promise<JobOutput> {
  const { fileStore } = services
  const { job, signal, log, progressTracker } = run
  await checkInputsExist(services, job)
  const storageError = await findStorageShortage(fileStore, job)
  if (storageError) throw storageError

  const { outputUri: uri, sizeBytes } = await encodeJob(services, run)
  progressTracker.reportSaving()
  const posterUri = await findPosterUri(services, job)
  await log.save()
  if (signal.aborted) throw new Error('The run was aborted before its output was published.')
  const stagedOutput = { uri, sizeBytes, posterUri }
  return publishOutput(fileStore, job, stagedOutput, { signal, onLogLine: log.append })
}
