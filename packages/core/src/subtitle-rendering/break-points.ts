import { isEscapeSequence, isOverrideBlock, splitTokens } from './ass-syntax'
import { classifyCharacter, type CharacterClass } from './character-classes'

/** libass wraps only at a space, so a break point is a space of no width. */
const BREAK_POINT = '{\\fscx0} {\\fscx}'
const NARROW_CHARACTER_EMS = 0.6

function estimateWidth(character: CharacterClass): number {
  if (character.isMark || character.isInvisible) return 0
  return character.isWide ? 1 : NARROW_CHARACTER_EMS
}

function classifyToken(token: string): CharacterClass | null {
  if (isOverrideBlock(token)) return null
  return classifyCharacter(isEscapeSequence(token) ? token.slice(1) : token)
}

function breakWord(tokens: readonly string[], lineEms: number): string {
  let text = ''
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
          text += BREAK_POINT
          unbrokenEms = 0
        }
      }
      unbrokenEms += width
      wordEms += width
      previous = character
    }
    text += token
  }
  return wordEms > lineEms ? text : tokens.join('')
}

function hasLongWord(text: string, lineEms: number): boolean {
  // No character is estimated as wider than an em, so a word of `lineEms` characters fits.
  return text.length > lineEms && text.split(/ |\\N/).some((word) => word.length > lineEms)
}

/**
 * Adds break points to each word of ASS event text that is wider than `lineEms`. Chinese, Japanese
 * and Thai have no spaces between words, and would otherwise run off the frame.
 */
export function insertBreakPoints(text: string, lineEms: number): string {
  if (!hasLongWord(text, lineEms)) return text
  let result = ''
  let wordTokens: string[] = []
  for (const token of splitTokens(text)) {
    if (token === ' ' || token === '\\N') {
      result += breakWord(wordTokens, lineEms) + token
      wordTokens = []
    } else {
      wordTokens.push(token)
    }
  }
  return result + breakWord(wordTokens, lineEms)
}
