import { fitFrameSize, isSameFrameSize, type FrameSize } from '../media/frame-size'
import type { MediaInput } from '../media/media-input'
import { escapeFilterValue } from './filter-escaping'

const BT709_TAGS = 'range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'
const TO_BT709 = 'out_color_matrix=bt709:out_range=tv'

/** A deinterlacer needs a frame's neighbours, so it comes before any filter that drops frames. */
export function buildDeinterlaceFilters({ video }: MediaInput): string[] {
  return video.isInterlaced ? ['bwdif=mode=send_frame'] : []
}

function buildConversionFilters(input: MediaInput, size: FrameSize, lutPath: string | null) {
  const { colorMatrix, hasSquarePixels, isFullRange, pixelFormat } = input.video
  const range = isFullRange ? 'pc' : 'tv'
  const scale = `scale=${size.width}:${size.height}:in_color_matrix=${colorMatrix}:in_range=${range}`
  if (lutPath) {
    // Scaling comes first, because the table costs the same for every pixel.
    return [
      scale,
      'format=gbrp16le',
      `lut3d=file=${escapeFilterValue(lutPath)}`,
      `scale=${TO_BT709}`,
    ]
  }
  const hasOutputFormat = pixelFormat === 'yuv420p' && colorMatrix === 'bt709' && !isFullRange
  const hasOutputSize = hasSquarePixels && isSameFrameSize(input, size)
  return hasOutputFormat && hasOutputSize ? [] : [`${scale}:${TO_BT709}`]
}

/**
 * Builds the filters that turn any decoded frame of `input` into 8-bit 4:2:0 BT.709 with square
 * pixels, fitted and centred in `frameSize`. FFmpeg itself rotates and crops before them.
 * `lutPath` is the tone-mapping table of an HDR input.
 */
export function buildPictureFilters(
  input: MediaInput,
  frameSize: FrameSize,
  lutPath: string | null,
): string[] {
  const pictureSize = fitFrameSize(input, frameSize)
  const hasBars = !isSameFrameSize(pictureSize, frameSize)
  return [
    ...buildConversionFilters(input, pictureSize, lutPath),
    'format=yuv420p',
    'setsar=1',
    `setparams=${BT709_TAGS}:field_mode=prog`,
    // The encoder would write leftover HDR metadata into the SDR stream.
    'sidedata=mode=delete',
    ...(hasBars ? [`pad=${frameSize.width}:${frameSize.height}:-1:-1`] : []),
  ]
}
