import { hasGlyph, type FontFace } from '../fonts'
import { isEscapeSequence, isOverrideBlock, splitTokens } from './ass-syntax'
import { hasLongWord, insertBreakPoints } from './break-points'
import { classifyCharacter, type CharacterClass } from './character-classes'
import type { FontSet } from './font-set'
import { formatFontSize, type ScriptStyle } from './script-header'

const FONT_TAG_PATTERN = /\\(fn|r|p(?=\d))([^\\}]*)/g
const HAS_FONT_TAG_PATTERN = /\\(?:fn|r|p\d)/
const STYLE_FONT_TAGS = '{\\fn\\fs}'
const MISSING_LETTER_PLACEHOLDER = '\u25A1'

interface FontRunContext {
  fonts: FontSet
  style: ScriptStyle
  stylesByName: ReadonlyMap<string, ScriptStyle>
  isJapanese: boolean
  /** False when the text has tags whose effect an inserted tag would undo. */
  canInsertTags: boolean
  /** False when a long word must not get break points. */
  canWrap: boolean
}

export interface CueLayout {
  style: ScriptStyle
  text: string
  /** The faces that override tags select and that supply missing characters. */
  extraFaces: readonly FontFace[]
  /** The names in `\fn` tags. */
  fontNames: readonly string[]
  /** Characters that no font has. `text` has a box for each letter, and omits the others. */
  missingCharacters: readonly string[]
  /** True when half or more of the letters are in no font. */
  isUnreadable: boolean
  hasVisibleText: boolean
}

const NONE: readonly never[] = []

/** Marks must stay with their letter, and a tag would end the run that bidi reorders as one. */
function continuesRun(character: CharacterClass, isRightToLeftRun: boolean): boolean {
  return character.isMark || character.isSpace || (isRightToLeftRun && !character.isLetter)
}

function formatFontTags(face: FontFace, style: ScriptStyle): string {
  if (face === style.face) return STYLE_FONT_TAGS
  return `{\\fn${face.family}\\fs${formatFontSize(style.emSize, face)}}`
}

function assignFontsByCharacter(tokens: readonly string[], context: FontRunContext): CueLayout {
  const { fonts, style } = context
  const extraFaces = new Set<FontFace>()
  const fontNames: string[] = []
  const missingCharacters = new Set<string>()
  const result: string[] = []
  let eventStyle = style
  let selectedFace = style.face
  let runFace = style.face
  let isRightToLeftRun = false
  let isDrawing = false
  let hasVisibleText = false
  /** Drawable letters minus missing letters. */
  let letterBalance = 0
  let hasMissingLetter = false

  function applyTags(block: string): void {
    for (const [, tag, argument = ''] of block.matchAll(FONT_TAG_PATTERN)) {
      if (tag === 'p') {
        isDrawing = Number.parseInt(argument) > 0
        continue
      }
      if (tag === 'r') eventStyle = context.stylesByName.get(argument.trim()) ?? style
      const fontName = tag === 'fn' && argument.trim() !== '0' ? argument.trim() : ''
      selectedFace = runFace = fontName ? fonts.getFace(fontName) : eventStyle.face
      extraFaces.add(selectedFace)
      fontNames.push(fontName || eventStyle.fields.Fontname)
    }
  }

  function findFace(token: string, character: CharacterClass): FontFace | null {
    if (continuesRun(character, isRightToLeftRun) && hasGlyph(runFace, token)) return runFace
    // Many Latin fonts have π and μ as symbols. A Greek word must not mix them with another font.
    const isStrayGreek = character.isGreek && !hasGlyph(selectedFace, 'α')
    if (hasGlyph(selectedFace, token) && !isStrayGreek) return selectedFace
    return fonts.findFallback(token, context.isJapanese)
  }

  function appendCharacter(token: string, face: FontFace): void {
    if (face !== runFace) {
      if (context.canInsertTags) result.push(formatFontTags(face, style))
      extraFaces.add(face)
      runFace = face
    }
    result.push(token)
  }

  for (const token of tokens) {
    if (isOverrideBlock(token)) {
      if (!context.canInsertTags) applyTags(token)
      result.push(token)
      continue
    }
    const character = isDrawing || isEscapeSequence(token) ? null : classifyCharacter(token)
    if (!character || character.isInvisible) {
      hasVisibleText ||= isDrawing
      result.push(token)
      continue
    }
    const face = findFace(token, character)
    if (face) {
      appendCharacter(token, face)
      hasVisibleText ||= !character.isSpace
      if (character.isLetter) {
        letterBalance += 1
        isRightToLeftRun = character.isRightToLeft
      }
    } else if (fonts.hasUnreadableFont) {
      hasVisibleText = true
      result.push(token)
    } else if (character.isSpace) {
      result.push(' ')
    } else {
      missingCharacters.add(token)
      if (!character.isLetter) continue
      letterBalance -= 1
      hasMissingLetter = true
      const placeholderFace = fonts.findFallback(MISSING_LETTER_PLACEHOLDER, false) ?? runFace
      appendCharacter(MISSING_LETTER_PLACEHOLDER, placeholderFace)
    }
  }

  return {
    style,
    text: result.join(''),
    extraFaces: [...extraFaces],
    fontNames,
    missingCharacters: [...missingCharacters],
    isUnreadable: hasMissingLetter && letterBalance <= 0,
    hasVisibleText,
  }
}

/**
 * Adds break points to ASS event text, and selects a font for each character that the style's font
 * lacks. libass's own fallback would draw Japanese in Chinese forms, and Arabic at two thirds of
 * the size.
 */
export function layOutEventText(text: string, context: FontRunContext): CueLayout {
  const { fonts, style, canWrap } = context
  const wrappedTokens =
    canWrap && hasLongWord(text, style.lineEms)
      ? insertBreakPoints(splitTokens(text), style.lineEms)
      : null
  if (!fonts.isFullyCovered(text, style.face) || HAS_FONT_TAG_PATTERN.test(text)) {
    return assignFontsByCharacter(wrappedTokens ?? splitTokens(text), context)
  }
  return {
    style,
    text: wrappedTokens?.join('') ?? text,
    extraFaces: NONE,
    fontNames: NONE,
    missingCharacters: NONE,
    isUnreadable: false,
    hasVisibleText: text !== '',
  }
}
