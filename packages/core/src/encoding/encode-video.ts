import { createEncodePlan, type EncodePlan } from './encode-plan'
import type { EncodeProgress, EncodeRequest } from './encode-request'
import type { EncodeRun, EncodeServices } from './encode-run'
import { selectVideoEncoder } from './encoder-selection'
import { runConcurrently, throwIfAborted } from './engine-command'
import { throwDiagnosis } from './failure-diagnosis'
import { buildAssFilter } from './filter-escaping'
import { refreshInput } from './input-checks'
import { createProgressTracker } from './progress-tracker'
import { findOutputFault } from './verification'
import { getSoftwareEncoderName } from './video-codec-arguments'
import { openWorkDirectory } from './work-directory'
import { createWorkManifest, getOutputFileName } from './work-manifest'
import { writeAudio } from './write-audio'
import { writeOutput } from './write-output'
import { writePoster, type PosterRequest } from './write-poster'
import { ParameterSetError, writeSegments } from './write-segments'

interface EncodeOptions {
  /** Holds the segments between runs. The encode touches only its `encode` subdirectory. */
  workDirectoryUri: string
  signal: AbortSignal
  onProgress(progress: EncodeProgress): void
  onLogLine(line: string): void
  /** Sees the log of each video command, failed or not. Rejecting discards that segment. */
  inspectLog?: (logLines: string[]) => Promise<void>
  /** A frame to save as a JPEG. If that fails, the file is missing or empty. */
  poster?: PosterRequest
  segmentDurationSeconds?: number
}

interface EncodeResult {
  /** A verified file inside the work directory. */
  outputUri: string
  sizeBytes: number
}

type RunContext = Omit<EncodeRun, 'directory'>

function describeStreams({ output }: EncodePlan, encoderName: string): string {
  const video = output.videoMode === 'copy' ? 'stream copy' : `encoded with ${encoderName}`
  const audio = { copy: 'stream copy', encode: 'encoded with aac', none: 'none' }[output.audioMode]
  return `Video: ${video}. Audio: ${audio}.`
}

async function encodeWith(
  encoderName: string,
  context: RunContext,
  { subtitleTrack }: EncodeRequest,
  { workDirectoryUri, inspectLog, poster }: EncodeOptions,
): Promise<EncodeResult> {
  const { encoder, onLogLine, plan, progress, services } = context
  const manifest = await createWorkManifest(services, plan, encoderName, subtitleTrack)
  const directory = await openWorkDirectory(
    services.fileStore,
    `${workDirectoryUri}/encode`,
    manifest,
  )
  const run = { ...context, directory }
  const outputFileName = getOutputFileName(plan)
  const outputUri = directory.getUri(outputFileName)
  const writeRequestedPoster = async () => poster && writePoster(run, poster)

  // An earlier run can have been stopped while it was saving the finished file.
  if (directory.hasFile(outputFileName) && !(await findOutputFault(encoder, outputUri, plan))) {
    await writeRequestedPoster()
    progress.reportFinished('resumed')
  } else {
    const assFilter = subtitleTrack && (await buildAssFilter(encoder, subtitleTrack))
    await runConcurrently(run.signal, [
      (signal) => writeSegments({ ...run, signal }, { encoderName, assFilter, inspectLog }),
      (signal) => writeAudio({ ...run, signal, encoder: services.createEncoder() }),
    ])
    await runConcurrently(run.signal, [
      (signal) => writeOutput({ ...run, signal }),
      writeRequestedPoster,
    ])
    progress.reportFinished('retained')
  }
  await directory.deleteFilesExcept(outputFileName)
  // Last, so that it is among the lines that a job keeps.
  onLogLine(describeStreams(plan, encoderName))
  return { outputUri, sizeBytes: (await services.fileStore.getInfo(outputUri))?.sizeBytes ?? 0 }
}

async function encodeWithBestEncoder(
  context: RunContext,
  request: EncodeRequest,
  options: EncodeOptions,
): Promise<EncodeResult> {
  const { plan, services } = context
  await services.fileStore.createDirectory(`${options.workDirectoryUri}/encode`)
  const trialUri = `${options.workDirectoryUri}/encode/trial.mp4`
  const encoderName = await selectVideoEncoder(context, services.fileStore, plan, trialUri)
  const softwareName = getSoftwareEncoderName(plan)
  try {
    return await encodeWith(encoderName, context, request, options)
  } catch (error) {
    // A hardware encoder may vary its parameter sets from run to run, which Retry would not cure.
    if (!(error instanceof ParameterSetError) || encoderName === softwareName) throw error
    context.onLogLine(error.message)
    return encodeWith(softwareName, context, request, options)
  }
}

/**
 * Writes the output of a burn or a merge, continuing from the complete segments of an earlier run.
 * Rejects with a `JobError`; after an abort, with a plain `Error` once the engine has stopped.
 */
export async function encodeVideo(
  services: EncodeServices,
  request: EncodeRequest,
  options: EncodeOptions,
): Promise<EncodeResult> {
  const { signal, onLogLine } = options
  const inputs = await Promise.all(request.inputs.map((input) => refreshInput(services, input)))
  const plan = createEncodePlan({ ...request, inputs }, options.segmentDurationSeconds)
  const progress = createProgressTracker(plan, options.onProgress)
  const context = { services, plan, progress, signal, onLogLine, encoder: services.createEncoder() }
  try {
    return await encodeWithBestEncoder(context, request, options)
  } catch (error) {
    throwIfAborted(signal)
    onLogLine(String(error))
    // Segments and the output exist side by side during the mux.
    const copyCount = plan.segments.length > 0 ? 2 : 1
    const requiredBytes = copyCount * (progress.getProjectedSizeBytes() ?? 0)
    return throwDiagnosis(error, { fileStore: services.fileStore, inputs, requiredBytes })
  }
}
