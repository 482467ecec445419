import colorsByName from 'color-name'
import { decodeHTMLStrict } from 'entities'
import { SRT_MARKUP } from '../subtitles'
import { escapeText, formatColor } from './ass-syntax'
import { parseHexColor } from './subtitle-style'

const SPECIAL_CHARACTER_PATTERN = /[<{}&\\]/
const COLOR_ATTRIBUTE_PATTERN = /\bcolor\s*=\s*["']?\s*(#?\w+)/i

function parseColorAttribute(fontTag: string): string | null {
  const value = COLOR_ATTRIBUTE_PATTERN.exec(fontTag)?.[1]?.toLowerCase() ?? ''
  if (!Object.hasOwn(colorsByName, value)) return parseHexColor(value)
  const channels = colorsByName[value as keyof typeof colorsByName]
  return parseHexColor(channels.map((channel) => channel.toString(16).padStart(2, '0')).join(''))
}

/** `colorStack` holds the color inside each open font tag; null is the style's color. */
function convertFontTag(tag: string, colorStack: (string | null)[]): string {
  if (tag.startsWith('</')) colorStack.pop()
  else colorStack.push(parseColorAttribute(tag) ?? colorStack.at(-1) ?? null)
  const color = colorStack.at(-1)
  return color ? `{\\c&H${formatColor(color)}&}` : '{\\c}'
}

function convertTag(tag: string, colorStack: (string | null)[]): string {
  if (tag.startsWith('{')) return tag
  if (tag.startsWith('<br')) return '\\N'
  if (tag.includes('font')) return convertFontTag(tag, colorStack)
  return tag.startsWith('</') ? `{\\${tag[2]}0}` : `{\\${tag[1]}1}`
}

/** Converts the text of an SRT cue to ASS event text. */
export function convertSrtText(text: string): string {
  // Files from macOS can hold a letter and its accent, or a Hangul syllable's parts, separately.
  const composedText = text.normalize('NFC')
  if (!SPECIAL_CHARACTER_PATTERN.test(composedText)) return composedText.replace(/\n/g, '\\N')
  const colorStack: (string | null)[] = []
  return composedText
    .split(SRT_MARKUP)
    .map((part, index) =>
      index % 2 === 1
        ? convertTag(part.toLowerCase(), colorStack)
        : escapeText(decodeHTMLStrict(part)),
    )
    .join('')
}
