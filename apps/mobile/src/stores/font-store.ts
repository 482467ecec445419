import { getUserMessage } from '@subweld/core/errors'
import {
  deleteImportedFont,
  getFontLabel,
  importFont,
  loadImportedFonts,
} from '@subweld/core/fonts'
import type { Font } from '@subweld/core/fonts'
import type { Services } from '@subweld/core/services'
import { createStore } from 'zustand/vanilla'

interface FontImportResult {
  fonts: Font[]
  /** One message, in the user's words, for each file that was refused. */
  errorMessages: string[]
}

interface FontState {
  /** In alphabetical order. */
  importedFonts: Font[]
  isImporting: boolean
  initialize(): Promise<void>
  /** Opens the font picker and imports each picked file. Never rejects. */
  importFonts(): Promise<FontImportResult>
  deleteFont(font: Font): Promise<void>
}

function sortFonts(fonts: readonly Font[]): Font[] {
  return [...fonts].sort((first, second) => getFontLabel(first).localeCompare(getFontLabel(second)))
}

export function createFontStore(services: Services) {
  return createStore<FontState>()((set, get) => ({
    importedFonts: [],
    isImporting: false,

    initialize: async () => set({ importedFonts: sortFonts(await loadImportedFonts(services)) }),

    async importFonts() {
      const result: FontImportResult = { fonts: [], errorMessages: [] }
      if (get().isImporting) return result
      set({ isImporting: true })
      const files = await services.filePicker.pickFonts().catch((error: unknown) => {
        result.errorMessages.push(getUserMessage(error, 'The file picker couldn’t be opened.'))
        return []
      })
      for (const file of files) {
        try {
          const font = await importFont(services, file, get().importedFonts)
          result.fonts.push(font)
          set({ importedFonts: sortFonts([...get().importedFonts, font]) })
        } catch (error) {
          const fallbackMessage = `${file.name} couldn’t be saved. Your phone may be full.`
          result.errorMessages.push(getUserMessage(error, fallbackMessage))
        }
      }
      set({ isImporting: false })
      return result
    },

    async deleteFont(font) {
      await deleteImportedFont(services, font)
      set({ importedFonts: get().importedFonts.filter(({ id }) => id !== font.id) })
    },
  }))
}
