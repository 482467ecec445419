import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js'
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'
import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { changeEncoding, fixAllProblems, listEncodingChoices, loadSubtitle, parseSubtitle } from '.'
import { createAss, createSrt, parseSubtitleText } from '../../../../test/support/subtitle-builders'

const FIXTURES_URL = new URL('../../../../test/fixtures/subtitles/', import.meta.url)

const parseBytes = (bytes) => parseSubtitle({ name: 'test.srt', bytes })
const parseFixture = (name) => parseBytes(readFileSync(new URL(name, FIXTURES_URL)))

test.each([
  ['an empty file', Buffer.from(' \n'), 'This file is empty.'],
  ['a binary file', gzipSync(createSrt(['One'])), 'isn’t a text file'],
  ['a ZIP archive', Buffer.from('PK\x03\x04\0\0'), 'archive'],
  ['WebVTT', Buffer.from('WEBVTT\n\n00:00:01.000 --> 00:00:02.000\nOne\n'), 'WebVTT'],
  ['a saved web page', Buffer.from('<!DOCTYPE html>\n<p>Not found'), 'web page'],
  ['a transcript', Buffer.from('We left before dawn.\nIt was cold.'), 'No cues were found'],
])('%s is one error that names the cause', async (_, bytes, cause) => {
  expect((await parseBytes(bytes)).problems).toMatchObject([
    { severity: 'error', lineNumber: 1, explanation: expect.stringContaining(cause) },
  ])
})

test('a NUL inside a cue is reported at its line', async () => {
  const { problems } = await parseSubtitleText(createSrt(['One', 'Two\0']))

  expect(problems).toMatchObject([
    { code: 'bad_encoding', lineNumber: 7, explanation: expect.stringContaining('damaged bytes') },
  ])
})

describe('loadSubtitle', () => {
  const pickedFile = { uri: 'content://subtitle', name: 'FILM.SRT', sizeBytes: 40 }

  test('reads a file whose extension is in capitals', async () => {
    const fileStore = { readBytes: async () => Buffer.from(createSrt(['One'])) }

    expect(await loadSubtitle({ fileStore }, pickedFile)).toMatchObject({ valid: true })
  })

  test('refuses a file over 64 MB without reading it', async () => {
    const fileStore = { readBytes: vi.fn() }

    await expect(
      loadSubtitle({ fileStore }, { ...pickedFile, sizeBytes: 64_000_001 }),
    ).rejects.toThrow('up to 64 MB')
    expect(fileStore.readBytes).not.toHaveBeenCalled()
  })

  test('refuses a file with more than five million lines', async () => {
    const fileStore = { readBytes: async () => Buffer.alloc(5_000_001, '\n') }

    await expect(loadSubtitle({ fileStore }, pickedFile)).rejects.toThrow('5,000,000 lines')
  })

  test('explains a file that cannot be read', async () => {
    const fileStore = { readBytes: () => Promise.reject(new Error('ENOENT')) }

    await expect(loadSubtitle({ fileStore }, pickedFile)).rejects.toThrow('moved or deleted')
  })
})

