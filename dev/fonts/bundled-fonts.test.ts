import fs from 'node:fs'
import path from 'node:path'
import { BUNDLED_FONT_FACES, BUNDLED_FONT_FILES, BUNDLED_FONTS } from '@subweld/core/fonts'
import { expect, test } from 'vitest'
import { getBundledFontPath } from '../host/host-fonts'
import { readBundledFontFaces } from './read-bundled-font-faces'

const MAX_TOTAL_BYTES = 25_000_000
/** The interface adds one weight of Inter, and expo-router adds its icon font. */
const INTERFACE_FONT_BYTES = 1_400_000

test('the precomputed faces equal those in the font files', () => {
  expect(BUNDLED_FONT_FACES).toEqual(readBundledFontFaces())
})

test('each catalog entry has the family name that its files declare', () => {
  const getFamily = ({ family }) => family

  expect(BUNDLED_FONT_FACES.map(getFamily)).toEqual(BUNDLED_FONTS.map(getFamily))
})

test('the fonts of the app total less than 25 MB', () => {
  const sizes = BUNDLED_FONT_FILES.map((file) => fs.statSync(getBundledFontPath(file)).size)

  expect(sizes.reduce((total, size) => total + size, INTERFACE_FONT_BYTES)).toBeLessThan(
    MAX_TOTAL_BYTES,
  )
})

test.each(BUNDLED_FONTS)(
  '$family has the licence that the catalog states',
  ({ packageName, licence }) => {
    const licencePath = path.join(
      __dirname,
      '../../node_modules/@expo-google-fonts',
      packageName,
      'LICENSE_FONT',
    )

    expect(fs.readFileSync(licencePath, 'utf8').replace(', Version', '')).toContain(licence)
  },
)
