import { z } from 'zod'

export const frameSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() })
export type FrameSize = z.infer<typeof frameSizeSchema>

const audioTrackSchema = z.object({
  streamIndex: z.int(),
  codec: z.string(),
  channelCount: z.int(),
  /** ISO 639-2 code, as tagged in the file. */
  language: z.string().nullable(),
  title: z.string().nullable(),
})
export type AudioTrack = z.infer<typeof audioTrackSchema>

export const mediaInputSchema = z.object({
  id: z.string(),
  uri: z.string(),
  name: z.string(),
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
  order: z.int(),
  recordedAt: z.iso.datetime().nullable(),
  /** Decodable tracks only. */
  audioTracks: z.array(audioTrackSchema),
  /** The track that goes into the output: the file's default until the user picks another. */
  audioStreamIndex: z.int().nullable(),
  /** Stream indexes of the fonts attached to a Matroska file. */
  fontStreamIndexes: z.array(z.int()),
  thumbnailUri: z.string().nullable(),
})
export type MediaInput = z.infer<typeof mediaInputSchema>
