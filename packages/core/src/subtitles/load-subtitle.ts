import { UserFacingError } from '../errors'
import { formatFileSize } from '../formatting'
import type { PickedFile, Services } from '../services'
import { getTimingLine } from './cue-lines'
import { decodeSubtitle } from './decode-subtitle'
import { addReplacements } from './line-edits'
import { createScheduler, type SchedulerOptions } from './scheduler'
import type {
  LineEdits,
  LineReplacement,
  SubtitleDocument,
  SubtitleSource,
  VideoTiming,
} from './subtitle-document'
import { validateSubtitle } from './validate-subtitle'
import { subtractLineHours } from './video-range'

const MAX_SUBTITLE_SIZE_BYTES = 64_000_000
/** A fix can uncover another fault on its line. No line has more than this many. */
const MAX_FIX_PASS_COUNT = 4

export type ValidationOptions = VideoTiming & SchedulerOptions

interface ParseOptions extends ValidationOptions {
  /** A WHATWG encoding label. Replaces the automatic choice. */
  encoding?: string
}

/** Reads and validates a picked file. Rejects with a `UserFacingError` if it cannot be read. */
export async function loadSubtitle(
  { fileStore }: Pick<Services, 'fileStore'>,
  file: PickedFile,
  options: ParseOptions = {},
): Promise<SubtitleDocument> {
  assertSizeWithinLimit(file.sizeBytes)
  const bytes = await fileStore.readBytes(file.uri).catch((cause: unknown) => {
    throw new UserFacingError('This file can’t be opened. It may have been moved or deleted.', {
      cause,
    })
  })
  // Some document providers report a size of 0.
  assertSizeWithinLimit(bytes.length)
  return parseSubtitle({ name: file.name, bytes }, options)
}

function assertSizeWithinLimit(sizeBytes: number) {
  if (sizeBytes <= MAX_SUBTITLE_SIZE_BYTES) return
  const limit = formatFileSize(MAX_SUBTITLE_SIZE_BYTES)
  throw new UserFacingError(`This file is too large. Subtitle files can be up to ${limit}.`)
}

/** Decodes and validates. Faults become `problems`; only an abort or the line limit rejects. */
export async function parseSubtitle(
  file: Pick<SubtitleSource, 'name' | 'bytes'>,
  options: ParseOptions = {},
): Promise<SubtitleDocument> {
  const scheduler = createScheduler(options)
  const source = await decodeSubtitle(file, options.encoding, scheduler)
  return validateSubtitle(source, new Map(), options, scheduler)
}

/** Validates the document's source again, with `edits` in place of its own. */
export function reviseSubtitle(
  document: SubtitleDocument,
  edits: LineEdits,
  options: ValidationOptions = {},
): Promise<SubtitleDocument> {
  return validateSubtitle(document.source, edits, options, createScheduler(options))
}

/** Applies a fix or an edit, and validates the result. */
export async function replaceLines(
  document: SubtitleDocument,
  replacements: readonly LineReplacement[],
  options: ValidationOptions = {},
): Promise<SubtitleDocument> {
  const scheduler = createScheduler(options)
  const edits = await addReplacements(document, replacements, scheduler)
  return validateSubtitle(document.source, edits, options, scheduler)
}

/** Applies every fix, and then the fixes of the faults that those uncover. */
export async function fixAllProblems(
  document: SubtitleDocument,
  options: ValidationOptions = {},
): Promise<SubtitleDocument> {
  let result = document
  for (let pass = 0; pass < MAX_FIX_PASS_COUNT && result.fixes.size > 0; pass += 1) {
    result = await replaceLines(result, [...result.fixes.values()].flat(), options)
  }
  return result
}

/** Moves each cue `hours` earlier, as corrections. */
export async function subtractHours(
  document: SubtitleDocument,
  hours: number,
  options: ValidationOptions = {},
): Promise<SubtitleDocument> {
  const scheduler = createScheduler(options)
  const replacements: LineReplacement[] = []
  await scheduler.forEach(document.cues, { endProgress: 0.05 }, (cue) => {
    replacements.push(subtractLineHours(getTimingLine(document.lines, cue), hours))
  })
  const edits = await addReplacements(document, replacements, scheduler)
  return validateSubtitle(document.source, edits, options, scheduler)
}

/** Decodes the file again. Edits stay on the lines that read the same in both encodings. */
export async function changeEncoding(
  { source: previousSource, edits }: SubtitleDocument,
  encoding: string,
  options: ValidationOptions = {},
): Promise<SubtitleDocument> {
  const scheduler = createScheduler(options)
  const source = await decodeSubtitle(previousSource, encoding, scheduler)
  const keptEdits = [...edits].filter(
    ([lineNumber]) =>
      source.lines.getOriginalText(lineNumber) === previousSource.lines.getOriginalText(lineNumber),
  )
  return validateSubtitle(source, new Map(keptEdits), options, scheduler)
}
