import { getTextLines, getTimingLine } from './cue-lines'
import type { ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import type { Cue, CuesWithLines, SourceLine } from './subtitle-document'
import type { TextRange } from './subtitle-problem'
import { formatInterval, parseTimestamp } from './timestamp'

/** Override tags that take a line out of the usual position: \pos, \move, \an, \a and \p. */
const ASS_POSITIONING_TAG = /\\(?:pos|move|an?\d|p[1-9])/
const TIMESTAMP = /\d+:\d+:\d+[,.]\d+/g

export function isDrawn(cue: Cue): boolean {
  return cue.endMs > cue.startMs && cue.text !== ''
}

/** Finds where `timeMs` is written in the cue's timing line. */
export function findTimeRanges(cue: Cue, timingLine: SourceLine, timeMs: number): TextRange[] {
  const format = cue.assFields ? 'ass' : 'srt'
  for (const match of timingLine.text.matchAll(TIMESTAMP)) {
    if (parseTimestamp(match[0], format) === timeMs) {
      return [{ start: match.index, end: match.index + match[0].length }]
    }
  }
  return []
}

/** Cues compete for the same part of the frame when their keys are equal. Null never competes. */
function getPositionKey({ assFields, text }: Cue): string | null {
  if (!assFields) return ''
  if (ASS_POSITIONING_TAG.test(text)) return null
  return `${Number(assFields.layer)},${Number(assFields.marginv)},${assFields.style}`
}

export async function checkOverlaps(
  { cues, lines }: CuesWithLines,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<void> {
  const sortedCues = [...cues].sort((first, second) => first.startMs - second.startMs)
  const lastEndingCues = new Map<string, Cue>()
  await scheduler.forEach(sortedCues, { endProgress: 0.9 }, (cue) => {
    const key = isDrawn(cue) ? getPositionKey(cue) : null
    if (key === null) return
    const earlierCue = lastEndingCues.get(key)
    if (!earlierCue || cue.endMs > earlierCue.endMs) lastEndingCues.set(key, cue)
    if (!earlierCue || earlierCue.endMs <= cue.startMs) return

    const overlap = formatInterval(Math.min(earlierCue.endMs, cue.endMs) - cue.startMs)
    const timingLine = getTimingLine(lines, cue)
    problemList.add(timingLine, cue.cueIndex, {
      code: 'overlap_warning',
      severity: 'warning',
      explanation: `It overlaps cue ${earlierCue.cueIndex} by ${overlap}. Both will show.`,
      ranges: findTimeRanges(cue, timingLine, cue.startMs),
    })
  })
}

/** Reports each cue that holds U+FFFD, the mark of a character lost in decoding. */
export async function checkLostCharacters(
  { cues, lines }: CuesWithLines,
  isLossyDecode: boolean,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<void> {
  await scheduler.forEach(cues, { endProgress: 1 }, (cue) => {
    if (!cue.text.includes('\uFFFD')) return
    for (const line of getTextLines(lines, cue)) {
      const ranges = findLostCharacterRanges(line.text)
      if (ranges.length === 0) continue
      problemList.add(line, cue.cueIndex, {
        code: 'bad_encoding',
        severity: isLossyDecode ? 'error' : 'warning',
        explanation: isLossyDecode
          ? 'Part of this line can’t be read in the chosen encoding. Retype it, or choose another encoding.'
          : 'A character here was lost when the file was saved, and will show as a question mark.',
        ranges,
      })
    }
  })
}

export function findLostCharacterRanges(text: string): TextRange[] {
  return [...text.matchAll(/\uFFFD+/g)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }))
}
