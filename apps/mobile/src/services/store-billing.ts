import {
  BillingError,
  createEntitlementClient,
  PREMIUM_PRODUCT_ID,
  type BillingErrorCode,
  type Receipt,
} from '@subweld/core/entitlement'
import type { Billing } from '@subweld/core/services'
import { AppState } from 'react-native'
import { StoreBilling, type PurchasesResult, type StoreStatus } from '../../modules/store-billing'

const ERROR_CODES: Record<Exclude<StoreStatus, 'ok'>, BillingErrorCode> = {
  cancelled: 'cancelled',
  pending: 'awaiting_approval',
  network_error: 'store_unreachable',
  unavailable: 'store_unavailable',
  already_owned: 'store_failed',
  failed: 'store_failed',
}

function assertSuccess({ status }: { status: StoreStatus }): void {
  if (status !== 'ok') throw new BillingError(ERROR_CODES[status])
}

/** Returns the receipt of the paid premium purchase in `result`, if any, and acknowledges it. */
function claimReceipt(result: PurchasesResult): Receipt | null {
  assertSuccess(result)
  const purchases = (result.purchases ?? []).filter(({ productIds }) =>
    productIds.includes(PREMIUM_PRODUCT_ID),
  )
  const paidPurchase = purchases.find(({ state }) => state === 'purchased')
  if (!paidPurchase) {
    const isAwaitingApproval = purchases.some(({ state }) => state === 'pending')
    if (isAwaitingApproval) throw new BillingError('awaiting_approval')
    return null
  }
  if (!paidPurchase.isAcknowledged) {
    // Google Play refunds an unacknowledged purchase after three days. Each later query retries.
    StoreBilling.acknowledgePurchase(paidPurchase.id).catch(() => {})
  }
  return paidPurchase.receipt
}

/** `serverUrl` is the entitlement server's HTTPS address, from the build configuration. */
export function createStoreBilling(serverUrl: string | undefined): Billing {
  if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`serverUrl must start with "https://", but is "${serverUrl}".`)
  }

  return {
    ...createEntitlementClient(serverUrl),

    async getPrice() {
      const result = await StoreBilling.getPrice(PREMIUM_PRODUCT_ID)
      assertSuccess(result)
      if (!result.price) throw new BillingError('store_unavailable')
      return result.price
    },

    async buy() {
      const result = await StoreBilling.purchase(PREMIUM_PRODUCT_ID)
      const receipt = claimReceipt(
        result.status === 'already_owned' ? await StoreBilling.getPurchases() : result,
      )
      if (!receipt) throw new BillingError('store_failed')
      return receipt
    },

    async restoreFromStore() {
      assertSuccess(await StoreBilling.syncPurchases())
      return claimReceipt(await StoreBilling.getPurchases())
    },

    addPurchaseListener(listener) {
      async function reportOwnedPurchase(): Promise<void> {
        // A failed query needs no report: the next launch or return to the foreground repeats it.
        const receipt = await StoreBilling.getPurchases()
          .then(claimReceipt)
          .catch(() => null)
        if (receipt) listener(receipt)
      }

      const subscriptions = [
        StoreBilling.addListener('onPurchasesChanged', () => void reportOwnedPurchase()),
        AppState.addEventListener('change', (state) => {
          if (state === 'active') void reportOwnedPurchase()
        }),
      ]
      void reportOwnedPurchase()
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
