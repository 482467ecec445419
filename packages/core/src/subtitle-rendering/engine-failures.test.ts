import { expect, test } from 'vitest'
import { createSrtCues, createStyledAss } from '../../../../test/support/subtitle-texts'
import { createTrackWorkspace } from '../../../../test/support/subtitle-tracks'
import { findSubtitleFailure } from './engine-failures'

const LIBASS_PREFIX = '[Parsed_ass_0 @ 0x55d72b737e80] '
const NO_FALLBACK = `${LIBASS_PREFIX}fontselect: failed to find any fallback with glyph`

async function findFailure(subtitleText, logLine) {
  const { services, prepareTrack } = createTrackWorkspace()
  return findSubtitleFailure(services, await prepareTrack(subtitleText), ['frame=1', logLine])
}

test('maps a line of the generated script to the line of the original file', async () => {
  const { services, prepareTrack } = createTrackWorkspace()
  // The shift removes the first cue from the script.
  const track = await prepareTrack(createSrtCues('One', 'Two', 'Three'), { offsetMs: -2000 })
  const scriptLines = (await services.fileStore.readText(track.assUri)).split('\n')
  const lineNumber = scriptLines.findIndex((line) => line.endsWith('Three')) + 1

  const problem = await findSubtitleFailure(services, track, [
    `Error in subtitle file at line ${lineNumber}`,
  ])

  expect(problem).toMatchObject({
    code: 'rejected_line',
    cueIndex: 3,
    lineNumber: 11,
    lineText: 'Three',
  })
})

test('reports a line past the end of the script for the whole file', async () => {
  const problem = await findFailure(createSrtCues('One'), 'Error in subtitle file at line 900')

  expect(problem).toMatchObject({ code: 'rejected_line', cueIndex: null, lineNumber: 1 })
})

test('maps a missing glyph to the line that has the character', async () => {
  const logLine = `${NO_FALLBACK} 0x4F60 for font: (Inter, 400, 0)`

  expect(await findFailure(createSrtCues('One', 'Two\nSay 你好'), logLine)).toMatchObject({
    code: 'missing_glyph',
    severity: 'error',
    lineNumber: 8,
    ranges: [{ start: 4, end: 5 }],
  })
})

test.each([
  ['Style line', createStyledAss('Hello', { fontName: 'Ghost' }), 7],
  ['override tag', createStyledAss('{\\fnGhost}Hello'), 11],
])('maps a font that did not load to its %s', async (_description, subtitleText, lineNumber) => {
  const problem = await findFailure(subtitleText, `${NO_FALLBACK} 0x0 for font: (Ghost, 700, 0)`)

  expect(problem).toMatchObject({ code: 'missing_font', lineNumber })
})

test('maps an unknown style to the first Dialogue line that uses it', async () => {
  const logLine = `${LIBASS_PREFIX}[0x1]: Warning: no style named 'Default' found, using 'Default'`

  expect(await findFailure(createStyledAss('Hello'), logLine)).toMatchObject({
    code: 'unknown_style',
    lineNumber: 11,
  })
})

test.each([
  `${LIBASS_PREFIX}fontselect: (Arial, 400, 0) -> /fonts/Inter_400Regular.ttf, 0, Inter-Regular`,
  `${LIBASS_PREFIX}Glyph 0x4F60 not found, selecting one more font for (Inter, 400, 0)`,
  '    title           : Error in subtitle file at line 3',
  "Input #0, matroska,webm, from 'Error in subtitle file at line 3.mkv':",
])('finds no failure in %j', async (logLine) => {
  expect(await findFailure(createSrtCues('One'), logLine)).toBeNull()
})
