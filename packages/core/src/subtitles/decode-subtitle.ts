import { TextDecoder } from '@exodus/bytes/encoding.js'
import { latin1toString } from '@exodus/bytes/single-byte.js'
import { analyse } from 'chardet'
import { UserFacingError } from '../errors'
import { formatCount } from '../formatting'
import { getCommonChineseFraction } from './common-chinese'
import { getEncodingSample } from './encoding-sample'
import { LineList, PAGE_LINE_COUNT } from './line-list'
import type { Scheduler } from './scheduler'
import type { SubtitleSource } from './subtitle-document'

export const UNKNOWN_ENCODING = 'unknown'

const AUTOMATIC_ENCODINGS = ['utf-8', 'utf-16le', 'utf-16be', 'gb18030']
/** Above this fraction of common characters, text is Chinese. */
const CONCLUSIVE_COMMON_FRACTION = 0.6
/** Text in another encoding reaches about this fraction by chance. */
const CHANCE_COMMON_FRACTION = 0.3
/** chardet gives ten Chinese characters or fewer a low confidence in every encoding. */
const MAX_INCONCLUSIVE_CONFIDENCE = 30
/** A file of short lines can be within the size limit and still exhaust memory. */
const MAX_LINE_COUNT = 5_000_000
const CHUNK_SIZE_BYTES = 32 * 1024
/** CR CR LF is one break: it results from writing CR LF in text mode on Windows. */
const LINE_BREAK = /\r?\r?\n|\r/
const SUBTITLE_SYNTAX = /\d ?--> ?\d|\[Script Info\]/i

/** Decodes with `encoding` if it is given, else with the first automatic encoding that fits. */
export async function decodeSubtitle(
  { name, bytes }: Pick<SubtitleSource, 'name' | 'bytes'>,
  encoding: string | undefined,
  scheduler: Scheduler,
): Promise<SubtitleSource> {
  for (const candidate of encoding ? [encoding] : AUTOMATIC_ENCODINGS) {
    if (!encoding && candidate === 'gb18030' && !isLikelyGb18030(bytes)) continue
    // One stray NUL beside a line break would make a whole file pass as UTF-16.
    if (candidate.startsWith('utf-16') && hasAsciiSyntax(bytes)) continue
    const lines = await decodeLines(bytes, candidate, { fatal: true }, scheduler)
    // Half of all short legacy files are valid UTF-16, but none then has a line break.
    if (lines && (lines.getOriginalText(2) !== undefined || candidate === 'utf-8')) {
      return { name, bytes, encoding: candidate, isLossy: false, lines }
    }
  }
  const lines = await decodeLines(bytes, encoding ?? 'utf-8', { fatal: false }, scheduler)
  return {
    name,
    bytes,
    encoding: encoding && lines ? encoding : UNKNOWN_ENCODING,
    isLossy: true,
    lines: lines ?? new LineList([]),
  }
}

/** Whether the start of the file holds SRT or ASS syntax in single-byte ASCII. */
function hasAsciiSyntax(bytes: Uint8Array): boolean {
  return SUBTITLE_SYNTAX.test(latin1toString(bytes.subarray(0, CHUNK_SIZE_BYTES)))
}

/** Big5, Shift-JIS, EUC-KR and Windows-1252 text is often valid GB18030, with another meaning. */
function isLikelyGb18030(bytes: Uint8Array): boolean {
  const sample = getEncodingSample(bytes)
  const commonFraction = getCommonChineseFraction(new TextDecoder('gb18030').decode(sample))
  if (commonFraction > CONCLUSIVE_COMMON_FRACTION) return true
  if (commonFraction <= CHANCE_COMMON_FRACTION) return false
  const matches = analyse(sample)
  const confidence = matches.find(({ name }) => name === 'GB18030')?.confidence ?? 0
  return confidence > MAX_INCONCLUSIVE_CONFIDENCE && confidence === matches[0]?.confidence
}

/**
 * With `fatal`, resolves to null at a NUL or an invalid byte. Without it they become U+FFFD, and
 * only a binary file resolves to null.
 */
async function decodeLines(
  bytes: Uint8Array,
  encoding: string,
  { fatal }: { fatal: boolean },
  scheduler: Scheduler,
): Promise<LineList | null> {
  const allowsNul = !fatal && hasAsciiSyntax(bytes)
  const decoder = new TextDecoder(encoding, { fatal })
  const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_SIZE_BYTES))
  const chunkStarts = Array.from({ length: chunkCount }, (_, index) => index * CHUNK_SIZE_BYTES)
  const pages: string[] = []
  const pageTexts: string[] = []
  let unfinishedLine = ''
  let heldBackText = ''
  let isRejected = false

  function decodeChunk(start: number, isLast: boolean): string | null {
    try {
      return decoder.decode(bytes.subarray(start, start + CHUNK_SIZE_BYTES), { stream: !isLast })
    } catch {
      return null
    }
  }

  await scheduler.forEach(chunkStarts, { endProgress: 0.15, batchSize: 1 }, (start, index) => {
    if (isRejected) return
    const isLast = index === chunkCount - 1
    const decodedText = decodeChunk(start, isLast)
    if (decodedText === null || (decodedText.includes('\0') && !allowsNul)) {
      isRejected = true
      return
    }
    // A trailing CR may be the first part of a break that ends in the next chunk.
    const text = heldBackText + decodedText.replaceAll('\0', '\uFFFD')
    heldBackText = isLast ? '' : (/\r{1,2}$/.exec(text.slice(-2))?.[0] ?? '')
    const texts = text.slice(0, text.length - heldBackText.length).split(LINE_BREAK)
    texts[0] = unfinishedLine + texts[0]
    unfinishedLine = isLast ? '' : (texts.pop() ?? '')
    for (const lineText of texts) {
      if (pageTexts.length === PAGE_LINE_COUNT) pages.push(pageTexts.splice(0).join('\n'))
      pageTexts.push(lineText)
    }
    if (pages.length * PAGE_LINE_COUNT + pageTexts.length > MAX_LINE_COUNT) {
      const limit = formatCount(MAX_LINE_COUNT, 'line')
      throw new UserFacingError(`This file is too long. Subtitle files can have up to ${limit}.`)
    }
  })
  return isRejected ? null : new LineList([...pages, pageTexts.join('\n')])
}
