import type { FakeBillingOutcome } from '../billing.fake'

/** The states of a phone that the preview can simulate. */
export interface Switches {
  deniesAccess: boolean
  deniesNotifications: boolean
  hasLowStorage: boolean
  /** False as on Android, where no file browser shows app documents. */
  canBrowseAppDocuments: boolean
  /** False as on an iPhone that suspends the app when the user leaves it. */
  canContinueInBackground: boolean
  billingOutcome: FakeBillingOutcome
  /** The store account owns Premium, as after a purchase that was approved later. */
  ownsPremium: boolean
}

/** The panel and the app are separate documents, and share the switches through localStorage. */
export const SWITCHES_STORAGE_KEY = 'subweld-preview-switches'

const DEFAULT_SWITCHES: Switches = {
  deniesAccess: false,
  deniesNotifications: false,
  hasLowStorage: false,
  canBrowseAppDocuments: true,
  canContinueInBackground: true,
  billingOutcome: 'success',
  ownsPremium: false,
}

export function readSwitches(): Switches {
  return { ...DEFAULT_SWITCHES, ...JSON.parse(localStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}') }
}

export function writeSwitches(switches: Switches): void {
  localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches))
}
