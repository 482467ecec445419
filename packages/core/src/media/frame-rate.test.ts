import { expect, test } from 'vitest'
import { getFps, getNominalFrameRate } from './frame-rate'

function createTimes(fps: number, count = 60) {
  return Array.from({ length: count }, (_, index) => index / fps)
}

function getNominalFps(frameTimesSeconds: number[], { averageFps = 0, baseFps = 0 } = {}) {
  return getFps(getNominalFrameRate({ frameTimesSeconds, averageFps, baseFps }))
}

test.each([
  [30.01, 30],
  [24.9, 25],
  [59.94, 60000 / 1001],
  [26.78, 26.78],
  [1000, 240],
])('a measured rate of %d is nominally %d', (fps, expected) => {
  expect(getNominalFps(createTimes(fps))).toBe(expected)
})

test('a pause does not lower the rate', () => {
  expect(getNominalFps([...createTimes(30), 10, 10 + 1 / 30], { averageFps: 6 })).toBe(30)
})

test('timestamps in whole milliseconds give the exact rate', () => {
  const times = createTimes(24000 / 1001).map((time) => Math.round(time * 1000) / 1000)

  expect(getNominalFps(times)).toBe(24000 / 1001)
})

test('a screen recording that is still at both ends gets its average rate', () => {
  expect(getNominalFps([0, 1, 2, 58, 59], { averageFps: 41.5, baseFps: 120 })).toBe(41.5)
})
