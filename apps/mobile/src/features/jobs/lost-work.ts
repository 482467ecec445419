import type { RunProgress } from '@subweld/core/jobs'

/** Estimates the encoding time that Cancel discards: this run's, and that of resumed segments. */
export function estimateLostWorkMs(runProgress: RunProgress): number {
  const { elapsedMs, resumedProgress, totalMs, speed } = runProgress
  // Until this run has a speed, earlier runs are taken to have encoded in real time.
  return elapsedMs + (resumedProgress * totalMs) / (speed ?? 1)
}
