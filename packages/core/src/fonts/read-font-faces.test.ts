import { expect, test } from 'vitest'
import { createBlockFont } from '../../../../test/support/font-factory'
import { createUncoveredPattern, hasGlyph } from './font-coverage'
import { readFontFaces } from './read-font-faces'

/** Concatenates fonts under a collection header, whose table offsets count from the file's start. */
function createCollection(fonts) {
  const header = Buffer.alloc(12 + 4 * fonts.length)
  header.write('ttcf')
  header.writeUInt32BE(fonts.length, 8)
  let fontOffset = header.length
  const relocatedFonts = fonts.map((bytes, fontIndex) => {
    const font = Buffer.from(bytes)
    header.writeUInt32BE(fontOffset, 12 + 4 * fontIndex)
    for (let tableIndex = 0; tableIndex < font.readUInt16BE(4); tableIndex++) {
      const position = 12 + 16 * tableIndex + 8
      font.writeUInt32BE(font.readUInt32BE(position) + fontOffset, position)
    }
    fontOffset += font.length
    return font
  })
  return Buffer.concat([header, ...relocatedFonts])
}

test('reads the names and size factor of a font', () => {
  expect(readFontFaces(createBlockFont({ family: 'Poster', subfamily: 'Bold' }))).toMatchObject([
    {
      family: 'Poster',
      subfamily: 'Bold',
      names: ['poster', 'poster bold', 'posterbold'],
      sizeFactor: 1,
    },
  ])
})

test('reads each font of a collection', () => {
  const fonts = [createBlockFont({ family: 'One' }), createBlockFont({ family: 'Two' })]

  expect(readFontFaces(createCollection(fonts))).toMatchObject([
    { family: 'One' },
    { family: 'Two' },
  ])
})

test.each([
  ['@', false],
  ['A', true],
  ['B', true],
  ['C', false],
  [']', true],
  ['字', true],
])('knows whether a font has %j', (character, expected) => {
  const [face] = readFontFaces(createBlockFont({ characters: 'AB]字' }))

  expect(hasGlyph(face, character)).toBe(expected)
  expect(createUncoveredPattern(face).test(character)).toBe(!expected)
})
