import Color from 'color'
import { colors, getTint } from './tokens'

/** WCAG level AA. It exempts disabled controls. */
const MIN_TEXT_CONTRAST = 4.5
const TONES = ['secondary', 'accent', 'success', 'warning', 'danger']

function blendColors(overlay, background) {
  return Color(background).mix(Color(overlay).alpha(1), Color(overlay).alpha())
}

function expectReadableText(colorName, background) {
  expect(Color(colors[colorName]).contrast(Color(background))).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  )
}

describe.each(['canvas', 'surface', 'raised'])('on %s', (backgroundName) => {
  test.each(['primary', ...TONES])('%s text has enough contrast', (colorName) => {
    expectReadableText(colorName, colors[backgroundName])
  })
})

describe.each(['canvas', 'surface'])('on a tint over %s', (backgroundName) => {
  test.each(TONES)('%s text has enough contrast with its own tint', (tone) => {
    expectReadableText(tone, blendColors(getTint(tone), colors[backgroundName]))
  })

  test.each(TONES)('primary text has enough contrast with the %s tint', (tone) => {
    expectReadableText('primary', blendColors(getTint(tone), colors[backgroundName]))
  })
})

test('the label of a primary button has enough contrast', () => {
  expectReadableText('onAccent', colors.accent)
})

test('text on the scrim has enough contrast over a white video frame', () => {
  expectReadableText('white', blendColors(colors.scrim, colors.white))
})
