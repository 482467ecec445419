export type BillingErrorCode =
  /** The user dismissed the store's sheet. */
  | 'cancelled'
  /** A parent or a deferred payment must complete the purchase; the listener reports it later. */
  | 'awaiting_approval'
  | 'store_unreachable'
  /** The device, account or region cannot buy the product. */
  | 'store_unavailable'
  | 'store_failed'
  /** The entitlement server gave no valid answer before the timeout. */
  | 'server_unreachable'
  | 'rate_limited'

export class BillingError extends Error {
  readonly code: BillingErrorCode

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with code "${code}".`, options)
    this.code = code
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'store_failed'
}
