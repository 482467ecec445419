import { isVisibleCue, type Cue } from '../subtitles'

const FIRST_FRAME_POSITION = 0.1

interface PreviewCues {
  /** In time order. Never empty for a document that has a cue. */
  cues: readonly Cue[]
  /** The cue that shows at 10% of the video, or the next one. */
  initialIndex: number
  /** Returns the time of the frame behind a cue: 10% for the initial cue, else the cue's own. */
  getFrameTime(index: number): number
}

export function getMiddleTime(cue: Cue): number {
  return Math.floor((cue.startMs + cue.endMs) / 2)
}

/** Lists the cues that the user can step through in the preview. */
export function listPreviewCues(
  documentCues: readonly Cue[],
  { durationMs, offsetMs }: { durationMs: number; offsetMs: number },
): PreviewCues {
  const timing = { videoDurationMs: durationMs, offsetMs }
  const visibleCues = documentCues.filter((cue) => isVisibleCue(cue, timing))
  const cues = visibleCues.length > 0 ? visibleCues : [...documentCues]
  cues.sort((first, second) => first.startMs - second.startMs)

  const initialTimeMs = Math.floor(durationMs * FIRST_FRAME_POSITION)
  const nextIndex = cues.findIndex((cue) => cue.endMs + offsetMs > initialTimeMs)
  const initialIndex = nextIndex >= 0 ? nextIndex : cues.length - 1
  return {
    cues,
    initialIndex,
    getFrameTime(index) {
      const cue = cues[index]
      if (!cue || index === initialIndex) return initialTimeMs
      return Math.min(Math.max(0, getMiddleTime(cue) + offsetMs), durationMs)
    },
  }
}
