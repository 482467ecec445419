import { isAppUri } from '@subweld/core/files'
import type { FileStore } from '@subweld/core/services'
import { Directory, File, Paths } from 'expo-file-system'
import { FileAccess } from '../../modules/file-access'
import { resolveUrl } from './file-urls'

const DIRECTORY_OPTIONS = { intermediates: true, idempotent: true }

const getFile = (uri: string) => new File(resolveUrl(uri))
const getDirectory = (uri: string) => new Directory(resolveUrl(uri))

function prepareDestination(appUri: string): File {
  getDirectory(appUri.slice(0, appUri.lastIndexOf('/'))).create(DIRECTORY_OPTIONS)
  return getFile(appUri)
}

/** Moves a file that an Expo library left in a cache, which the OS may evict, into the app's own. */
export async function moveIntoApp(sourceUrl: string, destinationAppUri: string): Promise<void> {
  await new File(sourceUrl).move(prepareDestination(destinationAppUri), { overwrite: true })
}

/** App files go through expo-file-system, and external files through the `file-access` module. */
export const fileStore: FileStore = {
  async getInfo(uri) {
    if (!isAppUri(uri)) return FileAccess.getInfo(uri).catch(() => null)
    const file = getFile(uri)
    return file.exists ? { sizeBytes: file.size, modifiedAtMs: file.lastModified } : null
  },
  readBytes: async (uri) => getFile(uri).bytes(),
  readText: async (appUri) => getFile(appUri).text(),
  write: async (appUri, content) => prepareDestination(appUri).write(content),
  createDirectory: async (appUri) => getDirectory(appUri).create(DIRECTORY_OPTIONS),
  move: async (sourceAppUri, destinationAppUri) =>
    moveIntoApp(resolveUrl(sourceAppUri), destinationAppUri),
  copy: async (sourceUri, destinationAppUri) =>
    getFile(sourceUri).copy(prepareDestination(destinationAppUri), { overwrite: true }),

  async delete(uri) {
    if (isAppUri(uri)) {
      const entries = [getFile(uri), getDirectory(uri)]
      entries.find((entry) => entry.exists)?.delete()
    } else if (await fileStore.getInfo(uri)) {
      await FileAccess.deleteFile(uri)
    }
  },

  async listDirectory(uri) {
    if (!isAppUri(uri)) return FileAccess.listDirectory(uri).catch(() => null)
    const directory = getDirectory(uri)
    if (!directory.exists) return null
    return directory.list().map(({ name }) => ({ name, uri: `${uri}/${name}` }))
  },

  async getDirectorySize(appUri) {
    const directory = getDirectory(appUri)
    return directory.exists ? (directory.size ?? 0) : 0
  },
  getFreeBytes: async () => Paths.availableDiskSpace,

  async copyToDirectory(sourceAppUri, directoryUri, name) {
    // Android would create the file under another name instead of failing.
    const entries = await FileAccess.listDirectory(directoryUri)
    if (entries.some((entry) => entry.name === name)) {
      throw new Error(`Cannot copy to "${directoryUri}": "${name}" exists.`)
    }
    return FileAccess.copyToDirectory(resolveUrl(sourceAppUri), directoryUri, name)
  },
  rename: (uri, name) => FileAccess.renameFile(uri, name),
  listGrantedUris: () => FileAccess.listGrantedUris(),
  releaseGrant: (uri) => FileAccess.releaseGrant(uri),

  getViewUri(uri) {
    try {
      return resolveUrl(uri)
    } catch {
      // The directory is gone. Called during render, so the view's own load error reports it.
      return uri
    }
  },
}
