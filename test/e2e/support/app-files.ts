import fs from 'node:fs'
import path from 'node:path'
import type { Session } from '../../../dev/harness/session'

/** Returns the paths of the files below a directory of the app's container, such as `documents`. */
export function listAppFiles({ dataDirectory }: Session, directoryName: string) {
  const directory = path.join(dataDirectory, directoryName)
  if (!fs.existsSync(directory)) return []
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter((filePath) => fs.statSync(filePath, { throwIfNoEntry: false })?.isFile())
}
