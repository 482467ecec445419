import { decodeHTMLStrict } from 'entities'
import type { Cue, SubtitleDocument } from './subtitle-document'

/** Any other text in angle brackets or braces is shown as written. */
export const SRT_MARKUP = /(<\/?[ibus]\s*>|<\/?font(?:\s[^<>]*)?>|<br\s*\/?>|\{\\an[1-9]\})/gi
/** From the tag that starts drawing mode to the next override block. */
const ASS_DRAWING = /\\p[1-9][^{}\\]*(?:\\[^{}\\]*)*\}[^{]*/g
const ASS_OVERRIDE_BLOCK = /\{[^{}]*\}/g

/** Returns the words of a cue without markup. Lines are joined with "\n". */
export function getCuePlainText(
  { format }: Pick<SubtitleDocument, 'format'>,
  cue: Pick<Cue, 'text'>,
): string {
  if (format === 'srt') {
    const text = cue.text.replace(SRT_MARKUP, (tag) => (/^<br/i.test(tag) ? '\n' : ''))
    return decodeHTMLStrict(text).trim()
  }
  return cue.text
    .replace(ASS_DRAWING, '}')
    .replace(ASS_OVERRIDE_BLOCK, '')
    .replace(/\\N/g, '\n')
    .replace(/\\[nh]/g, ' ')
    .trim()
}
