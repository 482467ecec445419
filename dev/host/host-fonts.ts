import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { IMPORTED_FONTS_DIRECTORY_URI } from '@subweld/core/files'
import { buildFontconfigXml, BUNDLED_FONT_FILES, type BundledFontFile } from '@subweld/core/fonts'
import { resolveHostPath } from './host-paths'

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
/** Shared by all data directories. fontconfig writes each cache file atomically, under a lock. */
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/fontconfig')

export function getBundledFontPath({ modulePath }: BundledFontFile): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', modulePath)
}

/** Writes the fontconfig file that limits FFmpeg to the app's fonts, and returns its path. */
export function prepareFontconfig(dataDirectory: string): string {
  const configurationPath = path.resolve(dataDirectory, 'fonts.conf')
  const xml = buildFontconfigXml({
    fontDirectories: [
      // Each font file has a directory of its own in its package.
      ...BUNDLED_FONT_FILES.map((file) => path.dirname(getBundledFontPath(file))),
      resolveHostPath(dataDirectory, IMPORTED_FONTS_DIRECTORY_URI),
    ],
    cacheDirectory: CACHE_DIRECTORY,
  })
  if (!fs.existsSync(configurationPath) || fs.readFileSync(configurationPath, 'utf8') !== xml) {
    // Another process may be reading the file.
    const temporaryPath = `${configurationPath}.${randomUUID()}`
    fs.writeFileSync(temporaryPath, xml)
    fs.renameSync(temporaryPath, configurationPath)
  }
  return configurationPath
}
