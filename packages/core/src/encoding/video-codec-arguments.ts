import type { EncodePlan } from './encode-plan'

/** A CRF at or below this asks for quality over speed. */
const MAX_HIGH_QUALITY_CRF = 20

/** docs/performance.md has the measurements behind these. */
const X264_FAST_PARAMETERS = [
  // Keeps the parameter sets independent of a segment's content.
  'stitchable=1',
  // The macroblock tree saves over a third of the bits. A shorter lookahead blurs static detail.
  'mbtree=1:rc-lookahead=8',
  // These searches cost more time than the bits that they save are worth.
  'bframes=0:weightp=0:partitions=i8x8',
  // These cost no time, and win back the quality.
  'aq-mode=2:aq-strength=0.8:qcomp=0.55:deblock=1,1',
].join(':')
export const X264_FAST_ARGUMENTS = ['-preset', 'superfast', '-x264-params', X264_FAST_PARAMETERS]
const X264_HIGH_QUALITY_ARGUMENTS = ['-preset', 'fast', '-x264-params', 'stitchable=1']

/** At CRF 23, 1080p at 30 fps gets 6.2 Mbit/s, a little below what phones record HEVC at. */
const HARDWARE_BITS_PER_PIXEL_AT_CRF_23 = 0.1
/** In x264 and x265, the bit rate halves every 6 CRF steps. */
const CRF_STEPS_PER_HALVING = 6
const HARDWARE_KEYFRAME_INTERVAL_SECONDS = 2

export function getSoftwareEncoderName({ settings }: EncodePlan): string {
  return settings.videoCodec === 'hevc' ? 'libx265' : 'libx264'
}

/** Neither MediaCodec nor VideoToolbox offers constant quality on every phone. */
function getHardwareBitRate({ output, settings }: EncodePlan): number {
  const qualityFactor = 2 ** ((23 - settings.crf) / CRF_STEPS_PER_HALVING)
  // Frames that are closer in time differ less, so twice the rate needs less than twice the bits.
  const effectiveFps = 30 * Math.sqrt(output.fps / 30)
  const pixelsPerSecond = output.width * output.height * effectiveFps
  return Math.round(pixelsPerSecond * HARDWARE_BITS_PER_PIXEL_AT_CRF_23 * qualityFactor)
}

/** Builds every argument that is specific to the video encoder. */
export function buildVideoCodecArguments(plan: EncodePlan, encoderName: string): string[] {
  const { crf } = plan.settings
  const isHighQuality = crf <= MAX_HIGH_QUALITY_CRF
  switch (encoderName) {
    case 'libx264':
      return [
        ...['-c:v', encoderName, '-crf', `${crf}`],
        ...(isHighQuality ? X264_HIGH_QUALITY_ARGUMENTS : X264_FAST_ARGUMENTS),
      ]
    case 'libx265':
      return [
        ...['-c:v', encoderName, '-crf', `${crf}`, '-tag:v', 'hvc1'],
        ...['-preset', isHighQuality ? 'fast' : 'superfast'],
        // The info message lists per-run settings, and is part of the parameter sets.
        ...['-x265-params', 'info=0:log-level=warning'],
      ]
    default:
      return [
        ...['-c:v', encoderName, '-b:v', `${getHardwareBitRate(plan)}`, '-tag:v', 'hvc1'],
        ...['-g', `${Math.round(plan.output.fps * HARDWARE_KEYFRAME_INTERVAL_SECONDS)}`],
        ...['-pix_fmt', 'nv12'],
      ]
  }
}
