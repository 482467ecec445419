import { fitFrameSize, isSameFrameSize, type FrameSize } from '../media/frame-size'
import type { MediaInput } from '../media/media-input'
import { buildToneMappingGraph, type ToneMapping } from './tone-mapping'

const BT709_TAGS = 'range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'
/** The names that the `colorspace` filter has for the matrices of `scale`. */
const COLOR_SPACE_NAMES = { bt601: 'smpte170m', bt709: 'bt709', bt2020: 'bt2020nc' }

/** A deinterlacer needs a frame's neighbours, so it comes before any filter that drops frames. */
export function buildDeinterlaceFilters({ video }: MediaInput): string[] {
  return video.isInterlaced ? ['bwdif=mode=send_frame'] : []
}

function buildScaleFilter({ video }: MediaInput, { width, height }: FrameSize): string {
  const range = video.isFullRange ? 'pc' : 'tv'
  return `scale=${width}:${height}:in_color_matrix=${video.colorMatrix}:in_range=${range}`
}

function buildHdrFilters(input: MediaInput, size: FrameSize, toneMapping: ToneMapping): string[] {
  return [
    // Scaling comes first, because tone mapping costs the same for every pixel.
    `${buildScaleFilter(input, size)}:out_color_matrix=bt2020:out_range=tv`,
    'format=yuv420p10le',
    buildToneMappingGraph(toneMapping, size),
  ]
}

/** Returns no filter for a picture that already has the output's size and format. */
function buildSdrFilters(input: MediaInput, size: FrameSize): string[] {
  const { colorMatrix, hasSquarePixels, isFullRange, pixelFormat } = input.video
  const filters: string[] = []
  const needsScale =
    !hasSquarePixels || !isSameFrameSize(input, size) || !/^yuvj?420p$/.test(pixelFormat)
  if (needsScale) {
    const output = `out_color_matrix=${colorMatrix}:out_range=tv`
    filters.push(`${buildScaleFilter(input, size)}:${output}`, 'format=yuv420p')
  }
  const range = isFullRange && !needsScale ? 'pc' : 'tv'
  if (colorMatrix !== 'bt709' || range === 'pc') {
    // `scale` changes the matrix by way of RGB, which takes 7 times as long.
    const source = `iall=bt709:ispace=${COLOR_SPACE_NAMES[colorMatrix]}:irange=${range}`
    filters.push(`colorspace=${source}:all=bt709:range=tv:format=yuv420p`)
  }
  return filters
}

/**
 * Builds the filters that turn any decoded frame of `input` into 8-bit 4:2:0 BT.709 with square
 * pixels, fitted and centred in `frameSize`. FFmpeg itself rotates and crops before them.
 */
export function buildPictureFilters(
  input: MediaInput,
  frameSize: FrameSize,
  toneMapping: ToneMapping | null,
): string[] {
  const pictureSize = fitFrameSize(input, frameSize)
  const hasBars = !isSameFrameSize(pictureSize, frameSize)
  return [
    ...(toneMapping
      ? buildHdrFilters(input, pictureSize, toneMapping)
      : buildSdrFilters(input, pictureSize)),
    'format=yuv420p',
    'setsar=1',
    `setparams=${BT709_TAGS}:field_mode=prog`,
    // The encoder would write leftover HDR metadata into the SDR stream.
    'sidedata=mode=delete',
    ...(hasBars ? [`pad=${frameSize.width}:${frameSize.height}:-1:-1`] : []),
  ]
}
