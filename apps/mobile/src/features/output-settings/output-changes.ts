import type { OutputChange, OutputDescription, OutputRequest } from '@subweld/core/encoding'
import { formatFrameRate } from '@subweld/core/formatting'
import type { FrameSize } from '@subweld/core/media'

const UHD_SHORT_SIDE = 2160

const getShortSide = ({ width, height }: FrameSize) => Math.min(width, height)

/** Says in the user's words how the output will differ from the inputs. */
export function describeChange(
  change: OutputChange,
  { inputs }: OutputRequest,
  output: OutputDescription,
): string {
  switch (change) {
    case 'tone_mapped':
      return 'HDR becomes standard colour.'
    case 'downscaled': {
      const sourceSide = Math.max(...inputs.map(getShortSide))
      const outputSide = getShortSide(output)
      if (sourceSide <= outputSide) return 'Some clips are made smaller to fit the frame.'
      return `${sourceSide === UHD_SHORT_SIDE ? '4K' : `${sourceSide}p`} becomes ${outputSide}p.`
    }
    case 'padded':
      return 'Clips of another shape get black bars.'
    case 'deinterlaced':
      return 'Interlaced video is smoothed for modern screens.'
    case 'frame_rate_reduced':
      return `Faster clips become ${formatFrameRate(output.fps)}.`
    case 'downmixed':
      return 'Surround sound becomes stereo.'
    case 'silence_added':
      return 'Clips without sound stay silent.'
  }
}
