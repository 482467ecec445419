import type { EncodePlan } from './encode-plan'
import type { EncodeProgress } from './encode-request'

type Stage = 'segments' | 'audio' | 'mux'

/** Before this share of the video is encoded, its first keyframe distorts the projection. */
const MIN_PROJECTION_FRACTION = 0.02

export interface ProgressTracker {
  /** Records that `stage` has processed the output up to `processedMs`. */
  update(stage: Stage, processedMs: number, videoSizeBytes?: number): void
  /** As `update`, for work that an earlier run did. */
  resume(stage: Stage, processedMs: number, videoSizeBytes?: number): void
  complete(): void
  /** The projected size of the output, or null before there is enough to project from. */
  getProjectedSizeBytes(): number | null
}

/** Returns the stages that take a noticeable share of the time. */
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
  const stageProgressMs: Record<Stage, number> = { segments: 0, audio: 0, mux: 0 }
  let resumedMs = 0
  let projectedSizeBytes =
    output.videoMode === 'copy' ? clips.reduce((sum, { input }) => sum + input.sizeBytes, 0) : null

  function getProcessedMs(): number {
    const sumMs = timedStages.reduce((sum, stage) => sum + stageProgressMs[stage], 0)
    return Math.round(sumMs / timedStages.length)
  }

  function record(stage: Stage, processedMs: number, videoSizeBytes = 0): void {
    stageProgressMs[stage] = Math.min(totalMs, Math.max(stageProgressMs[stage], processedMs))
    const fraction = processedMs / totalMs
    if (output.videoMode === 'encode' && videoSizeBytes > 0 && fraction > MIN_PROJECTION_FRACTION) {
      const audioSizeBytes = output.audioMode === 'none' ? 0 : (settings.audioKbps * totalMs) / 8
      projectedSizeBytes = Math.round(videoSizeBytes / fraction + audioSizeBytes)
    }
  }

  function publish(): void {
    onProgress({ processedMs: getProcessedMs(), totalMs, resumedMs, projectedSizeBytes })
  }

  return {
    update(stage, processedMs, videoSizeBytes) {
      record(stage, processedMs, videoSizeBytes)
      if (timedStages.includes(stage)) publish()
    },
    resume(stage, processedMs, videoSizeBytes) {
      const previousMs = getProcessedMs()
      record(stage, processedMs, videoSizeBytes)
      resumedMs += getProcessedMs() - previousMs
      publish()
    },
    complete() {
      for (const stage of timedStages) record(stage, totalMs)
      publish()
    },
    getProjectedSizeBytes: () => projectedSizeBytes,
  }
}
