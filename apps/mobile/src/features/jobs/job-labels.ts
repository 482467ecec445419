import { formatClockTime, formatCount, formatFileSize } from '@subweld/core/formatting'
import type { Job, JobStatus, RunProgress } from '@subweld/core/jobs'
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds'
import type { Tone } from '@/theme/tokens'

export const STATUS_BADGES: Record<JobStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'secondary' },
  queued: { label: 'Queued', tone: 'secondary' },
  running: { label: 'Running', tone: 'accent' },
  succeeded: { label: 'Done', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'secondary' },
}

/** Rounds down, so that 100% never shows while work remains. */
export function formatPercent(progress: number): string {
  // The epsilon keeps 0.58 * 100, which is 57.99999999999999, at 58.
  return `${Math.floor(progress * 100 + 1e-9)}%`
}

/** Formats the time that the last run took, as "21 s" or "4:44". Null until a run has ended. */
export function formatRunTime({ startedAt, finishedAt }: Job): string | null {
  if (!startedAt || !finishedAt) return null
  const durationMs = differenceInMilliseconds(finishedAt, startedAt)
  const seconds = Math.max(1, Math.round(durationMs / 1000))
  return seconds < 60 ? `${seconds} s` : formatClockTime(durationMs)
}

/** Formats as "garden.mov · garden.srt" or "harbour.mp4 + 2 more". */
export function formatInputNames({ inputs, subtitle }: Job): string {
  const names = inputs.map((input) => input.name)
  if (subtitle) return [...names, subtitle.name].join(' · ')
  return names.length > 2 ? `${names[0]} + ${names.length - 1} more` : names.join(' + ')
}

/** `queueIndex` counts the queued jobs that start before this one. */
export function formatQueuePosition(queueIndex: number): string {
  return queueIndex === 0 ? 'Next in line' : `${formatCount(queueIndex, 'job')} ahead in line`
}

/** Formats as "62% · 1:48 left". */
export function formatRunSummary(runProgress: RunProgress | null): string {
  if (!runProgress || runProgress.stage === 'preparing') return 'Preparing…'
  if (runProgress.stage === 'saving') return 'Saving…'
  const percent = formatPercent(runProgress.progress)
  const { remainingMs } = runProgress
  return remainingMs === null ? percent : `${percent} · ${formatClockTime(remainingMs)} left`
}

/** Formats the result of a job that is neither queued nor running. */
export function formatOutcome(job: Job): string {
  if (job.status === 'failed') return job.errorMessage ?? 'Something went wrong'
  if (job.status !== 'succeeded') return 'Nothing was saved'
  const size = job.outputUri === null ? 'Output deleted' : formatFileSize(job.outputBytes ?? 0)
  if (job.subtitle?.hasVisibleCue === false) return `${size} · no subtitles visible`
  const runTime = formatRunTime(job)
  return runTime === null ? size : `${size} · took ${runTime}`
}

export function getPosterUri({ posterUri, inputs }: Job): string | null {
  return posterUri ?? inputs[0]?.thumbnailUri ?? null
}
