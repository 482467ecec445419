import { decodeHTMLStrict } from 'entities'
import type { Cue, SubtitleDocument } from './subtitle-document'

const SRT_MARKUP = /<\/?(?:[ibus]\s*|font(?:\s[^<>]*)?)>|\{\\an[1-9]\}/gi
const SRT_LINE_BREAK = /<br\s*\/?>/gi
/** From the tag that starts drawing mode to the next override block. */
const ASS_DRAWING = /\\p[1-9][^{}\\]*(?:\\[^{}\\]*)*\}[^{]*/g
const ASS_OVERRIDE_BLOCK = /\{[^{}]*\}/g

/** Returns the words of a cue without markup. Lines are joined with "\n". */
export function getCuePlainText(
  { format }: Pick<SubtitleDocument, 'format'>,
  cue: Pick<Cue, 'text'>,
): string {
  if (format === 'srt') {
    return decodeHTMLStrict(cue.text.replace(SRT_LINE_BREAK, '\n').replace(SRT_MARKUP, '')).trim()
  }
  return cue.text
    .replace(ASS_DRAWING, '}')
    .replace(ASS_OVERRIDE_BLOCK, '')
    .replace(/\\N/g, '\n')
    .replace(/\\[nh]/g, ' ')
    .trim()
}
