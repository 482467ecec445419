import {
  getTextLines,
  getTimingLine,
  type Cue,
  type SourceLine,
  type SubtitleDocument,
  type SubtitleProblem,
} from '@subweld/core/subtitles'
import { formatLocation } from './problem-labels'

interface EditorField {
  label: string
  initialValue: string
  /** True for file syntax, false for the words of a cue. */
  isSyntax: boolean
}

/** What the line editor changes, and the fields through which it does so. */
export interface EditorTarget {
  title: string
  lines: readonly SourceLine[]
  fields: readonly EditorField[]
  /** Returns the text that replaces `lines`, from the value of each field. */
  joinValues(values: readonly string[]): string
  /** The problem that the edit is meant to resolve. */
  problem: SubtitleProblem | null
}

const joinLines = (values: readonly string[]) => values.join('\n')

/** Whether retyping the problem's line can resolve it. A fault of the whole file marks nothing. */
export function isEditable(document: SubtitleDocument, problem: SubtitleProblem): boolean {
  return document.cueCount > 0 && (problem.cueIndex !== null || problem.ranges.length > 0)
}

export function createProblemTarget(
  document: SubtitleDocument,
  problem: SubtitleProblem,
): EditorTarget {
  const line = document.lines
    .getRange(problem.lineNumber)
    .find(({ text }) => text === problem.lineText)
  const lineField = { label: 'Line', initialValue: problem.lineText, isSyntax: true }
  const textField = { label: 'Text', initialValue: '', isSyntax: false }
  return {
    title: formatLocation(problem),
    lines: line ? [line] : [],
    fields: problem.code === 'empty_text' ? [lineField, textField] : [lineField],
    joinValues: joinLines,
    problem,
  }
}

export function createCueTarget({ lines }: SubtitleDocument, cue: Cue): EditorTarget {
  const target = { title: formatLocation(cue), problem: null }
  const timingLine = getTimingLine(lines, cue)
  if (!cue.assFields) {
    return {
      ...target,
      lines: [timingLine, ...getTextLines(lines, cue)],
      fields: [
        { label: 'Timing', initialValue: timingLine.text, isSyntax: true },
        { label: 'Text', initialValue: cue.text, isSyntax: false },
      ],
      joinValues: joinLines,
    }
  }

  const lineText = timingLine.text.trimEnd()
  const textOffset = lineText.lastIndexOf(cue.text)
  // Empty unless the Format line lists fields after Text.
  const suffix = lineText.slice(textOffset + cue.text.length)
  return {
    ...target,
    lines: [timingLine],
    fields: [
      { label: 'Timing and style', initialValue: lineText.slice(0, textOffset), isSyntax: true },
      { label: 'Text', initialValue: cue.text.replace(/\\N/g, '\n'), isSyntax: false },
    ],
    joinValues: ([prefix = '', text = '']) =>
      prefix.replace(/\n/g, '') + text.trimEnd().replace(/\r?\n/g, '\\N') + suffix,
  }
}

/** Returns the error that an edit of `target` leaves unresolved or adds to its cue. */
export function findEditError(
  target: EditorTarget,
  before: SubtitleDocument,
  after: SubtitleDocument,
): SubtitleProblem | undefined {
  // The line above the target holds the number of an SRT cue.
  const firstLineNumber = (target.lines[0]?.lineNumber ?? 0) - 1
  const lastLineNumber = target.lines.at(-1)?.lineNumber ?? 0
  const getErrors = ({ problems }: SubtitleDocument) =>
    problems.filter(
      ({ severity, lineNumber }) =>
        severity === 'error' && lineNumber >= firstLineNumber && lineNumber <= lastLineNumber,
    )
  const unrelatedErrors = getErrors(before).filter((error) => !isSameFault(error, target.problem))
  return getErrors(after).find(
    (error) => !unrelatedErrors.some((unrelatedError) => isSameFault(error, unrelatedError)),
  )
}

function isSameFault(first: SubtitleProblem, second: SubtitleProblem | null): boolean {
  return first.lineNumber === second?.lineNumber && first.code === second.code
}
