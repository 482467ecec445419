import fs from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { isAppUri } from '@subweld/core/files'
import type { FileStore } from '@subweld/core/services'
import { resolveHostPath } from './host-paths'

/** A `FileStore` whose container is `dataDirectory` and whose external URIs are `file:` URLs. */
export function createHostFileStore(dataDirectory: string): FileStore {
  const resolvePath = (uri: string) => resolveHostPath(dataDirectory, uri)

  async function prepareDestination(uri: string): Promise<string> {
    const destinationPath = resolvePath(uri)
    await fs.mkdir(path.dirname(destinationPath), { recursive: true })
    return destinationPath
  }

  return {
    async getInfo(uri) {
      const stats = await fs.stat(resolvePath(uri)).catch(() => null)
      return stats?.isFile() ? { sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs } : null
    },
    readBytes: async (uri) => new Uint8Array(await fs.readFile(resolvePath(uri))),
    readText: (uri) => fs.readFile(resolvePath(uri), 'utf8'),
    write: async (uri, content) => fs.writeFile(await prepareDestination(uri), content),
    async createDirectory(uri) {
      await fs.mkdir(resolvePath(uri), { recursive: true })
    },
    move: async (sourceUri, destinationUri) =>
      fs.rename(resolvePath(sourceUri), await prepareDestination(destinationUri)),
    copy: async (sourceUri, destinationUri) =>
      fs.copyFile(resolvePath(sourceUri), await prepareDestination(destinationUri)),
    delete: (uri) => fs.rm(resolvePath(uri), { force: true, recursive: isAppUri(uri) }),
    async listDirectory(uri) {
      if (!isAppUri(uri) && !uri.startsWith('file:')) return null
      const directoryPath = resolvePath(uri)
      const names = await fs.readdir(directoryPath).catch(() => null)
      const getEntryUri = (name: string) =>
        isAppUri(uri) ? `${uri}/${name}` : pathToFileURL(path.join(directoryPath, name)).href
      return names?.map((name) => ({ name, uri: getEntryUri(name) })) ?? null
    },
    async getDirectorySize(uri) {
      const directoryPath = resolvePath(uri)
      const names = await fs.readdir(directoryPath, { recursive: true }).catch(() => [])
      const entries = await Promise.all(
        names.map((name) => fs.lstat(path.join(directoryPath, name)).catch(() => null)),
      )
      return entries.reduce((total, stats) => total + (stats?.isFile() ? stats.size : 0), 0)
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(dataDirectory)
      return bavail * bsize
    },
    async copyToDirectory(sourceUri, directoryUri, name) {
      const destinationPath = path.join(resolvePath(directoryUri), name)
      const sourcePath = resolvePath(sourceUri)
      // Within one volume, a link costs what the phone's default, a move to app documents, costs.
      await fs
        .link(sourcePath, destinationPath)
        .catch(() => fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL))
      return pathToFileURL(destinationPath).href
    },
    async rename(uri, name) {
      const sourcePath = resolvePath(uri)
      const destinationPath = path.join(path.dirname(sourcePath), name)
      if (await fs.lstat(destinationPath).catch(() => null)) {
        throw new Error(`Cannot rename "${sourcePath}": "${destinationPath}" exists.`)
      }
      await fs.rename(sourcePath, destinationPath)
      return pathToFileURL(destinationPath).href
    },
    // A desktop process needs no access grants.
    listGrantedUris: async () => [],
    releaseGrant: async () => {},
    getViewUri: (uri) => pathToFileURL(resolvePath(uri)).href,
  }
}
