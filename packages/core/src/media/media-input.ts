import { z } from 'zod'
import { frameRateSchema } from './frame-rate'

export const MAX_CLIP_COUNT = 20
export const SAMPLES_PER_AAC_PACKET = 1024

const videoStreamSchema = z.object({
  streamIndex: z.int(),
  /** Timestamp of the first frame. The clip's time 0. */
  startSeconds: z.number(),
  durationMs: z.int(),
  frameRate: frameRateSchema,
  /** Null where the container does not store it. */
  frameCount: z.int().nullable(),
  timeBase: z.string(),
  pixelFormat: z.string(),
  hasSquarePixels: z.boolean(),
  isInterlaced: z.boolean(),
  isFullRange: z.boolean(),
  /** As named by the `scale` filter. */
  colorMatrix: z.enum(['bt601', 'bt709', 'bt2020']),
  hdrTransfer: z.enum(['hlg', 'pq']).nullable(),
  /** The rotation and mirroring terms of the display matrix; null for the identity. */
  orientation: z.string().nullable(),
  /** Equal for two streams only if one MP4 sample description decodes and displays both. */
  formatSignature: z.string(),
  /** The stream holds frames that are not shown, or does not start with a keyframe. */
  isTrimmed: z.boolean(),
})
export type VideoStream = z.infer<typeof videoStreamSchema>

const audioTrackSchema = z.object({
  streamIndex: z.int(),
  codec: z.string(),
  channelCount: z.int(),
  sampleRate: z.int(),
  /** Bits per second; null where the container does not store it. */
  bitRate: z.int().nullable(),
  /** ISO 639-2 code, as tagged in the file. */
  language: z.string().nullable(),
  title: z.string().nullable(),
  /** From the clip's time 0 to the end of the track; 0 when it ends before the last keyframe. */
  endMs: z.int(),
  /** Equal for two tracks only if one MP4 sample description decodes both. */
  formatSignature: z.string(),
  /** Null unless the track is AAC-LC whose packets follow each other without a gap. */
  aacPackets: z
    .object({
      /** Position of the first packet from the clip's time 0. Priming makes it negative. */
      firstSampleIndex: z.int(),
      packetCount: z.int(),
    })
    .nullable(),
})
export type AudioTrack = z.infer<typeof audioTrackSchema>

export const mediaInputSchema = z.object({
  id: z.string(),
  uri: z.string(),
  name: z.string(),
  /** From the first frame to the end of the video or the selected audio, whichever is later. */
  durationMs: z.int(),
  /** Displayed width: after rotation and pixel aspect ratio. */
  width: z.int(),
  /** Displayed height: after rotation and pixel aspect ratio. */
  height: z.int(),
  /** Nominal frame rate. */
  fps: z.number(),
  videoCodec: z.string(),
  audioCodec: z.string().nullable(),
  sizeBytes: z.int(),
  /** When the probed file was last written; null where the document provider does not say. */
  modifiedAtMs: z.number().nullable(),
  order: z.int(),
  recordedAt: z.iso.datetime().nullable(),
  /** FFmpeg's demuxer. `mov` also reads MP4, and `matroska` also reads WebM. */
  demuxer: z.enum(['mov', 'matroska', 'mpegts', 'mpeg', 'avi']),
  video: videoStreamSchema,
  /** Decodable tracks only. */
  audioTracks: z.array(audioTrackSchema),
  /** The track that goes into the output: the file's default until the user picks another. */
  audioStreamIndex: z.int().nullable(),
  /** Stream indexes of the fonts attached to a Matroska file. */
  fontStreamIndexes: z.array(z.int()),
  thumbnailUri: z.string().nullable(),
})
export type MediaInput = z.infer<typeof mediaInputSchema>

/** Returns the track that goes into the output, or null for a clip without sound. */
export function getSelectedAudioTrack(
  input: Pick<MediaInput, 'audioTracks' | 'audioStreamIndex'>,
): AudioTrack | null {
  return input.audioTracks.find((track) => track.streamIndex === input.audioStreamIndex) ?? null
}

/** Returns `input` with another track selected, and the duration and codec that follow from it. */
export function selectAudioTrack<Input extends Pick<MediaInput, 'video' | 'audioTracks'>>(
  input: Input,
  audioStreamIndex: number | null,
): Input & Pick<MediaInput, 'audioStreamIndex' | 'audioCodec' | 'durationMs'> {
  const track = getSelectedAudioTrack({ audioTracks: input.audioTracks, audioStreamIndex })
  return {
    ...input,
    audioStreamIndex: track?.streamIndex ?? null,
    audioCodec: track?.codec ?? null,
    durationMs: Math.max(input.video.durationMs, track?.endMs ?? 0),
  }
}

/** MPEG-TS and MPEG-PS have no index, so a seek can land anywhere near the time it asks for. */
export function isSeekable({ demuxer }: MediaInput): boolean {
  return demuxer !== 'mpegts' && demuxer !== 'mpeg'
}

export function getTotalDurationMs(inputs: readonly MediaInput[]): number {
  return inputs.reduce((totalMs, input) => totalMs + input.durationMs, 0)
}
