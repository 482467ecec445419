import type { KeyObject, X509Certificate } from 'node:crypto'

export type StoreEnvironment = 'production' | 'sandbox'

/** What a receipt must match. It comes from the server's configuration, never from a request. */
export interface ReceiptTrust {
  applicationId: string
  environment: StoreEnvironment
  googlePublicKey?: KeyObject
  appleRootCertificate?: X509Certificate
}

export type RefusalReason =
  | 'malformed'
  | 'untrusted_chain'
  | 'invalid_signature'
  | 'other_application'
  | 'other_product'
  | 'other_environment'
  | 'not_purchased'
  | 'no_order_number'

export class ReceiptRefusedError extends Error {
  readonly reason: RefusalReason

  constructor(reason: RefusalReason) {
    super(`Receipt refused with reason "${reason}".`)
    this.reason = reason
  }
}

/** The server cannot judge the receipt, so the app must send it again later. */
export class StoreNotConfiguredError extends Error {}

/** The fields of a receipt whose signature is valid. */
export interface SignedPurchase {
  orderNo: string | undefined
  applicationId: string
  productId: string
  isPurchased: boolean
  /** Null for Google Play, whose receipts do not state it. */
  environment: string | null
}
