import { expect, test } from 'vitest'
import { createMediaInput } from '../../../../test/support/media-input-factory'
import { createSrtCues, createStyledAss } from '../../../../test/support/subtitle-texts'
import { createTrackWorkspace } from '../../../../test/support/subtitle-tracks'

async function buildScript(subtitleText, options?) {
  const { services, prepareTrack } = createTrackWorkspace()
  const { assUri } = await prepareTrack(subtitleText, options)
  return services.fileStore.readText(assUri)
}

async function buildDialogueLines(subtitleText, options?) {
  return (await buildScript(subtitleText, options)).match(/^Dialogue: .*/gm)
}

test('writes the fields of a reordered ASS file in the standard order', async () => {
  const subtitleText = createStyledAss('').replace(
    /Format: Layer[^]*/,
    'Format: Style, End, Start, MarginV, Layer, Text\nDialogue: *default,0:00:02.00,0:00:01.00,30,5,a, b',
  )

  expect(await buildDialogueLines(subtitleText)).toEqual([
    'Dialogue: 5,0:00:01.00,0:00:02.00,Default,,0,0,30,,a, b',
  ])
})

test('keeps the script info of an ASS file', async () => {
  const infoLines = 'WrapStyle: 2\nYCbCr Matrix: TV.709\nPlayResX: 1280'

  const script = await buildScript(createStyledAss('Hello').replace('PlayResX: 1280', infoLines))

  expect(script).toContain(infoLines)
  expect(script).not.toContain('YCbCr Matrix: None')
})

test('leaves the text of a typeset cue unchanged', async () => {
  const text = `{\\k20\\t(0,500,\\fs80)}${'字'.repeat(60)}{\\p1}m 0 0 l 9 9{\\p0}`

  expect(await buildScript(createStyledAss(text))).toContain(`,,${text}\n`)
})

test('drops a cue that a shift moves wholly before the start', async () => {
  expect(await buildDialogueLines(createSrtCues('One', 'Two'), { offsetMs: -2000 })).toEqual([
    'Dialogue: 0,0:00:00.00,0:00:02.00,Default,,0,0,0,,Two',
  ])
})

test.each([
  ['Chinese', ['直到日落', '我们出发'], 'Noto Sans SC'],
  ['Japanese', ['直前', '直して', '山に行く'], 'Noto Sans JP'],
])('draws the ideographs of a %s file in its own forms', async (_language, cueTexts, family) => {
  const [firstLine] = await buildDialogueLines(createSrtCues(...cueTexts))

  expect(firstLine).toContain(`\\fn${family}`)
})

test('draws a whole Greek word in one font when the style’s font has only π', async () => {
  const [line] = await buildDialogueLines(createSrtCues('πάμε'), { style: { fontFamily: 'Lora' } })

  expect(line).toMatch(/\\fnInter[^}]*\}πάμε$/)
})

test('uses the default font in place of one that was deleted', async () => {
  const script = await buildScript(createSrtCues('One'), { style: { fontFamily: 'Deleted' } })

  expect(script).toContain('Style: Default,Inter,')
})

test('drops a cue that starts after the video', async () => {
  const video = createMediaInput({ durationMs: 2000 })

  expect(await buildDialogueLines(createSrtCues('One', 'Two'), { video })).toHaveLength(1)
})

test.each([
  ['the style’s size', 'Arial', 'a', '{\\fs64.11}a'],
  ['a size tag', 'Arial', 'a{\\fs100}b{\\fs}c', '{\\fs64.11}a{\\fs128.21}b{\\fs64.11}c'],
  ['an animated size', 'Arial', '{\\t(\\fs100)\\fscx90}a', '{\\fs64.11}{\\t(\\fs128.21)\\fscx90}a'],
  ['a reset', 'Arial', '{\\r}a', '{\\fs64.11}{\\r\\fs64.11}a'],
  ['a font tag', 'Inter', '{\\fnArial}a{\\fn}b', '{\\fnArial\\fs64.11}a{\\fn\\fs50}b'],
  ['only the Latin line', 'Arial', '字\\N{\\fs30}a', '字\\N{\\fs64.11}{\\fs38.46}a'],
])('scales %s for a missing font', async (_description, fontName, text, expectedText) => {
  const [line] = await buildDialogueLines(createStyledAss(text, { fontName }))

  expect(line).toBe(`Dialogue: 0,0:00:00.00,0:00:02.00,Default,,0,0,0,,${expectedText}`)
})

test('scales a Latin word that follows a break point for a missing font', async () => {
  const text = `${'字'.repeat(60)}iPhone`

  const [line] = await buildDialogueLines(createStyledAss(text, { fontName: 'Arial' }))

  expect(line).toMatch(/\{\\fscx\}\{[^}]*\\fs64\.11\}iPhone$/)
})
