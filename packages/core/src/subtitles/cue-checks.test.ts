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

test('a character that was lost before the file was saved is a warning', async () => {
  const { problems } = await parseSubtitleText(createSrt(['Un caf\uFFFD']))

  expect(problems).toMatchObject([{ code: 'bad_encoding', severity: 'warning', lineNumber: 3 }])
})
