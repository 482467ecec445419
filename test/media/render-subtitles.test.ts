import path from 'node:path'
import { buildAssFilter } from '@subweld/core/encoding'
import { findSubtitleFailure } from '@subweld/core/subtitle-rendering'
import { expect, test } from 'vitest'
import { createBlockFont, encodeEmbeddedFont } from '../support/font-factory'
import { findColor, getPixel, readFrame } from '../support/media-analysis'
import { createMediaInput } from '../support/media-input-factory'
import { createSrtCues, createStyledAss } from '../support/subtitle-texts'
import { createTrackWorkspace } from '../support/subtitle-tracks'

const WHITE = [255, 255, 255]
const BACKGROUND = '0x404040'
const LONG_CHINESE_LINE =
  '这是一段非常长的中文字幕，它没有任何空格，所以如果不处理就会跑到画面外面去，我们必须让它自动换行才行。'

/** Draws the subtitles at 1 s on a grey frame, with `fontBytes` imported. */
async function renderSubtitles(
  subtitleText,
  { width = 1280, height = 720, fontBytes, ...options } = {},
) {
  const { dataDirectory, services, prepareTrack, importFontBytes } = createTrackWorkspace()
  const importedFonts = fontBytes ? [await importFontBytes(fontBytes)] : []
  const video = createMediaInput({ width, height })
  const track = await prepareTrack(subtitleText, { ...options, importedFonts, video })
  const encoder = services.createEncoder()
  const imagePath = path.join(dataDirectory, 'frame.bmp')

  const { logLines } = await encoder.run([
    ...['-f', 'lavfi', '-i', `color=${BACKGROUND}:size=${width}x${height},format=rgb24`],
    ...['-vf', `setpts=1/TB,${await buildAssFilter(encoder, track)},setpts=0`],
    ...['-frames:v', '1', imagePath],
  ])

  const frame = await readFrame(imagePath)
  const failure = await findSubtitleFailure(services, track, logLines)
  return { frame, box: findColor(frame, WHITE), failure, log: logLines.join('\n') }
}

function renderBlocks(text, options = {}) {
  const style = { fontFamily: 'Block', ...options.style }
  return renderSubtitles(createSrtCues(text), { ...options, style, fontBytes: createBlockFont() })
}

function expectNear(actual, expected, tolerance = 2) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance)
}

test.each([
  ['Latin', 'Žluťoučký Việt', 'Inter-Regular'],
  ['Greek', 'Καλημέρα κόσμε', 'Inter-Regular'],
  ['Cyrillic', 'Привет, мир', 'Inter-Regular'],
  ['Chinese', '你好，世界', 'NotoSansSC-Regular'],
  ['Japanese', 'こんにちは世界', 'NotoSansJP-Regular'],
  ['Korean', '안녕하세요', 'GothicA1-Regular'],
  ['Arabic', 'مرحبا بالعالم', 'NotoSansArabic-Regular'],
  ['Hebrew', 'שלום לך, עולם', 'NotoSansHebrew-Regular'],
  ['Thai', 'สวัสดีชาวโลก', 'NotoSansThai-Regular'],
  ['Devanagari', 'नमस्ते दुनिया', 'NotoSansDevanagari-Regular'],
])('draws %s at full size from a bundled font', async (_script, text, postScriptName) => {
  const { box, failure, log } = await renderSubtitles(createSrtCues(text))

  expect(log).toContain(postScriptName)
  expect(failure).toBeNull()
  expect(box.count).toBeGreaterThan(400)
  expect(box.height).toBeGreaterThan(27)
})

test.each([
  ['<i>Italic</i>', 'Inter-Italic'],
  ['<b>Bold</b>', 'Inter-Bold'],
  ['<b><i>Both</i></b>', 'Inter-BoldItalic'],
])('draws %s in the face made for it', async (text, postScriptName) => {
  expect((await renderSubtitles(createSrtCues(text))).log).toContain(postScriptName)
})

test.each([
  [1280, 720, 40],
  [1920, 1080, 60],
  [360, 640, 20],
])(
  'draws size 40 on a %i x %i frame with an em of %i pixels',
  async (width, height, expectedEm) => {
    const { box } = await renderBlocks('A', { width, height, style: { sizePt: 40 } })

    expectNear(box.height, expectedEm)
    expectNear(box.width, expectedEm)
  },
)

test('draws an ideograph at the em size of the style, whichever font the style has', async () => {
  const { box } = await renderBlocks('田田田田田田田田田田', { style: { sizePt: 50 } })

  expectNear(box.width, 10 * 50, 12)
})

