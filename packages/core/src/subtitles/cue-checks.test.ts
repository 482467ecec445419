import { expect, test } from 'vitest'
import { createSrt, parseSubtitleText } from '../../../../test/support/subtitle-builders'

const THREE_SECOND_SRT = createSrt(['One', 'Two', 'Three'])

test('a long cue overlaps each cue that it spans', async () => {
  const text = THREE_SECOND_SRT.replace('--> 00:00:01,000', '--> 00:00:02,400')

  expect((await parseSubtitleText(text)).problems.map(({ explanation }) => explanation)).toEqual([
    'It overlaps cue 1 by 1 s. Both will show.',
    'It overlaps cue 1 by 0.4 s. Both will show.',
  ])
})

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

test.each([
  [60_000, 'past_video_end'],
  [-60_000, 'before_video_start'],
])('a shift of %i ms that leaves no cue in the video is one error', async (offsetMs, code) => {
  const timing = { videoDurationMs: 30_000, offsetMs }

  expect(await parseSubtitleText(THREE_SECOND_SRT, timing)).toMatchObject({
    valid: false,
    problems: [{ code, explanation: expect.stringContaining('No cue falls inside the video') }],
  })
})

test('a character that was lost before the file was saved is a warning', async () => {
  const { problems } = await parseSubtitleText(createSrt(['Un caf\uFFFD']))

  expect(problems).toMatchObject([{ code: 'bad_encoding', severity: 'warning', lineNumber: 3 }])
})
