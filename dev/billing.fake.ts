import { BillingError, createEntitlementClient, type Receipt } from '@subweld/core/entitlement'
import type { Billing } from '@subweld/core/services'
import { createDevReceipt } from './dev-receipt'

export const FAKE_BILLING_OUTCOMES = [
  'success',
  'cancel',
  'network_error',
  'awaiting_approval',
  'price_unavailable',
  'no_answer',
] as const
export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number]

interface FakeBilling extends Billing {
  /** Selects how the store answers from now on. */
  setOutcome(outcome: FakeBillingOutcome): void
  /** Completes a purchase outside the app, as a parent's approval does. */
  completePurchase(): void
}

interface FakeBillingOptions {
  /** Without it, buying works and a restore by order number finds the server unreachable. */
  serverUrl?: string
  outcome?: FakeBillingOutcome
}

/** A store account in memory. The server calls are real. */
export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(receipt: Receipt) => void>()
  let outcome = options.outcome ?? 'success'
  let ownedReceipt: Receipt | null = null

  function grantProduct(): Receipt {
    ownedReceipt ??= createDevReceipt(createOrderNo())
    return ownedReceipt
  }

  return {
    ...createEntitlementClient(options.serverUrl),

    async getPrice() {
      if (outcome === 'price_unavailable') throw new BillingError('store_unavailable')
      return outcome === 'no_answer' ? new Promise(() => {}) : '$4.99'
    },

    async buy() {
      switch (outcome) {
        case 'success':
          return grantProduct()
        case 'cancel':
          throw new BillingError('cancelled')
        case 'network_error':
          throw new BillingError('store_unreachable')
        case 'awaiting_approval':
          throw new BillingError('awaiting_approval')
        case 'price_unavailable':
          throw new BillingError('store_unavailable')
        case 'no_answer':
          return new Promise(() => {})
      }
    },

    async restoreFromStore() {
      if (outcome === 'network_error') throw new BillingError('store_unreachable')
      return ownedReceipt
    },

    addPurchaseListener(listener) {
      listeners.add(listener)
      if (ownedReceipt) listener(ownedReceipt)
      return () => listeners.delete(listener)
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome
    },

    completePurchase() {
      const receipt = grantProduct()
      listeners.forEach((listener) => listener(receipt))
    },
  }
}

/** Returns a random order number in Google Play's format, GPA.1234-1234-1234-12345. */
function createOrderNo(): string {
  return 'GPA.####-####-####-#####'.replace(/#/g, () => String(Math.floor(Math.random() * 10)))
}
