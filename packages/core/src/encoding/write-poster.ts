import { capFrameSize } from '../media/frame-size'
import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import type { EncodeRun } from './encode-run'
import { JPEG_FILTERS, writeJpeg } from './extract-frame'
import { getOutputFileName } from './work-manifest'

const POSTER_SHORT_SIDE = 720

export interface PosterRequest {
  /** Position in the output. */
  timeMs: number
  uri: string
}

/** Returns the segment that holds `timeMs`, or the output once the segments have been deleted. */
function findPosterSource({ directory, plan }: EncodeRun, timeMs: number) {
  const segment = plan.segments.filter(({ startSeconds }) => startSeconds * 1000 <= timeMs).at(-1)
  if (segment && directory.hasFile(segment.fileName)) return segment
  const endSeconds = plan.output.durationMs / 1000
  return { fileName: getOutputFileName(plan), startSeconds: 0, endSeconds }
}

/**
 * Writes a frame of the encoded video as a JPEG. It reads a segment, so it can run during the mux.
 * Never rejects: a failure is logged.
 */
export async function writePoster(run: EncodeRun, { timeMs, uri }: PosterRequest): Promise<void> {
  const { directory, plan, services } = run
  const encoder = services.createEncoder()
  const { fileName, startSeconds, endSeconds } = findPosterSource(run, timeMs)
  const lastFrameSeconds = endSeconds - 1 / plan.output.fps
  const seekSeconds = Math.min(timeMs / 1000, lastFrameSeconds) - startSeconds
  const { width, height } = capFrameSize(plan.output, POSTER_SHORT_SIDE)
  try {
    const sourceArguments = [
      ...['-ss', `${Math.max(0, Math.floor(seekSeconds * 1000))}ms`, ...INPUT_WHITELIST_ARGUMENTS],
      ...['-i', await encoder.resolvePath(directory.getUri(fileName))],
      ...['-vf', [`scale=${width}:${height}`, ...JPEG_FILTERS].join(',')],
    ]
    await writeJpeg(encoder, sourceArguments, uri)
  } catch (error) {
    run.onLogLine(`Cannot extract the poster frame. ${String(error)}`)
  }
}
