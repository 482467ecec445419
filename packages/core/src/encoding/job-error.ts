import { UserFacingError } from '../errors'
import type { SubtitleProblem } from '../subtitles'

export const ERROR_KINDS = ['subtitle', 'media', 'storage', 'engine'] as const
export type ErrorKind = (typeof ERROR_KINDS)[number]

export const INTERRUPTED_MESSAGE = 'Interrupted; tap Retry'
export const MISSING_INPUT_MESSAGE = 'File moved or deleted'

interface JobErrorDetails {
  /** The input that is missing or damaged. */
  faultyInputId?: string
  subtitleProblem?: SubtitleProblem
  cause?: unknown
}

/** Why a job failed. `message` becomes the job's `errorMessage`. */
export class JobError extends UserFacingError {
  constructor(
    readonly kind: ErrorKind,
    message: string,
    readonly details: JobErrorDetails = {},
  ) {
    super(message, { cause: details.cause })
  }
}
