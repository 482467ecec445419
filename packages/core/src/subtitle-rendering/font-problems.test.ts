import { expect, test } from 'vitest'
import { createBlockFont, encodeEmbeddedFont } from '../../../../test/support/font-factory'
import { createSrtCues, createStyledAss } from '../../../../test/support/subtitle-texts'
import { createTrackWorkspace } from '../../../../test/support/subtitle-tracks'
import { findFontProblems } from './font-problems'

const TAMIL_TEXT = 'வணகம'

async function findProblems(subtitleText, fontBytes?) {
  const { services, getTrackOptions, importFontBytes } = createTrackWorkspace()
  const importedFonts = fontBytes ? [await importFontBytes(fontBytes)] : []
  return findFontProblems(services, await getTrackOptions(subtitleText, { importedFonts }))
}

test('warns at the line of a character that no font can draw', async () => {
  expect(await findProblems(createSrtCues('Hello', 'First line\nNice 😀'))).toMatchObject([
    {
      code: 'missing_glyph',
      severity: 'warning',
      cueIndex: 2,
      lineNumber: 8,
      ranges: [{ start: 5, end: 7 }],
    },
  ])
})

test.each([
  ['a cue whose words cannot be drawn', createSrtCues('Hello', `OK ${TAMIL_TEXT}!`)],
  ['a file in which nothing can be drawn', createSrtCues('😀')],
])('reports %s as an error', async (_description, subtitleText) => {
  expect(await findProblems(subtitleText)).toMatchObject([{ severity: 'error' }])
})

test('only warns about a cue of emoji among readable cues', async () => {
  expect(await findProblems(createSrtCues('🎵', 'Hello'))).toMatchObject([{ severity: 'warning' }])
})

test('accepts characters that an imported font supplies', async () => {
  const font = createBlockFont({ characters: TAMIL_TEXT })

  expect(await findProblems(createSrtCues(TAMIL_TEXT), font)).toEqual([])
})

test('names a missing font at its Style line', async () => {
  expect(await findProblems(createStyledAss('Hello', { fontName: 'Ghost Sans' }))).toMatchObject([
    { code: 'missing_font', lineNumber: 7, explanation: expect.stringContaining('“Ghost Sans”') },
  ])
})

test('names a missing font of override tags once, at its Dialogue line', async () => {
  const problems = await findProblems(createStyledAss('{\\fnGhost}a{\\fn}b{\\b1\\fnghost}c'))

  expect(problems).toMatchObject([{ code: 'missing_font', cueIndex: 1, lineNumber: 11 }])
})

test.each(['block', '@Block', 'Block Regular'])(
  'finds an imported font by the name %j',
  async (fontName) => {
    expect(await findProblems(createStyledAss('ABC', { fontName }), createBlockFont())).toEqual([])
  },
)

test('finds the name and characters of an embedded font', async () => {
  const fontLines = encodeEmbeddedFont(createBlockFont({ characters: TAMIL_TEXT }))

  expect(await findProblems(createStyledAss(TAMIL_TEXT, { fontName: 'Block', fontLines }))).toEqual(
    [],
  )
})

test('ignores characters in a comment block', async () => {
  expect(await findProblems(createStyledAss('{😀}Hello'))).toEqual([])
})
