import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import { isSeekable, selectAudioTrack, type MediaInput } from '../media/media-input'
import { probeVideo } from '../media/probe-video'
import type { FileInfo, FileStore, Services } from '../services'
import { runCommand, type CommandContext } from './engine-command'
import { JobError, MISSING_INPUT_MESSAGE } from './job-error'

const MAX_UNPLANNED_MS = 1000

async function getInputInfo(fileStore: FileStore, input: MediaInput): Promise<FileInfo> {
  const info = await fileStore.getInfo(input.uri)
  if (!info) throw new JobError('media', MISSING_INPUT_MESSAGE, { faultyInputId: input.id })
  return info
}

/** Returns `input`, or a new probe of it if the file was rewritten since it was picked. */
export async function refreshInput(
  services: Pick<Services, 'createEncoder' | 'createId' | 'fileStore'>,
  input: MediaInput,
): Promise<MediaInput> {
  const { sizeBytes, modifiedAtMs } = await getInputInfo(services.fileStore, input)
  if (sizeBytes === input.sizeBytes && modifiedAtMs === input.modifiedAtMs) return input

  const probedInput = await probeVideo(services, input).catch((error: unknown) => {
    if (!(error instanceof JobError)) throw error
    throw new JobError('media', `“${input.name}” has changed. ${error.message}`, { cause: error })
  })
  const withChosenTrack = selectAudioTrack(probedInput, input.audioStreamIndex)
  const hasChosenTrack = withChosenTrack.audioStreamIndex !== null
  return { ...(hasChosenTrack ? withChosenTrack : probedInput), id: input.id }
}

/** Throws a media error if an input was deleted or replaced while the job ran. */
export async function assertInputsUnchanged(
  fileStore: FileStore,
  inputs: readonly MediaInput[],
): Promise<void> {
  for (const input of inputs) {
    // A cloud provider can renew the modification time on a read, so only the size is compared.
    if ((await getInputInfo(fileStore, input)).sizeBytes !== input.sizeBytes) {
      throw new JobError('media', `“${input.name}” changed while it was being read. Tap Retry.`)
    }
  }
}

/** Reads every video packet of `input` without decoding it. */
export async function scanVideoPackets(
  context: CommandContext,
  input: MediaInput,
): Promise<{ durationMs: number; logLines: readonly string[] }> {
  const args = [
    ...[...INPUT_WHITELIST_ARGUMENTS, '-i', await context.encoder.resolvePath(input.uri)],
    ...['-map', `0:${input.video.streamIndex}`, '-c', 'copy'],
  ]
  let durationMs = 0
  const { logLines } = await runCommand(context, args, null, ({ processedMs }) => {
    durationMs = processedMs
  })
  return { durationMs, logLines }
}

/**
 * Throws a media error if an MPEG stream is longer than its two ends imply. That happens when its
 * clock restarts part-way, and the encode would then leave footage out.
 */
export async function assertContinuousTimestamps(
  context: CommandContext,
  input: MediaInput,
): Promise<void> {
  if (isSeekable(input)) return
  // Without -copyts, FFmpeg closes each jump, so its progress reaches the true length.
  const { durationMs } = await scanVideoPackets(context, input)
  if (durationMs > input.video.durationMs + MAX_UNPLANNED_MS) {
    throw new JobError(
      'media',
      `“${input.name}” holds several recordings whose times overlap. Convert it to MP4 first.`,
    )
  }
}
