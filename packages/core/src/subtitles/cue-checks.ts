import { formatClockTime } from '../formatting'
import type { Fault, ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import type { Cue, VideoTiming } from './subtitle-document'
import type { TextRange } from './subtitle-problem'
import { formatInterval, parseTimestamp } from './timestamp'

/** Override tags that take a line out of the usual position: \pos, \move, \an, \a and \p. */
const ASS_POSITIONING_TAG = /\\(?:pos|move|an?\d|p[1-9])/
const TIMESTAMP = /\d+:\d+:\d+[,.]\d+/g

function isDrawn(cue: Cue): boolean {
  return cue.endMs > cue.startMs && cue.text !== ''
}

/** Whether any part of the cue falls inside the video. */
export function isInsideVideo(cue: Cue, { videoDurationMs = Infinity, offsetMs = 0 }: VideoTiming) {
  return cue.endMs + offsetMs > 0 && cue.startMs + offsetMs < videoDurationMs
}

/** Finds where `timeMs` is written in the cue's timing line. */
function findTimeRanges(cue: Cue, timeMs: number): TextRange[] {
  const format = cue.assFields ? 'ass' : 'srt'
  for (const match of cue.timingLine.text.matchAll(TIMESTAMP)) {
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
  cues: readonly Cue[],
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
    problemList.add(cue.timingLine, cue.cueIndex, {
      code: 'overlap_warning',
      severity: 'warning',
      explanation: `It overlaps cue ${earlierCue.cueIndex} by ${overlap}. Both will show.`,
      ranges: findTimeRanges(cue, cue.startMs),
    })
  })
}

/**
 * Warns of each cue that the video cuts short or leaves out. When it leaves out all of them the
 * output would have no subtitles, which is one error instead.
 */
export async function checkVideoRange(
  cues: readonly Cue[],
  timing: VideoTiming,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<void> {
  const { videoDurationMs = Infinity, offsetMs = 0 } = timing
  const lead = offsetMs === 0 ? 'It' : 'With the timing shift, it'
  const videoLength = formatClockTime(videoDurationMs)

  function findFault(cue: Cue): Fault | null {
    const startMs = cue.startMs + offsetMs
    const endMs = cue.endMs + offsetMs
    if (startMs >= 0 && endMs <= videoDurationMs) return null
    const createFault = (code: Fault['code'], timeMs: number, explanation: string): Fault => ({
      code,
      severity: 'warning',
      explanation: `${lead} ${explanation}`,
      ranges: findTimeRanges(cue, timeMs),
    })
    if (endMs <= 0) {
      const explanation = 'ends before the video starts, so it won’t show.'
      return createFault('before_video_start', cue.endMs, explanation)
    }
    if (startMs >= videoDurationMs) {
      const explanation = `starts after the video ends at ${videoLength}, so it won’t show.`
      return createFault('past_video_end', cue.startMs, explanation)
    }
    if (startMs < 0) {
      const explanation = `starts ${formatInterval(-startMs)} before the video, so it’s cut short.`
      return createFault('before_video_start', cue.startMs, explanation)
    }
    const overrun = formatInterval(endMs - videoDurationMs)
    return createFault('past_video_end', cue.endMs, `runs ${overrun} past the end of the video.`)
  }

  const hasVisibleCue = cues.some((cue) => isDrawn(cue) && isInsideVideo(cue, timing))
  const firstCue = cues.find(isDrawn)
  const firstFault = firstCue && findFault(firstCue)
  // A cue that could not be parsed may still fall inside the video.
  if (!hasVisibleCue && !problemList.hasError && firstCue && firstFault) {
    const cause =
      firstFault.code === 'past_video_end'
        ? `The first starts at ${formatClockTime(firstCue.startMs + offsetMs)}, and the video ends at ${videoLength}.`
        : 'The timing shift moves them all out of it.'
    problemList.add(firstCue.timingLine, firstCue.cueIndex, {
      ...firstFault,
      severity: 'error',
      explanation: `No cue falls inside the video, so it would have no subtitles. ${cause}`,
    })
    return
  }

  await scheduler.forEach(cues, { endProgress: 0.95 }, (cue) => {
    const fault = isDrawn(cue) ? findFault(cue) : null
    if (fault) problemList.add(cue.timingLine, cue.cueIndex, fault)
  })
}

/** Reports each cue that holds U+FFFD, the mark of a character lost in decoding. */
export async function checkLostCharacters(
  cues: readonly Cue[],
  isLossyDecode: boolean,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<void> {
  await scheduler.forEach(cues, { endProgress: 1 }, (cue) => {
    if (!cue.text.includes('\uFFFD')) return
    for (const line of cue.textLines) {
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
