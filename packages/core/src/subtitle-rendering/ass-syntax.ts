/** The fields of a Style line in their standard order, each with its value when it is absent. */
export const STYLE_FIELD_DEFAULTS = {
  Name: 'Default',
  Fontname: 'Arial',
  Fontsize: '18',
  PrimaryColour: '&H00FFFFFF',
  SecondaryColour: '&H00FFFFFF',
  OutlineColour: '&H00000000',
  BackColour: '&H00000000',
  Bold: '0',
  Italic: '0',
  Underline: '0',
  StrikeOut: '0',
  ScaleX: '100',
  ScaleY: '100',
  Spacing: '0',
  Angle: '0',
  BorderStyle: '1',
  Outline: '0',
  Shadow: '0',
  Alignment: '2',
  MarginL: '0',
  MarginR: '0',
  MarginV: '0',
  Encoding: '1',
}
export type StyleFields = typeof STYLE_FIELD_DEFAULTS

export const STYLE_FORMAT_LINE = `Format: ${Object.keys(STYLE_FIELD_DEFAULTS).join(', ')}`
export const EVENT_FORMAT_LINE =
  'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text'

const TOKEN_PATTERN = /\\[Nnh{}]|\{[^}]*\}|[\uD800-\uDBFF][\uDC00-\uDFFF]|[^]/g

/** Splits event text into override blocks, escape sequences and single characters. */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? []
}

export function isOverrideBlock(token: string): boolean {
  return token.length > 1 && token[0] === '{'
}

export function isEscapeSequence(token: string): boolean {
  return token.length > 1 && token[0] === '\\'
}

/** Makes `text` literal. ASS has no escape for a backslash, so a word joiner follows each one. */
export function escapeText(text: string): string {
  return text
    .replace(/\\/g, '\\\u2060')
    .replace(/[{}]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\N')
}

/** Converts "#RRGGBB" to ASS's "BBGGRR". */
export function formatColor(hexColor: string): string {
  return hexColor.slice(5, 7) + hexColor.slice(3, 5) + hexColor.slice(1, 3)
}

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value)
}

/** Rounds down, so that a cue that was timed to a frame does not start a frame late. */
export function formatTime(timeMs: number): string {
  const centiseconds = Math.floor(timeMs / 10)
  // libass sums signed fields. A cue that starts before zero thus keeps its animation timing.
  if (centiseconds < 0) return `0:00:00.${centiseconds}`
  const seconds = Math.floor(centiseconds / 100)
  const minutes = Math.floor(seconds / 60)
  const hours = Math.floor(minutes / 60)
  return `${hours}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}.${padNumber(centiseconds % 100)}`
}

/** Returns the lower-case name in `FontFace.names`. A leading "@" selects vertical layout. */
export function normalizeFontName(name: string): string {
  return name.trim().replace(/^@/, '').toLowerCase()
}
