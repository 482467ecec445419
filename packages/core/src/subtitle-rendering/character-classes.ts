export interface CharacterClass {
  /** A letter or a digit. */
  isLetter: boolean
  /** Combines with the preceding character. */
  isMark: boolean
  /** libass draws nothing for it and looks for no glyph. */
  isInvisible: boolean
  isSpace: boolean
  isRightToLeft: boolean
  isGreek: boolean
  /** Chinese, Japanese or Korean: one em wide, and a line may break beside it. */
  isWide: boolean
  canStartLine: boolean
  canEndLine: boolean
  /** A Thai vowel that is written before its consonant, and so begins a syllable. */
  isLeadingVowel: boolean
}

const LETTER_PATTERN = /[\p{L}\p{N}]/u
const MARK_PATTERN = /\p{M}/u
/** Controls, and the default-ignorable characters other than those that libass treats as letters. */
const INVISIBLE_PATTERN =
  /(?![\x7F-\x9F\u115F\u1160\u3164\uFFA0\u{1BCA0}-\u{1BCA3}]|\u180F)[\p{Cc}\p{Default_Ignorable_Code_Point}]/u
const SPACE_PATTERN = /\s/
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/
const GREEK_PATTERN = /[\u0391-\u03C9]/
const WIDE_PATTERN = /[\u2E80-\uD7A3\uF900-\uFAFF\uFE30-\uFE4F\uFF01-\uFF60\u{20000}-\u{3FFFF}]/u
const OPENING_PUNCTUATION_PATTERN = /[\p{Ps}\p{Pi}]/u
/** Punctuation, length and repeat marks, small kana, and the Thai vowels that follow a consonant. */
const NON_STARTER_PATTERN =
  /[\p{P}\p{Lm}～ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮ\u0E30\u0E32\u0E33]/u
const LEADING_VOWEL_PATTERN = /[\u0E40-\u0E44]/

const classesByCharacter = new Map<string, CharacterClass>()

function createCharacterClass(character: string): CharacterClass {
  const isMark = MARK_PATTERN.test(character)
  const isInvisible = INVISIBLE_PATTERN.test(character)
  const isOpening = OPENING_PUNCTUATION_PATTERN.test(character)
  const isLeadingVowel = LEADING_VOWEL_PATTERN.test(character)
  return {
    isLetter: LETTER_PATTERN.test(character),
    isMark,
    isInvisible,
    isSpace: SPACE_PATTERN.test(character),
    isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(character),
    isGreek: GREEK_PATTERN.test(character),
    isWide: WIDE_PATTERN.test(character),
    canStartLine: isOpening || !(isMark || isInvisible || NON_STARTER_PATTERN.test(character)),
    canEndLine: !isOpening && !isLeadingVowel,
    isLeadingVowel,
  }
}

export function hasWideCharacter(text: string): boolean {
  return WIDE_PATTERN.test(text)
}

/** Memoized: a file has thousands of distinct characters at most, and Unicode patterns are slow. */
export function classifyCharacter(character: string): CharacterClass {
  let characterClass = classesByCharacter.get(character)
  if (!characterClass) {
    characterClass = createCharacterClass(character)
    classesByCharacter.set(character, characterClass)
  }
  return characterClass
}
