import { FREE_PRESET, outputSettingsSchema } from '@subweld/core/encoding'
import { outputDirectorySchema } from '@subweld/core/jobs'
import type { KeyValueStorage } from '@subweld/core/services'
import { createStoredRecord } from '@subweld/core/storage'
import { DEFAULT_SUBTITLE_STYLE, subtitleStyleSchema } from '@subweld/core/subtitle-rendering'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

/** What users read for an `outputDirectory` of null. */
export const APP_DOCUMENTS_NAME = 'App documents'

const settingsSchema = z.object({
  notificationsEnabled: z.boolean(),
  /** Null for app documents. */
  outputDirectory: outputDirectorySchema.nullable(),
  defaultStyle: subtitleStyleSchema,
  /** A premium user's last choices. */
  outputSettings: outputSettingsSchema,
})
type Settings = z.infer<typeof settingsSchema>

interface SettingsState extends Settings {
  initialize(): Promise<void>
  /** Applies `changes` at once. Resolves to whether they were also stored. */
  update(changes: Partial<Settings>): Promise<boolean>
}

export function createSettingsStore(
  storage: KeyValueStorage,
  { onSaveError }: { onSaveError: (error: unknown) => void },
) {
  const record = createStoredRecord(storage, {
    key: 'subweld:settings',
    version: 1,
    schema: settingsSchema,
  })

  return createStore<SettingsState>()((set, get) => ({
    notificationsEnabled: true,
    outputDirectory: null,
    defaultStyle: DEFAULT_SUBTITLE_STYLE,
    outputSettings: FREE_PRESET,
    initialize: async () => set((await record.load()) ?? {}),
    async update(changes) {
      set(changes)
      try {
        await record.save(settingsSchema.parse(get()))
        return true
      } catch (error) {
        onSaveError(error)
        return false
      }
    },
  }))
}
