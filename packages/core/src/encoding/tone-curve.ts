import type { VideoStream } from '../media/media-input'

export type HdrTransfer = NonNullable<VideoStream['hdrTransfer']>
export type Rgb = readonly [number, number, number]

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

function mapRgb(color: Rgb, convert: (channel: number) => number): Rgb {
  return [convert(color[0]), convert(color[1]), convert(color[2])]
}

function decodeDisplayLight(signal: Rgb, transfer: HdrTransfer): Rgb {
  if (transfer === 'pq') {
    return mapRgb(signal, (value) => (decodePq(value) * PQ_FULL_SCALE_NITS) / REFERENCE_WHITE_NITS)
  }
  const sceneLight = mapRgb(signal, decodeHlg)
  const gain = getBt2020Luma(sceneLight) ** (HLG_SYSTEM_GAMMA - 1)
  return mapRgb(sceneLight, (light) => (light * gain * PEAK_NITS) / REFERENCE_WHITE_NITS)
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
function encodeSdrChannel(light: number, sharedFactor: number): number {
  return ((light * sharedFactor + compressLight(light)) / 2) ** (1 / DISPLAY_GAMMA)
}

/** Returns the luma, or for linear light the luminance, of a BT.2020 color. */
export function getBt2020Luma(color: Rgb): number {
  return 0.2627 * color[0] + 0.678 * color[1] + 0.0593 * color[2]
}

/** Maps BT.2020 HDR signal values to BT.709 SDR signal values. Both run from 0 to 1. */
export function toneMapColor(signal: Rgb, transfer: HdrTransfer): Rgb {
  const light = convertBt2020ToBt709(decodeDisplayLight(signal, transfer))
  const peak = Math.max(light[0], light[1], light[2])
  const sharedFactor = peak > KNEE ? compressLight(peak) / peak : 1
  return mapRgb(light, (channel) => encodeSdrChannel(channel, sharedFactor))
}
