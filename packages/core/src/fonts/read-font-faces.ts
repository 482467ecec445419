import opentype from 'opentype.js'
import { z } from 'zod'
import type { FontFace } from './font'
import { buildCoverage } from './font-coverage'
import { extractSingleFonts } from './sfnt'

const localizedNameSchema = z.record(z.string(), z.string()).optional()
const platformNamesSchema = z
  .object({
    fontFamily: localizedNameSchema,
    fontSubfamily: localizedNameSchema,
    fullName: localizedNameSchema,
    postScriptName: localizedNameSchema,
  })
  .optional()

const parsedFontSchema = z.object({
  unitsPerEm: z.number().positive(),
  ascender: z.number(),
  descender: z.number(),
  names: z.object({
    windows: platformNamesSchema,
    unicode: platformNamesSchema,
    macintosh: platformNamesSchema,
  }),
  tables: z.object({
    os2: z.object({ usWinAscent: z.number(), usWinDescent: z.number() }).optional(),
    cmap: z.object({ glyphIndexMap: z.custom<Record<number, number>>() }),
  }),
})

function getEnglishName(name: Record<string, string> = {}): string | undefined {
  return (name.en ?? Object.values(name)[0])?.trim()
}

function listCodePoints(glyphIndexes: Record<number, number>): number[] {
  // Integer keys are enumerated in ascending order. Glyph 0 is the missing-glyph box.
  const codePoints = Object.keys(glyphIndexes)
    .map(Number)
    .filter((codePoint) => glyphIndexes[codePoint] !== 0)
  // A symbol font such as Wingdings stores its 8-bit characters at U+F000, where libass looks.
  const isSymbolFont = codePoints.every((codePoint) => codePoint >> 8 === 0xf0)
  return isSymbolFont ? codePoints.map((codePoint) => codePoint & 0xff) : codePoints
}

function readFontFace(buffer: ArrayBuffer): FontFace {
  const font = parsedFontSchema.parse(opentype.parse(buffer, { lowMemory: true }))
  const names = font.names.windows ?? font.names.unicode ?? font.names.macintosh
  const family = getEnglishName(names?.fontFamily)
  if (!names || !family) throw new Error('The name table has no family name.')

  const { os2, cmap } = font.tables
  // libass scales a face so that its Windows ascent plus descent equals Fontsize.
  const height = (os2 && os2.usWinAscent + os2.usWinDescent) || font.ascender - font.descender
  const selectableNames = [names.fontFamily, names.fullName, names.postScriptName]
    .flatMap((name) => Object.values(name ?? {}))
    .map((name) => name.trim().toLowerCase())

  return {
    family,
    subfamily: getEnglishName(names.fontSubfamily) ?? 'Regular',
    names: [...new Set(selectableNames)],
    sizeFactor: z
      .number()
      .positive()
      .parse(height / font.unitsPerEm),
    coverage: buildCoverage(listCodePoints(cmap.glyphIndexMap)),
  }
}

/** Reads the faces of a TrueType or OpenType font or collection. Throws when it is damaged. */
export function readFontFaces(bytes: Uint8Array): FontFace[] {
  return Array.from(extractSingleFonts(bytes), readFontFace)
}
