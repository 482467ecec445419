import { formatCount } from '@subweld/core/formatting'
import type { SubtitleProblem } from '@subweld/core/subtitles'

export const PROBLEM_LABELS: Record<SubtitleProblem['code'], string> = {
  bad_timestamp: 'Bad timestamp',
  end_before_start: 'Times reversed',
  missing_index: 'Missing number',
  empty_text: 'No text',
  overlap_warning: 'Overlap',
  bad_section: 'Bad section',
  bad_dialogue_fields: 'Bad Dialogue line',
  unknown_style: 'Unknown style',
  bad_encoding: 'Unreadable text',
  past_video_end: 'Past the end',
  before_video_start: 'Before the start',
  missing_font: 'Missing font',
  missing_glyph: 'Missing character',
  rejected_line: 'Rejected line',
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
