import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import type { PickedFile } from '@subweld/core/services'

/** Describes a file as a picker would. A missing file is left for core to report. */
export function describeFile(filePath: string): PickedFile {
  return {
    uri: pathToFileURL(filePath).href,
    name: path.basename(filePath),
    sizeBytes: fs.existsSync(filePath) ? fs.statSync(filePath).size : 0,
  }
}
