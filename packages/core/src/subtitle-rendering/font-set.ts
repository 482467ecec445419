import {
  BUNDLED_FONT_FACES,
  createUncoveredPattern,
  DEFAULT_FONT_FAMILY,
  getPrimaryFaces,
  hasGlyph,
  JAPANESE_FONT_FAMILY,
  SUBSTITUTE_FONT_FAMILY,
  type Font,
  type FontFace,
} from '../fonts'
import { normalizeFontName } from './ass-syntax'

/** The fonts that an ASS file embeds and that its video has attached. */
interface SuppliedFonts {
  faces: readonly FontFace[]
  /** True when a font could not be read here. libass reads more formats, and may still use it. */
  hasUnreadableFont: boolean
}

/** The fonts that libass will have for one job. */
export interface FontSet {
  hasUnreadableFont: boolean
  hasFont(name: string): boolean
  /** Returns the face that libass selects for `name`: the substitute font when there is none. */
  getFace(name: string): FontFace
  findFallback(character: string, isJapanese: boolean): FontFace | null
  /** True when each character of `text` is in some fallback font. */
  hasFallbackForAll(text: string): boolean
  isFullyCovered(text: string, face: FontFace): boolean
}

const uncoveredPatterns = new WeakMap<FontFace, RegExp>()

function isFullyCovered(text: string, face: FontFace): boolean {
  let pattern = uncoveredPatterns.get(face)
  if (!pattern) {
    pattern = createUncoveredPattern(face)
    uncoveredPatterns.set(face, pattern)
  }
  return !pattern.test(text)
}

function createFallbackFinder(faces: readonly FontFace[]) {
  const facesByCharacter = new Map<string, FontFace | null>()
  return (character: string) => {
    let face = facesByCharacter.get(character)
    if (face === undefined) {
      face = faces.find((candidate) => hasGlyph(candidate, character)) ?? null
      facesByCharacter.set(character, face)
    }
    return face
  }
}

function getBundledFace(family: string): FontFace {
  const face = BUNDLED_FONT_FACES.find((candidate) => candidate.family === family)
  if (!face) throw new Error(`No bundled font has the family "${family}".`)
  return face
}

export function createFontSet(importedFonts: readonly Font[], supplied: SuppliedFonts): FontSet {
  const facesByName = new Map<string, FontFace>()
  for (const faces of [BUNDLED_FONT_FACES, importedFonts, supplied.faces]) {
    // A later entry replaces an earlier one, so a family's name selects its regular face.
    for (const face of [...faces, ...getPrimaryFaces(faces)]) {
      for (const name of face.names) facesByName.set(name, face)
    }
  }

  const defaultFace = getBundledFace(DEFAULT_FONT_FAMILY)
  const substituteFace = getBundledFace(SUBSTITUTE_FONT_FAMILY)
  const fallbackFaces = [...BUNDLED_FONT_FACES, ...getPrimaryFaces(importedFonts)]
  const findFallback = createFallbackFinder(fallbackFaces)
  // Japanese and Chinese share code points, but draw many of them differently.
  const japaneseFaces = [defaultFace, getBundledFace(JAPANESE_FONT_FAMILY), ...fallbackFaces]
  const findJapaneseFallback = createFallbackFinder(japaneseFaces)

  return {
    hasUnreadableFont: supplied.hasUnreadableFont,
    hasFont: (name) => facesByName.has(normalizeFontName(name)),
    getFace: (name) => facesByName.get(normalizeFontName(name)) ?? substituteFace,
    findFallback: (character, isJapanese) =>
      isJapanese ? findJapaneseFallback(character) : findFallback(character),
    hasFallbackForAll: (text) => Array.from(text).every(findFallback),
    isFullyCovered,
  }
}
