import type { TextRange } from './subtitle-problem'

/** A part of a line, with its position in the line. */
export interface TextSpan extends TextRange {
  text: string
}

/** Returns the span of `lineText` from `start` to `end`, without surrounding white space. */
export function getTrimmedSpan(lineText: string, start: number, end: number): TextSpan {
  const untrimmedText = lineText.slice(start, end)
  const text = untrimmedText.trim()
  const trimmedStart = start + untrimmedText.indexOf(text)
  return { text, start: trimmedStart, end: trimmedStart + text.length }
}

/** Returns the ranges of the spans that hold text. */
export function getRanges(...spans: readonly TextSpan[]): TextRange[] {
  return spans
    .filter((span) => span.text !== '')
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => first.start - second.start)
}

export function replaceSpan(lineText: string, span: TextRange, replacement: string): string {
  return lineText.slice(0, span.start) + replacement + lineText.slice(span.end)
}

const MAX_QUOTATION_LENGTH = 40

/** Quotes a user's text inside an explanation. */
export function quoteText(text: string): string {
  const isLong = text.length > MAX_QUOTATION_LENGTH
  return `“${isLong ? `${text.slice(0, MAX_QUOTATION_LENGTH)}…` : text}”`
}

/** Joins lower-case clauses into one sentence: "First, and second." */
export function joinClauses(clauses: readonly string[]): string {
  const sentence =
    clauses.length > 1
      ? `${clauses.slice(0, -1).join(', ')}, and ${clauses.at(-1)}`
      : clauses.join()
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`
}
