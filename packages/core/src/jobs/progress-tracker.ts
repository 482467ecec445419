import type { EncodeProgress } from '../encoding'
import { getTotalDurationMs } from '../media'
import type { Job } from './job'
import type { RunProgress } from './job-queue-types'

const MIN_PUBLISH_INTERVAL_MS = 250
const MIN_PROGRESS_FOR_ESTIMATE = 0.02
/** The engine reports several times a second, so a longer gap means that the process was frozen. */
const MIN_SUSPENSION_MS = 5000

interface ProgressTrackerOptions {
  job: Job
  getCurrentDate(): Date
  onProgress(progress: RunProgress): void
  /** Called when what a later run could resume from changes: about once a segment. */
  onCheckpoint(figures: Pick<Job, 'progress' | 'speed'>): void
}

export type ProgressTracker = ReturnType<typeof createProgressTracker>

/** Speed and time left come from this run's work alone, so a resumed job does not look fast. */
function calculateFigures(
  { processedMs, totalMs, resumedMs, projectedSizeBytes }: EncodeProgress,
  elapsedMs: number,
) {
  const runProcessedMs = processedMs - resumedMs
  const runProgress = totalMs > resumedMs ? runProcessedMs / (totalMs - resumedMs) : 0
  const hasEstimate = runProgress > MIN_PROGRESS_FOR_ESTIMATE
  return {
    progress: processedMs / totalMs,
    processedMs,
    totalMs,
    elapsedMs,
    remainingMs: hasEstimate ? Math.round(((1 - runProgress) * elapsedMs) / runProgress) : null,
    speed: runProcessedMs > 0 && elapsedMs > 0 ? runProcessedMs / elapsedMs : null,
    projectedSizeBytes,
    resumedProgress: resumedMs / totalMs,
  }
}

/**
 * Turns the pipeline's reports into `RunProgress`. It throttles by comparing times, because timers
 * stop while the app is in the background.
 */
export function createProgressTracker({
  job,
  getCurrentDate,
  onProgress,
  onCheckpoint,
}: ProgressTrackerOptions) {
  const totalMs = getTotalDurationMs(job.inputs)
  // Until the pipeline has checked them, the segments of an earlier run are taken to be usable.
  const resumedMs = Math.round(job.progress * totalMs)
  let report: EncodeProgress = {
    processedMs: resumedMs,
    totalMs,
    resumedMs,
    retainedMs: resumedMs,
    projectedSizeBytes: null,
  }
  let stage: RunProgress['stage'] = 'preparing'
  let elapsedMs = 0
  let publishedElapsedMs = 0
  let lastTimeMs = getCurrentDate().getTime()
  let isSuspensionExpected = false

  function updateElapsedTime() {
    const timeMs = getCurrentDate().getTime()
    const gapMs = Math.max(timeMs - lastTimeMs, 0)
    lastTimeMs = timeMs
    if (isSuspensionExpected && gapMs >= MIN_SUSPENSION_MS) isSuspensionExpected = false
    else elapsedMs += gapMs
  }

  function getProgress(): RunProgress {
    return { jobId: job.id, stage, ...calculateFigures(report, elapsedMs) }
  }

  /** A new stage is published at once: no later report may come to carry it. */
  function publishProgress(nextStage: RunProgress['stage']) {
    updateElapsedTime()
    if (nextStage === stage && elapsedMs - publishedElapsedMs < MIN_PUBLISH_INTERVAL_MS) return
    stage = nextStage
    publishedElapsedMs = elapsedMs
    onProgress(getProgress())
  }

  function getCheckpoint() {
    return { progress: report.retainedMs / report.totalMs, speed: getProgress().speed ?? job.speed }
  }

  return {
    getProgress,
    getCheckpoint,
    reportEncoding(nextReport: EncodeProgress) {
      const isCheckpoint = nextReport.retainedMs !== report.retainedMs
      report = nextReport
      publishProgress('encoding')
      if (isCheckpoint) onCheckpoint(getCheckpoint())
    },
    reportSaving: () => publishProgress('saving'),
    /** Keeps the coming suspension out of the elapsed time, and so out of the time left. */
    expectSuspension() {
      isSuspensionExpected = true
    },
  }
}