describe('choosing an encoding', () => {
  test.each([
    ['windows-1251', createAss(Array(20).fill('Мы ушли до рассвета.'))],
    ['windows-1254', createSrt(Array(20).fill('Günaydın, nasılsın? Şafaktan önce çıktık.'))],
  ])('%s text that is also valid GB18030 is refused, and offered first', async (encoding, text) => {
    const document = await parseBytes(createSinglebyteEncoder(encoding)(text))

    expect(document.problems).toMatchObject([{ code: 'bad_encoding' }])
    expect(listEncodingChoices(document)[0].encoding).toBe(encoding)
  })

  test.each([
    ['windows-1252', 'It’s late.', createSinglebyteEncoder],
    ['windows-1252', 'Zurück', createSinglebyteEncoder],
    ['windows-1250', 'Stín rámu', createSinglebyteEncoder],
    ['windows-1251', 'Хорошо', createSinglebyteEncoder],
    ['windows-1253', 'αξιολόγηση', createSinglebyteEncoder],
    ['windows-1255', 'שלום', createSinglebyteEncoder],
    ['windows-874', 'สวัสดี', createSinglebyteEncoder],
    ['big5', '為什麼？', createMultibyteEncoder],
    ['shift_jis', 'こんにちは', createMultibyteEncoder],
    ['euc-kr', '감사합니다', createMultibyteEncoder],
  ])('one %s cue, “%s”, is not read as GB18030', async (encoding, text, createEncoder) => {
    const { problems } = await parseBytes(createEncoder(encoding)(createSrt([text])))

    expect(problems).toMatchObject([{ code: 'bad_encoding', severity: 'error' }])
  })

  test.each(['好', '再见', '<i>剧终</i>', 'iPhone坏了', '我們走吧'])(
    'one GB18030 cue, “%s”, is read as it was written',
    async (text) => {
      const { cues } = await parseBytes(createMultibyteEncoder('gb18030')(createSrt([text])))

      expect(cues).toMatchObject([{ text }])
    },
  )

  test('one GB18030 cue of rare characters is refused, and GB18030 is offered first', async () => {
    const document = await parseBytes(createMultibyteEncoder('gb18030')(createSrt(['蜻蜓'])))

    expect(document.problems).toMatchObject([{ code: 'bad_encoding' }])
    expect(listEncodingChoices(document)[0].encoding).toBe('gb18030')
  })

  test('a long English file with one Windows-1252 letter is not read as GB18030', async () => {
    const text = createSrt([...Array(30).fill('We left before dawn.'), 'Müller'])

    const { problems } = await parseBytes(createSinglebyteEncoder('windows-1252')(text))

    expect(problems).toMatchObject([{ code: 'bad_encoding', lineNumber: 123 }])
  })

  test.each([
    ['srt_mojibake_big5.srt', 'big5'],
    ['srt_mojibake_shift_jis.srt', 'shift_jis'],
    ['srt_mojibake_windows_1252_apostrophes.srt', 'windows-1252'],
    ['srt_error_windows_1251.srt', 'windows-1251'],
    ['code_bad_encoding.srt', 'windows-1252'],
  ])('the first choice for %s is %s', async (name, encoding) => {
    expect(listEncodingChoices(await parseFixture(name))[0].encoding).toBe(encoding)
  })

  test('a choice shows the first cue that is not ASCII', async () => {
    const [choice] = listEncodingChoices(await parseFixture('code_bad_encoding.srt'))

    expect(choice.sampleText).toBe('Un café, merci.')
  })

  test('the chosen encoding decodes the cues', async () => {
    const document = await parseFixture('code_bad_encoding.srt')

    expect((await changeEncoding(document, 'windows-1252')).cues[2].text).toBe('Un café, merci.')
  })

  test('a byte that is invalid in the chosen encoding is an error at its line', async () => {
    const document = await changeEncoding(await parseFixture('code_bad_encoding.srt'), 'utf-8')

    expect(document.problems).toMatchObject([
      { code: 'bad_encoding', severity: 'error', cueIndex: 3, lineNumber: 11 },
    ])
  })

  test('fixes to ASCII lines survive a change of encoding', async () => {
    const document = await fixAllProblems(await parseFixture('acceptance_3.srt'))

    expect((await changeEncoding(document, 'windows-1252')).valid).toBe(true)
  })
})

describe('a long file', () => {
  const LONG_SRT = createSrt(Array(5000).fill('Überall 你好')).replaceAll('\n', '\r\n')

  /** Makes each read of the clock end the current time slice. */
  function speedUpClock() {
    let timeMs = 0
    vi.spyOn(Date, 'now').mockImplementation(() => (timeMs += 100))
  }
  afterEach(() => vi.restoreAllMocks())

  test('keeps characters and line breaks that span two chunks', async () => {
    const { lines, cues } = await parseSubtitleText(LONG_SRT)

    expect(lines.getRange(1, 30_000)).toHaveLength(20_000)
    expect(new Set(cues.map(({ text }) => text))).toEqual(new Set(['Überall 你好']))
  })

  test('reports progress that never decreases', async () => {
    speedUpClock()
    const values = []

    await parseSubtitleText(LONG_SRT, { onProgress: (progress) => values.push(progress) })

    expect(values.at(-1)).toBeGreaterThan(0.9)
    expect(values).toEqual([...values].sort((first, second) => first - second))
  })

  test('stops when its signal is aborted', async () => {
    speedUpClock()
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    await expect(parseSubtitleText(LONG_SRT, options)).rejects.toThrow('aborted')
  })
})
