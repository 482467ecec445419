import { UserFacingError } from '../errors'
import { IMPORTED_FONTS_DIRECTORY_URI, TEMPORARY_DIRECTORY_URI } from '../files'
import { formatFileSize } from '../formatting'
import type { PickedFile, Services } from '../services'
import { parseRecord, serializeRecord } from '../storage'
import { BUNDLED_FONTS } from './bundled-font-catalog'
import { fontSchema, getFontLabel, type Font, type FontFace } from './font'
import { readFontFaces } from './read-font-faces'

export const MAX_FONT_BYTES = 50_000_000

const KEY_PREFIX = 'subweld:font:'
const RECORD_FORMAT = { version: 1, schema: fontSchema }
/** Characters that end a font name in an ASS style or override tag. */
const ASS_DELIMITER_PATTERN = /[,{}\\\r\n]/

type FontServices = Pick<Services, 'createId' | 'fileStore' | 'storage'>

/** Loads the imported fonts whose record and file can be read. */
export async function loadImportedFonts({ fileStore, storage }: FontServices): Promise<Font[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
  const fonts: Font[] = []
  for (const [, text] of await storage.multiGet(keys)) {
    const font = text === null ? null : parseRecord(text, RECORD_FORMAT)
    // A restored backup has the records but not the files.
    if (font && (await fileStore.getInfo(font.fileUri))) fonts.push(font)
  }
  return fonts
}

function assertWithinLimit(name: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_FONT_BYTES) return
  throw new UserFacingError(
    `${name} is over the ${formatFileSize(MAX_FONT_BYTES)} limit for a font.`,
  )
}

function readSingleFace(name: string, bytes: Uint8Array): FontFace {
  let faces: FontFace[]
  try {
    faces = readFontFaces(bytes)
  } catch (cause) {
    throw new UserFacingError(`${name} is damaged, or isn’t a .ttf or .otf font.`, { cause })
  }
  const [face] = faces
  if (!face || faces.length > 1) {
    throw new UserFacingError(
      `${name} is a collection of fonts. Import a single .ttf or .otf font.`,
    )
  }
  if (ASS_DELIMITER_PATTERN.test(face.family)) {
    throw new UserFacingError(
      `${name} can’t be used: subtitles can’t name a font that has a comma, brace or backslash in its name.`,
    )
  }
  return face
}

function assertNotDuplicate(face: FontFace, importedFonts: readonly Font[]): void {
  const hasSameFamily = ({ family }: { family: string }) =>
    family.toLowerCase() === face.family.toLowerCase()
  if (BUNDLED_FONTS.some(hasSameFamily)) {
    throw new UserFacingError(`${face.family} is already built in.`)
  }
  if (importedFonts.some((font) => hasSameFamily(font) && font.subfamily === face.subfamily)) {
    throw new UserFacingError(`${getFontLabel(face)} is already imported.`)
  }
}

/** Copies a font into the app. Rejects with a `UserFacingError` when it cannot be used. */
export async function importFont(
  services: FontServices,
  file: PickedFile,
  importedFonts: readonly Font[],
): Promise<Font> {
  const { fileStore, storage } = services
  assertWithinLimit(file.name, file.sizeBytes)
  const bytes = await fileStore.readBytes(file.uri).catch((cause: unknown) => {
    throw new UserFacingError(`${file.name} could not be opened.`, { cause })
  })
  // Some document providers report no size.
  assertWithinLimit(file.name, bytes.length)
  const face = readSingleFace(file.name, bytes)
  assertNotDuplicate(face, importedFonts)

  const id = services.createId()
  const fileName = `${id}.${/\.otf$/i.test(file.name) ? 'otf' : 'ttf'}`
  const fileUri = `${IMPORTED_FONTS_DIRECTORY_URI}/${fileName}`
  const font: Font = { ...face, id, fileUri, sizeBytes: bytes.length, bundled: false }
  // The engine scans the font directory for every command, so it must never see half a file.
  const temporaryUri = `${TEMPORARY_DIRECTORY_URI}/${fileName}`
  await fileStore.copy(file.uri, temporaryUri)
  await storage.setItem(KEY_PREFIX + id, serializeRecord(font, RECORD_FORMAT.version))
  await fileStore.move(temporaryUri, fileUri)
  return font
}

export async function deleteImportedFont(services: FontServices, font: Font): Promise<void> {
  await services.fileStore.delete(font.fileUri)
  await services.storage.removeItem(KEY_PREFIX + font.id)
}
