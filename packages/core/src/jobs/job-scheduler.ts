import { INTERRUPTED_MESSAGE, JobError } from '../encoding'
import { createBackgroundSession } from './background-session'
import { detachOlderOutputs, storeFinishedJob } from './finish-job'
import type { Job } from './job'
import type { JobContext } from './job-context'
import { createJobLog, type JobLog } from './job-log'
import type { JobQueueEvent } from './job-queue-types'
import { markCancelled, markFailed, markRunning, markSucceeded } from './job-transitions'
import { createProgressTracker, type ProgressTracker } from './progress-tracker'
import { runJob, type PipelineOptions } from './run-job'
import { findStorageShortage } from './storage-space'

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong while making this video.'

interface ActiveRun {
  jobId: string
  abortController: AbortController
  abortCause: 'user' | 'system' | null
  log: JobLog
  progressTracker: ProgressTracker
}

/** Runs the queued jobs one at a time, inside one background task. */
export function createJobScheduler(
  context: JobContext,
  pipelineOptions: PipelineOptions,
  emitEvent: (event: JobQueueEvent) => void,
) {
  const { services, repository, jobStore, fileCleaner, withJobLock } = context
  const { fileStore, getCurrentDate } = services
  const backgroundSession = createBackgroundSession(
    services.backgroundExecution,
    (canContinueInBackground) => jobStore.store.setState({ canContinueInBackground }),
  )
  let activeRun: ActiveRun | null = null
  let processing: Promise<void> | null = null

  function createRun(job: Job): ActiveRun {
    const abortController = new AbortController()
    const progressTracker = createProgressTracker({
      job,
      getCurrentDate,
      onProgress(runProgress) {
        // The engine can still report after its run was aborted or has ended.
        if (abortController.signal.aborted) return
        jobStore.store.setState({ runProgress })
        backgroundSession.updateTask({ title: job.name, progress: runProgress.progress })
      },
      onCheckpoint(figures) {
        const runningJob = jobStore.findJob(job.id)
        if (abortController.signal.aborted || !runningJob) return
        // Only the "continues from" figure after a crash depends on this write.
        repository.saveJob({ ...runningJob, ...figures }).catch(() => {})
      },
    })
    const log = createJobLog(fileStore, job.id)
    return { jobId: job.id, abortController, abortCause: null, log, progressTracker }
  }

  function abortRun(run: ActiveRun, cause: ActiveRun['abortCause']) {
    if (run.abortCause !== 'user') run.abortCause = cause
    run.abortController.abort()
  }

  async function explainFailure(job: Job, run: ActiveRun, error: unknown): Promise<JobError> {
    if (run.abortCause === 'system') return new JobError('engine', INTERRUPTED_MESSAGE)
    if (error instanceof JobError) return error
    run.log.append(String(error))
    const storageError = await findStorageShortage(fileStore, job).catch(() => null)
    return storageError ?? new JobError('engine', UNEXPECTED_ERROR_MESSAGE)
  }

  /** Returns `job` as succeeded, failed or cancelled. Never rejects. */
  async function executeRun(job: Job, run: ActiveRun): Promise<Job> {
    const { log, progressTracker } = run
    const { signal } = run.abortController
    const addFigures = (): Job => ({ ...job, ...progressTracker.getCheckpoint() })
    try {
      await repository.saveJob(job)
      const output = await runJob(services, {
        ...pipelineOptions,
        job,
        signal,
        log,
        progressTracker,
      })
      return markSucceeded(addFigures(), output, getCurrentDate())
    } catch (error) {
      if (run.abortCause === 'user') return markCancelled(job, getCurrentDate())
      return markFailed(addFigures(), await explainFailure(job, run, error), getCurrentDate())
    }
  }

  async function processJob(run: ActiveRun) {
    const queuedJob = jobStore.findJob(run.jobId)
    if (queuedJob?.status !== 'queued') return
    const runningJob = markRunning(queuedJob, getCurrentDate())
    jobStore.putJobs([runningJob], { runProgress: run.progressTracker.getProgress() })
    await backgroundSession.startTask(runningJob.name)

    const job = await executeRun(runningJob, run)
    // From here on, the run's late reports are ignored.
    run.abortController.abort()
    await run.log.save()
    await storeFinishedJob(context, job)
    await detachOlderOutputs(context, job)
    jobStore.putJobs([job], { runProgress: null })
    if (job.status !== 'cancelled') emitEvent({ type: 'finished', job })
    await fileCleaner.releaseJobs([job])
  }

  async function processQueue() {
    for (let [job] = jobStore.listQueuedJobs(); job; [job] = jobStore.listQueuedJobs()) {
      const run = createRun(job)
      activeRun = run
      await withJobLock(job.id, () => processJob(run))
      activeRun = null
    }
    await backgroundSession.stopTask()
  }

  function startQueue() {
    if (processing || jobStore.listQueuedJobs().length === 0) return
    processing = processQueue().finally(() => {
      processing = null
      // A job can be queued while the background task stops.
      startQueue()
    })
  }

  services.backgroundExecution.addExpirationListener((expiration) => {
    const job = activeRun && jobStore.findJob(activeRun.jobId)
    if (expiration === 'stopped') void backgroundSession.stopTask()
    if (!activeRun || job?.status !== 'running') return
    if (expiration === 'stopped') return abortRun(activeRun, 'system')
    activeRun.progressTracker.expectSuspension()
    emitEvent({ type: 'suspending', job })
  })

  return {
    /** Starts the next queued job, unless one is running. */
    startQueue,
    /** Makes the job's run, if it has one, end as cancelled. Take the job's lock to wait for that. */
    abortJob(jobId: string) {
      if (activeRun?.jobId === jobId) abortRun(activeRun, 'user')
    },
    getRunningLog: (jobId: string) => (activeRun?.jobId === jobId ? activeRun.log : null),
    async waitUntilIdle() {
      while (processing) await processing
    },
  }
}
