import { formatCount } from '@subweld/core/formatting'
import type { SubtitleProblem } from '@subweld/core/subtitles'

/** Names the kind of fault, where the explanation covers only its detail. */
export const PROBLEM_LABELS: Partial<Record<SubtitleProblem['code'], string>> = {
  bad_timestamp: 'Bad timestamp',
  bad_dialogue_fields: 'Bad Dialogue line',
  unknown_style: 'Unknown style',
}

export function needsFont({ code }: SubtitleProblem): boolean {
  return code === 'missing_font' || code === 'missing_glyph'
}

export function splitBySeverity(problems: readonly SubtitleProblem[]) {
  return {
    errors: problems.filter(({ severity }) => severity === 'error'),
    warnings: problems.filter(({ severity }) => severity === 'warning'),
  }
}

/** Formats as "Cue 5 · Line 19", or "Line 1" for a file-level problem. */
export function formatLocation({
  cueIndex,
  lineNumber,
}: Pick<SubtitleProblem, 'cueIndex' | 'lineNumber'>): string {
  return cueIndex === null ? `Line ${lineNumber}` : `Cue ${cueIndex} · Line ${lineNumber}`
}

/** Formats as "2 errors, 1 warning" or "No problems". */
export function formatProblemCounts(problems: readonly SubtitleProblem[]): string {
  const { errors, warnings } = splitBySeverity(problems)
  const counts = [
    errors.length > 0 && formatCount(errors.length, 'error'),
    warnings.length > 0 && formatCount(warnings.length, 'warning'),
  ]
  return counts.filter(Boolean).join(', ') || 'No problems'
}
