import type { MediaInput } from '../media/media-input'
import type { CommandContext } from './engine-command'
import { scanVideoPackets } from './input-checks'
import { JobError } from './job-error'

/** The MP4 and Matroska demuxers log these, then skip to the next data that they can read. */
const SKIPPED_DATA_PATTERN =
  /^\[.+\] .*(: partial file|invalid as first byte of an EBML number|exceeds containing master)/
/** FFmpeg 5.1 logs the first form for each packet that it cannot decode, and 9 the others. */
const DECODE_ERROR_PATTERN =
  /^(Error while decoding stream|\[.+\] (Error submitting packet to decoder|Decoding error))/
/** The H.264 parser logs this for each corrupt packet, also in a stream copy. HEVC is not parsed. */
const PARSE_ERROR_PATTERN = /^\[.+\] Invalid NAL unit size/
const REPEAT_PATTERN = /^\s*Last message repeated (\d+) times/

function countErrors(logLines: readonly string[], pattern: RegExp): number {
  let errorCount = 0
  let isAfterError = false
  for (const line of logLines) {
    const repeatCount = REPEAT_PATTERN.exec(line)?.[1]
    if (repeatCount === undefined) isAfterError = pattern.test(line)
    if (isAfterError) errorCount += Number(repeatCount ?? 1)
  }
  return errorCount
}

function createDamagedInputError({ id, name }: MediaInput): JobError {
  const message = `“${name}” is damaged: part of it cannot be read. Copy or download it again.`
  return new JobError('media', message, { faultyInputId: id })
}

/**
 * Throws a media error if FFmpeg skipped part of `input`, or failed to decode over a second of it.
 * It exits with 0 in both cases, and the filters would hide the loss behind a frozen frame.
 */
export function assertInputDecoded(input: MediaInput, logLines: readonly string[]): void {
  const hasSkippedData = logLines.some((line) => SKIPPED_DATA_PATTERN.test(line))
  if (hasSkippedData || countErrors(logLines, DECODE_ERROR_PATTERN) > input.fps) {
    throw createDamagedInputError(input)
  }
}

/**
 * Throws a media error if a stream copy passed on over a second of corrupt packets from one input.
 * `muxLogLines` do not name the input, so each is then read again.
 */
export async function assertInputsCopied(
  context: CommandContext,
  inputs: readonly MediaInput[],
  muxLogLines: readonly string[],
): Promise<void> {
  for (const input of inputs) {
    const isDamaged = (logLines: readonly string[]) =>
      countErrors(logLines, PARSE_ERROR_PATTERN) > input.fps
    if (isDamaged(muxLogLines) && isDamaged((await scanVideoPackets(context, input)).logLines)) {
      throw createDamagedInputError(input)
    }
  }
}
