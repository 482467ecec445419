import { expect } from 'vitest'
import {
  analyzeAudio,
  analyzeVideo,
  findColor,
  getColorDistance,
  getPixel,
  probeFile,
  readFrame,
  type Rgb,
} from './media-analysis'

const RED: Rgb = [200, 40, 40]
const GREEN: Rgb = [40, 180, 60]
const DURATION_TOLERANCE_SECONDS = 0.2
const SYNC_TOLERANCE_SECONDS = 1 / 30

export const SDR_FORMAT = {
  pix_fmt: 'yuv420p',
  color_range: 'tv',
  color_space: 'bt709',
  color_transfer: 'bt709',
  color_primaries: 'bt709',
  sample_aspect_ratio: '1:1',
}

export function expectWithin(actual: number, expected: number, tolerance: number, label: string) {
  expect(
    Math.abs(actual - expected),
    `${label}: ${actual}, expected ${expected}`,
  ).toBeLessThanOrEqual(tolerance)
}

interface Timeline {
  durationSeconds: number
  flashTimes: number[]
  /** The flashes that have a beep. Default: all. */
  beepTimes?: number[]
}

/** Asserts the duration, a clean decode, and that each 1000 Hz beep is in sync with its flash. */
export async function expectTimeline(filePath: string, expected: Timeline) {
  const { flashTimes, beepTimes = flashTimes } = expected
  const [file, video, audio] = await Promise.all([
    probeFile(filePath),
    analyzeVideo(filePath),
    analyzeAudio(filePath),
  ])
  expect(video.errorText + audio.errorText).toBe('')
  for (const [label, { durationSeconds }] of Object.entries({ file, audio })) {
    expectWithin(durationSeconds, expected.durationSeconds, DURATION_TOLERANCE_SECONDS, label)
  }
  expect(video.flashTimes).toHaveLength(flashTimes.length)
  flashTimes.forEach((time, index) => expectWithin(video.flashTimes[index], time, 0.1, 'flash'))
  expect(audio.beeps).toHaveLength(beepTimes.length)
  audio.beeps.forEach((beep, index) => {
    const flashTime = video.flashTimes[flashTimes.indexOf(beepTimes[index])]
    expectWithin(beep.timeSeconds, flashTime, SYNC_TOLERANCE_SECONDS, 'beep')
    expectWithin(beep.frequency, 1000, 25, 'frequency')
  })
}

/**
 * Asserts that the fixture's picture at `timeSeconds` has the right color, is upright and
 * undistorted, and is centred at `pictureSize` (by default, the whole frame).
 */
export async function expectPicture(
  filePath: string,
  timeSeconds: number,
  pictureSize?: { width: number; height: number },
) {
  const frame = await readFrame(filePath, timeSeconds)
  const { width, height } = pictureSize ?? frame
  const shortSide = Math.min(width, height)
  const tolerance = Math.max(4, shortSide / 60)
  const corner = findColor(frame, RED)
  const square = findColor(frame, GREEN)
  expectWithin(corner.left, (frame.width - width) / 2, tolerance, 'left edge')
  expectWithin(corner.top, (frame.height - height) / 2, tolerance, 'top edge')
  expectWithin(square.width, shortSide / 3, tolerance, 'square width')
  expectWithin(square.height, shortSide / 3, tolerance, 'square height')
  const center = getPixel(frame, frame.width / 2, frame.height / 2)
  expect(getColorDistance(center, GREEN), `center is ${center}`).toBeLessThanOrEqual(12)
}
