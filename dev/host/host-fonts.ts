import fs from 'node:fs'
import path from 'node:path'
import { IMPORTED_FONTS_DIRECTORY_URI } from '@subweld/core/files'
import { buildFontconfigXml } from '@subweld/core/fonts'
import { resolveHostPath } from './host-paths'

/** Writes the fontconfig file that limits FFmpeg to the app's fonts, and returns its path. */
export function prepareFontconfig(dataDirectory: string): string {
  const configurationPath = path.resolve(dataDirectory, 'fonts.conf')
  if (fs.existsSync(configurationPath)) return configurationPath
  const xml = buildFontconfigXml({
    fontDirectories: [
      path.resolve(__dirname, '../../node_modules/@expo-google-fonts/inter/400Regular'),
      resolveHostPath(dataDirectory, IMPORTED_FONTS_DIRECTORY_URI),
    ],
    cacheDirectory: path.resolve(dataDirectory, 'font-cache'),
  })
  fs.writeFileSync(configurationPath, xml)
  return configurationPath
}
