import { z } from 'zod'
import type { Encoder } from '../services'
import { INPUT_WHITELIST_ARGUMENTS } from './input-whitelist'

/** ffprobe prints most numbers as strings, and omits those that it does not know. */
const optionalNumberSchema = z.coerce.number().optional()
const optionalTextSchema = z.string().optional()
const tagsSchema = z.record(z.string(), z.string()).default({})

const sideDataSchema = z.object({
  displaymatrix: optionalTextSchema,
  rotation: optionalNumberSchema,
  crop_top: optionalNumberSchema,
  crop_bottom: optionalNumberSchema,
  crop_left: optionalNumberSchema,
  crop_right: optionalNumberSchema,
  dv_profile: optionalNumberSchema,
})
export type ProbedSideData = z.infer<typeof sideDataSchema>

const streamSchema = z.object({
  index: z.int(),
  codec_type: optionalTextSchema,
  codec_name: z.string().default('unknown'),
  profile: optionalTextSchema,
  extradata_hash: optionalTextSchema,
  time_base: z.string(),
  start_time: optionalNumberSchema,
  duration: optionalNumberSchema,
  nb_frames: optionalNumberSchema,
  bit_rate: optionalNumberSchema,
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: optionalTextSchema,
  sample_aspect_ratio: optionalTextSchema,
  field_order: optionalTextSchema,
  color_range: optionalTextSchema,
  color_space: optionalTextSchema,
  color_transfer: optionalTextSchema,
  color_primaries: optionalTextSchema,
  r_frame_rate: optionalTextSchema,
  avg_frame_rate: optionalTextSchema,
  sample_fmt: optionalTextSchema,
  sample_rate: z.coerce.number().default(0),
  channels: z.int().default(0),
  disposition: z.object({ default: z.int(), attached_pic: z.int() }),
  tags: tagsSchema,
  side_data_list: z.array(sideDataSchema).default([]),
})
export type ProbedStream = z.infer<typeof streamSchema>

const packetSchema = z.object({
  stream_index: z.int(),
  pts_time: optionalNumberSchema,
  dts_time: optionalNumberSchema,
  duration_time: optionalNumberSchema,
  /** `K` marks a keyframe, and `D` a packet that an edit list hides. */
  flags: z.string(),
})

const reportSchema = z.object({
  format: z.object({ format_name: z.string(), duration: optionalNumberSchema, tags: tagsSchema }),
  streams: z.array(streamSchema),
  packets: z.array(packetSchema).default([]),
})
export type ProbeReport = z.infer<typeof reportSchema>

const REPORT_ARGUMENTS = [
  ...INPUT_WHITELIST_ARGUMENTS,
  ...['-hide_banner', '-of', 'json=compact=1', '-show_format', '-show_streams'],
  // ffprobe also hashes every packet that it reads, so the hash must be a fast one.
  ...['-show_data_hash', 'murmur3'],
]

const SCOPE_ARGUMENTS = {
  /** The container's header, without decoding a frame. */
  header: ['-nofind_stream_info'],
  /**
   * Also the packets of the first 2 s and those from the last keyframe on, where a seek past the
   * end lands. The cost therefore does not depend on the file's size.
   */
  edges: [
    ...['-read_intervals', '%+2,4000000000%'],
    ...['-show_entries', 'packet=stream_index,pts_time,dts_time,duration_time,flags'],
  ],
}

/** Runs ffprobe once. Resolves to null when it cannot read the file. */
export async function readProbeReport(
  encoder: Encoder,
  uri: string,
  scope: keyof typeof SCOPE_ARGUMENTS,
): Promise<ProbeReport | null> {
  const result = await encoder.probe(uri, [...REPORT_ARGUMENTS, ...SCOPE_ARGUMENTS[scope]])
  return result.isSuccessful ? reportSchema.parse(JSON.parse(result.output)) : null
}

/** Parses "30000/1001" or "3:2". Returns 0 for a missing or undefined ratio. */
export function parseRatio(text: string | undefined): number {
  const [numerator = 0, denominator = 0] = (text ?? '').split(/[/:]/).map(Number)
  return denominator > 0 ? numerator / denominator : 0
}
