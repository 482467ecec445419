import type { Services } from '../services'
import type { SubtitleProblem } from '../subtitles'
import { createLineProblem } from './line-problems'
import { getSourceMapUri, type SourceMapEntry } from './source-map'
import type { SubtitleTrack } from './subtitle-track'

interface Failure {
  code: SubtitleProblem['code']
  explanation: string
  markedText: string | null
  isCause(entry: SourceMapEntry): boolean
}

/** FFmpeg indents the tags of its inputs, which can hold any text. */
const INPUT_DESCRIPTION_PATTERN = /^(?:\s|Input #|Output #)/
const REJECTED_LINE_PATTERN = /error.*subtitle.*\bline (\d+)/i
const UNKNOWN_STYLE_PATTERN = /no style named '(.*)' found, using/
const MISSING_GLYPH_PATTERN =
  /failed to find any fallback with glyph 0x([0-9A-F]+) for font(?:: \((.*), \d+, \d+\))?/

function includesText({ sourceLines }: SourceMapEntry, text: string): boolean {
  return sourceLines.some((line) => line.text.includes(text))
}

function parseFailure(logLine: string): Failure | null {
  if (INPUT_DESCRIPTION_PATTERN.test(logLine)) return null

  const [, lineNumber] = REJECTED_LINE_PATTERN.exec(logLine) ?? []
  if (lineNumber) {
    return {
      code: 'rejected_line',
      explanation: 'The engine could not read this line.',
      markedText: null,
      isCause: (entry) => entry.scriptLineNumber >= Number(lineNumber),
    }
  }

  const [, styleName] = UNKNOWN_STYLE_PATTERN.exec(logLine) ?? []
  if (styleName) {
    return {
      code: 'unknown_style',
      explanation: `The engine found no style named “${styleName}”.`,
      markedText: styleName,
      isCause: (entry) => entry.cueIndex !== null && entry.styleName === styleName,
    }
  }

  const [, hexCodePoint, fontName = ''] = MISSING_GLYPH_PATTERN.exec(logLine) ?? []
  if (!hexCodePoint) return null
  const codePoint = Number.parseInt(hexCodePoint, 16)
  // libass asks for glyph 0 when it opens a font.
  if (codePoint === 0) {
    return {
      code: 'missing_font',
      explanation: `Neither the font “${fontName}” nor a replacement could be loaded, so no subtitles were drawn.`,
      markedText: fontName,
      isCause: (entry) => entry.fontName === fontName || includesText(entry, `\\fn${fontName}`),
    }
  }
  const character = String.fromCodePoint(codePoint)
  return {
    code: 'missing_glyph',
    explanation: `No font can draw “${character}”. Import a font that has it, or change the line.`,
    markedText: character,
    isCause: (entry) => entry.cueIndex !== null && includesText(entry, character),
  }
}

/**
 * Returns the problem that makes a job fail, located in the user's file, or null when the log shows
 * none. FFmpeg exits with 0 after most of them. The script holds no character that the user was
 * only warned about, so every missing glyph in the log is a failure.
 */
export async function findSubtitleFailure(
  { fileStore }: Pick<Services, 'fileStore'>,
  track: SubtitleTrack,
  logLines: readonly string[],
): Promise<SubtitleProblem | null> {
  const failure = logLines.map(parseFailure).find((candidate) => candidate !== null)
  if (!failure) return null

  const { code, explanation, markedText, isCause } = failure
  const entries: SourceMapEntry[] = JSON.parse(await fileStore.readText(getSourceMapUri(track)))
  const location = entries.find(isCause) ?? { cueIndex: null, sourceLines: [] }
  const markedTexts = markedText ? [markedText] : []
  return createLineProblem(location, markedTexts, { code, severity: 'error', explanation })
}
