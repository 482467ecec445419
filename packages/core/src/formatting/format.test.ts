import { expect, test } from 'vitest'
import { formatClockTime, formatCount, formatFileSize } from './format'

test.each([
  [0, '0 B'],
  [18_400_000, '18.4 MB'],
  [412_300_000, '412 MB'],
  [999_900_000, '1 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected)
})

test.each([
  [58_000, '0:58'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected)
})

test.each([
  [1, '1 cue'],
  [1840, '1,840 cues'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'cue')).toBe(expected)
})
