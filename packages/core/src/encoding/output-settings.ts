import { z } from 'zod'

export const MAX_HEIGHTS = [480, 720, 1080, 1440, 2160] as const
export const AUDIO_BITRATES_KBPS = [96, 128, 192, 256] as const
export const CONTAINERS = ['mp4', 'mov', 'mkv'] as const
export const VIDEO_CODECS = ['h264', 'hevc'] as const
export const MIN_CRF = 16
export const MAX_CRF = 32

export const outputSettingsSchema = z.object({
  /** Caps the short side, so portrait 1080x1920 fits 1080. */
  maxHeight: z.literal(MAX_HEIGHTS),
  crf: z.int().min(MIN_CRF).max(MAX_CRF),
  audioKbps: z.literal(AUDIO_BITRATES_KBPS),
  container: z.enum(CONTAINERS),
  videoCodec: z.enum(VIDEO_CODECS),
})
export type OutputSettings = z.infer<typeof outputSettingsSchema>

export const FREE_PRESET: OutputSettings = {
  maxHeight: 1080,
  crf: 23,
  audioKbps: 128,
  container: 'mp4',
  videoCodec: 'h264',
}
