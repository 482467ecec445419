import { expect, test } from 'vitest'
import {
  createReplacements,
  fixAllProblems,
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
  const replacements = createReplacements(document.cues[0].textLines, text)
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
  const replacements = createReplacements(document.cues[0].textLines, 'Eins')

  const result = await replaceLines(await reviseSubtitle(document, document.edits), replacements)

  expect(result.cues[0].text).toBe('Eins')
})

test('the removal of an empty cue is one correction', async () => {
  const document = await fixAllProblems(await parseSubtitleText(VALID_SRT.replace('Two\n', '')))

  expect(listCorrections(document)).toMatchObject([
    { originalLines: [{ lineNumber: 5 }, { lineNumber: 6 }], correctedLines: [] },
  ])
})
