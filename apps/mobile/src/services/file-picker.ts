import { UserFacingError } from '@subweld/core/errors'
import { INPUTS_DIRECTORY_URI, TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import { AccessDeniedError, type FilePicker, type PickedFile } from '@subweld/core/services'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { v4 as createUuid } from 'uuid'
import { FileAccess } from '../../modules/file-access'
import { fileStore, moveIntoApp } from './file-store'
import { isContentUri } from './file-urls'

/** iOS has no type for MKV or WebM, and some Android providers report none. */
const VIDEO_MIME_TYPES = ['video/*', 'application/octet-stream']
/** Providers disagree on the types of subtitle and font files. */
const ANY_MIME_TYPE = ['*/*']

interface PickerResult {
  uri: string
  name: string
}

/** The name is generated, since FFmpegKit for Android corrupts a path that holds an emoji. */
function createCopyUri(directoryUri: string, name: string): string {
  return `${directoryUri}/${createUuid()}${/\.[a-z0-9]+$/i.exec(name)?.[0] ?? ''}`
}

/** iOS and the photo library hand over a temporary copy. Moving it costs no time or space. */
async function keepPickerCopy({ uri, name }: PickerResult, directoryUri: string): Promise<string> {
  const copyUri = createCopyUri(directoryUri, name)
  await moveIntoApp(uri, copyUri)
  return copyUri
}

async function keepVideo(video: PickerResult): Promise<string> {
  if (!isContentUri(video.uri)) return keepPickerCopy(video, INPUTS_DIRECTORY_URI)
  return FileAccess.takeGrant(video.uri).catch(async () => {
    // The provider offers no persistent grant, so only a copy survives a restart.
    const copyUri = createCopyUri(INPUTS_DIRECTORY_URI, video.name)
    await fileStore.copy(video.uri, copyUri)
    return copyUri
  })
}

async function keepUntilAppCloses(file: PickerResult): Promise<string> {
  return isContentUri(file.uri) ? file.uri : keepPickerCopy(file, TEMPORARY_DIRECTORY_URI)
}

async function pickDocuments(type: string[], multiple: boolean): Promise<PickerResult[]> {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false })
  return assets ?? []
}

/** The system photo picker needs no permission on either platform. */
async function pickLibraryVideos(allowsMultipleSelection: boolean): Promise<PickerResult[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  })
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'video.mp4' }))
}

function convertPickerError(cause: unknown): UserFacingError {
  if (/permission|SecurityException/i.test(String(cause))) {
    return new AccessDeniedError('Subweld is not allowed to read that file.', { cause })
  }
  return new UserFacingError(
    "That file couldn't be opened. Check that it has downloaded and that the phone has free space.",
    { cause },
  )
}

async function keepPickedFiles(
  results: Promise<PickerResult[]>,
  keepFile: (result: PickerResult) => Promise<string>,
): Promise<PickedFile[]> {
  try {
    const files: PickedFile[] = []
    for (const result of await results) {
      const uri = await keepFile(result)
      const sizeBytes = (await fileStore.getInfo(uri))?.sizeBytes ?? 0
      // iOS reports names decomposed, whereas a keyboard types them composed.
      files.push({ uri, name: result.name.normalize('NFC'), sizeBytes })
    }
    return files
  } catch (error) {
    throw convertPickerError(error)
  }
}

/** expo-file-system rejects when its picker is dismissed. */
function ignoreCancellation(error: unknown): null {
  if (/cancelled/i.test(String(error))) return null
  throw error
}

export const filePicker: FilePicker = {
  pickVideos: ({ source, allowsMultiple }) =>
    keepPickedFiles(
      source === 'library'
        ? pickLibraryVideos(allowsMultiple)
        : pickDocuments(VIDEO_MIME_TYPES, allowsMultiple),
      keepVideo,
    ),

  async pickSubtitle() {
    const [file] = await keepPickedFiles(pickDocuments(ANY_MIME_TYPE, false), keepUntilAppCloses)
    return file ?? null
  },

  pickFonts: () => keepPickedFiles(pickDocuments(ANY_MIME_TYPE, true), keepUntilAppCloses),

  async pickDirectory() {
    const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation)
    if (!directory) return null
    // expo-file-system appends a slash, and Android knows the grant only by its exact URI.
    const uri = await FileAccess.takeGrant(directory.uri.replace(/\/$/, ''))
    return { uri, name: await FileAccess.getDisplayName(uri) }
  },
}
