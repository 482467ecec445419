import type { EncodeProgress } from '../encoding'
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
    progress: totalMs > 0 ? processedMs / totalMs : 0,
    processedMs,
    totalMs,
    elapsedMs,
    remainingMs: hasEstimate ? Math.round(((1 - runProgress) * elapsedMs) / runProgress) : null,
    speed: runProcessedMs > 0 && elapsedMs > 0 ? runProcessedMs / elapsedMs : null,
    projectedSizeBytes,
    resumedProgress: totalMs > 0 ? resumedMs / totalMs : 0,
  }
}

/**
 * Turns the pipeline's reports into `RunProgress`. It throttles by comparing times, because timers
 * stop while the app is in the background.
 */
export function createProgressTracker({ job, getCurrentDate, onProgress }: ProgressTrackerOptions) {
  const totalMs = job.inputs.reduce((total, { durationMs }) => total + durationMs, 0)
  let report: EncodeProgress = { processedMs: 0, totalMs, resumedMs: 0, projectedSizeBytes: null }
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
  function update(nextStage: RunProgress['stage']) {
    updateElapsedTime()
    if (nextStage === stage && elapsedMs - publishedElapsedMs < MIN_PUBLISH_INTERVAL_MS) return
    stage = nextStage
    publishedElapsedMs = elapsedMs
    onProgress(getProgress())
  }

  return {
    getProgress,
    reportEncoding(nextReport: EncodeProgress) {
      report = nextReport
      update('encoding')
    },
    reportSaving() {
      report = { ...report, processedMs: report.totalMs }
      if (stage === 'preparing') report.resumedMs = report.totalMs
      update('saving')
    },
    /** Keeps the coming suspension out of the elapsed time, and so out of the time left. */
    expectSuspension() {
      isSuspensionExpected = true
    },
  }
}
