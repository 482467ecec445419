import { AccessDeniedError, type FileExporter, type FileStore } from '@subweld/core/services'
import { PHOTOS_DIRECTORY_NAME } from '../../host/server/host-api'
import { DownloadList } from '../sheets/DownloadList'
import { showSystemSheet } from '../sheets/system-sheet'
import { readSwitches } from '../switches'

export function createBrowserFileExporter(
  fileStore: FileStore,
  deviceDirectoryUri: string,
): FileExporter {
  return {
    get canBrowseAppDocuments() {
      return readSwitches().canBrowseAppDocuments
    },
    async openDirectory(directoryUri) {
      const isHidden = directoryUri.startsWith('app:') && !readSwitches().canBrowseAppDocuments
      const files = isHidden ? null : await fileStore.listDirectory(directoryUri)
      if (files) void showSystemSheet('Files', () => <DownloadList files={files} />)
      return files !== null
    },
    async shareFile(uri, name) {
      await showSystemSheet('Share', () => <DownloadList files={[{ uri, name }]} />)
    },
    async saveToPhotos(uri, name) {
      if (readSwitches().deniesAccess)
        throw new AccessDeniedError('Subweld can’t add to your photos.')
      const photosUri = `${deviceDirectoryUri}/${PHOTOS_DIRECTORY_NAME}`
      await fileStore.copyToDirectory(uri, photosUri, `${Date.now()}-${name}`)
    },
  }
}
