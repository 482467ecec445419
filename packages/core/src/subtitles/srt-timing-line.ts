import type { Fault } from './problem-list'
import type { SourceLine } from './subtitle-document'
import { getRanges, getTrimmedSpan, joinClauses, type TextSpan } from './text-span'
import { createEndBeforeStartFault, diagnoseTimeRange, parseTimestamp } from './timestamp'

/** Longer lines are text. The limit also bounds the backtracking of the patterns below. */
const MAX_TIMING_LINE_LENGTH = 250

/** Direction marks, zero-width characters and the DOS end-of-file mark. */
const INVISIBLE_CHARACTER = /[\p{Cf}\p{Cc}]/gu
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u
/** Two times, then coordinates such as "X1:40" or cue settings such as "align:start". */
const WELL_FORMED_LINE = /^\s*([\d:,.]+)\s*-->\s*([\d:,.]+)(?:\s+[a-z]\w*:\S+)*\s*$/i
const CLOCK_TIME = String.raw`-?\d+\s*[:：]\s*\d+\s*[:：]\s*\d+`
const ARROW = String.raw`[-–—−=][-–—−=\s]*(?:>+|&gt;)|>+|→`
const UNMISTAKABLE_LINE = new RegExp(
  String.raw`^\s*(?:(?:\d+\s+)?${CLOCK_TIME}[^a-z]*(?:${ARROW})\s*-?\d|${CLOCK_TIME}[,.]\d{3}.*${CLOCK_TIME}[,.]\d{3}\s*$)`,
)
const PROBABLE_LINE = /-->|\d\s*[:：]\s*\d+\s*[:：,.]\s*\d/
/** In order of preference: an arrow, a dash, or the space between two times. */
const SEPARATORS = [new RegExp(ARROW), /(?<=\d\s*)[-–—−]+/, /(?<=\d)\s(?=\s*\d+:\d)/]
const TRAILING_TEXT = /(?<=[:,.]\s*\d+)\s+(?=[^\d\s:：,.，،])/

/** Replaces invisible characters with spaces, so that offsets into `text` stay valid. */
export function maskInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, ' ')
}

/** Whether `text` holds only white space and invisible characters. */
export function isBlankLine(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text)
}

/** Whether `text` is a timing line, valid or not, wherever it stands. */
export function isTimingLine(text: string): boolean {
  return text.length <= MAX_TIMING_LINE_LENGTH && UNMISTAKABLE_LINE.test(text)
}

/** Whether `text` is a timing line, valid or not, given that a cue number precedes it. */
export function resemblesTimingLine(text: string): boolean {
  return text.length <= MAX_TIMING_LINE_LENGTH && PROBABLE_LINE.test(text)
}

/** `text` is the line's text after `maskInvisibleCharacters`. */
export function parseTimingLine(
  line: SourceLine,
  text: string,
): { startMs: number; endMs: number } | Fault {
  const match = WELL_FORMED_LINE.exec(text)
  const endText = match?.[2] ?? ''
  const startMs = parseTimestamp(match?.[1] ?? '', 'srt')
  const endMs = parseTimestamp(endText, 'srt')
  if (startMs === null || endMs === null) return diagnoseTimingLine(line, text)
  if (endMs >= startMs) return { startMs, endMs }
  const endOffset = text.indexOf(endText, text.indexOf('-->'))
  const endSpan = getTrimmedSpan(text, endOffset, endOffset + endText.length)
  return createEndBeforeStartFault(startMs - endMs, endSpan)
}

function diagnoseTimingLine(line: SourceLine, text: string): Fault {
  const arrow = resemblesTimingLine(text) ? findSeparator(text) : null
  if (!arrow) {
    return {
      code: 'bad_timestamp',
      explanation:
        'This line should hold the cue’s two times, such as 00:01:02,500 --> 00:01:04,000.',
    }
  }

  const indexLength = /^\s*\d+\s+(?=\d+:)/.exec(text)?.[0].length ?? 0
  const index = getTrimmedSpan(text, 0, indexLength)
  const start = getTrimmedSpan(text, indexLength, arrow.start)
  const trailingOffset = text.slice(arrow.end).search(TRAILING_TEXT)
  const endOffset = trailingOffset < 0 ? text.length : arrow.end + trailingOffset
  const end = getTrimmedSpan(text, arrow.end, endOffset)
  const trailing = getTrimmedSpan(text, endOffset, text.length)
  const hasCueText = !/^(?:[a-z]\w*:\S+(?:\s+|$))*$/i.test(trailing.text)

  const { clauses, faultySpans, repaired } = diagnoseTimeRange(start, end, 'srt')
  if (arrow.text !== '-->') {
    clauses.unshift(describeArrowFault(arrow.text))
    faultySpans.push(arrow)
  }
  if (index.text) clauses.unshift('the cue’s number belongs on the line above')
  if (hasCueText) {
    clauses.push('the text belongs on the line below')
    faultySpans.push(trailing)
  }

  const settings = hasCueText ? '' : trailing.text
  const repairedTexts = repaired && [
    index.text,
    `${repaired.start} --> ${repaired.end} ${settings}`.trimEnd(),
    hasCueText ? line.text.slice(trailing.start, trailing.end) : '',
  ]
  return {
    code: 'bad_timestamp',
    explanation: joinClauses(clauses),
    ranges: getRanges(index, ...faultySpans),
    fix: repairedTexts && [{ line, texts: repairedTexts.filter(Boolean) }],
  }
}

function findSeparator(text: string): TextSpan | null {
  for (const pattern of SEPARATORS) {
    const match = pattern.exec(text)
    if (match) return getTrimmedSpan(text, match.index, match.index + match[0].length)
  }
  return null
}

function describeArrowFault(arrowText: string): string {
  if (arrowText === '') return 'the arrow between the times is missing'
  return arrowText === '->' ? 'the arrow needs two dashes' : 'the arrow must be two dashes and a >'
}
