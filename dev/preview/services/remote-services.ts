import type { Encoder, FileStore, KeyValueStorage } from '@subweld/core/services'
import { downloadFile, getFileUrl, uploadFile, type HostClient } from '../host-client'
import { readSwitches } from '../switches'

/** Less than any sample video needs. */
const LOW_FREE_BYTES = 100_000

export function createRemoteEncoder({ api, runListeners }: HostClient): Encoder {
  let runId: string | null = null
  return {
    hardwareHevcEncoderName: null,
    resolvePath: api.resolvePath,
    probe: api.probe,
    async run(args, onProgress, onLogLine) {
      if (runId) throw new Error('Encoder.run was called while a command was running.')
      runId = crypto.randomUUID()
      runListeners.set(runId, { onProgress, onLogLine })
      try {
        return await api.runEncoder(runId, args)
      } finally {
        runListeners.delete(runId)
        runId = null
      }
    },
    cancel() {
      if (runId) void api.cancelEncoder(runId)
    },
  }
}

export function createRemoteFileStore({ api }: HostClient): FileStore {
  return {
    getInfo: api.getInfo,
    readBytes: downloadFile,
    readText: api.readText,
    write: (uri, content) => uploadFile(uri, new Blob([content as BlobPart])),
    createDirectory: api.createDirectory,
    move: api.move,
    copy: api.copy,
    delete: api.delete,
    listDirectory: api.listDirectory,
    getDirectorySize: api.getDirectorySize,
    getFreeBytes: async () => (readSwitches().hasLowStorage ? LOW_FREE_BYTES : api.getFreeBytes()),
    copyToDirectory: api.copyToDirectory,
    rename: api.rename,
    listGrantedUris: api.listGrantedUris,
    releaseGrant: api.releaseGrant,
    getViewUri: getFileUrl,
  }
}

export function createRemoteStorage({ api }: HostClient): KeyValueStorage {
  const { getItem, setItem, removeItem, getAllKeys, multiGet } = api
  return { getItem, setItem, removeItem, getAllKeys, multiGet }
}
