import { z } from 'zod'

export const frameRateSchema = z.object({
  numerator: z.int().positive(),
  denominator: z.int().positive(),
})
export type FrameRate = z.infer<typeof frameRateSchema>

const INTEGER_RATES = [10, 12, 15, 20, 24, 25, 30, 48, 50, 60, 90, 100, 120, 240]
const NTSC_RATES = [24, 30, 60, 120]
const STANDARD_RATES: FrameRate[] = [
  ...INTEGER_RATES.map((rate) => ({ numerator: rate, denominator: 1 })),
  ...NTSC_RATES.map((rate) => ({ numerator: rate * 1000, denominator: 1001 })),
]
const SNAP_TOLERANCE = 0.02
const MIN_FPS = 1
const MAX_FPS = 240
/** For a stream of one frame, which has no rate to measure. */
const DEFAULT_FPS = 30

export function getFps({ numerator, denominator }: FrameRate): number {
  return numerator / denominator
}

/** Averages the intervals near the median, which ignores pauses and cancels timestamp rounding. */
function measureFps(frameTimesSeconds: readonly number[]): number {
  const times = [...new Set(frameTimesSeconds)].sort((a, b) => a - b)
  const intervals = times.slice(1).map((time, index) => time - (times[index] ?? time))
  const median = intervals.sort((a, b) => a - b)[Math.floor(intervals.length / 2)]
  if (median === undefined) return 0
  const typicalIntervals = intervals.filter((interval) => Math.abs(interval / median - 1) < 0.4)
  return typicalIntervals.length / typicalIntervals.reduce((sum, interval) => sum + interval)
}

function findStandardRate(fps: number, tolerance: number): FrameRate | undefined {
  const getDistance = (rate: FrameRate) => Math.abs(fps / getFps(rate) - 1)
  return STANDARD_RATES.filter((rate) => getDistance(rate) <= tolerance).sort(
    (a, b) => getDistance(a) - getDistance(b),
  )[0]
}

interface FrameRateEvidence {
  /** Presentation times of a sample of the frames, in any order. */
  frameTimesSeconds: readonly number[]
  /** The frame count over the duration, or 0. Pauses lower it. */
  averageFps: number
  /** ffprobe's `r_frame_rate`, or 0. One short interval can raise it to 240. */
  baseFps: number
}

/** Returns the rate at which a video was recorded, snapped to a standard rate when near one. */
export function getNominalFrameRate(evidence: FrameRateEvidence): FrameRate {
  const { frameTimesSeconds, averageFps, baseFps } = evidence
  // A screen recording can be still throughout the sample, so the average is a lower bound.
  const measuredFps = Math.max(measureFps(frameTimesSeconds), averageFps) || DEFAULT_FPS
  const fps = Math.min(MAX_FPS, Math.max(MIN_FPS, measuredFps))
  // A short sample cannot tell 29.97 from 30, but the base rate can.
  const isBaseRatePlausible = Math.abs(baseFps / fps - 1) <= SNAP_TOLERANCE
  return (
    findStandardRate(isBaseRatePlausible ? baseFps : fps, SNAP_TOLERANCE) ?? {
      numerator: Math.round(fps * 100),
      denominator: 100,
    }
  )
}
