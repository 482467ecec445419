import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js'

const SEARCH_WINDOW_BYTES = 64 * 1024
const MAX_LINE_LENGTH_BYTES = 1024
const MAX_SAMPLE_SIZE_BYTES = 2048
const NON_ASCII_BYTE = /[\x80-\xFF]/
/** The fields before Text. Override blocks stay: a two-byte character can end with a brace. */
const DIALOGUE_PREFIX = /^\s*Dialogue:(?:[^,]*,){9}/

/** Returns -1 for an ASCII file. A pattern searches many times faster than `findIndex`. */
function findNonAsciiIndex(bytes: Uint8Array): number {
  for (let start = 0; start < bytes.length; start += SEARCH_WINDOW_BYTES) {
    const text = latin1toString(bytes.subarray(start, start + SEARCH_WINDOW_BYTES))
    const offset = text.search(NON_ASCII_BYTE)
    if (offset >= 0) return start + offset
  }
  return -1
}

/**
 * Returns the first lines of cue text that are not ASCII. Timestamps and ASS headers are left out,
 * because chardet would take them for Western European text.
 */
export function getEncodingSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, findNonAsciiIndex(bytes) - MAX_LINE_LENGTH_BYTES)
  const lines = latin1toString(bytes.subarray(start, start + SEARCH_WINDOW_BYTES))
    .split(/[\r\n]+/)
    .filter((line) => NON_ASCII_BYTE.test(line))
  const dialogueLines = lines.filter((line) => DIALOGUE_PREFIX.test(line))
  const text = (dialogueLines.length > 0 ? dialogueLines : lines)
    .map((line) => line.replace(DIALOGUE_PREFIX, ''))
    .join('\n')
  return latin1fromString(text.slice(0, MAX_SAMPLE_SIZE_BYTES))
}
