import type { StoreApi } from 'zustand/vanilla'
import type { MediaInput } from '../media'
import type { Job } from './job'
import type { JobRequest, SubtitleRequest } from './job-request'

/** The files of a picked video that the app may own. */
export type InputFiles = Pick<MediaInput, 'uri' | 'thumbnailUri'>

/** The running job's current figures. Published at most 4 times a second, and never stored. */
export interface RunProgress {
  jobId: string
  stage: 'preparing' | 'encoding' | 'saving'
  /** From 0 to 1. */
  progress: number
  processedMs: number
  totalMs: number
  elapsedMs: number
  /** Null until this run has done more than 2%. */
  remainingMs: number | null
  speed: number | null
  projectedSizeBytes: number | null
  /** The progress that complete segments of an earlier run supplied; 0 for a first run. */
  resumedProgress: number
}

export interface JobQueueState {
  /** Newest first. A job object keeps its identity until that job changes. */
  jobs: readonly Job[]
  /** `partial`: the newest and the active jobs are loaded, and older ones are loading. */
  loadStatus: 'loading' | 'partial' | 'complete'
  /** Stored records that could not be read. They are left as they are. */
  unreadableRecordCount: number
  runProgress: RunProgress | null
  /** False while the OS would suspend the running job if the user left the app. */
  canContinueInBackground: boolean
}

export type JobQueueEvent =
  /** The job succeeded or failed. */
  | { type: 'finished'; job: Job }
  /** The OS is about to suspend the running job. */
  | { type: 'suspending'; job: Job }

/** Runs one job at a time. Methods reject with a `UserFacingError` for expected failures. */
export interface JobQueue {
  store: StoreApi<JobQueueState>
  /**
   * Loads the newest and the active jobs, fails any found running, and starts the queue. Older jobs
   * load, and unused files are removed, after it resolves. Await it before any other method.
   */
  initialize(): Promise<void>
  /** Resolves once every job has loaded, unused files are removed and no job is active. */
  waitUntilIdle(): Promise<void>
  /** Rejects settings other than the free preset unless `isPremium`. */
  enqueueJob(request: JobRequest, options: { isPremium: boolean }): Promise<Job>
  /** Resolves once the engine has stopped and the work files are deleted. */
  cancelJob(jobId: string): Promise<void>
  /** Queues a failed or cancelled job again. No effect on any other job. */
  retryJob(jobId: string): Promise<void>
  /** Swaps one input of a failed or cancelled job, and keeps the rest of the job. */
  replaceInput(jobId: string, inputId: string, replacement: MediaInput): Promise<void>
  /** Swaps the subtitles of a failed or cancelled job, and keeps the rest of the job. */
  replaceSubtitle(jobId: string, subtitle: SubtitleRequest): Promise<void>
  /** Cancels the job first if it is active. */
  deleteJob(jobId: string, options: { deletesOutput: boolean }): Promise<void>
  /** Deletes the jobs in one state update. Keeps their outputs, and skips active jobs. */
  deleteFinishedJobs(jobIds: readonly string[]): Promise<void>
  deleteOutput(jobId: string): Promise<void>
  /** Returns the last 200 lines of the engine log, also while the job runs. */
  readLog(jobId: string): Promise<string[]>
  /** Removes the copies, grants and thumbnails that no job or draft needs. Never rejects. */
  releaseInputs(inputs: readonly InputFiles[]): Promise<void>
  /** Returns a function that removes the listener. */
  addEventListener(listener: (event: JobQueueEvent) => void): () => void
}
