import { IMPORTED_FONTS_DIRECTORY_URI, PRIVATE_DIRECTORY_URI } from '@subweld/core/files'
import { buildFontconfigXml } from '@subweld/core/fonts'
import { Asset } from 'expo-asset'
import { MediaEncoder } from '../../../modules/media-encoder'
import { fileStore } from '../file-store'
import { resolveFilePath } from '../file-urls'

const FONTCONFIG_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/fontconfig`
const BUNDLED_FONTS_DIRECTORY_URI = `${FONTCONFIG_DIRECTORY_URI}/bundled`
const CACHE_DIRECTORY_URI = `${FONTCONFIG_DIRECTORY_URI}/cache`
const PARTIAL_FONT_URI = `${FONTCONFIG_DIRECTORY_URI}/font.partial`

/** Fontconfig reads only files, and Android keeps assets inside the APK. */
async function installBundledFonts(fontAssets: Record<string, number>): Promise<void> {
  const installedFonts = (await fileStore.listDirectory(BUNDLED_FONTS_DIRECTORY_URI)) ?? []
  const obsoleteUris = new Set(installedFonts.map(({ uri }) => uri))

  for (const [fileName, moduleId] of Object.entries(fontAssets)) {
    const asset = Asset.fromModule(moduleId)
    // With the content hash in the name, an app update replaces only the fonts that changed.
    const fontUri = `${BUNDLED_FONTS_DIRECTORY_URI}/${asset.hash}-${fileName}`
    const isInstalled = obsoleteUris.delete(fontUri)
    if (isInstalled) continue
    const { localUri, uri } = await asset.downloadAsync()
    await fileStore.copy(localUri ?? uri, PARTIAL_FONT_URI)
    await fileStore.move(PARTIAL_FONT_URI, fontUri)
  }
  for (const uri of obsoleteUris) await fileStore.delete(uri)
}

/** FFmpegKit's `setFontDirectoryList` would also scan the working directory, with no cache. */
async function configureFontconfig(): Promise<void> {
  await fileStore.createDirectory(IMPORTED_FONTS_DIRECTORY_URI)
  await fileStore.createDirectory(CACHE_DIRECTORY_URI)
  // Written in every launch, since iOS moves the container when it updates the app.
  const xml = buildFontconfigXml({
    fontDirectories: [BUNDLED_FONTS_DIRECTORY_URI, IMPORTED_FONTS_DIRECTORY_URI].map(
      resolveFilePath,
    ),
    cacheDirectory: resolveFilePath(CACHE_DIRECTORY_URI),
  })
  await fileStore.write(`${FONTCONFIG_DIRECTORY_URI}/fonts.conf`, xml)
  await MediaEncoder.setFontconfigDirectory(resolveFilePath(FONTCONFIG_DIRECTORY_URI))
}

/**
 * Returns a function that gives libass the app's fonts. It does its work on the first call, so
 * that launch never waits for it, and again after a failure.
 */
export function createFontPreparer(fontAssets: Record<string, number>): () => Promise<void> {
  let preparation: Promise<void> | null = null
  return () =>
    (preparation ??= installBundledFonts(fontAssets)
      .then(configureFontconfig)
      .catch((error: unknown) => {
        preparation = null
        throw error
      }))
}
