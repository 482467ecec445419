import type { FrameRate } from '../media/frame-rate'
import { INPUT_WHITELIST_ARGUMENTS } from '../media/input-whitelist'
import type { EncodePlan, Segment } from './encode-plan'
import { buildDeinterlaceFilters, buildPictureFilters } from './picture-filters'
import type { ToneMapping } from './tone-mapping'
import { buildVideoCodecArguments } from './video-codec-arguments'

/** In an open group of pictures, frames just after a seek point refer to frames before it. */
const SEEK_MARGIN_SECONDS = 1
const REMUX_TIMESCALE = 90_000

interface SegmentOptions {
  encoderName: string
  inputPath: string
  /** Null for an SDR input. */
  toneMapping: ToneMapping | null
  assFilter: string | null
}

function formatFrameRate({ numerator, denominator }: FrameRate): string {
  return `${numerator}/${denominator}`
}

/** Returns a timescale in which a frame lasts a whole number of ticks. */
function getTimescale({ numerator, denominator }: FrameRate): number {
  return numerator * Math.ceil(1000 / denominator)
}

function buildSeekArguments({ output }: EncodePlan, { input, firstFrameIndex }: Segment): string[] {
  const offsetSeconds = firstFrameIndex / output.fps - SEEK_MARGIN_SECONDS
  if (offsetSeconds <= 0) return []
  const seekSeconds = input.video.startSeconds + offsetSeconds
  // An accurate seek would drop the frame that a variable-rate video still shows at that time.
  return ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', seekSeconds.toFixed(6)]
}

/**
 * Frames are numbered from the start of the clip wherever decoding begins, so the segments hold
 * exactly the frames of a single run.
 */
function buildFilters(plan: EncodePlan, segment: Segment, options: SegmentOptions): string[] {
  const { input, firstFrameIndex } = segment
  const endFrameIndex = firstFrameIndex + (segment.frameCount ?? 0)
  return [
    `setpts=PTS-round(${input.video.startSeconds.toFixed(6)}/TB)`,
    ...buildDeinterlaceFilters(input),
    `fps=${formatFrameRate(plan.output.frameRate)}`,
    // The last frame is held while the sound continues.
    'tpad=stop=-1:stop_mode=clone',
    `trim=start_pts=${firstFrameIndex}:end_pts=${endFrameIndex}`,
    ...buildPictureFilters(input, plan.output, options.toneMapping),
    ...(options.assFilter ? [options.assFilter] : []),
    `setpts=PTS-${firstFrameIndex}`,
  ]
}

/** Builds the options that make segments of different inputs share their parameter sets. */
function buildEncodeArguments(plan: EncodePlan, encoderName: string): string[] {
  const { frameRate } = plan.output
  return [
    ...buildVideoCodecArguments(plan, encoderName),
    ...['-chroma_sample_location', 'left', '-r', formatFrameRate(frameRate)],
    ...['-video_track_timescale', `${getTimescale(frameRate)}`],
  ]
}

/** Builds the command that writes `segment`, without its output path. */
export function buildSegmentArguments(
  plan: EncodePlan,
  segment: Segment,
  options: SegmentOptions,
): string[] {
  const inputArguments = [
    ...[...INPUT_WHITELIST_ARGUMENTS, '-i', options.inputPath],
    ...['-map', `0:${segment.input.video.streamIndex}`],
  ]
  if (plan.output.videoMode === 'copy') {
    return [...inputArguments, '-c:v', 'copy', '-video_track_timescale', `${REMUX_TIMESCALE}`]
  }
  return [
    ...['-copyts', ...buildSeekArguments(plan, segment), ...inputArguments],
    ...['-vf', buildFilters(plan, segment, options).join(',')],
    // Fills in for a late first frame, and for the frame that is lost when FFmpeg rebuilds the
    // filters at a change of size. The fps filter's start_time would start over at that point.
    ...['-fps_mode', 'cfr'],
    // Timestamps that overlap at a change of size would otherwise add a frame.
    ...['-frames:v', `${segment.frameCount}`],
    ...buildEncodeArguments(plan, options.encoderName),
  ]
}

/** Builds a command that encodes `frameCount` generated frames as it would a segment. */
export function buildTrialArguments(
  plan: EncodePlan,
  encoderName: string,
  frameCount: number,
): string[] {
  const { width, height, frameRate } = plan.output
  return [
    ...['-filter_complex', `color=gray:size=${width}x${height}:rate=${formatFrameRate(frameRate)}`],
    ...['-frames:v', `${frameCount}`],
    ...buildEncodeArguments(plan, encoderName),
  ]
}
