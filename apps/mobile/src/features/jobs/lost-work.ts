import type { Job, RunProgress } from '@subweld/core/jobs'
import { getTotalDurationMs } from '@subweld/core/media'

/**
 * Estimates the encoding time that Cancel discards: this run's, and that of the segments that
 * earlier runs completed. `runProgress` is null for a queued job.
 */
export function estimateLostWorkMs(job: Job, runProgress: RunProgress | null): number {
  const resumedMs = (runProgress?.resumedProgress ?? job.progress) * getTotalDurationMs(job.inputs)
  // Without a measured speed, the earlier runs are taken to have encoded in real time.
  const speed = job.speed ?? 1
  return (runProgress?.elapsedMs ?? 0) + resumedMs / speed
}
