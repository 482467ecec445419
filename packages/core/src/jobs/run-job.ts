import { extractFrame, JobError, MISSING_INPUT_MESSAGE, type encodeVideo } from '../encoding'
import { probeVideo } from '../media'
import { findSubtitleFailure } from '../subtitle-rendering'
import type { Job } from './job'
import { getJobUris, getStagedOutputUri } from './job-files'
import type { JobLog } from './job-log'
import type { JobServices } from './job-services'
import type { JobOutput } from './job-transitions'
import type { ProgressTracker } from './progress-tracker'
import { publishOutput } from './publish-output'
import { checkFreeSpace, diagnoseFullDisk } from './storage-space'

const POSTER_SHORT_SIDE = 720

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
  throw new JobError('media', MISSING_INPUT_MESSAGE, { missingInputId: missingInput.id })
}

/** libass reports most failures in the log while FFmpeg still exits 0. */
async function checkSubtitleLog(services: JobServices, { subtitle }: Job, logLines: string[]) {
  const subtitleProblem =
    subtitle && (await findSubtitleFailure(services, subtitle.track, logLines))
  if (!subtitleProblem) return
  const message = `Line ${subtitleProblem.lineNumber} of ${subtitle.name} couldn’t be burned in.`
  throw new JobError('subtitle', message, { subtitleProblem })
}

/** Encodes the job, moves the verified output out of the work directory, and returns its size. */
async function stageOutput(services: JobServices, run: Run): Promise<number> {
  const { job, signal, log, progressTracker, segmentDurationSeconds } = run
  const request = { ...job, subtitleTrack: job.subtitle?.track ?? null }
  const { outputUri, sizeBytes } = await run
    .encodeVideo(services, request, {
      workDirectoryUri: getJobUris(job.id).workDirectoryUri,
      signal,
      segmentDurationSeconds,
      onProgress: progressTracker.reportEncoding,
      onLogLine: log.append,
      async inspectLog(logLines) {
        await log.save()
        await checkSubtitleLog(services, job, [...logLines])
      },
    })
    .catch(async (error: unknown) => {
      const { projectedSizeBytes } = progressTracker.getProgress()
      throw (await diagnoseFullDisk(services.fileStore, job, error, projectedSizeBytes)) ?? error
    })
  await services.fileStore.move(outputUri, getStagedOutputUri(job))
  return sizeBytes
}

/** Returns null where there is no poster. A merge needs none: it starts with its first clip. */
async function createPoster(services: JobServices, { job, log }: Run, sizeBytes: number) {
  if (!job.subtitle) return null
  const { posterUri } = getJobUris(job.id)
  try {
    const file = { uri: getStagedOutputUri(job), name: job.name, sizeBytes }
    await extractFrame(services, await probeVideo(services, file), {
      timeMs: job.subtitle.posterTimeMs,
      outputUri: posterUri,
      maxShortSide: POSTER_SHORT_SIDE,
    })
    return posterUri
  } catch (error) {
    log.append(`Cannot extract the poster frame. ${String(error)}`)
    return null
  }
}

/** Takes a running job from its inputs to a published output. */
export async function runJob(services: JobServices, run: Run): Promise<JobOutput> {
  const { fileStore } = services
  const { job, signal, log, progressTracker } = run

  // A run that was interrupted while it saved has left its verified output.
  let sizeBytes = (await fileStore.getInfo(getStagedOutputUri(job)))?.sizeBytes
  if (sizeBytes === undefined) {
    await checkInputsExist(services, job)
    await checkFreeSpace(fileStore, job)
    sizeBytes = await stageOutput(services, run)
  }

  progressTracker.reportSaving()
  // Frees the segments' space for the copy.
  await fileStore.delete(getJobUris(job.id).workDirectoryUri)
  const posterUri = await createPoster(services, run, sizeBytes)
  await log.save()
  if (signal.aborted) throw new Error('The run was aborted before its output was published.')
  return publishOutput(fileStore, job, { sizeBytes, posterUri }, { signal, onLogLine: log.append })
}
