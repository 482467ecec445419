import type { FrameSize, MediaInput } from '../media'
import type { SubtitleTrack } from '../subtitle-rendering'
import type { OutputSettings } from './output-settings'

/** What decides the output's format. Screens describe it before the job exists. */
export interface OutputRequest {
  type: 'burn' | 'merge'
  inputs: readonly MediaInput[]
  settings: OutputSettings
  /** Replaces the first clip's size as the frame of a re-encoded merge. */
  frameSize: FrameSize | null
  /** Re-encodes a merge whose clips could be copied. */
  forcesReencode: boolean
}

export interface EncodeRequest extends OutputRequest {
  subtitleTrack: SubtitleTrack | null
}

export interface EncodeProgress {
  /** Includes `resumedMs`. Never decreases, and never exceeds `totalMs`. */
  processedMs: number
  totalMs: number
  /** The part of `processedMs` that is in complete files, from which Retry would continue. */
  retainedMs: number
  /** Output time that complete segments of an earlier run supplied. */
  resumedMs: number
  projectedSizeBytes: number | null
}
