import type { FileStore } from '../services'

const MANIFEST_NAME = 'manifest.txt'

export interface WorkManifest {
  /** What every file depends on, such as the app version and the subtitle text. */
  sharedFingerprint: string
  /** By file name, everything else that decides the file's content. Each is one line. */
  fingerprints: ReadonlyMap<string, string>
}

export interface WorkDirectory {
  getUri(fileName: string): string
  /** Whether the file was finished, by this run or an earlier one with the same fingerprint. */
  hasFile(fileName: string): boolean
  /** Calls `write` with a temporary URI, and gives the file its name only if `write` resolves. */
  createFile<Result>(
    fileName: string,
    write: (partialUri: string) => Promise<Result>,
  ): Promise<Result>
  deleteFilesExcept(fileName: string): Promise<void>
}

function formatEntry(fileName: string, fingerprint: string): string {
  return `${fileName} ${fingerprint}`
}

async function readEntries(fileStore: FileStore, manifestUri: string, header: string) {
  const text = (await fileStore.getInfo(manifestUri)) ? await fileStore.readText(manifestUri) : ''
  return new Set(text.startsWith(header) ? text.slice(header.length).split('\n') : [])
}

/** Opens the directory of a run's files, and deletes those that `manifest` makes stale. */
export async function openWorkDirectory(
  fileStore: FileStore,
  directoryUri: string,
  manifest: WorkManifest,
): Promise<WorkDirectory> {
  const getUri = (fileName: string) => `${directoryUri}/${fileName}`
  const header = `${JSON.stringify(manifest.sharedFingerprint)}\n`
  const storedEntries = await readEntries(fileStore, getUri(MANIFEST_NAME), header)
  const completeNames = new Set<string>()

  async function deleteFiles(isKept: (fileName: string) => boolean): Promise<void> {
    completeNames.clear()
    for (const { name, uri } of (await fileStore.listDirectory(directoryUri)) ?? []) {
      if (isKept(name)) completeNames.add(name)
      else if (name !== MANIFEST_NAME) await fileStore.delete(uri)
    }
  }

  // Stale files go first, so that a crash never leaves one beside a manifest that vouches for it.
  await deleteFiles((name) =>
    storedEntries.has(formatEntry(name, manifest.fingerprints.get(name) ?? '')),
  )
  const entries = [...manifest.fingerprints].map((entry) => formatEntry(...entry))
  await fileStore.write(getUri(`partial-${MANIFEST_NAME}`), header + entries.join('\n'))
  await fileStore.move(getUri(`partial-${MANIFEST_NAME}`), getUri(MANIFEST_NAME))

  return {
    getUri,
    hasFile: (fileName) => completeNames.has(fileName),
    async createFile(fileName, write) {
      const partialUri = getUri(`partial-${fileName}`)
      try {
        const result = await write(partialUri)
        await fileStore.move(partialUri, getUri(fileName))
        completeNames.add(fileName)
        return result
      } catch (error) {
        await fileStore.delete(partialUri)
        throw error
      }
    },
    deleteFilesExcept: (fileName) => deleteFiles((name) => name === fileName),
  }
}
