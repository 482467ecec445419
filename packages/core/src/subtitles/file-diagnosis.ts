import { findLostCharacterRanges } from './cue-checks'
import type { LineList } from './line-list'
import type { Fault, ProblemList } from './problem-list'
import { isTimingLine } from './srt-timing-line'
import type { SubtitleFormat, SubtitleSource } from './subtitle-document'

const ASS_LINE = /^\s*(?:\[(?:script info|v4\+? styles|events)\]|dialogue:[^,]*,\d+:\d\d:)/i

/** Formats that people pick by mistake, by the start of their first line. */
const OTHER_FORMATS = [
  { pattern: /^WEBVTT/, description: 'a WebVTT file' },
  { pattern: /^\{\d+\}\{\d*\}/, description: 'a MicroDVD file' },
  { pattern: /^\{\\rtf/, description: 'a rich text document' },
  { pattern: /^<(?:!doctype html|html)/i, description: 'a web page' },
  { pattern: /^<(?:\?xml|tt[ >]|sami)/i, description: 'an XML file' },
]

/** The content decides. The extension counts only when no line is recognisable. */
export function detectFormat(name: string, lines: LineList): SubtitleFormat {
  for (const { text } of lines.getRange(1, 1000)) {
    if (ASS_LINE.test(text)) return 'ass'
    if (isTimingLine(text)) return 'srt'
  }
  return /\.(?:ass|ssa)$/i.test(name) ? 'ass' : 'srt'
}

/** Returns the fault of a text file that is empty, or in a format other than SRT and ASS. */
export function findContentFault(lines: LineList): Fault | null {
  const firstText = lines.find(({ text }) => text.trim() !== '')?.text.trim()
  if (firstText === undefined) return { code: 'empty_text', explanation: 'This file is empty.' }
  const otherFormat = OTHER_FORMATS.find(({ pattern }) => pattern.test(firstText))
  if (!otherFormat) return null
  return {
    code: 'bad_section',
    explanation: `This is ${otherFormat.description}. Subweld reads SRT and ASS, so save or download the subtitles in one of those formats.`,
  }
}

/** Reports why no automatic encoding fits. `source.lines` is then a lossy UTF-8 decode. */
export function reportUndecodableFile({ bytes, lines }: SubtitleSource, problemList: ProblemList) {
  const line = lines.find(({ text }) => text.includes('\uFFFD'))
  if (line) {
    problemList.add(line, null, {
      code: 'bad_encoding',
      explanation: bytes.includes(0)
        ? 'The file has damaged bytes, starting on this line. Choose its encoding, then retype what is marked.'
        : 'The file isn’t saved as UTF-8, so some letters would come out wrong. Choose the encoding that shows them correctly.',
      ranges: findLostCharacterRanges(line.text),
    })
    return
  }
  const isArchive = /^(?:PK|Rar!|7z)/.test(String.fromCharCode(...bytes.subarray(0, 4)))
  problemList.addForFile(undefined, {
    code: 'bad_encoding',
    explanation: isArchive
      ? 'This is an archive or a document, not a text file. Pick the .srt or .ass file itself.'
      : 'This isn’t a text file, or it was damaged when it was saved. Pick an .srt or .ass file.',
  })
}
