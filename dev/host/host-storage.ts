import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import type { KeyValueStorage } from '@subweld/core/services'

const ITEM_EXTENSION = '.item'

/** A `KeyValueStorage` with one file for each key. A killed process never leaves half an item. */
export function createHostStorage(dataDirectory: string): KeyValueStorage {
  const storageDirectory = path.resolve(dataDirectory, 'storage')
  const getItemPath = (key: string) =>
    path.join(storageDirectory, encodeURIComponent(key) + ITEM_EXTENSION)
  const getItem = (key: string) => fs.readFile(getItemPath(key), 'utf8').catch(() => null)

  // AsyncStorage applies writes in call order.
  let lastWrite: Promise<unknown> = Promise.resolve()
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write)
    lastWrite = result.catch(() => {})
    return result
  }

  return {
    getItem,
    setItem: (key, value) =>
      enqueueWrite(async () => {
        await fs.mkdir(storageDirectory, { recursive: true })
        const temporaryPath = path.join(storageDirectory, randomUUID())
        await fs.writeFile(temporaryPath, value)
        await fs.rename(temporaryPath, getItemPath(key))
      }),
    removeItem: (key) => enqueueWrite(() => fs.rm(getItemPath(key), { force: true })),
    async getAllKeys() {
      const names = await fs.readdir(storageDirectory).catch(() => [])
      return names
        .filter((name) => name.endsWith(ITEM_EXTENSION))
        .map((name) => decodeURIComponent(path.basename(name, ITEM_EXTENSION)))
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
  }
}
