import pLimit from 'p-limit'
import { TEMPORARY_DIRECTORY_URI } from '../files'
import type { VideoStream } from '../media/media-input'
import type { Encoder, Services } from '../services'

type HdrTransfer = NonNullable<VideoStream['hdrTransfer']>
type Rgb = readonly [number, number, number]

const LUT_SIZE = 33
/** The luminance of HDR reference white (ITU-R BT.2408). Linear light below is relative to it. */
const REFERENCE_WHITE_NITS = 203
/** The nominal peak of HLG, and the usual mastering peak of PQ. */
const PEAK_NITS = 1000
const HLG_SYSTEM_GAMMA = 1.2
const PQ_FULL_SCALE_NITS = 10_000
const DISPLAY_GAMMA = 2.4
/** Light up to this level is kept as it is, and everything brighter is compressed. */
const KNEE = 0.25

/** The inverse OETF of ITU-R BT.2100: scene light from 0 to 1. */
function decodeHlg(signal: number): number {
  if (signal <= 0.5) return signal ** 2 / 3
  return (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12
}

/** The EOTF of SMPTE ST 2084: display light from 0 to 1. */
function decodePq(signal: number): number {
  const power = signal ** (1 / 78.84375)
  return (Math.max(0, power - 0.8359375) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578)
}

function scaleRgb([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor]
}

function convertToDisplayLight(decoded: Rgb, transfer: HdrTransfer): Rgb {
  if (transfer === 'pq') return scaleRgb(decoded, PQ_FULL_SCALE_NITS / REFERENCE_WHITE_NITS)
  const luminance = 0.2627 * decoded[0] + 0.678 * decoded[1] + 0.0593 * decoded[2]
  const gain = luminance ** (HLG_SYSTEM_GAMMA - 1)
  return scaleRgb(decoded, (gain * PEAK_NITS) / REFERENCE_WHITE_NITS)
}

function convertBt2020ToBt709([red, green, blue]: Rgb): Rgb {
  return [
    Math.max(0, 1.6605 * red - 0.5876 * green - 0.0728 * blue),
    Math.max(0, -0.1246 * red + 1.1329 * green - 0.0083 * blue),
    Math.max(0, -0.0182 * red - 0.1006 * green + 1.1187 * blue),
  ]
}

/** A Reinhard curve that leaves the knee at slope 1 and reaches SDR white at `PEAK_NITS`. */
function compressLight(light: number): number {
  if (light <= KNEE) return light
  const excess = (light - KNEE) / (1 - KNEE)
  const peakExcess = (PEAK_NITS / REFERENCE_WHITE_NITS - KNEE) / (1 - KNEE)
  const compressed = (excess * (1 + excess / peakExcess ** 2)) / (1 + excess)
  return Math.min(1, KNEE + (1 - KNEE) * compressed)
}

/**
 * Compressing all channels by one factor keeps the hue, but makes a sunlit color darker than the
 * grey beside it. Compressing each channel keeps its brightness, but bleaches skin and sky. The
 * mean of the two looks natural.
 */
function compressHighlights(light: Rgb): number[] {
  const peak = Math.max(...light)
  const sharedFactor = peak > KNEE ? compressLight(peak) / peak : 1
  return light.map((channel) => (channel * sharedFactor + compressLight(channel)) / 2)
}

/** Builds a `.cube` table from BT.2020 HDR signal values to BT.709 SDR signal values. */
export function buildToneMappingLut(transfer: HdrTransfer): string {
  const decode = transfer === 'hlg' ? decodeHlg : decodePq
  const levels = Array.from({ length: LUT_SIZE }, (_, index) => decode(index / (LUT_SIZE - 1)))
  const lines = [`LUT_3D_SIZE ${LUT_SIZE}`]
  for (const blue of levels) {
    for (const green of levels) {
      for (const red of levels) {
        const light = convertBt2020ToBt709(convertToDisplayLight([red, green, blue], transfer))
        const signal = compressHighlights(light).map((value) => value ** (1 / DISPLAY_GAMMA))
        lines.push(signal.map((value) => value.toFixed(4)).join(' '))
      }
    }
  }
  return `${lines.join('\n')}\n`
}

/** Clips that are picked together would each build the table, and replace one that is in use. */
const limitLutWrites = pLimit(1)

/** Returns the engine path of the table for `video`, written on first use; null for SDR video. */
export async function prepareToneMappingLut(
  { fileStore }: Pick<Services, 'fileStore'>,
  encoder: Encoder,
  { hdrTransfer }: VideoStream,
): Promise<string | null> {
  if (!hdrTransfer) return null
  const lutUri = `${TEMPORARY_DIRECTORY_URI}/${hdrTransfer}-to-bt709.cube`
  await limitLutWrites(async () => {
    if (await fileStore.getInfo(lutUri)) return
    // A failed write must not leave half a table under the final name.
    await fileStore.write(`${lutUri}.partial`, buildToneMappingLut(hdrTransfer))
    await fileStore.move(`${lutUri}.partial`, lutUri)
  })
  return encoder.resolvePath(lutUri)
}
