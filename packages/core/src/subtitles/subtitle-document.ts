import type { SubtitleProblem } from './subtitle-problem'

export type SubtitleFormat = 'srt' | 'ass'

export interface SourceLine {
  /** 1-based line of the user's original file. An inserted line shares its neighbour's number. */
  lineNumber: number
  text: string
}

export interface Cue {
  /** 1-based position in the file. */
  cueIndex: number
  /** Original line number of the SRT timing line or the ASS Dialogue line. */
  lineNumber: number
  startMs: number
  endMs: number
  /** As written, with markup. SRT lines are joined with "\n". */
  text: string
  /** The lines that hold `text`: the SRT text lines, or the ASS Dialogue line. */
  textLines: SourceLine[]
  /** Dialogue fields other than Start, End and Text, by lower-case Format name. Null for SRT. */
  assFields: Record<string, string> | null
}

export interface AssStyle {
  line: SourceLine
  /** Values by lower-case Format name, such as `name` and `fontname`. */
  fields: Record<string, string>
}

export interface AssHeader {
  /** The lines of [Script Info], without the section heading. */
  scriptInfoLines: string[]
  styles: AssStyle[]
  /** The lines of [Fonts], without the section heading. */
  embeddedFontLines: string[]
}

/** A parsed subtitle file, with the user's fixes and edits applied. */
export interface SubtitleDocument {
  name: string
  format: SubtitleFormat
  encoding: string
  lines: SourceLine[]
  /** Counts every cue in the file, including those that could not be parsed. */
  cueCount: number
  /** The cues that could be parsed, in file order. */
  cues: Cue[]
  assHeader: AssHeader | null
  problems: SubtitleProblem[]
  /** True when no problem has severity `error`. */
  valid: boolean
}
