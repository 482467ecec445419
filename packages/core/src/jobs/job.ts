import { z } from 'zod'
import { ERROR_KINDS, outputSettingsSchema } from '../encoding'
import { frameSizeSchema, mediaInputSchema } from '../media'
import { subtitleStyleSchema, subtitleTrackSchema } from '../subtitle-rendering'
import { subtitleProblemSchema } from '../subtitles'

const subtitleFileSchema = z.object({
  id: z.string(),
  /** The job's corrected UTF-8 copy. */
  uri: z.string(),
  name: z.string(),
  format: z.enum(['srt', 'ass']),
  encoding: z.string(),
  cueCount: z.int(),
  valid: z.boolean(),
  /** Problems that the engine reported. */
  problems: z.array(subtitleProblemSchema),
  offsetMs: z.int(),
  track: subtitleTrackSchema,
  /** False when every cue falls outside the video, so that the output shows no subtitles. */
  hasVisibleCue: z.boolean(),
  /** An output time at which a cue is on screen. */
  posterTimeMs: z.int(),
})
export type SubtitleFile = z.infer<typeof subtitleFileSchema>

export const outputDirectorySchema = z.object({ uri: z.string(), name: z.string() })
export type OutputDirectory = z.infer<typeof outputDirectorySchema>

export const jobSchema = z.object({
  id: z.string(),
  type: z.enum(['burn', 'merge']),
  status: z.enum(['draft', 'queued', 'running', 'succeeded', 'failed', 'cancelled']),
  /** The output name, without an extension. */
  name: z.string(),
  inputs: z.array(mediaInputSchema).min(1),
  subtitle: subtitleFileSchema.nullable(),
  style: subtitleStyleSchema.nullable(),
  settings: outputSettingsSchema,
  frameSize: frameSizeSchema.nullable(),
  forcesReencode: z.boolean(),
  /** The user-chosen directory; null for app documents. */
  outputDirectory: outputDirectorySchema.nullable(),
  /** True when `outputDirectory` could not be written, so the output is in app documents. */
  isOutputRedirected: z.boolean(),
  /** Null before the job succeeds, and after Delete output. */
  outputUri: z.string().nullable(),
  outputFileName: z.string().nullable(),
  outputBytes: z.int().nullable(),
  /** A frame of a burn's output, with a cue on it. Where it is null, show the input's thumbnail. */
  posterUri: z.string().nullable(),
  /** The share that is finished and that Retry keeps. A run's current value is in `RunProgress`. */
  progress: z.number().min(0).max(1),
  speed: z.number().nullable(),
  errorKind: z.enum(ERROR_KINDS).nullable(),
  errorMessage: z.string().nullable(),
  /** The missing or damaged input that failed the job, for the user to pick again. */
  faultyInputId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** Orders the queue. Retry renews it. */
  queuedAt: z.iso.datetime(),
  startedAt: z.iso.datetime().nullable(),
  finishedAt: z.iso.datetime().nullable(),
})
export type Job = z.infer<typeof jobSchema>
export type JobStatus = Job['status']
