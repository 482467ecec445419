import { z } from 'zod'

export const subtitleProblemSchema = z.object({
  /** 1-based position of the cue in the file, not its written index. Null for a file-level fault. */
  cueIndex: z.int().nullable(),
  /** 1-based line of the user's original file. */
  lineNumber: z.int(),
  lineText: z.string(),
  code: z.enum([
    'bad_timestamp',
    'end_before_start',
    'missing_index',
    'empty_text',
    'overlap_warning',
    'bad_section',
    'bad_dialogue_fields',
    'unknown_style',
    'bad_encoding',
    'past_video_end',
    'before_video_start',
    'missing_font',
    'missing_glyph',
    'rejected_line',
  ]),
  severity: z.enum(['error', 'warning']),
  /** The fault, in the user's words. */
  explanation: z.string(),
  /** The offending parts of `lineText`, as half-open ranges of UTF-16 offsets. */
  ranges: z.array(z.object({ start: z.int(), end: z.int() })),
})
export type SubtitleProblem = z.infer<typeof subtitleProblemSchema>
export type TextRange = SubtitleProblem['ranges'][number]
