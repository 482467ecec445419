import { encodeVideo } from '../encoding'
import { createDraftJob } from './create-job'
import { deleteFinishedJobs, deleteJob, deleteJobOutput } from './delete-job'
import { replaceInput, replaceSubtitle } from './edit-job'
import { createFileCleaner, type FileUsers } from './file-cleaner'
import { storeFinishedJob } from './finish-job'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { getJobUris } from './job-files'
import { createJobLock } from './job-lock'
import { readSavedLog } from './job-log'
import type { JobQueue, JobQueueEvent } from './job-queue-types'
import { createJobRepository } from './job-repository'
import type { JobRequest } from './job-request'
import { createJobScheduler } from './job-scheduler'
import type { JobServices } from './job-services'
import { isJobActive, isJobRetryable } from './job-status'
import { createJobStore } from './job-store'
import { markCancelled, markQueued } from './job-transitions'
import { loadRecentJobs } from './load-jobs'
import type { PipelineOptions } from './run-job'

type JobQueueOptions = FileUsers & Partial<PipelineOptions & Pick<JobContext, 'getImportedFonts'>>

export function createJobQueue(services: JobServices, options: JobQueueOptions): JobQueue {
  const jobStore = createJobStore()
  const repository = createJobRepository(services.storage)
  const withJobLock = createJobLock()
  /** Requests whose jobs are being created. Their files belong to no stored job yet. */
  const pendingRequests = new Set<JobRequest>()
  const fileCleaner = createFileCleaner(services, jobStore, {
    getDraftInputs: () => [
      ...options.getDraftInputs(),
      ...[...pendingRequests].flatMap(({ inputs }) => inputs),
    ],
    getRetainedUris: () => [
      ...options.getRetainedUris(),
      ...[...pendingRequests].map(({ id }) => getJobUris(id).directoryUri),
    ],
  })
  const { getImportedFonts = () => [] } = options
  const context = { services, repository, jobStore, fileCleaner, getImportedFonts, withJobLock }
  const listeners = new Set<(event: JobQueueEvent) => void>()
  const scheduler = createJobScheduler(context, { encodeVideo, ...options }, (event) =>
    listeners.forEach((listener) => listener(event)),
  )
  let initialization: Promise<void> | null = null
  let historyLoad: Promise<void> | null = null
  let lastIssuedTimeMs = 0

  /** Later than every date issued or queued so far, even if the clock stands still or goes back. */
  function issueQueueDate(): Date {
    const queuedTimesMs = jobStore.listQueuedJobs().map(({ queuedAt }) => Date.parse(queuedAt))
    const earliestTimeMs = Math.max(lastIssuedTimeMs, ...queuedTimesMs) + 1
    lastIssuedTimeMs = Math.max(services.getCurrentDate().getTime(), earliestTimeMs)
    return new Date(lastIssuedTimeMs)
  }

  async function addToQueue(job: Job): Promise<Job> {
    const queuedJob = markQueued(job, issueQueueDate())
    await repository.addUnfinishedMarker(queuedJob)
    await repository.saveJob(queuedJob)
    jobStore.putJobs([queuedJob])
    scheduler.startQueue()
    return queuedJob
  }

  async function createQueuedJob(request: JobRequest, isPremium: boolean): Promise<Job> {
    const date = issueQueueDate()
    try {
      return await addToQueue(await createDraftJob(services, request, { isPremium, date }))
    } catch (error) {
      await services.fileStore.delete(getJobUris(request.id).directoryUri)
      throw error
    }
  }

  /** Runs `task` with the job's lock held, if the job meets `condition` both now and by then. */
  async function changeJob(
    jobId: string,
    condition: (job: Job) => boolean,
    task: (job: Job) => Promise<unknown>,
  ): Promise<void> {
    const findMatchingJob = () =>
      jobStore.getJobs().find((job) => job.id === jobId && condition(job))
    if (!findMatchingJob()) return
    await withJobLock(jobId, async () => {
      const job = findMatchingJob()
      if (job) await task(job)
    })
  }

  async function loadJobs(): Promise<void> {
    const loadOlderJobs = await loadRecentJobs(context)
    scheduler.startQueue()
    historyLoad = loadOlderJobs().then(scheduler.startQueue)
  }

  return {
    store: jobStore.store,

    initialize() {
      initialization ??= loadJobs().catch((error: unknown) => {
        initialization = null
        throw error
      })
      return initialization
    },

    async waitUntilIdle() {
      await historyLoad
      await scheduler.waitUntilIdle()
    },

    async enqueueJob(request, { isPremium }) {
      const existingJob = jobStore.findJob(request.id)
      if (existingJob) return existingJob
      pendingRequests.add(request)
      return withJobLock(
        request.id,
        async () => jobStore.findJob(request.id) ?? createQueuedJob(request, isPremium),
      ).finally(() => pendingRequests.delete(request))
    },

    async cancelJob(jobId) {
      scheduler.abortJob(jobId)
      await changeJob(jobId, isJobActive, async (queuedJob) => {
        const job = markCancelled(queuedJob, services.getCurrentDate())
        await storeFinishedJob(context, job)
        jobStore.putJobs([job])
      })
    },

    retryJob: (jobId) => changeJob(jobId, isJobRetryable, addToQueue),
    replaceInput: (...args) => replaceInput(context, ...args),
    replaceSubtitle: (...args) => replaceSubtitle(context, ...args),

    async deleteJob(jobId, { deletesOutput }) {
      // A job can succeed just as it is aborted, and nothing would refer to that output.
      const isActive = jobStore.getJobs().some((job) => job.id === jobId && isJobActive(job))
      scheduler.abortJob(jobId)
      await changeJob(
        jobId,
        () => true,
        (job) => deleteJob(context, job, deletesOutput || isActive),
      )
    },

    deleteFinishedJobs: (jobIds) => deleteFinishedJobs(context, jobIds),

    deleteOutput: (jobId) =>
      changeJob(
        jobId,
        (job) => job.outputUri !== null,
        (job) => deleteJobOutput(context, job),
      ),

    readLog: async (jobId) =>
      scheduler.getRunningLog(jobId)?.getLines() ?? readSavedLog(services.fileStore, jobId),

    releaseInputs: fileCleaner.releaseInputs,

    addEventListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
