import type { EncodePlan } from './encode-plan'
import type { EncodeProgress } from './encode-request'

type Stage = 'segments' | 'audio' | 'mux'

/**
 * How safe the work is: `pending` is lost if the run stops, `retained` is in a complete file, and
 * `resumed` is in a complete file of an earlier run.
 */
type WorkState = 'pending' | 'retained' | 'resumed'

/** Before this share of the video is encoded, its first keyframe distorts the projection. */
const MIN_PROJECTION_FRACTION = 0.02

export interface ProgressTracker {
  /** Records that `stage` has processed the output up to `processedMs`, and publishes the total. */
  report(stage: Stage, state: WorkState, processedMs: number, videoSizeBytes?: number): void
  reportFinished(state: WorkState): void
  /** The projected size of the output, or null before there is enough to project from. */
  getProjectedSizeBytes(): number | null
}

/** Returns the stages that take a noticeable share of the time. They count equally. */
function getTimedStages({ output, segments }: EncodePlan): Stage[] {
  if (output.videoMode === 'encode') return ['segments']
  const stages: Stage[] = ['mux']
  if (segments.length > 0) stages.push('segments')
  if (output.audioMode === 'encode') stages.push('audio')
  return stages
}

export function createProgressTracker(
  plan: EncodePlan,
  onProgress: (progress: EncodeProgress) => void,
): ProgressTracker {
  const { clips, output, settings } = plan
  const totalMs = output.durationMs
  const timedStages = getTimedStages(plan)
  const processed = new Map<Stage, number>()
  const retained = new Map<Stage, number>()
  const resumed = new Map<Stage, number>()
  let projectedSizeBytes =
    output.videoMode === 'copy' ? clips.reduce((sum, { input }) => sum + input.sizeBytes, 0) : null

  function getMeanMs(stageTimes: Map<Stage, number>): number {
    const sumMs = timedStages.reduce((sum, stage) => sum + (stageTimes.get(stage) ?? 0), 0)
    return Math.round(sumMs / timedStages.length)
  }

  function projectSize(processedMs: number, videoSizeBytes: number): void {
    const fraction = processedMs / totalMs
    if (output.videoMode === 'copy' || !videoSizeBytes || fraction < MIN_PROJECTION_FRACTION) return
    const audioSizeBytes = output.audioMode === 'none' ? 0 : (settings.audioKbps * totalMs) / 8
    projectedSizeBytes = Math.round(videoSizeBytes / fraction + audioSizeBytes)
  }

  const report: ProgressTracker['report'] = (stage, state, processedMs, videoSizeBytes = 0) => {
    if (!timedStages.includes(stage)) return
    const stageMs = Math.min(totalMs, processedMs)
    processed.set(stage, Math.max(processed.get(stage) ?? 0, stageMs))
    if (state !== 'pending') retained.set(stage, stageMs)
    if (state === 'resumed') resumed.set(stage, stageMs)
    projectSize(stageMs, videoSizeBytes)
    onProgress({
      processedMs: getMeanMs(processed),
      retainedMs: getMeanMs(retained),
      resumedMs: getMeanMs(resumed),
      totalMs,
      projectedSizeBytes,
    })
  }

  return {
    report,
    reportFinished: (state) => timedStages.forEach((stage) => report(stage, state, totalMs)),
    getProjectedSizeBytes: () => projectedSizeBytes,
  }
}
