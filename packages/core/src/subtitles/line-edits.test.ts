import { expect, test } from 'vitest'
import {
  createReplacements,
  fixAllProblems,
  getTextLines,
  listCorrections,
  removeCorrection,
  replaceLines,
  reviseSubtitle,
  serializeSubtitle,
} from '.'
import { createSrt, parseSubtitleText } from '../../../../test/support/subtitle-builders'

const VALID_SRT = createSrt(['One', 'Two', 'Three'])
const SRT_WITHOUT_NUMBERS = VALID_SRT.replace(/^\d\n/gm, '')

function editFirstCue(document, text) {
  const replacements = createReplacements(getTextLines(document.lines, document.cues[0]), text)
  return replaceLines(document, replacements)
}

test('line numbers still name the original file after lines are inserted', async () => {
  const document = await fixAllProblems(await parseSubtitleText(SRT_WITHOUT_NUMBERS))

  expect(document.cues.map(({ lineNumber }) => lineNumber)).toEqual([1, 4, 7])
})

test('undoing one correction brings back only its problem', async () => {
  const document = await fixAllProblems(await parseSubtitleText(SRT_WITHOUT_NUMBERS))

  const edits = removeCorrection(document, listCorrections(document)[1])

  expect((await reviseSubtitle(document, edits)).problems).toMatchObject([{ lineNumber: 4 }])
})

test('an edit can add lines to a cue', async () => {
  const document = await editFirstCue(await parseSubtitleText(VALID_SRT), 'Uno\nEins')

  expect(serializeSubtitle(document)).toBe(VALID_SRT.replace('One', 'Uno\nEins'))
})

test('an edit back to the original text leaves no correction', async () => {
  const editedDocument = await editFirstCue(await parseSubtitleText(VALID_SRT), 'Uno\nEins')

  expect(listCorrections(await editFirstCue(editedDocument, 'One'))).toEqual([])
})

test('an edit applies to a corrected line although the file was validated again meanwhile', async () => {
  const document = await editFirstCue(await parseSubtitleText(VALID_SRT), 'Uno')
  const replacements = createReplacements(getTextLines(document.lines, document.cues[0]), 'Eins')

  const result = await replaceLines(await reviseSubtitle(document, document.edits), replacements)

  expect(result.cues[0].text).toBe('Eins')
})

test('the removal of an empty cue is one correction', async () => {
  const document = await fixAllProblems(await parseSubtitleText(VALID_SRT.replace('Two\n', '')))

  expect(listCorrections(document)).toMatchObject([
    { originalLines: [{ lineNumber: 5 }, { lineNumber: 6 }], correctedLines: [] },
  ])
})

test('a cue that an edit inserted can itself be edited', async () => {
  const insertedText = 'One\n\n2\n00:00:01,000 --> 00:00:01,000\nInserted'
  const document = await editFirstCue(await parseSubtitleText(VALID_SRT), insertedText)
  const replacements = createReplacements(getTextLines(document.lines, document.cues[1]), 'Edited')

  const { cues } = await replaceLines(document, replacements)

  expect(cues.map(({ text }) => text)).toEqual(['One', 'Edited', 'Two', 'Three'])
})

test('an edit of a line that was replaced meanwhile has no effect', async () => {
  const document = await parseSubtitleText(VALID_SRT)
  const replacements = createReplacements(getTextLines(document.lines, document.cues[0]), 'Eins')

  const { cues } = await replaceLines(await editFirstCue(document, 'Uno'), replacements)

  expect(cues[0].text).toBe('Uno')
})

test('an edit in a long file changes only its own line', async () => {
  const text = createSrt(Array.from({ length: 100 }, (_, index) => `Text ${index}.`))
  const document = await parseSubtitleText(text)
  const replacements = createReplacements(getTextLines(document.lines, document.cues[48]), 'Edited')

  const result = await replaceLines(document, replacements)

  expect(serializeSubtitle(result)).toBe(text.replace('Text 48.', 'Edited'))
})
