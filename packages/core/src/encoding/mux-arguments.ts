import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import { getSelectedAudioTrack, SAMPLES_PER_AAC_PACKET } from '../media/media-input'
import { ENCODED_SAMPLE_RATE } from './audio-arguments'
import { buildAacJoinFilter } from './audio-copy'
import { getPlannedFrameCount, getPlannedVideoEndSeconds, type EncodePlan } from './encode-plan'

/** Upper bounds on what the sample tables and the rest of an MP4 index take. */
const INDEX_BYTES_PER_FRAME = 56
const INDEX_BYTES_PER_AUDIO_PACKET = 32
const INDEX_BASE_BYTES = 32_000
const MAX_RESERVED_FRACTION = 0.01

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
 * In variable-rate video with B-frames, the length of a pause is stored on a later frame. The muxer
 * would end the track where that frame seems to end, so no packet may outlast the planned end.
 */
function buildVideoEndArguments(plan: EncodePlan): string[] {
  if (plan.output.videoMode !== 'copy') return []
  const endSeconds = getPlannedVideoEndSeconds(plan).toFixed(3)
  const duration = `min(DURATION\\,max(1\\,${endSeconds}/TB-PTS))`
  return ['-bsf:v', `setts=pts=PTS:dts=DTS:duration='${duration}'`]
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
  return [
    // Without -auto_convert 0, the demuxer rewrites H.264 with in-band parameter sets.
    ...['-copyts', '-f', 'concat', '-safe', '0', '-auto_convert', '0'],
    ...['-format_whitelist', 'concat,mov', '-i', listPath],
    ...(audioPath ? [...INPUT_WHITELIST_ARGUMENTS, '-vn', '-i', audioPath] : []),
    ...['-map', `0:${videoStreamIndex}`, ...buildAudioMapArguments(plan), '-c', 'copy'],
    ...buildVideoEndArguments(plan),
    // Apple's players refuse the default tag, hev1.
    ...(output.videoCodec === 'hevc' && settings.container !== 'mkv' ? ['-tag:v', 'hvc1'] : []),
  ]
}

/**
 * Builds the options that put an MP4 or MOV index before the media data, so that a shared video
 * can play while it downloads. Reserving its space saves writing the whole file a second time.
 */
export function buildIndexArguments(plan: EncodePlan, projectedSizeBytes: number): string[] {
  const { clips, output, settings } = plan
  if (settings.container === 'mkv') return []
  const sampleRates = clips.map(({ input }) => getSelectedAudioTrack(input)?.sampleRate ?? 0)
  const sampleCount = (Math.max(ENCODED_SAMPLE_RATE, ...sampleRates) * output.durationMs) / 1000
  const reservedBytes =
    INDEX_BASE_BYTES +
    INDEX_BYTES_PER_FRAME * (getPlannedFrameCount(plan) ?? Infinity) +
    INDEX_BYTES_PER_AUDIO_PACKET * Math.ceil(sampleCount / SAMPLES_PER_AAC_PACKET)
  return reservedBytes <= MAX_RESERVED_FRACTION * projectedSizeBytes
    ? ['-moov_size', `${reservedBytes}`]
    : ['-movflags', '+faststart']
}
