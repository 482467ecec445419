import type { JobError } from '../encoding'
import type { Job, JobStatus } from './job'

export interface JobOutput {
  outputUri: string
  outputFileName: string
  outputBytes: number
  isOutputRedirected: boolean
  posterUri: string | null
}

/** The fields that a run sets, before any run. */
export const INITIAL_RUN_FIELDS = {
  isOutputRedirected: false,
  outputUri: null,
  outputFileName: null,
  outputBytes: null,
  posterUri: null,
  progress: 0,
  speed: null,
  errorKind: null,
  errorMessage: null,
  faultyInputId: null,
  startedAt: null,
  finishedAt: null,
} satisfies Partial<Job>

const NEXT_STATUSES: Record<JobStatus, readonly JobStatus[]> = {
  draft: ['queued'],
  queued: ['running', 'cancelled'],
  running: ['succeeded', 'failed', 'cancelled'],
  succeeded: [],
  failed: ['queued'],
  cancelled: ['queued'],
}

function changeStatus(job: Job, status: JobStatus, fields: Partial<Job>): Job {
  if (!NEXT_STATUSES[job.status].includes(status)) {
    throw new Error(`Job ${job.id} cannot change from status "${job.status}" to "${status}".`)
  }
  return { ...job, ...fields, status }
}

export function markQueued(job: Job, date: Date): Job {
  return changeStatus(job, 'queued', {
    ...INITIAL_RUN_FIELDS,
    progress: job.progress,
    speed: job.speed,
    subtitle: job.subtitle && { ...job.subtitle, problems: [] },
    queuedAt: date.toISOString(),
  })
}

export function markRunning(job: Job, date: Date): Job {
  return changeStatus(job, 'running', { startedAt: date.toISOString() })
}

export function markSucceeded(job: Job, output: JobOutput, date: Date): Job {
  return changeStatus(job, 'succeeded', { ...output, progress: 1, finishedAt: date.toISOString() })
}

export function markFailed(job: Job, error: JobError, date: Date): Job {
  const { faultyInputId = null, subtitleProblem } = error.details
  const problems = subtitleProblem ? [subtitleProblem] : []
  return changeStatus(job, 'failed', {
    errorKind: error.kind,
    errorMessage: error.message,
    faultyInputId,
    subtitle: job.subtitle && { ...job.subtitle, problems },
    finishedAt: date.toISOString(),
  })
}

export function markCancelled(job: Job, date: Date): Job {
  return changeStatus(job, 'cancelled', {
    progress: 0,
    speed: null,
    finishedAt: date.toISOString(),
  })
}

export function markOutputDeleted(job: Job): Job {
  return { ...job, outputUri: null }
}
