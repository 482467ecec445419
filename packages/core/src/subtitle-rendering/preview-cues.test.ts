import { expect, test } from 'vitest'
import { listPreviewCues } from './preview-cues'
import { SAMPLE_CUE } from './sample-frame'

const TIMING = { durationMs: 100_000, offsetMs: 0 }

function createCues(...startTimesMs) {
  return startTimesMs.map((startMs) => ({ ...SAMPLE_CUE, startMs, endMs: startMs + 2000 }))
}

test.each([
  ['the cue that shows there', [1000, 9000, 20_000], 1],
  ['the next cue', [1000, 5000, 20_000], 2],
  ['the last cue', [1000, 5000], 1],
])('starts on the frame at 10%% with %s', (_description, startTimesMs, expectedIndex) => {
  const { initialIndex, getFrameTime } = listPreviewCues(createCues(...startTimesMs), TIMING)

  expect([initialIndex, getFrameTime(initialIndex)]).toEqual([expectedIndex, 10_000])
})

test('shows another cue on the frame at its shifted middle', () => {
  const { getFrameTime } = listPreviewCues(createCues(9000, 50_000), { ...TIMING, offsetMs: 500 })

  expect(getFrameTime(1)).toBe(51_500)
})

test('lists the cues inside the video in time order', () => {
  const { cues } = listPreviewCues(createCues(30_000, 200_000, 1000), TIMING)

  expect(cues.map(({ startMs }) => startMs)).toEqual([1000, 30_000])
})

test('still lists the cues when all are past the end of the video', () => {
  expect(listPreviewCues(createCues(200_000), TIMING).cues).toHaveLength(1)
})
