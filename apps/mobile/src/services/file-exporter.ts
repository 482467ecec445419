import { CONTAINERS } from '@subweld/core/encoding'
import { UserFacingError } from '@subweld/core/errors'
import { isAppUri, TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import { AccessDeniedError, type FileExporter } from '@subweld/core/services'
import { startActivityAsync } from 'expo-intent-launcher'
import { openURL } from 'expo-linking'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'
import { FileAccess } from '../../modules/file-access'
import { fileStore } from './file-store'
import { isContentUri, resolveUrl } from './file-urls'

const FLAG_GRANT_READ_URI_PERMISSION = 1

/** Resolves when the user returns to the app. */
async function openAndroidDirectory(treeUri: string): Promise<boolean> {
  // No file browser can show an app's private storage.
  if (!isContentUri(treeUri)) return false
  const documentId = treeUri.slice(treeUri.lastIndexOf('/') + 1)
  await startActivityAsync('android.intent.action.VIEW', {
    data: `${treeUri}/document/${documentId}`,
    type: 'vnd.android.document/directory',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  })
  return true
}

async function openIosDirectory(directoryUri: string): Promise<boolean> {
  await openURL(resolveUrl(directoryUri).replace('file://', 'shareddocuments://'))
  return true
}

/** Other apps name a file after its URL, so one that is stored under another name needs a copy. */
async function copyUnderName(uri: string, name: string): Promise<string> {
  const copyUri = `${TEMPORARY_DIRECTORY_URI}/${createUuid()}/${name.replace(/[/\\]/g, '_')}`
  await fileStore.copy(uri, copyUri)
  return copyUri
}

async function saveDocumentToPhotos(contentUri: string, name: string): Promise<void> {
  const copyUri = await copyUnderName(contentUri, name)
  try {
    await Asset.create(resolveUrl(copyUri))
  } finally {
    await fileStore.delete(copyUri)
  }
}

export const fileExporter: FileExporter = {
  canBrowseAppDocuments: Platform.OS === 'ios',

  openDirectory(directoryUri) {
    const openInBrowser = Platform.OS === 'ios' ? openIosDirectory : openAndroidDirectory
    return openInBrowser(directoryUri).catch(() => false)
  },

  async shareFile(uri, name) {
    if (isContentUri(uri)) return FileAccess.shareDocument(uri)
    const hasOtherName = isAppUri(uri) && !uri.endsWith(`/${name}`)
    // The copy stays until the next launch, since the receiving app may read it later.
    const sharedUri = hasOtherName ? await copyUnderName(uri, name) : uri
    const isVideo = CONTAINERS.some((container) => name.endsWith(`.${container}`))
    await shareAsync(resolveUrl(sharedUri), {
      mimeType: isVideo ? 'video/*' : 'application/octet-stream',
    })
  },

  async saveToPhotos(uri, name) {
    if (Platform.OS === 'ios' && /\.mkv$/i.test(name)) {
      throw new UserFacingError("Photos can't hold MKV videos. Use Share to save it elsewhere.")
    }
    const isWriteOnly = true
    const { granted } = await requestPermissionsAsync(isWriteOnly, [])
    if (!granted) throw new AccessDeniedError('Subweld is not allowed to add videos to Photos.')
    if (isContentUri(uri)) await saveDocumentToPhotos(uri, name)
    else await Asset.create(resolveUrl(uri))
  },
}
