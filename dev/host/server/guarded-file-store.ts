import path from 'node:path'
import type { FileStore } from '@subweld/core/services'
import type { RemoteFileStore } from './host-api'
import { ForbiddenError, resolveAllowedPath } from './path-guard'

/** Wraps `fileStore` so that it rejects every URI outside `dataDirectory`. */
export function createGuardedFileStore(
  fileStore: FileStore,
  dataDirectory: string,
): RemoteFileStore {
  function checkUri(uri: string): string {
    resolveAllowedPath(dataDirectory, uri)
    return uri
  }

  /** A rename keeps the parent directory, so that directory must be accessible too. */
  function checkParentDirectory(uri: string): string {
    checkUri(uri.slice(0, uri.lastIndexOf('/')))
    return checkUri(uri)
  }

  return {
    getInfo: (uri) => fileStore.getInfo(checkUri(uri)),
    readText: (uri) => fileStore.readText(checkUri(uri)),
    createDirectory: (uri) => fileStore.createDirectory(checkUri(uri)),
    move: (source, destination) => fileStore.move(checkUri(source), checkUri(destination)),
    copy: (source, destination) => fileStore.copy(checkUri(source), checkUri(destination)),
    delete: (uri) => fileStore.delete(checkUri(uri)),
    listDirectory: (uri) => fileStore.listDirectory(checkUri(uri)),
    getDirectorySize: (uri) => fileStore.getDirectorySize(checkUri(uri)),
    getFreeBytes: () => fileStore.getFreeBytes(),
    copyToDirectory: (source, directory, name) =>
      fileStore.copyToDirectory(checkUri(source), checkUri(directory), checkName(name)),
    rename: (uri, name) => fileStore.rename(checkParentDirectory(uri), checkName(name)),
    listGrantedUris: () => fileStore.listGrantedUris(),
    releaseGrant: (uri) => fileStore.releaseGrant(checkUri(uri)),
  }
}

function checkName(name: string): string {
  if (path.basename(name) !== name || name === '..') {
    throw new ForbiddenError(`name must be a file name, received "${name}".`)
  }
  return name
}
