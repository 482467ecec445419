import { capFrameSize, type FrameSize } from '../media/frame-size'
import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import { isSeekable, type MediaInput } from '../media/media-input'
import type { Encoder, Services } from '../services'
import { JobError } from './job-error'
import { buildDeinterlaceFilters, buildPictureFilters } from './picture-filters'
import { prepareToneMapping } from './tone-mapping'

export type FrameServices = Pick<
  Services,
  'createEncoder' | 'createId' | 'fileStore' | 'frameExtractor'
>

interface FrameOptions {
  timeMs: number
  /** The app URI of the JPEG to write. */
  outputUri: string
  maxShortSide: number
  /** Lets the caller cancel the extraction. */
  encoder?: Encoder
}

/** A video that cannot be sought gives its frame at this time instead of a later one. */
const MAX_UNSOUGHT_TIME_MS = 5000

/** JPEG is always full-range BT.601. */
export const JPEG_FILTERS = ['scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc']

export async function writeJpeg(encoder: Encoder, sourceArguments: string[], outputUri: string) {
  const { status } = await encoder.run([
    ...['-hide_banner', '-y', ...sourceArguments],
    ...['-frames:v', '1', '-pix_fmt', 'yuvj420p', '-q:v', '3', '-f', 'mjpeg'],
    await encoder.resolvePath(outputUri),
  ])
  if (status === 'cancelled') throw new Error('Frame extraction was cancelled.')
}

async function extractWithSystem(
  { fileStore, frameExtractor }: FrameServices,
  input: MediaInput,
  { timeMs, outputUri, encoder }: Required<FrameOptions>,
  { width, height }: FrameSize,
): Promise<void> {
  const fullSizeUri = `${outputUri}.full.jpg`
  try {
    await frameExtractor.extractFrame(input.uri, timeMs, fullSizeUri)
  } catch {
    // The OS reads fewer formats than the engine, which is tried next.
    return
  }
  try {
    const source = ['-f', 'jpeg_pipe', '-i', await encoder.resolvePath(fullSizeUri)]
    await writeJpeg(encoder, [...source, '-vf', `scale=${width}:${height},setsar=1`], outputUri)
  } finally {
    await fileStore.delete(fullSizeUri)
  }
}

async function extractWithEngine(
  services: FrameServices,
  input: MediaInput,
  { timeMs, outputUri, encoder }: Required<FrameOptions>,
  frameSize: FrameSize,
): Promise<void> {
  const toneMapping = await prepareToneMapping(services, encoder, input.video)
  const filters = [
    ...buildDeinterlaceFilters(input),
    ...buildPictureFilters(input, frameSize, toneMapping),
    ...JPEG_FILTERS,
  ]
  const open = [...INPUT_WHITELIST_ARGUMENTS, '-i', await encoder.resolvePath(input.uri)]
  const sourceArguments = [
    // After the input, -ss decodes from the start instead of seeking.
    ...(isSeekable(input)
      ? ['-ss', `${timeMs}ms`, ...open]
      : [...open, '-ss', `${Math.min(timeMs, MAX_UNSOUGHT_TIME_MS)}ms`]),
    ...['-map', `0:${input.video.streamIndex}`, '-vf', filters.join(',')],
  ]
  await writeJpeg(encoder, sourceArguments, outputUri)
}

/** Writes the frame at `timeMs` as an upright SDR JPEG with square pixels. */
export async function extractFrame(
  services: FrameServices,
  input: MediaInput,
  { encoder = services.createEncoder(), ...frameOptions }: FrameOptions,
): Promise<void> {
  const { fileStore } = services
  const { outputUri, maxShortSide } = frameOptions
  const lastFrameMs = Math.max(0, input.video.durationMs - 2000 / input.fps)
  const timeMs = Math.floor(Math.min(frameOptions.timeMs, lastFrameMs))
  const options = { ...frameOptions, timeMs, encoder }
  const frameSize = capFrameSize(input, maxShortSide)

  const attempts = [
    // The OS decodes in hardware, but its tone mapping would not match the output's.
    ...(input.video.hdrTransfer
      ? []
      : [() => extractWithSystem(services, input, options, frameSize)]),
    () => extractWithEngine(services, input, options, frameSize),
    // A video that holds its last frame may have no frame after timeMs.
    () => extractWithEngine(services, input, { ...options, timeMs: 0 }, frameSize),
  ]
  await fileStore.createDirectory(outputUri.slice(0, outputUri.lastIndexOf('/')))
  await fileStore.delete(outputUri)
  for (const attempt of attempts) {
    await attempt()
    // FFmpeg exits with 0 and leaves an empty file when it finds no frame.
    if ((await fileStore.getInfo(outputUri))?.sizeBytes) return
  }
  await fileStore.delete(outputUri)
  throw new JobError('media', 'No picture could be read from this video.')
}
