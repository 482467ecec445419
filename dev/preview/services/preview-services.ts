import type { Billing, Services } from '@subweld/core/services'
import { createFakeBilling } from '../../billing.fake'
import type { HostClient } from '../host-client'
import { readSwitches } from '../switches'
import { createBrowserDevice } from './browser-device'
import { createBrowserFileExporter } from './browser-file-exporter'
import { createBrowserFilePicker } from './browser-file-picker'
import { createBrowserNotifier } from './browser-notifier'
import { createRemoteEncoder, createRemoteFileStore, createRemoteStorage } from './remote-services'

export async function createPreviewServices(host: HostClient): Promise<Services> {
  const { appVersion, deviceDirectoryUri, entitlementServerUrl } = await host.api.getEnvironment()
  const fileStore = createRemoteFileStore(host)
  return {
    appVersion,
    createEncoder: () => createRemoteEncoder(host),
    createId: () => crypto.randomUUID(),
    getCurrentDate: () => new Date(),
    // FFmpeg runs on the host, which does not stop when the tab is hidden.
    backgroundExecution: {
      start: async () => ({ canContinueInBackground: readSwitches().canContinueInBackground }),
      update: () => {},
      stop: async () => {},
      addExpirationListener: () => () => {},
    },
    billing: createSwitchedBilling(entitlementServerUrl),
    device: createBrowserDevice(),
    fileExporter: createBrowserFileExporter(fileStore, deviceDirectoryUri),
    filePicker: createBrowserFilePicker(fileStore, deviceDirectoryUri),
    fileStore,
    // The app falls back to the engine.
    frameExtractor: {
      extractFrame: () => Promise.reject(new Error('The preview has no OS frame extractor.')),
    },
    notifier: createBrowserNotifier(),
    storage: createRemoteStorage(host),
  }
}

/** The billing fake, following the panel's switches. */
function createSwitchedBilling(serverUrl: string | undefined): Billing {
  const billing = createFakeBilling({ serverUrl })
  function applySwitches() {
    const { billingOutcome, ownsPremium } = readSwitches()
    billing.setOutcome(billingOutcome)
    if (ownsPremium) billing.completePurchase()
  }
  applySwitches()
  window.addEventListener('storage', applySwitches)
  return billing
}