test.each([
  ['top', 100],
  ['middle', 340],
  ['bottom', 580],
])('puts a cue at the %s', async (position, expectedTop) => {
  const { box } = await renderBlocks('A', { style: { position, sizePt: 40, marginV: 100 } })

  expectNear(box.top, expectedTop)
})

test('draws the text and its outline in the colors of the style', async () => {
  const style = { sizePt: 40, primaryColor: '#FF8000', outlineColor: '#0040FF', outlineWidth: 6 }

  const { frame } = await renderBlocks('A', { style })

  expectNear(findColor(frame, [255, 128, 0], 2).width, 40)
  expectNear(findColor(frame, [0, 64, 255], 2).width, 52)
})

test.each([
  ['Chinese on a landscape frame', LONG_CHINESE_LINE, 1280, 720],
  ['Chinese on a portrait frame', LONG_CHINESE_LINE, 720, 1280],
  ['Thai', 'นี่คือประโยคภาษาไทยที่ยาวมากและไม่มีช่องว่างเลย'.repeat(2), 720, 1280],
  ['an unbroken word', 'abcdefghij'.repeat(8), 720, 1280],
])('wraps a long line of %s inside the margins', async (_description, text, width, height) => {
  const { box } = await renderSubtitles(createSrtCues(text), { width, height })

  expect(box.left).toBeGreaterThanOrEqual(40)
  expect(box.left + box.width).toBeLessThanOrEqual(width - 40)
  expect(box.height).toBeGreaterThan(2 * 36)
})

test('wraps a long Chinese line of an ASS file', async () => {
  const { box } = await renderSubtitles(createStyledAss(LONG_CHINESE_LINE))

  expect(box.left).toBeGreaterThanOrEqual(20)
  expect(box.height).toBeGreaterThan(70)
})

test.each(['שלום לעולם', 'مرحبا بالعالم'])(
  'puts the final punctuation of %s on the left',
  async (text) => {
    const { frame, box } = await renderSubtitles(createSrtCues(`${text}<font color="red">!</font>`))

    const punctuation = findColor(frame, [255, 0, 0])
    expect(punctuation.count).toBeGreaterThan(0)
    expect(punctuation.left).toBeLessThan(box.left)
  },
)

test('draws braces, backslashes and angle brackets as one line of literal text', async () => {
  const text = '{\\b1}C:\\N\\h<Bob>\\'
  const fontBytes = createBlockFont({ characters: [...new Set(text)].join('') })

  const { box } = await renderSubtitles(createSrtCues(text), {
    fontBytes,
    style: { fontFamily: 'Block' },
  })

  expectNear(box.width, text.length * 36)
  expectNear(box.height, 36)
})

test('draws an ASS file in its embedded font', async () => {
  const fontLines = encodeEmbeddedFont(createBlockFont())

  const { box } = await renderSubtitles(createStyledAss('ABC', { fontName: 'Block', fontLines }))

  expectNear(box.count, 3 * 50 * 50, 400)
})

test('draws an ASS file whose font is missing in the substitute font', async () => {
  const { failure, log } = await renderSubtitles(createStyledAss('Hello', { fontName: 'Ghost' }))

  expect(log).toMatch(/\(Ghost, 400, 0\) -> .*Arimo-Regular/)
  expect(failure).toBeNull()
})

test('draws Arial at the width that it has in players', async () => {
  const { box } = await renderSubtitles(createStyledAss('H'.repeat(20), { fontName: 'Arial' }))

  // In Arial, H advances by 0.722 em, has side bearings of 0.08 em, and Fontsize is 1.117 em.
  expectNear(box.width, ((20 * 0.722 - 2 * 0.08) * 50) / 1.117, 4)
})

test('leaves out an emoji without failing', async () => {
  const { box, failure } = await renderBlocks('A😀B')

  expect(failure).toBeNull()
  expectNear(box.width, 2 * 36)
})

test('keeps the animation timing of a cue that a shift starts before zero', async () => {
  const subtitleText = createStyledAss('{\\an7\\move(0,100,1000,100)}A', { fontName: 'Block' })

  const { frame } = await renderSubtitles(subtitleText, {
    fontBytes: createBlockFont(),
    offsetMs: -500,
  })

  // The frame at 1 s is three quarters of the way through the 2 s move.
  expect(getPixel(frame, 755, 125)).toEqual(WHITE)
})
