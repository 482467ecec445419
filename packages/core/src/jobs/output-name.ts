import { format } from 'date-fns/format'
import type { MediaInput } from '../media'
import type { Job } from './job'

const MAX_NAME_LENGTH = 120
/** File systems allow 255 bytes, which must also hold a copy number and the extension. */
const MAX_NAME_BYTE_COUNT = 255 - ' (9999).mp4'.length
/** What FAT, the file system of SD cards, refuses. Other file systems refuse a subset. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g
/** Control characters, and halves of a surrogate pair. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu
const BURN_SUFFIX = '_sub'

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length
}

function isWithinLimits(name: string): boolean {
  return [...name].length <= MAX_NAME_LENGTH && countBytes(name) <= MAX_NAME_BYTE_COUNT
}

/** Returns why `typedName` cannot name an output, in the user's words, or null when it can. */
export function validateOutputName(typedName: string): string | null {
  const name = typedName.trim()
  if (name === '') return 'Enter a name.'
  if (name.match(RESERVED_CHARACTERS)) return 'A name can’t contain / \\ : * ? " < > or |'
  if (name.match(UNPRINTABLE_CHARACTERS)) return 'This name has a hidden character. Type it again.'
  if (name.startsWith('.')) return 'A name can’t start with a dot.'
  if ([...name].length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`
  if (!isWithinLimits(name)) return 'This name is too long for a file. Shorten it.'
  return null
}

/** Returns `<input>_sub` or `joined_<date>`. The result always passes `validateOutputName`. */
export function getDefaultOutputName(
  type: Job['type'],
  inputs: readonly Pick<MediaInput, 'name'>[],
  date: Date,
): string {
  if (type === 'merge') return `joined_${format(date, 'yyyy-MM-dd')}`
  const stem = (inputs[0]?.name ?? '')
    .replace(/\.[a-z0-9]{2,4}$/i, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/^[.\s]+/, '')
  const characters = [...(stem || 'video')].slice(0, MAX_NAME_LENGTH)
  while (!isWithinLimits(characters.join('') + BURN_SUFFIX)) characters.pop()
  return characters.join('') + BURN_SUFFIX
}

/** Trims a valid name, and drops an extension that would otherwise appear twice. */
export function normalizeOutputName(typedName: string, extension: string): string {
  return typedName.trim().replace(new RegExp(`\\.${extension}$`, 'i'), '')
}

/** Shared storage on Android ignores case, and APFS ignores Unicode normalization. */
function foldFileName(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase()
}

/** Returns `name.mp4`, or the first of `name (2).mp4`, `name (3).mp4`... that does not exist. */
export function findAvailableFileName(
  name: string,
  extension: string,
  existingFileNames: readonly string[],
): string {
  const foldedFileNames = new Set(existingFileNames.map(foldFileName))
  let fileName = `${name}.${extension}`
  for (let copyNumber = 2; foldedFileNames.has(foldFileName(fileName)); copyNumber += 1) {
    fileName = `${name} (${copyNumber}).${extension}`
  }
  return fileName
}
