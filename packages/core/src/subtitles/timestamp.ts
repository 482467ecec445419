import { formatClockTime } from '../formatting'
import type { Fault } from './problem-list'
import type { SubtitleFormat } from './subtitle-document'
import { getRanges, quoteText, type TextSpan } from './text-span'

const TIMESTAMP_SYNTAX = {
  srt: {
    pattern: /^(\d{1,3}):([0-5]?\d):([0-5]?\d)[,.](\d{3})$/,
    example: '00:01:02,500',
    hourLength: 2,
    separator: ',',
    separatorName: 'a comma',
    fractionLength: 3,
    fractionName: 'milliseconds',
    fractionUnitMs: 1,
  },
  ass: {
    pattern: /^(\d{1,3}):([0-5]?\d):([0-5]?\d)\.(\d{2})$/,
    example: '0:01:02.50',
    hourLength: 1,
    separator: '.',
    separatorName: 'a full stop',
    fractionLength: 2,
    fractionName: 'hundredths of a second',
    fractionUnitMs: 10,
  },
}

/** Returns the time in milliseconds, or null when `text` is not a valid timestamp. */
export function parseTimestamp(text: string, format: SubtitleFormat): number | null {
  const syntax = TIMESTAMP_SYNTAX[format]
  const match = syntax.pattern.exec(text)
  if (!match) return null
  const totalSeconds = Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])
  return totalSeconds * 1000 + Number(match[4]) * syntax.fractionUnitMs
}

interface TimestampDiagnosis {
  /** Completes "The start time …". Null for a valid timestamp. */
  predicate: string | null
  /** A valid timestamp with the same meaning; null when the meaning is ambiguous. */
  repairedText: string | null
}

const LOOSE_TIMESTAMP = /^(?:(\d{1,3}):)?(\d+):(\d+)(?:([,.:;])(\d*))?$/

function diagnoseTimestamp(text: string, format: SubtitleFormat): TimestampDiagnosis {
  if (parseTimestamp(text, format) !== null) return { predicate: null, repairedText: text }
  const syntax = TIMESTAMP_SYNTAX[format]
  const createAmbiguous = (predicate: string) => ({ predicate, repairedText: null })

  // Machine translation adds spaces and swaps in full-width or Arabic punctuation.
  const compactText = text.replace(/\s/g, '').replace(/：/g, ':').replace(/[，،]/g, ',')
  if (compactText === '') return createAmbiguous('is missing')
  if (compactText.startsWith('-')) return createAmbiguous('is negative')
  const foreignCharacter = /[^\d:,.;]/u.exec(compactText)?.[0]
  if (foreignCharacter) return createAmbiguous(`has ${quoteText(foreignCharacter)} in it`)
  const match = LOOSE_TIMESTAMP.exec(compactText)
  if (!match || (!match[1] && !match[5]) || /\d\s+\d/.test(text)) {
    return createAmbiguous(`should look like ${syntax.example}`)
  }

  const [, hours, minutes = '', seconds = '', separator, fraction = ''] = match
  if (Number(minutes) > 59) return createAmbiguous('has more than 59 minutes')
  if (Number(seconds) > 59) return createAmbiguous('has more than 59 seconds')

  const { fractionLength, fractionName } = syntax
  const clockText = `${hours ?? '0'.repeat(syntax.hourLength)}:${minutes}:${seconds}`
  const fractionText = fraction.padEnd(fractionLength, '0').slice(0, fractionLength)
  const candidate = `${clockText}${syntax.separator}${fractionText}`
  const repairedText = parseTimestamp(candidate, format) === null ? null : candidate

  if (fraction === '') return { predicate: `is missing its ${fractionName}`, repairedText }
  if (fraction.length !== fractionLength) {
    // Three digits can only be milliseconds. Other lengths may be a decimal or a frame count.
    const isUnambiguous = fraction.length === 3 || Number(fraction) === 0
    return {
      predicate: `needs ${fractionLength} digits for its ${fractionName}, not ${fraction.length}`,
      repairedText: isUnambiguous ? repairedText : null,
    }
  }
  if (!hours) return { predicate: 'is missing its hours', repairedText }
  if (/\s/.test(text)) return { predicate: 'has spaces in it', repairedText }
  if (compactText !== text) return { predicate: 'uses the wrong punctuation', repairedText }
  if (!repairedText) return createAmbiguous(`should look like ${syntax.example}`)
  return {
    predicate: `needs ${syntax.separatorName} before its ${fractionName}`,
    // "00:01:02:12" is a timecode, whose last field counts frames.
    repairedText: separator === ':' && fraction.length === 2 ? null : repairedText,
  }
}

interface TimeRangeDiagnosis {
  /** One lower-case clause for each fault. */
  clauses: string[]
  faultySpans: TextSpan[]
  /** Null unless both times are unambiguous and in order. */
  repaired: { start: string; end: string } | null
}

/** Explains what is wrong with the start and end times of a cue. */
export function diagnoseTimeRange(
  startSpan: TextSpan,
  endSpan: TextSpan,
  format: SubtitleFormat,
): TimeRangeDiagnosis {
  const start = diagnoseTimestamp(startSpan.text, format)
  const end = diagnoseTimestamp(endSpan.text, format)

  const clauses =
    start.predicate && start.predicate === end.predicate
      ? [`each time ${start.predicate}`]
      : [
          ...(start.predicate ? [`the start time ${start.predicate}`] : []),
          ...(end.predicate ? [`the end time ${end.predicate}`] : []),
        ]
  const faultySpans = [...(start.predicate ? [startSpan] : []), ...(end.predicate ? [endSpan] : [])]

  const repaired = { start: start.repairedText ?? '', end: end.repairedText ?? '' }
  const startMs = parseTimestamp(repaired.start, format)
  const endMs = parseTimestamp(repaired.end, format)
  const isRepairable = startMs !== null && endMs !== null && startMs <= endMs
  return { clauses, faultySpans, repaired: isRepairable ? repaired : null }
}

export function createEndBeforeStartFault(differenceMs: number, endSpan: TextSpan): Fault {
  return {
    code: 'end_before_start',
    explanation: `This cue ends ${formatInterval(differenceMs)} before it starts.`,
    ranges: getRanges(endSpan),
  }
}

/** Formats as "0.04 s", "3.5 s" or "12:40". */
export function formatInterval(durationMs: number): string {
  if (durationMs >= 60_000) return formatClockTime(durationMs)
  return `${durationMs < 100 ? durationMs / 1000 : Math.round(durationMs / 100) / 10} s`
}
