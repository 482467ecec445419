import { formatCount } from '../formatting'
import type { LineList } from './line-list'
import type { Fault } from './problem-list'
import type { Cue, SourceLine } from './subtitle-document'
import {
  getRanges,
  getTrimmedSpan,
  joinClauses,
  quoteText,
  replaceSpan,
  type TextSpan,
} from './text-span'
import { createEndBeforeStartFault, diagnoseTimeRange, parseTimestamp } from './timestamp'

interface DialogueContext {
  lines: LineList
  /** Lower-case names from the Format line. Includes `start`, `end` and `text`. */
  fieldNames: readonly string[]
  /** Null when the styles are unusable, which is reported once for the file. */
  styleNames: ReadonlySet<string> | null
  /** One object for each combination of values, which most cues have in common. */
  sharedFields: Map<string, Cue['assFields']>
}

const MARGIN_FIELD_NAMES = ['marginl', 'marginr', 'marginv']
const MARGIN_VALUE = /^-?\d*(?:\.\d+)?$/
/** A time written with SRT's comma, which splits it into two fields. */
const COMMA_TIME = /(\d:\d\d:\d\d),(?=\d{2,3},)/g

/** Applies libass's rules: leading asterisks are ignored, and "Default" has no case. */
export function normalizeStyleName(name: string): string {
  const bareName = name.replace(/^\*+/, '')
  return bareName === '' || bareName.toLowerCase() === 'default' ? 'Default' : bareName
}

/** Returns the cue of a Dialogue line, or the line's first fault. */
export function parseDialogue(
  line: SourceLine,
  cueIndex: number,
  { lines, fieldNames, styleNames, sharedFields }: DialogueContext,
): Cue | Fault {
  const values = splitFields(line.text, fieldNames)
  if (values.length < fieldNames.length) {
    return {
      code: 'bad_dialogue_fields',
      explanation: `This line has ${formatCount(values.length, 'field')}, but the Format line lists ${fieldNames.length}. Players skip it.`,
    }
  }

  const getValue = (name: string) => values[fieldNames.indexOf(name)]?.trim() ?? ''
  const getSpan = (name: string) => getFieldSpan(line.text, values, fieldNames.indexOf(name))

  const startMs = parseTimestamp(getValue('start'), 'ass')
  const endMs = parseTimestamp(getValue('end'), 'ass')
  if (startMs === null || endMs === null) {
    return diagnoseTimes(line, getSpan('start'), getSpan('end'))
  }

  const assFields: Record<string, string> = {}
  fieldNames.forEach((name, fieldIndex) => {
    if (name === 'start' || name === 'end' || name === 'text') return
    assFields[name] = values[fieldIndex]?.trim() ?? ''
  })

  // Commas in the text make up the count when a field is missing, and push words into a margin.
  const marginName = MARGIN_FIELD_NAMES.find((name) => !MARGIN_VALUE.test(assFields[name] ?? ''))
  if (marginName) {
    return {
      code: 'bad_dialogue_fields',
      explanation: `${quoteText(getValue(marginName))} stands where a margin belongs, so this line has too few or too many fields.`,
      ranges: getRanges(getSpan(marginName)),
    }
  }
  if (endMs < startMs) return createEndBeforeStartFault(startMs - endMs, getSpan('end'))

  const styleName = normalizeStyleName(assFields.style ?? '')
  if (styleNames && assFields.style !== undefined && !styleNames.has(styleName)) {
    return diagnoseStyle(line, getSpan('style'), styleNames)
  }
  assFields.style = styleName
  const fieldsKey = Object.values(assFields).join(',')
  if (!sharedFields.has(fieldsKey)) sharedFields.set(fieldsKey, assFields)

  return {
    cueIndex,
    lineNumber: line.lineNumber,
    lineOffset: lines.getOffset(line),
    lastLineNumber: line.lineNumber,
    startMs,
    endMs,
    text: values[fieldNames.indexOf('text')]?.trimEnd() ?? '',
    assFields: sharedFields.get(fieldsKey) ?? assFields,
  }
}

/** Splits the part after "Dialogue:" at commas. The Text field keeps its own commas. */
function splitFields(lineText: string, fieldNames: readonly string[]): string[] {
  const values = lineText.slice(lineText.indexOf(':') + 1).split(',')
  const surplusCount = values.length - fieldNames.length
  if (surplusCount > 0) {
    const textIndex = fieldNames.indexOf('text')
    values.splice(textIndex, 0, values.splice(textIndex, surplusCount + 1).join(','))
  }
  return values
}

function getFieldSpan(lineText: string, values: readonly string[], fieldIndex: number): TextSpan {
  const start = values
    .slice(0, fieldIndex)
    .reduce((offset, value) => offset + value.length + 1, lineText.indexOf(':') + 1)
  return getTrimmedSpan(lineText, start, start + (values[fieldIndex]?.length ?? 0))
}

function diagnoseTimes(line: SourceLine, start: TextSpan, end: TextSpan): Fault {
  const commaOffsets = [...line.text.matchAll(COMMA_TIME)]
    .filter((match) => match.index <= Math.max(start.end, end.end) + 1)
    .map((match) => match.index + match[0].length - 1)
  if (commaOffsets.length > 0) {
    const ranges = commaOffsets.map((offset) => ({ start: offset, end: offset + 1 }))
    const text = ranges.reduce((result, range) => replaceSpan(result, range, '.'), line.text)
    return {
      code: 'bad_timestamp',
      explanation: 'ASS times use a full stop after the seconds, not a comma.',
      ranges,
      fix: [{ line, texts: [text] }],
    }
  }

  const { clauses, faultySpans, repaired } = diagnoseTimeRange(start, end, 'ass')
  // The later span goes first, so that the offsets of the earlier one stay valid.
  const repairedText =
    repaired &&
    (start.start < end.start
      ? replaceSpan(replaceSpan(line.text, end, repaired.end), start, repaired.start)
      : replaceSpan(replaceSpan(line.text, start, repaired.start), end, repaired.end))
  return {
    code: 'bad_timestamp',
    explanation: joinClauses(clauses),
    ranges: getRanges(...faultySpans),
    fix: repairedText === null ? null : [{ line, texts: [repairedText] }],
  }
}

function diagnoseStyle(line: SourceLine, span: TextSpan, styleNames: ReadonlySet<string>): Fault {
  const names = [...styleNames]
  const lowerCaseName = span.text.toLowerCase()
  const nameInOtherCase = names.find((name) => name.toLowerCase() === lowerCaseName)
  const replacement = nameInOtherCase ?? (styleNames.has('Default') ? 'Default' : (names[0] ?? ''))
  const fault = span.text
    ? `The file has no style named ${quoteText(span.text)}.`
    : 'This line names no style.'
  const advice = nameInOtherCase
    ? `Capitals matter: it has ${quoteText(replacement)}.`
    : `Its default style is ${quoteText(replacement)}.`
  return {
    code: 'unknown_style',
    explanation: `${fault} ${advice}`,
    ranges: getRanges(span),
    fix: [{ line, texts: [replaceSpan(line.text, span, replacement)] }],
  }
}
