import { BREAK_POINT } from './break-points'
import { hasWideCharacter } from './character-classes'
import type { FontSet } from './font-set'
import { formatFontSize, type ScriptStyle } from './script-header'

/** `FontFace.sizeFactor` of Arial, which players use in place of a missing font. */
const ARIAL_SIZE_FACTOR = 1.117
const BREAK_POINT_SOURCE = BREAK_POINT.replace(/[\\{}]/g, '\\$&')
/** The override blocks before a run of text, and that text. A break point does not end a run. */
const RUN_PATTERN = new RegExp(
  String.raw`((?:(?!${BREAK_POINT_SOURCE})\{[^}]*\})*)((?:\\\{|[^{]|${BREAK_POINT_SOURCE})*)`,
  'g',
)
/** \fn, \r, and \fs with an absolute size or none. A relative size needs no change. */
const FONT_TAG_PATTERN = /\\(fn|r)([^\\}]*)|\\fs(?![a-z+-])\s*([\d.]*)/g

interface SizeContext {
  fonts: FontSet
  style: ScriptStyle
  stylesByName: ReadonlyMap<string, ScriptStyle>
}

/**
 * Adds the `\fs` tags that draw each missing font of ASS event text at Arial's em size. `Fontsize`
 * is a line height, and the substitute's taller line would make its letters 22% smaller.
 */
export function adjustSubstituteSizes(text: string, context: SizeContext): string {
  const { fonts, style, stylesByName } = context
  let eventStyle = style
  let fontName = style.fields.Fontname
  let fontSize = Number.parseFloat(style.fields.Fontsize)
  let isScaled = false
  if (fonts.hasFont(fontName) && !text.includes('{')) return text

  /** Returns the tag that sets the current size, or "" when the file's own tags already do. */
  function createSizeTag(runText: string): string {
    const wasScaled = isScaled
    // Ideographs come from a fallback font, here and in players, so they keep the written size.
    isScaled = !fonts.hasFont(fontName) && !hasWideCharacter(runText)
    if (!isScaled) return wasScaled ? `\\fs${fontSize}` : ''
    return `\\fs${formatFontSize(fontSize / ARIAL_SIZE_FACTOR, fonts.getFace(fontName))}`
  }

  function applyTag(name: string | undefined, argument: string, size: string): void {
    if (name === 'r') eventStyle = stylesByName.get(argument) ?? style
    const { Fontname, Fontsize } = eventStyle.fields
    if (name) fontName = name === 'fn' && argument !== '' && argument !== '0' ? argument : Fontname
    if (name !== 'fn') fontSize = Number(size) || Number.parseFloat(Fontsize)
  }

  return text.replace(RUN_PATTERN, (run, blocks: string, runText: string) => {
    if (runText === '') return run
    const wasScaled = isScaled
    const leadingTag = createSizeTag(runText)
    const prefix = isScaled === wasScaled ? '' : `{${leadingTag}}`
    const adjustedBlocks = blocks.replace(
      FONT_TAG_PATTERN,
      (tag, name?: string, argument = '', size = '') => {
        applyTag(name, argument.trim(), size)
        const sizeTag = createSizeTag(runText)
        return name ? tag + sizeTag : sizeTag || tag
      },
    )
    return prefix + adjustedBlocks + runText
  })
}
