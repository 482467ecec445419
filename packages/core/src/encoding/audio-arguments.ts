import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import { getSelectedAudioTrack } from '../media/media-input'
import type { EncodePlan, PlannedClip } from './encode-plan'

export const ENCODED_SAMPLE_RATE = 48_000

/** Builds a filter chain that yields exactly the samples of the clip's time in the output. */
function buildClipChain({ input, startSeconds, endSeconds }: PlannedClip, inputIndex: number) {
  const track = getSelectedAudioTrack(input)
  const sampleCount =
    Math.round(endSeconds * ENCODED_SAMPLE_RATE) - Math.round(startSeconds * ENCODED_SAMPLE_RATE)
  const sourceFilters = track
    ? [
        `[${inputIndex}:${track.streamIndex}]asetpts=PTS-round(${input.video.startSeconds.toFixed(6)}/TB)`,
        // Turns gaps in the timestamps into silence, since players decode packets back to back.
        'aresample=async=1:min_hard_comp=0.02:first_pts=0',
        // The resampler's own upmix is 3 dB quieter than a player's.
        ...(track.channelCount === 1 ? ['pan=stereo|c0=c0|c1=c0'] : []),
        `aresample=${ENCODED_SAMPLE_RATE}`,
      ]
    : [`anullsrc=sample_rate=${ENCODED_SAMPLE_RATE}:channel_layout=stereo`]
  return [
    ...sourceFilters,
    `aformat=sample_fmts=fltp:sample_rates=${ENCODED_SAMPLE_RATE}:channel_layouts=stereo`,
    'apad',
    `atrim=end_sample=${sampleCount}`,
    'asetpts=N/SR/TB',
  ].join(',')
}

/**
 * Builds the command that encodes the whole output's sound as one AAC track, without its output
 * path. `inputPaths` has one path for each clip.
 */
export function buildAudioArguments(plan: EncodePlan, inputPaths: readonly string[]): string[] {
  const labels = plan.clips.map((_, index) => `[clip${index}]`)
  const graph = [
    ...plan.clips.map((clip, index) => `${buildClipChain(clip, index)}${labels[index]}`),
    `${labels.join('')}concat=n=${labels.length}:v=0:a=1[sound]`,
  ]
  return [
    '-copyts',
    ...inputPaths.flatMap((path) => [...INPUT_WHITELIST_ARGUMENTS, '-vn', '-i', path]),
    ...['-filter_complex', graph.join(';'), '-map', '[sound]'],
    // FFmpeg documents the fast coder as better and much faster above 64 kbps.
    ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', `${plan.settings.audioKbps}k`],
  ]
}
