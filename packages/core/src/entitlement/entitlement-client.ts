import type { Billing } from '../services'
import {
  entitlementResponseSchema,
  PURCHASE_PATH,
  RESTORE_PATH,
  type EntitlementResponse,
  type PurchaseRequest,
  type RestoreRequest,
} from './api-schemas'
import { BillingError } from './billing-error'

const REQUEST_TIMEOUT_MS = 15_000
const HTTP_TOO_MANY_REQUESTS = 429

/** The part of `Billing` that calls the server. Without a `serverUrl` the server is unreachable. */
export function createEntitlementClient(
  serverUrl: string | undefined,
): Pick<Billing, 'restore' | 'registerPurchase'> {
  async function postRequest(
    path: string,
    body: RestoreRequest | PurchaseRequest,
  ): Promise<EntitlementResponse> {
    if (!serverUrl) throw new BillingError('server_unreachable')
    const controller = new AbortController()
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    try {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: controller.signal,
      })
      if (response.status === HTTP_TOO_MANY_REQUESTS) throw new BillingError('rate_limited')
      if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}.`)
      return entitlementResponseSchema.parse(await response.json())
    } catch (error) {
      if (error instanceof BillingError) throw error
      throw new BillingError('server_unreachable', { cause: error })
    } finally {
      clearTimeout(timeoutId)
    }
  }

  return {
    async restore(orderNo, installId) {
      const { status, verifiedAt } = await postRequest(RESTORE_PATH, { installId, orderNo })
      const premium = status === 'active'
      return { premium, orderNo, installId, verifiedAt: premium ? verifiedAt : null, status }
    },
    registerPurchase: (receipt, installId) => postRequest(PURCHASE_PATH, { installId, receipt }),
  }
}
