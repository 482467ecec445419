import { formatClockTime, formatCount } from '../formatting'
import { findTimeRanges, isDrawn } from './cue-checks'
import { getTimingLine } from './cue-lines'
import type { Fault, ProblemList } from './problem-list'
import type { Scheduler } from './scheduler'
import type {
  Cue,
  CuesWithLines,
  LineReplacement,
  SourceLine,
  VideoTiming,
} from './subtitle-document'
import { formatInterval } from './timestamp'

/** A film's subtitles on a short clip would otherwise get a warning for nearly every cue. */
const MAX_WARNING_COUNT = 100
const HOUR_MS = 3_600_000
const HOURS_FIELD = /\d+(?=:\d+:\d+[,.]\d)/g

/** Whether any part of the cue falls inside the video. */
export function isInsideVideo(cue: Cue, { videoDurationMs = Infinity, offsetMs = 0 }: VideoTiming) {
  return cue.endMs + offsetMs > 0 && cue.startMs + offsetMs < videoDurationMs
}

/** Whether the cue has text, a duration, and a part inside the video. */
export function isVisibleCue(cue: Cue, timing: VideoTiming): boolean {
  return isDrawn(cue) && isInsideVideo(cue, timing)
}

/** False when the output would have no subtitles. */
export function hasVisibleCue(cues: readonly Cue[], timing: VideoTiming): boolean {
  return cues.some((cue) => isVisibleCue(cue, timing))
}

/** `cue` must not lie wholly inside the video. */
function createRangeFault(cue: Cue, timingLine: SourceLine, timing: VideoTiming): Fault {
  const { videoDurationMs = Infinity, offsetMs = 0 } = timing
  const startMs = cue.startMs + offsetMs
  const endMs = cue.endMs + offsetMs
  const createFault = (code: Fault['code'], timeMs: number, predicate: string): Fault => ({
    code,
    severity: 'warning',
    explanation: `${offsetMs === 0 ? 'It' : 'With the timing shift, it'} ${predicate}`,
    ranges: findTimeRanges(cue, timingLine, timeMs),
  })

  if (endMs <= 0) {
    const predicate = 'ends before the video starts, so it won’t show.'
    return createFault('before_video_start', cue.endMs, predicate)
  }
  if (startMs >= videoDurationMs) {
    const predicate = `starts after the video ends at ${formatClockTime(videoDurationMs)}, so it won’t show.`
    return createFault('past_video_end', cue.startMs, predicate)
  }
  if (startMs < 0) {
    const predicate = `starts ${formatInterval(-startMs)} before the video, so it’s cut short.`
    return createFault('before_video_start', cue.startMs, predicate)
  }
  const overrun = formatInterval(endMs - videoDurationMs)
  return createFault('past_video_end', cue.endMs, `runs ${overrun} past the end of the video.`)
}

/** Warns of the cues that the video cuts short or leaves out. */
export async function checkVideoRange(
  { cues, lines }: CuesWithLines,
  timing: VideoTiming,
  problemList: ProblemList,
  scheduler: Scheduler,
): Promise<void> {
  const { videoDurationMs = Infinity, offsetMs = 0 } = timing
  const affectedCues: Cue[] = []
  await scheduler.forEach(cues, { endProgress: 0.95 }, (cue) => {
    const isWhole = cue.startMs + offsetMs >= 0 && cue.endMs + offsetMs <= videoDurationMs
    if (!isWhole && isDrawn(cue)) affectedCues.push(cue)
  })

  const unlistedCount = affectedCues.length - MAX_WARNING_COUNT
  affectedCues.slice(0, MAX_WARNING_COUNT).forEach((cue, index) => {
    const timingLine = getTimingLine(lines, cue)
    const fault = createRangeFault(cue, timingLine, timing)
    if (unlistedCount > 0 && index === MAX_WARNING_COUNT - 1) {
      fault.explanation += ` The video also cuts or leaves out ${formatCount(unlistedCount, 'later cue')}.`
    }
    problemList.add(timingLine, cue.cueIndex, fault)
  })
}

/**
 * Video editors start their timeline at 01:00:00 or 10:00:00, and export subtitles with those
 * times. Returns that number of hours if the cues fall inside the video without it, and else null.
 */
export function findTimelineStartHours(cues: readonly Cue[], timing: VideoTiming): number | null {
  const startMs = cues.reduce((earliestMs, cue) => Math.min(earliestMs, cue.startMs), Infinity)
  const hours = Math.floor(startMs / HOUR_MS)
  const offsetMs = (timing.offsetMs ?? 0) - hours * HOUR_MS
  return hours > 0 && hasVisibleCue(cues, { ...timing, offsetMs }) ? hours : null
}

/** Returns the edit of a cue's timing line that moves the cue `hours` earlier. */
export function subtractLineHours(timingLine: SourceLine, hours: number): LineReplacement {
  let fieldCount = 0
  // A third time on a Dialogue line is part of its text.
  const text = timingLine.text.replace(HOURS_FIELD, (field) =>
    ++fieldCount > 2 ? field : String(Number(field) - hours).padStart(field.length, '0'),
  )
  return { line: timingLine, texts: [text] }
}
