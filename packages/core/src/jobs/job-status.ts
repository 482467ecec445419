import { INTERRUPTED_MESSAGE } from '../encoding'
import type { Job } from './job'

export function isJobActive({ status }: Job): boolean {
  return status === 'queued' || status === 'running'
}

export function isJobRetryable({ status }: Job): boolean {
  return status === 'failed' || status === 'cancelled'
}

export function isJobInterrupted({ status, errorMessage }: Job): boolean {
  return status === 'failed' && errorMessage === INTERRUPTED_MESSAGE
}

/** Returns a warning in the user's words when a burn's output shows no subtitles, and else null. */
export function getNoSubtitlesWarning({ subtitle }: Job): string | null {
  if (!subtitle || subtitle.hasVisibleCue) return null
  return `No subtitles are visible: no cue of ${subtitle.name} falls inside the video.`
}
