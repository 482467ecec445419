import pLimit from 'p-limit'
import { TEMPORARY_DIRECTORY_URI } from '../files'
import type { FrameSize } from '../media/frame-size'
import type { VideoStream } from '../media/media-input'
import type { Encoder, Services } from '../services'
import { escapeFilterValue } from './filter-escaping'
import { getBt2020Luma, toneMapColor, type HdrTransfer, type Rgb } from './tone-curve'

/*
 * A 3D table costs more for each pixel than any other step of an HDR encode, so it is applied at
 * the resolution of 4:2:0 chroma, a quarter of the pixels. It yields the output's chroma, and an
 * offset that corrects the luma of colored pixels. Luma keeps its full resolution: it passes through
 * a 1D curve that is exact for greys, and then the offset is added.
 */

const LUT_SIZE = 33
/** The luma curve is piecewise linear. Its knots lie on the grid of the table. */
const CURVE_INTERVAL_COUNT = 16
/** The shares of all code values that limited-range luma and chroma span. */
const LUMA_RANGE = 219 / 256
const CHROMA_RANGE = 224 / 256

export interface ToneMapping {
  transfer: HdrTransfer
  /** The engine path of the table. */
  lutPath: string
}

/** Returns the SDR luma of each knot of the luma curve. */
function sampleLumaCurve(transfer: HdrTransfer): number[] {
  return Array.from({ length: CURVE_INTERVAL_COUNT + 1 }, (_, index) => {
    const level = index / CURVE_INTERVAL_COUNT
    return toneMapColor([level, level, level], transfer)[1]
  })
}

function interpolateCurve(knots: readonly number[], luma: number): number {
  const position = luma * CURVE_INTERVAL_COUNT
  const lower = knots[Math.floor(position)] ?? 1
  const upper = knots[Math.ceil(position)] ?? 1
  return lower + (upper - lower) * (position % 1)
}

/** Builds `interpolateCurve` as an expression for `lutyuv`: a sum of one ramp for each interval. */
function buildCurveExpression(knots: readonly number[]): string {
  const ramps = knots.slice(1).map((knot, index) => {
    const rise = knot - (knots[index] ?? 0)
    return `${rise.toFixed(4)}*clip(ld(0)-${index},0,1)`
  })
  const position = `${CURVE_INTERVAL_COUNT}*(val-minval)/(maxval-minval)`
  return `st(0,${position});minval+round((maxval-minval)*(${ramps.join('+')}))`
}

/** The columns of a row are red, green and blue, which `gbrp` stores in the planes of V, Y and U. */
function formatLutRow(signal: Rgb, transfer: HdrTransfer, knots: readonly number[]): string {
  const sdr = toneMapColor(signal, transfer)
  const luma = 0.2126 * sdr[0] + 0.7152 * sdr[1] + 0.0722 * sdr[2]
  const lumaOffset = 0.5 + LUMA_RANGE * (luma - interpolateCurve(knots, getBt2020Luma(signal)))
  const blueChroma = 0.5 + (CHROMA_RANGE * (sdr[2] - luma)) / 1.8556
  const redChroma = 0.5 + (CHROMA_RANGE * (sdr[0] - luma)) / 1.5748
  return `${redChroma.toFixed(4)} ${lumaOffset.toFixed(4)} ${blueChroma.toFixed(4)}`
}

/** Builds a `.cube` table from BT.2020 HDR signal values to BT.709 chroma and the luma offset. */
function buildToneMappingLut(transfer: HdrTransfer): string {
  const knots = sampleLumaCurve(transfer)
  const levels = Array.from({ length: LUT_SIZE }, (_, index) => index / (LUT_SIZE - 1))
  const lines = [`LUT_3D_SIZE ${LUT_SIZE}`]
  for (const blue of levels) {
    for (const green of levels) {
      for (const red of levels) lines.push(formatLutRow([red, green, blue], transfer, knots))
    }
  }
  return `${lines.join('\n')}\n`
}

/** Builds a graph with one input and one output, from HDR to SDR `yuv420p10le` in limited range. */
export function buildToneMappingGraph(
  { transfer, lutPath }: ToneMapping,
  { width, height }: FrameSize,
): string {
  const source = 'flags=bilinear:in_color_matrix=bt2020:in_range=tv'
  const correctionFilters = [
    `scale=${width / 2}:${height / 2}:${source}`,
    'format=gbrp16le',
    `lut3d=file=${escapeFilterValue(lutPath)}`,
    // Relabels the three planes as YUV without converting them.
    'mergeplanes=format=yuv444p16le:map1p=1:map2p=2',
    // One matrix on both sides keeps the values as they are.
    `scale=${width}:${height}:${source}:out_color_matrix=bt2020:out_range=tv`,
    'format=yuv420p10le',
  ]
  return [
    'split[color][detail]',
    `[color]${correctionFilters.join(',')}[correction]`,
    `[detail]lutyuv=y='${buildCurveExpression(sampleLumaCurve(transfer))}'[luma]`,
    // Adds the offset, less its midpoint, to the luma. The chroma is that of the first input.
    '[correction][luma]blend=c0_mode=grainmerge',
  ].join(';')
}

/** Clips that are picked together would each build the table, and replace one that is in use. */
const limitLutWrites = pLimit(1)

/** Writes the table for `video` on first use. Resolves to null for SDR video. */
export async function prepareToneMapping(
  { fileStore }: Pick<Services, 'fileStore'>,
  encoder: Encoder,
  { hdrTransfer }: VideoStream,
): Promise<ToneMapping | null> {
  if (!hdrTransfer) return null
  const lutUri = `${TEMPORARY_DIRECTORY_URI}/${hdrTransfer}-to-bt709.cube`
  await limitLutWrites(async () => {
    if (await fileStore.getInfo(lutUri)) return
    // A failed write must not leave half a table under the final name.
    await fileStore.write(`${lutUri}.partial`, buildToneMappingLut(hdrTransfer))
    await fileStore.move(`${lutUri}.partial`, lutUri)
  })
  return { transfer: hdrTransfer, lutPath: await encoder.resolvePath(lutUri) }
}
