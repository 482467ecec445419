import fs from 'node:fs'
import path from 'node:path'
import { tryLock } from 'fs-native-extensions'

/**
 * Throws if another process uses `dataDirectory`: each would take the other's running job for an
 * interrupted one. The OS releases the lock when this process ends, so a kill leaves no stale lock.
 */
export function lockDataDirectory(dataDirectory: string): void {
  fs.mkdirSync(dataDirectory, { recursive: true })
  const fileDescriptor = fs.openSync(path.join(dataDirectory, 'process.lock'), 'a')
  if (!tryLock(fileDescriptor)) throw new Error(`"${dataDirectory}" is in use by another process.`)
}
