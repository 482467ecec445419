import { isEscapeSequence, isOverrideBlock } from './ass-syntax'
import { classifyCharacter, type CharacterClass } from './character-classes'

/** libass wraps only at a space, so a break point is a space of no width. It counts as one block. */
export const BREAK_POINT = '{\\fscx0} {\\fscx}'
const NARROW_CHARACTER_EMS = 0.6

function estimateWidth(character: CharacterClass): number {
  if (character.isMark || character.isInvisible) return 0
  return character.isWide ? 1 : NARROW_CHARACTER_EMS
}

function classifyToken(token: string): CharacterClass | null {
  if (isOverrideBlock(token)) return null
  return classifyCharacter(isEscapeSequence(token) ? token.slice(1) : token)
}

function appendWord(result: string[], tokens: readonly string[], lineEms: number): void {
  const wordStart = result.length
  let previous: CharacterClass | null = null
  let wordEms = 0
  let unbrokenEms = 0
  for (const token of tokens) {
    const character = classifyToken(token)
    if (character) {
      const width = estimateWidth(character)
      if (previous?.canEndLine && character.canStartLine) {
        const isNaturalBreak = previous.isWide || character.isWide || character.isLeadingVowel
        if (isNaturalBreak || unbrokenEms + width > lineEms) {
          result.push(BREAK_POINT)
          unbrokenEms = 0
        }
      }
      unbrokenEms += width
      wordEms += width
      previous = character
    }
    result.push(token)
  }
  if (wordEms > lineEms) return
  result.length = wordStart
  for (const token of tokens) result.push(token)
}

/** False when no word of ASS event text can need a break point. */
export function hasLongWord(text: string, lineEms: number): boolean {
  // No character is estimated as wider than an em, so a word of `lineEms` characters fits.
  return text.length > lineEms && text.split(/ |\\N/).some((word) => word.length > lineEms)
}

/**
 * Adds break points to each word in `tokens` that is wider than `lineEms`. Chinese, Japanese and
 * Thai have no spaces between words, and would otherwise run off the frame.
 */
export function insertBreakPoints(tokens: readonly string[], lineEms: number): string[] {
  const result: string[] = []
  let wordTokens: string[] = []
  for (const token of tokens) {
    if (token === ' ' || token === '\\N') {
      appendWord(result, wordTokens, lineEms)
      result.push(token)
      wordTokens = []
    } else {
      wordTokens.push(token)
    }
  }
  appendWord(result, wordTokens, lineEms)
  return result
}
