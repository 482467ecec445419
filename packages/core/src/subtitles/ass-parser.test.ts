import { expect, test } from 'vitest'
import { fixAllProblems, getCuePlainText, serializeSubtitle } from '.'
import {
  createAss,
  getMarkedTexts,
  parseSubtitleText,
} from '../../../../test/support/subtitle-builders'

const VALID_ASS = createAss(['One', 'Well, two, maybe', 'Three'])
const SECOND_LINE_START = 'Dialogue: 0,0:00:01.00,0:00:02.00,Default'

const replaceSecondLineStart = (text) => VALID_ASS.replace(SECOND_LINE_START, text)

test.each([
  ['an unknown style', replaceSecondLineStart('Dialogue: 0,0:00:01.00,0:00:02.00,Ghost'), 12],
  ['absent fractions', replaceSecondLineStart('Dialogue: 0,0:00:01,0:00:02,Default'), 12],
  ['milliseconds', replaceSecondLineStart('Dialogue: 0,0:00:01.000,0:00:02.00,Default'), 12],
  ['a comma in a time', replaceSecondLineStart('Dialogue: 0,0:00:01.00,0:00:02,00,Default'), 12],
  ['two faults on a line', replaceSecondLineStart('Dialogue: 0,0:00:01,0:00:02.00,Ghost'), 12],
  ['a misspelt heading', VALID_ASS.replace('[Events]', '[Event]'), 9],
  ['an unclosed heading', VALID_ASS.replace('[V4+ Styles]', '[V4+ Styles'), 4],
  ['no [Script Info] heading', VALID_ASS.replace('[Script Info]\n', ''), 1],
  ['no event Format line', VALID_ASS.replace(/Format: Layer.*\n/, ''), 9],
])('%s is one problem, and Fix all restores the file', async (_, text, lineNumber) => {
  const document = await parseSubtitleText(text)

  expect(document.problems).toMatchObject([{ lineNumber, severity: 'error' }])
  expect(serializeSubtitle(await fixAllProblems(document))).toBe(VALID_ASS)
})

test.each([
  ['a misspelt Dialogue key', VALID_ASS.replace('Dialogue:', 'Dialog:'), 11],
  ['text that wrapped onto its own line', VALID_ASS.replace('two, ', 'two,\n'), 13],
  ['missing fields that commas in the text hide', VALID_ASS.replace('0,0,,Well', 'Well'), 12],
  ['a Format line without Start', VALID_ASS.replace('Start, ', ''), 10],
  ['a style with a decimal comma', VALID_ASS.replace('Inter,28', 'Inter,28,5'), 6],
  ['a misspelt Style key', VALID_ASS.replace('Style: Default', 'Stile: Default'), 6],
  ['Dialogue lines under another heading', VALID_ASS.replace('One\n', 'One\n[Notes]\n'), 13],
])('%s is reported once, at its line', async (_, text, lineNumber) => {
  const { problems } = await parseSubtitleText(text)

  expect(problems).toMatchObject([{ lineNumber, severity: 'error' }])
})

test('an unknown style marks the style name', async () => {
  const { problems } = await parseSubtitleText(VALID_ASS.replace(',Default,', ',Ghost,'))

  expect(getMarkedTexts(problems[0])).toEqual(['Ghost'])
})

test('a style name in the wrong case is fixed to that style, not the default', async () => {
  const document = await parseSubtitleText(VALID_ASS.replace(',Default,', ',sign,'))

  expect((await fixAllProblems(document)).cues[0].assFields.style).toBe('Sign')
})

test('ASS content is recognised in a file named .srt', async () => {
  expect(await parseSubtitleText(VALID_ASS)).toMatchObject({
    name: 'test.srt',
    format: 'ass',
    valid: true,
  })
})

test('a file whose Dialogue lines are all empty is refused', async () => {
  const { problems } = await parseSubtitleText(createAss(['', '']))

  expect(problems).toMatchObject([{ code: 'empty_text', severity: 'error' }])
})

test.each([
  [String.raw`{\i1}Up{\i0}\Nand\haway`, 'Up\nand away'],
  [String.raw`{\p1\bord0}m 0 0 l 10 10{\p0}Label`, 'Label'],
])('the plain text of %s is %j', async (text, expected) => {
  const document = await parseSubtitleText(createAss([text]))

  expect(getCuePlainText(document, document.cues[0])).toBe(expected)
})

test('a font size that is not a number is an error at its Style line', async () => {
  const { problems } = await parseSubtitleText(createAss(['One']).replace(',28', ',large'))

  expect(problems).toMatchObject([{ code: 'bad_section', severity: 'error', lineNumber: 6 }])
})
