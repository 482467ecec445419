import type { SourceLine, SubtitleProblem } from '../subtitles'

const FILE_LEVEL_LINE: SourceLine = { lineNumber: 1, text: '' }

export interface ProblemLocation {
  cueIndex: number | null
  /** Empty for a problem of the whole file. */
  sourceLines: readonly SourceLine[]
}

/** Builds a problem on the first source line that holds one of `markedTexts`, and marks them. */
export function createLineProblem(
  { cueIndex, sourceLines }: ProblemLocation,
  markedTexts: readonly string[],
  fault: Pick<SubtitleProblem, 'code' | 'severity' | 'explanation'>,
): SubtitleProblem {
  const line =
    sourceLines.find(({ text }) => markedTexts.some((markedText) => text.includes(markedText))) ??
    sourceLines[0] ??
    FILE_LEVEL_LINE
  const ranges = markedTexts
    .map((markedText) => {
      const start = line.text.indexOf(markedText)
      return { start, end: start + markedText.length }
    })
    .filter(({ start }) => start >= 0)
    .sort((first, second) => first.start - second.start)
  return { cueIndex, lineNumber: line.lineNumber, lineText: line.text, ranges, ...fault }
}
