import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import { getSelectedAudioTrack } from '../media/media-input'
import { buildAacJoinFilter } from './audio-copy'
import type { EncodePlan } from './encode-plan'

export interface ConcatEntry {
  path: string
  /** The file's timestamp that is placed at `startSeconds`; 0 for the start of the file. */
  inpointSeconds: number
  /** Position in the output. */
  startSeconds: number
  endSeconds: number
}

function quoteConcatPath(path: string): string {
  // The list format has no escape for a line break, which would start another directive.
  if (/[\r\n]/.test(path)) {
    throw new Error(`A concat path must not hold a line break, received ${JSON.stringify(path)}.`)
  }
  return `'${path.replaceAll("'", "'\\''")}'`
}

/** Builds the concat demuxer's list. Explicit durations keep each file at its planned time. */
export function buildConcatList(entries: readonly ConcatEntry[]): string {
  const toMicroseconds = (seconds: number) => Math.round(seconds * 1e6)
  const lines = entries.flatMap(({ path, inpointSeconds, startSeconds, endSeconds }) => [
    `file ${quoteConcatPath(path)}`,
    ...(inpointSeconds === 0 ? [] : [`inpoint ${toMicroseconds(inpointSeconds)}us`]),
    `duration ${toMicroseconds(endSeconds) - toMicroseconds(startSeconds)}us`,
  ])
  return `${lines.join('\n')}\n`
}

function buildAudioMapArguments({ clips, output, segments }: EncodePlan): string[] {
  if (output.audioMode === 'none') return []
  const track = clips[0] && getSelectedAudioTrack(clips[0].input)
  if (output.audioMode === 'encode' || !track?.aacPackets) return ['-map', '1:0']
  if (segments.length > 0) return ['-map', `1:${track.streamIndex}`]
  return [
    ...['-map', `0:${track.streamIndex}`],
    ...['-bsf:a', buildAacJoinFilter(track.aacPackets.firstSampleIndex)],
  ]
}

/**
 * Builds the command that copies the listed video and the sound into the output container,
 * without its output path. `audioPath` is null when the sound, if any, is in the listed files.
 */
export function buildMuxArguments(
  plan: EncodePlan,
  listPath: string,
  audioPath: string | null,
): string[] {
  const { clips, output, segments, settings } = plan
  const videoStreamIndex = segments.length > 0 ? 0 : clips[0]?.input.video.streamIndex
  const isMatroska = settings.container === 'mkv'
  return [
    // Without -auto_convert 0, the demuxer rewrites H.264 with in-band parameter sets.
    ...['-copyts', '-f', 'concat', '-safe', '0', '-auto_convert', '0'],
    ...['-format_whitelist', 'concat,mov', '-i', listPath],
    ...(audioPath ? [...INPUT_WHITELIST_ARGUMENTS, '-vn', '-i', audioPath] : []),
    ...['-map', `0:${videoStreamIndex}`, ...buildAudioMapArguments(plan), '-c', 'copy'],
    // Apple's players refuse the default tag, hev1.
    ...(output.videoCodec === 'hevc' && !isMatroska ? ['-tag:v', 'hvc1'] : []),
    ...(isMatroska ? [] : ['-movflags', '+faststart']),
  ]
}
