import { describe, expect, test } from 'vitest'
import { fixAllProblems, serializeSubtitle } from '.'
import {
  createSrt,
  getMarkedTexts,
  parseSubtitleText,
} from '../../../../test/support/subtitle-builders'

const VALID_SRT = createSrt(['One', 'Two', 'Three'])
const SECOND_TIMING_LINE = '00:00:01,000 --> 00:00:02,000'

const parseWithTimingLine = (line) => parseSubtitleText(VALID_SRT.replace(SECOND_TIMING_LINE, line))

describe('a faulty timing line', () => {
  // prettier-ignore
  test.each([
    ['00:00:01,000 -> 00:00:02', 'The arrow needs two dashes, and the end time is missing its milliseconds.', ['->', '00:00:02']],
    ['00:00:01,000 00:00:02,000', 'The arrow between the times is missing.', []],
    ['00:00:01,000 — 00:00:02,000', 'The arrow must be two dashes and a >.', ['—']],
    ['00:00:O1,000 --> 00:00:02,000', 'The start time has “O” in it.', ['00:00:O1,000']],
    ['00:00:01,000 --> 00:00:61,000', 'The end time has more than 59 seconds.', ['00:00:61,000']],
    ['-00:00:01,000 --> 00:00:02,000', 'The start time is negative.', ['-00:00:01,000']],
    ['00:00:01,000 -->', 'The end time is missing.', []],
    ['00:00:01,50 --> 00:00:02,000', 'The start time needs 3 digits for its milliseconds, not 2.', ['00:00:01,50']],
    ['00:00:01,000 --> 00:00:02,000 Hi', 'The text belongs on the line below.', ['Hi']],
    ['00:00:04,500 --> 00:00:01,000', 'This cue ends 3.5 s before it starts.', ['00:00:01,000']],
  ])('%s is explained and marked', async (line, explanation, markedTexts) => {
    const { problems } = await parseWithTimingLine(line)

    expect(problems).toMatchObject([{ cueIndex: 2, lineNumber: 6, explanation }])
    expect(getMarkedTexts(problems[0])).toEqual(markedTexts)
  })

  test.each([
    '00:00:01,000 -> 00:00:02',
    '00:00:01,000 --&gt; 00:00:02,000',
    '00: 00: 01,000 -> 00: 00: 02,000',
    '00：00：01，000 --> 00：00：02，000',
    '00:00:01:000 --> 00:00:02:000',
    '00:01.000 --> 00:02.000',
    '00:00:01,00 --> 00:00:02,0',
  ])('%s is fixed to the line that was meant', async (line) => {
    const document = await fixAllProblems(await parseWithTimingLine(line))

    expect(serializeSubtitle(document)).toBe(VALID_SRT)
  })

  test.each([
    '00:00:01,50 --> 00:00:02,000',
    '00:00:01,500 --> 00:00:01',
    '00:00:01:12 --> 00:00:02:00',
    '00:00:04,500 --> 00:00:01,000',
  ])('%s has no fix, because its value is ambiguous', async (line) => {
    expect((await parseWithTimingLine(line)).fixes.size).toBe(0)
  })
})

test.each([
  ['CR CR LF line breaks', VALID_SRT.replaceAll('\n', '\r\r\n')],
  ['a blank line after every line', VALID_SRT.replaceAll('\n', '\n\n')],
  ['no blank lines', VALID_SRT.replaceAll('\n\n', '\n')],
  ['a byte order mark in the middle', VALID_SRT.replace('\n2\n', '\n\uFEFF2\n')],
  ['direction marks around its times', VALID_SRT.replace(/^00:.*$/gm, '\u202B$&\u202C')],
  ['WebVTT cue settings', VALID_SRT.replace(/^00:.*$/gm, '$& align:start position:0%')],
  ['a DOS end-of-file mark', `${VALID_SRT}\n\u001A`],
])('a file with %s gives the same cues as a clean one', async (_, text) => {
  const { problems, cues } = await parseSubtitleText(text)

  expect(problems).toEqual([])
  expect(cues.map((cue) => cue.text)).toEqual(['One', 'Two', 'Three'])
})

test.each(['10:30 - 11:30', 'From 10:30:00 to 11:00:00', 'Left --> right', '2', 'Score:\n\n1984'])(
  'the cue text %j stays text',
  async (text) => {
    const { problems, cueCount } = await parseSubtitleText(createSrt([text, 'Two']))

    expect({ problems, cueCount }).toEqual({ problems: [], cueCount: 2 })
  },
)

test.each([
  ['a missing number', VALID_SRT.replace('\n2\n', '\n')],
  ['a number with a full stop', VALID_SRT.replace('\n2\n', '\n2.\n')],
  ['a number on the timing line', VALID_SRT.replace('\n2\n', '\n2 ')],
  ['text on the timing line', VALID_SRT.replace('\nTwo', ' Two')],
  ['a title above the first cue', `My film\n${VALID_SRT}`],
  ['a last cue that is only a number', `${VALID_SRT}\n4`],
  ['an empty cue', `${VALID_SRT}\n4\n00:00:05,000 --> 00:00:06,000`],
])('%s is one problem, and its fix restores the file', async (_, text) => {
  const document = await parseSubtitleText(text)

  expect(document.problems).toHaveLength(1)
  expect(serializeSubtitle(await fixAllProblems(document))).toBe(VALID_SRT)
})

test('a cue whose timing line was deleted is not merged into the cue before it', async () => {
  const { problems } = await parseSubtitleText(VALID_SRT.replace(`${SECOND_TIMING_LINE}\n`, ''))

  expect(problems).toMatchObject([{ code: 'bad_timestamp', cueIndex: 2, lineNumber: 6 }])
})
