import type { LineList } from './line-list'
import type { SubtitleProblem } from './subtitle-problem'

export type SubtitleFormat = 'srt' | 'ass'

export interface SourceLine {
  /** 1-based line of the user's original file. An inserted line shares its neighbour's number. */
  lineNumber: number
  text: string
}

/** `getTimingLine` and `getTextLines` read its lines from the document. */
export interface Cue {
  /** 1-based position in the file. */
  cueIndex: number
  /** Original line number of the SRT timing line or the ASS Dialogue line. */
  lineNumber: number
  /** The index of that line among those that share its number. */
  lineOffset: number
  /** Original line number of the last line that holds `text`. */
  lastLineNumber: number
  startMs: number
  endMs: number
  /** As written, with markup. SRT lines are joined with "\n". */
  text: string
  /** Dialogue fields other than Start, End and Text, by lower-case Format name. Null for SRT. */
  assFields: Readonly<Record<string, string>> | null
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

/** The user's file as it was picked. Nothing changes it. */
export interface SubtitleSource {
  name: string
  bytes: Uint8Array
  /** A WHATWG encoding label, or `unknown` when the file could not be decoded. */
  encoding: string
  /** True when bytes that are invalid in `encoding` became U+FFFD. */
  isLossy: boolean
  lines: LineList
}

/** The overlay on a source: the lines that replace an original line, by its line number. */
export type LineEdits = ReadonlyMap<number, readonly SourceLine[]>

/** Replaces one of a document's `lines`. It has no effect once that line has been replaced. */
export interface LineReplacement {
  line: SourceLine
  texts: readonly string[]
}

/** The repair of one problem. */
export type SubtitleFix = readonly LineReplacement[]

/** Where the cues fall in the video. */
export interface VideoTiming {
  /** Without it, cues are not compared with the end of the video. */
  videoDurationMs?: number
  /** The timing shift. It is not applied to `cues`. */
  offsetMs?: number
}

/** A parsed subtitle file, with the user's fixes and edits applied. */
export interface SubtitleDocument {
  source: SubtitleSource
  edits: LineEdits
  name: string
  format: SubtitleFormat
  encoding: string
  lines: LineList
  /** Counts every cue in the file, including those that could not be parsed. */
  cueCount: number
  /** The cues that could be parsed, in file order. */
  cues: Cue[]
  assHeader: AssHeader | null
  /** In line order. */
  problems: SubtitleProblem[]
  /** Holds the problems whose right value is unambiguous. */
  fixes: ReadonlyMap<SubtitleProblem, SubtitleFix>
  /** True when no problem has severity `error`. */
  valid: boolean
}

/** What a format's parser reads from the lines. */
export type ParsedCues = Pick<SubtitleDocument, 'cueCount' | 'cues' | 'assHeader'>

/** The cues, with the lines that they were parsed from. */
export type CuesWithLines = Pick<SubtitleDocument, 'cues' | 'lines'>
