import { formatFileSize } from '../formatting'
import type { MediaInput } from '../media/media-input'
import type { FileStore } from '../services'
import { EngineError } from './engine-command'
import { assertInputsUnchanged } from './input-checks'
import { JobError } from './job-error'

const ENGINE_FAILURE_MESSAGE = 'The video could not be encoded. The engine log has the details.'

const DISK_FULL_PATTERN = /No space left on device|ENOSPC|Disk quota exceeded/
/** With less than this free, a failed write is put down to the disk whatever its message. */
const DISK_FULL_FREE_BYTES = 1_000_000

/** The MP4 and Matroska demuxers log these, then skip to the next data that they can read. */
const SKIPPED_DATA_PATTERN =
  /^\[.+\] .*(: partial file|invalid as first byte of an EBML number|exceeds containing master)/
/** FFmpeg 5.1 logs the first form for each packet that it cannot decode, and 9 the others. */
const DECODE_ERROR_PATTERN =
  /^(Error while decoding stream|\[.+\] (Error submitting packet to decoder|Decoding error))/
const REPEAT_PATTERN = /^\s*Last message repeated (\d+) times/

function countDecodeErrors(logLines: readonly string[]): number {
  let errorCount = 0
  let isAfterError = false
  for (const line of logLines) {
    const repeatCount = REPEAT_PATTERN.exec(line)?.[1]
    if (repeatCount === undefined) isAfterError = DECODE_ERROR_PATTERN.test(line)
    if (isAfterError) errorCount += Number(repeatCount ?? 1)
  }
  return errorCount
}

/**
 * Throws a media error if FFmpeg skipped part of `input`, or failed to decode over a second of it.
 * It exits with 0 in both cases, and the filters would hide the loss behind a frozen frame.
 */
export function assertInputDecoded(input: MediaInput, logLines: readonly string[]): void {
  const hasSkippedData = logLines.some((line) => SKIPPED_DATA_PATTERN.test(line))
  if (hasSkippedData || countDecodeErrors(logLines) > input.fps) {
    throw new JobError(
      'media',
      `“${input.name}” is damaged: part of it cannot be read. Copy or download it again.`,
    )
  }
}

interface FailureContext {
  fileStore: FileStore
  inputs: readonly MediaInput[]
  /** The working space that the job needs in all, or 0 if it is not known yet. */
  requiredBytes: number
}

/** Throws the `JobError` that explains `error` to the user. */
export async function throwDiagnosis(error: unknown, context: FailureContext): Promise<never> {
  if (error instanceof JobError) throw error
  const { fileStore, inputs, requiredBytes } = context
  await assertInputsUnchanged(fileStore, inputs)

  const evidence = [String(error), ...(error instanceof EngineError ? error.logLines : [])]
  const freeBytes = await fileStore.getFreeBytes()
  if (freeBytes < DISK_FULL_FREE_BYTES || evidence.some((line) => DISK_FULL_PATTERN.test(line))) {
    const need = requiredBytes ? `This job needs about ${formatFileSize(requiredBytes)}, and ` : ''
    const message = `Storage ran out. ${need}${formatFileSize(freeBytes)} is free. Free up space, then tap Retry.`
    throw new JobError('storage', message, { cause: error })
  }
  throw new JobError('engine', ENGINE_FAILURE_MESSAGE, { cause: error })
}
