import { JobError } from '@subweld/core/encoding'
import type { UserFacingError } from '@subweld/core/errors'
import { formatClockTime } from '@subweld/core/formatting'
import {
  getNoSubtitlesWarning,
  type Job,
  type JobRequest,
  type RunProgress,
} from '@subweld/core/jobs'

function formatProgress({ stage, progress, speed, remainingMs, resumedProgress }: RunProgress) {
  return [
    `${stage} ${Math.floor(progress * 100)}%`,
    speed !== null && `${speed.toFixed(1)}x`,
    remainingMs !== null && `${formatClockTime(remainingMs)} left`,
    resumedProgress > 0 && `resuming from ${Math.floor(resumedProgress * 100)}%`,
  ]
    .filter(Boolean)
    .join(', ')
}

/** Rewrites one line on a terminal, and prints a line for each update elsewhere. */
export function printProgress(runProgress: RunProgress | null): void {
  const text = runProgress ? formatProgress(runProgress) : ''
  if (process.stderr.isTTY) {
    process.stderr.clearLine(0)
    process.stderr.write(`${text}\r`)
  } else if (text) {
    console.error(text)
  }
}

export function printJob(job: Job, log: string[]): void {
  const inputIds = job.inputs.map(({ id }) => id)
  const relatedIds = { subtitleId: job.subtitle?.id ?? null, styleId: job.style?.id ?? null }
  console.log(JSON.stringify({ ...job, inputIds, ...relatedIds, log }))
  const warning = getNoSubtitlesWarning(job)
  if (warning) console.error(`warning: ${warning}`)
  if (job.errorMessage) console.error(`error: ${job.errorMessage}`)
  if (job.status !== 'succeeded') process.exitCode = 1
}

/** Prints a request that never became a job in the shape of a failed job, for bulk checks. */
export function printRefusal(
  { id, type, settings }: Pick<JobRequest, 'id' | 'type' | 'settings'>,
  error: UserFacingError,
): void {
  const now = new Date().toISOString()
  const report = {
    id,
    type,
    status: 'failed',
    inputIds: [],
    subtitleId: null,
    styleId: null,
    settings,
    outputUri: null,
    outputBytes: null,
    progress: 0,
    speed: null,
    log: [],
    errorKind: error instanceof JobError ? error.kind : null,
    errorMessage: error.message,
    subtitleProblem: error instanceof JobError ? error.details.subtitleProblem : undefined,
    createdAt: now,
    startedAt: null,
    finishedAt: now,
  }
  console.log(JSON.stringify(report))
  console.error(`error: ${error.message}`)
  process.exitCode = 1
}
