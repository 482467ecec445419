import type { OutputRequest } from '../encoding'
import type { Font } from '../fonts'
import type { SubtitleStyle } from '../subtitle-rendering'
import type { SubtitleDocument } from '../subtitles'
import type { OutputDirectory } from './job'

export interface SubtitleRequest {
  document: SubtitleDocument
  /** Null for ASS, whose styles come from the file. */
  style: SubtitleStyle | null
  offsetMs: number
  importedFonts: readonly Font[]
}

export interface JobRequest extends OutputRequest {
  /** Becomes the job's id, so submitting one request twice makes one job. */
  id: string
  /** The output name as typed, without an extension. */
  name: string
  /** Null for a merge. */
  subtitle: SubtitleRequest | null
  outputDirectory: OutputDirectory | null
}
