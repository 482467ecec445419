import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { fixAllProblems, parseSubtitle, reviseSubtitle, serializeSubtitle } from '.'
import { createAss, createSrt, parseSubtitleText } from '../../../../test/support/subtitle-builders'

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 500 }

const cueText = fc.oneof(
  fc.stringMatching(/^[A-Za-zé你][A-Za-z0-9 ,.:!<>{}-]{0,20}[a-z]$/),
  fc.constantFrom('2', '1984', '10:30', '- Yes, <i>you</i>.'),
)
const cueTexts = fc.array(cueText, { minLength: 2, maxLength: 8 })

/** Each turns a valid SRT timing line or ASS Dialogue line into an invalid one. */
const corruption = fc.constantFrom(
  (line) => line.replace(/(:\d\d)[,.]\d+/, '$1'),
  (line) => line.replace(/(:\d\d[,.])\d/, '$1'),
  (line) => line.replace(':00:', ':O0:'),
  (line) => line.replace(':00:', ':75:'),
  (line) => line.replace(':00:', ':59:'),
  (line) => line.replace(':00:', ': 00:'),
  (line) => line.replace('-->', '->').replace(',Default,', ',Ghost,'),
  (line) => line.slice(0, 20),
  () => 'garbage',
)

const randomEdits = fc.array(
  fc.record({
    offset: fc.nat(),
    deletedLength: fc.nat(12),
    insertedText: fc.string({ unit: fc.constantFrom(...'\n\n\r 01:,.->[]{}\\é'), maxLength: 6 }),
  }),
  { maxLength: 5 },
)

function applyRandomEdits(text, edits) {
  return edits.reduce((result, { offset, deletedLength, insertedText }) => {
    const start = offset % result.length
    return result.slice(0, start) + insertedText + result.slice(start + deletedLength)
  }, text)
}

const getContent = ({ startMs, endMs, text, assFields }) => ({ startMs, endMs, text, assFields })

test('any bytes give a document, which has cues if it is valid', async () => {
  const property = fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async (bytes) => {
    const { valid, cues } = await parseSubtitle({ name: 'test.srt', bytes })

    expect(!valid || cues.length > 0).toBe(true)
  })
  await fc.assert(property, RUN_OPTIONS)
})

describe.each([
  { format: 'SRT', createFile: createSrt, getLineNumber: (index) => 4 * index + 2 },
  { format: 'ASS', createFile: createAss, getLineNumber: (index) => 11 + index },
])('$format', ({ createFile, getLineNumber }) => {
  const damagedFile = fc
    .tuple(cueTexts, randomEdits)
    .map(([texts, edits]) => applyRandomEdits(createFile(texts), edits))

  function corruptCue(texts, cueOffset, corrupt) {
    const lineNumber = getLineNumber(cueOffset % texts.length)
    const lines = createFile(texts).split('\n')
    lines[lineNumber - 1] = corrupt(lines[lineNumber - 1])
    return { lineNumber, text: lines.join('\n') }
  }

  test('each problem of a damaged file quotes its line and marks only that line', async () => {
    const property = fc.asyncProperty(damagedFile, async (text) => {
      const { problems, source } = await parseSubtitleText(text)

      for (const { lineNumber, lineText, ranges, explanation } of problems) {
        expect(lineText).toBe(source.lines.getOriginalText(lineNumber))
        expect(ranges.filter(({ start, end }) => start < 0 || end > lineText.length)).toEqual([])
        expect(explanation).toMatch(/^\S.{10,}\.$/s)
      }
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  test('a corrupted line is the only problem, at that line', async () => {
    const property = fc.asyncProperty(cueTexts, fc.nat(), corruption, async (...args) => {
      const { lineNumber, text } = corruptCue(...args)

      expect((await parseSubtitleText(text)).problems).toMatchObject([{ lineNumber }])
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  test('Fix all never changes a valid cue', async () => {
    const property = fc.asyncProperty(damagedFile, async (text) => {
      const document = await parseSubtitleText(text)

      const { cues } = await fixAllProblems(document)

      expect(cues.map(getContent)).toEqual(expect.arrayContaining(document.cues.map(getContent)))
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  test('Fix all leaves nothing that it could fix', async () => {
    const property = fc.asyncProperty(damagedFile, async (text) => {
      expect((await fixAllProblems(await parseSubtitleText(text))).fixes.size).toBe(0)
    })
    await fc.assert(property, RUN_OPTIONS)
  })

  test('undoing Fix all restores the original text', async () => {
    const property = fc.asyncProperty(damagedFile, async (text) => {
      const document = await parseSubtitleText(text)

      const restored = await reviseSubtitle(await fixAllProblems(document), new Map())

      expect(serializeSubtitle(restored)).toBe(serializeSubtitle(document))
    })
    await fc.assert(property, RUN_OPTIONS)
  })
})
