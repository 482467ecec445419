import { expect, test } from 'vitest'
import { findTimelineStartHours, hasVisibleCue, subtractHours } from '.'
import { createAss, createSrt, parseSubtitleText } from '../../../../test/support/subtitle-builders'

const THREE_SECOND_SRT = createSrt(['One', 'Two', 'Three'])

test('cues past the end of the video are warnings that do not block', async () => {
  expect(await parseSubtitleText(THREE_SECOND_SRT, { videoDurationMs: 1500 })).toMatchObject({
    valid: true,
    problems: [
      { code: 'past_video_end', explanation: 'It runs 0.5 s past the end of the video.' },
      { code: 'past_video_end', explanation: expect.stringContaining('won’t show') },
    ],
  })
})

test('a cue that ends with the video has no warning', async () => {
  const { problems } = await parseSubtitleText(THREE_SECOND_SRT, { videoDurationMs: 3000 })

  expect(problems).toEqual([])
})

test('a shift that moves cues before zero warns of each', async () => {
  expect(await parseSubtitleText(THREE_SECOND_SRT, { offsetMs: -1200 })).toMatchObject({
    valid: true,
    problems: [
      { code: 'before_video_start', explanation: expect.stringContaining('won’t show') },
      { code: 'before_video_start', explanation: expect.stringContaining('cut short') },
    ],
  })
})

test.each([60_000, -60_000])(
  'a shift of %i ms that leaves no cue in the video does not block',
  async (offsetMs) => {
    const timing = { videoDurationMs: 30_000, offsetMs }

    const { valid, cues } = await parseSubtitleText(THREE_SECOND_SRT, timing)

    expect(valid).toBe(true)
    expect(hasVisibleCue(cues, timing)).toBe(false)
  },
)

test('a cue without duration is not visible', async () => {
  const { cues } = await parseSubtitleText(createSrt(['One'], 0))

  expect(hasVisibleCue(cues, { offsetMs: 1000 })).toBe(false)
})

test('the hundredth warning counts the later cues outside the video', async () => {
  const text = createSrt(Array(150).fill('One'))

  const { problems } = await parseSubtitleText(text, { videoDurationMs: 10_000 })

  expect(problems).toHaveLength(100)
  expect(problems.at(-1).explanation).toContain('40 later cues')
})

test.each([
  ['01:00:', 1],
  ['10:00:', 10],
  ['01:20:', null],
  ['00:20:', null],
])('cues from %s00 on a 30 s video give the timeline start %s', async (prefix, expectedHours) => {
  const { cues } = await parseSubtitleText(THREE_SECOND_SRT.replaceAll('00:00:', prefix))

  expect(findTimelineStartHours(cues, { videoDurationMs: 30_000 })).toBe(expectedHours)
})

test.each([
  ['SRT', createSrt(['Lap 1:02:03.45']).replaceAll('00:00:', '01:00:')],
  ['ASS', createAss(['Lap 1:02:03.45']).replaceAll('0:00:', '1:00:')],
])('subtracting an hour from %s changes only the times', async (_format, text) => {
  const document = await parseSubtitleText(text)

  const { cues } = await subtractHours(document, 1)

  expect(cues).toMatchObject([{ startMs: 0, endMs: 1000, text: 'Lap 1:02:03.45' }])
})
