import opentype from 'opentype.js'

interface FontOptions {
  family?: string
  subfamily?: string
  characters?: string
}

/**
 * Builds an OpenType font that draws each of `characters` as a solid square, one em on each side.
 * A frame then shows beyond doubt whether the font was used, and at what size.
 */
export function createBlockFont({
  family = 'Block',
  subfamily = 'Regular',
  characters = 'ABC',
}: FontOptions = {}): Uint8Array {
  const square = new opentype.Path()
  square.moveTo(0, -200)
  square.lineTo(1000, -200)
  square.lineTo(1000, 800)
  square.lineTo(0, 800)
  square.close()
  const createGlyph = (character: string, path: opentype.Path) => {
    const unicode = character.codePointAt(0)
    return new opentype.Glyph({ name: `u${unicode}`, unicode, advanceWidth: 1000, path })
  }
  const font = new opentype.Font({
    familyName: family,
    styleName: subfamily,
    unitsPerEm: 1000,
    ascender: 800,
    descender: -200,
    glyphs: [
      new opentype.Glyph({ name: '.notdef', advanceWidth: 1000, path: new opentype.Path() }),
      createGlyph(' ', new opentype.Path()),
      ...[...characters].map((character) => createGlyph(character, square)),
    ],
  })
  return new Uint8Array(font.toArrayBuffer())
}

/** Encodes a font as the lines of an ASS file's [Fonts] section. */
export function encodeEmbeddedFont(bytes: Uint8Array): string[] {
  const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'
  const data = Buffer.from(bytes)
    .toString('base64')
    .replace(/=+$/, '')
    .replace(/./g, (character) => String.fromCharCode(alphabet.indexOf(character) + 33))
  return ['fontname: block_0.ttf', ...(data.match(/.{1,80}/g) ?? [])]
}
