import { isSeekable, type MediaInput } from '../media/media-input'
import type { OutputRequest } from './encode-request'
import { describeOutput, haveSameVideoLayout, type OutputDescription } from './output-description'
import type { OutputSettings } from './output-settings'

const MAX_SEGMENT_DURATION_SECONDS = 60

/** An input and its position in the output. */
export interface PlannedClip {
  input: MediaInput
  startSeconds: number
  endSeconds: number
}

/** A range of one input's frames, written to its own file so that Retry can skip it. */
export interface Segment {
  fileName: string
  input: MediaInput
  /** Counted from the start of the input, at the output's frame rate. */
  firstFrameIndex: number
  /** Null for a copied clip whose container does not store it. */
  frameCount: number | null
  /** Position in the output. */
  startSeconds: number
  endSeconds: number
}

export interface EncodePlan {
  output: OutputDescription
  settings: OutputSettings
  clips: PlannedClip[]
  /**
   * Empty when the video is copied straight from the inputs. Copied clips that differ in stream
   * order or time base are first remuxed, as one segment each.
   */
  segments: Segment[]
}

function placeClips(inputs: readonly MediaInput[], output: OutputDescription): PlannedClip[] {
  let elapsedMs = 0
  let endSeconds = 0
  return inputs.map((input) => {
    const startSeconds = endSeconds
    elapsedMs += input.durationMs
    endSeconds = elapsedMs / 1000
    if (output.videoMode === 'encode') {
      // Rounding each boundary, not each duration, keeps the error from adding up.
      const minEndFrameIndex = Math.round(startSeconds * output.fps) + 1
      endSeconds = Math.max(minEndFrameIndex, Math.round(endSeconds * output.fps)) / output.fps
    }
    return { input, startSeconds, endSeconds }
  })
}

function splitClip(clip: PlannedClip, fps: number, segmentDurationSeconds: number) {
  const { input, startSeconds, endSeconds } = clip
  const clipFrameCount = Math.round((endSeconds - startSeconds) * fps)
  const maxFrameCount = Math.max(1, Math.floor(segmentDurationSeconds * fps))
  const segmentCount = isSeekable(input) ? Math.ceil(clipFrameCount / maxFrameCount) : 1
  const getBoundary = (index: number) => Math.round((clipFrameCount * index) / segmentCount)

  return Array.from({ length: segmentCount }, (_, index) => ({
    input,
    firstFrameIndex: getBoundary(index),
    frameCount: getBoundary(index + 1) - getBoundary(index),
    startSeconds: startSeconds + getBoundary(index) / fps,
    endSeconds: startSeconds + getBoundary(index + 1) / fps,
  }))
}

function planSegments(
  clips: readonly PlannedClip[],
  output: OutputDescription,
  segmentDurationSeconds: number,
): Omit<Segment, 'fileName'>[] {
  if (output.videoMode === 'encode') {
    return clips.flatMap((clip) => splitClip(clip, output.fps, segmentDurationSeconds))
  }
  if (haveSameVideoLayout(clips.map((clip) => clip.input))) return []
  return clips.map((clip) => ({
    ...clip,
    firstFrameIndex: 0,
    frameCount: clip.input.video.frameCount,
  }))
}

/** Lays the inputs out on the output's timeline, and divides their video into segments. */
export function createEncodePlan(
  request: OutputRequest,
  segmentDurationSeconds = MAX_SEGMENT_DURATION_SECONDS,
): EncodePlan {
  const output = describeOutput(request)
  const clips = placeClips(request.inputs, output)
  const segments = planSegments(clips, output, segmentDurationSeconds).map((segment, index) => ({
    ...segment,
    fileName: `segment-${index}.mp4`,
  }))
  return { output, settings: request.settings, clips, segments }
}

/** A copied picture cannot be extended to where the last clip's sound ends. */
export function getPlannedVideoEndSeconds({ clips, output }: EncodePlan): number {
  const lastClip = clips.at(-1)
  if (!lastClip) return 0
  const { input, startSeconds, endSeconds } = lastClip
  return output.videoMode === 'copy' ? startSeconds + input.video.durationMs / 1000 : endSeconds
}

/** Returns null when a copied clip does not store its frame count. */
export function getPlannedFrameCount({ clips, segments }: EncodePlan): number | null {
  const parts = segments.length > 0 ? segments : clips.map(({ input }) => input.video)
  return parts.reduce<number | null>(
    (sum, { frameCount }) => (sum === null || frameCount === null ? null : sum + frameCount),
    0,
  )
}
