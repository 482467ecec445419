import type { SourceLine, SubtitleFix } from './subtitle-document'
import type { SubtitleProblem, TextRange } from './subtitle-problem'

export interface Fault {
  code: SubtitleProblem['code']
  explanation: string
  /** Defaults to the whole line. */
  ranges?: TextRange[]
  /** Defaults to `error`. */
  severity?: SubtitleProblem['severity']
  fix?: SubtitleFix | null
}

/** Collects the problems of one validation, with their fixes. */
export class ProblemList {
  readonly problems: SubtitleProblem[] = []
  readonly fixes = new Map<SubtitleProblem, SubtitleFix>()
  hasError = false

  add(line: SourceLine, cueIndex: number | null, fault: Fault): void {
    const problem: SubtitleProblem = {
      cueIndex,
      lineNumber: line.lineNumber,
      lineText: line.text,
      code: fault.code,
      severity: fault.severity ?? 'error',
      explanation: fault.explanation,
      ranges: fault.ranges ?? (line.text ? [{ start: 0, end: line.text.length }] : []),
    }
    this.problems.push(problem)
    if (fault.fix) this.fixes.set(problem, fault.fix)
    if (problem.severity === 'error') this.hasError = true
  }

  /** Adds a fault that belongs to no line. It is reported on line 1, with nothing marked. */
  addForFile(firstLine: SourceLine | undefined, fault: Fault): void {
    this.add({ lineNumber: 1, text: firstLine?.text ?? '' }, null, { ...fault, ranges: [] })
  }
}
