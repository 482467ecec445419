import { createJobQueue, type JobQueue } from '@subweld/core/jobs'
import type { Services } from '@subweld/core/services'
import { createBurnDraftStore } from './burn-draft-store'
import { createEntitlementStore } from './entitlement-store'
import { createFontStore } from './font-store'
import { createJobAlertStore } from './job-alert-store'
import { createMergeDraftStore } from './merge-draft-store'
import { createOutputDraftStore } from './output-draft-store'
import { createSettingsStore } from './settings-store'
import { createToastStore } from './toast-store'

export type Stores = ReturnType<typeof createStores>

export function createStores(services: Services) {
  const toast = createToastStore()
  const settings = createSettingsStore(services.storage, {
    onSaveError: (error) =>
      toast.getState().showError(error, 'This setting couldn’t be saved. Your phone may be full.'),
  })
  const fonts = createFontStore(services)
  const jobQueue: JobQueue = createJobQueue(services, {
    getDraftInputs() {
      const { video } = burnDraft.getState()
      return [...(video ? [video] : []), ...mergeDraft.getState().clips]
    },
    getImportedFonts: () => fonts.getState().importedFonts,
    getRetainedUris() {
      const { outputDirectory } = settings.getState()
      return outputDirectory ? [outputDirectory.uri] : []
    },
  })
  const burnDraft = createBurnDraftStore(services, jobQueue)
  const mergeDraft = createMergeDraftStore(services, jobQueue)

  return {
    burnDraft,
    entitlement: createEntitlementStore(services),
    fonts,
    jobAlerts: createJobAlertStore(services.notifier, {
      jobQueue,
      isEnabled: () => settings.getState().notificationsEnabled,
    }),
    jobQueue,
    mergeDraft,
    outputDraft: createOutputDraftStore(),
    settings,
    toast,
  }
}

/** Loads what the user stored. The queue goes last, because it keeps the settings' directory. */
export async function initializeStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().initialize(),
    stores.fonts.getState().initialize(),
    stores.entitlement.getState().initialize(),
  ])
  await stores.jobQueue.initialize()
}
