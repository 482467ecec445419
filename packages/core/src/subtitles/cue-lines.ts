import type { LineList } from './line-list'
import { isBlankLine } from './srt-timing-line'
import type { Cue, SourceLine } from './subtitle-document'

/** Returns the SRT timing line or the ASS Dialogue line. `cue` must be parsed from `lines`. */
export function getTimingLine(lines: LineList, cue: Cue): SourceLine {
  const line = lines.getRange(cue.lineNumber)[cue.lineOffset]
  if (!line) throw new Error(`lines has no line ${cue.lineNumber} at offset ${cue.lineOffset}.`)
  return line
}

/** Returns the lines that hold `cue.text`: the SRT text lines, or the ASS Dialogue line. */
export function getTextLines(lines: LineList, cue: Cue): SourceLine[] {
  if (cue.assFields) return [getTimingLine(lines, cue)]
  // An edit can put lines of other cues under the first and the last line number.
  return lines
    .getRange(cue.lineNumber, cue.lastLineNumber)
    .filter(({ text }, index) => index > cue.lineOffset && !isBlankLine(text))
    .slice(0, cue.text.split('\n').length)
}
