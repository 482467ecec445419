import { randomUUID } from 'node:crypto'
import { FREE_PRESET } from '@subweld/core/encoding'
import { serializeJobEntry, type Job, type JobRequest } from '@subweld/core/jobs'
import type { KeyValueStorage } from '@subweld/core/services'
import { createMediaInput } from './media-input-factory'

/** A merge with the free preset, saved to app documents. */
export function createJobRequest(overrides: Partial<JobRequest> = {}): JobRequest {
  return {
    id: randomUUID(),
    type: 'merge',
    name: 'holiday',
    inputs: [
      createMediaInput({ name: 'first.mp4' }),
      createMediaInput({ name: 'second.mp4', order: 1 }),
    ],
    subtitle: null,
    settings: FREE_PRESET,
    frameSize: null,
    forcesReencode: false,
    outputDirectory: null,
    ...overrides,
  }
}

/** A merge that has succeeded. */
export function createJob(overrides: Partial<Job> = {}): Job {
  const createdAt = overrides.createdAt ?? '2027-01-05T09:00:00.000Z'
  const request = createJobRequest()
  return {
    ...request,
    inputs: [...request.inputs],
    subtitle: null,
    status: 'succeeded',
    style: null,
    isOutputRedirected: false,
    outputUri: 'app://documents/holiday.mp4',
    outputFileName: 'holiday.mp4',
    outputBytes: 2_000_000,
    posterUri: null,
    progress: 1,
    speed: 4,
    errorKind: null,
    errorMessage: null,
    faultyInputId: null,
    createdAt,
    queuedAt: createdAt,
    startedAt: createdAt,
    finishedAt: createdAt,
    ...overrides,
  }
}

/** Stores `jobs` as an earlier launch would have. */
export async function storeJobs(storage: KeyValueStorage, jobs: readonly Job[]) {
  for (const job of jobs) await storage.setItem(...serializeJobEntry(job))
}
