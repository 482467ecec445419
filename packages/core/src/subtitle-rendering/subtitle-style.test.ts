import { expect, test } from 'vitest'
import {
  createDefaultStyle,
  DEFAULT_SUBTITLE_STYLE,
  getStyleForVideo,
  parseHexColor,
} from './subtitle-style'

const PORTRAIT = { width: 1080, height: 1920 }
const LANDSCAPE = { width: 1920, height: 1080 }

test.each(['ff0', '#ff0', 'ffff00', '#FFFF00', ' #FfFf00 '])('parses %j as yellow', (text) => {
  expect(parseHexColor(text)).toBe('#FFFF00')
})

test.each(['', '#', 'ff', 'ffff', '#FFFF000', 'yellow', '#GGGGGG'])(
  'rejects the color %j',
  (text) => {
    expect(parseHexColor(text)).toBeNull()
  },
)

test.each([
  ['a landscape video', LANDSCAPE, 40, 40],
  ['a portrait video', PORTRAIT, 40, 200],
  ['a portrait video with a chosen margin', PORTRAIT, 90, 90],
])('sets the starting margin of %s', (_description, video, marginV, expected) => {
  expect(getStyleForVideo({ ...DEFAULT_SUBTITLE_STYLE, marginV }, video).marginV).toBe(expected)
})

test('a default saved from a portrait video keeps the standard margin on a landscape video', () => {
  const style = { ...getStyleForVideo(DEFAULT_SUBTITLE_STYLE, PORTRAIT), sizePt: 50 }

  const defaultStyle = createDefaultStyle(style, PORTRAIT)

  expect(getStyleForVideo(defaultStyle, LANDSCAPE)).toMatchObject({ sizePt: 50, marginV: 40 })
})
