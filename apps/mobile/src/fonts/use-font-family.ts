import { BUNDLED_FONT_FILES, type Font } from '@subweld/core/fonts'
import { loadAsync } from 'expo-font'
import { useEffect, useState } from 'react'
import { useServices } from '@/stores/stores-context'
import { BUNDLED_FONT_ASSETS } from './bundled-font-assets'

/** An imported font, or the family name of a bundled one. */
export type FontReference = Font | string

function getBundledAsset(family: string): number | undefined {
  const file = BUNDLED_FONT_FILES.find((candidate) => candidate.family === family)
  return file && BUNDLED_FONT_ASSETS[file.fileName]
}

/** Loads a subtitle font into the interface. Returns a text style for it, or null until then. */
export function useFontFamily(font: FontReference): { fontFamily: string } | null {
  const { fileStore } = useServices()
  const [loadedName, setLoadedName] = useState<string | null>(null)
  const name = `subtitle-${typeof font === 'string' ? font.replaceAll(' ', '') : font.id}`
  const source =
    typeof font === 'string' ? getBundledAsset(font) : fileStore.getViewUri(font.fileUri)

  useEffect(() => {
    if (source === undefined) return
    loadAsync(name, source).then(
      () => setLoadedName(name),
      // The OS refuses some fonts that libass can draw. Their names stay in the interface font.
      () => {},
    )
  }, [name, source])

  return loadedName === name ? { fontFamily: name } : null
}
