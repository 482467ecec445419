import { orderNoSchema, PREMIUM_PRODUCT_ID, type Receipt } from '@subweld/core/entitlement'
import { readAppleReceipt } from './apple-receipt'
import { readGoogleReceipt } from './google-receipt'
import {
  ReceiptRefusedError,
  StoreNotConfiguredError,
  type ReceiptTrust,
  type RefusalReason,
  type SignedPurchase,
} from './receipt-trust'

type Verification = { isValid: true; orderNo: string } | { isValid: false; reason: RefusalReason }

async function readReceipt(receipt: Receipt, trust: ReceiptTrust): Promise<SignedPurchase> {
  if (receipt.store === 'google' && trust.googlePublicKey) {
    return readGoogleReceipt(receipt, trust.googlePublicKey)
  }
  if (receipt.store === 'apple' && trust.appleRootCertificate) {
    return readAppleReceipt(receipt.signedTransaction, trust.appleRootCertificate)
  }
  throw new StoreNotConfiguredError(`No key is configured for store "${receipt.store}".`)
}

function getOrderNo(purchase: SignedPurchase, trust: ReceiptTrust): string {
  if (purchase.applicationId !== trust.applicationId) {
    throw new ReceiptRefusedError('other_application')
  }
  if (purchase.productId !== PREMIUM_PRODUCT_ID) throw new ReceiptRefusedError('other_product')
  if (purchase.environment !== null && purchase.environment !== trust.environment) {
    throw new ReceiptRefusedError('other_environment')
  }
  if (!purchase.isPurchased) throw new ReceiptRefusedError('not_purchased')
  if (!purchase.orderNo) throw new ReceiptRefusedError('no_order_number')
  return orderNoSchema.parse(purchase.orderNo)
}

/** Verifies offline. Rejects only with `StoreNotConfiguredError`. */
export async function verifyReceipt(receipt: Receipt, trust: ReceiptTrust): Promise<Verification> {
  try {
    return { isValid: true, orderNo: getOrderNo(await readReceipt(receipt, trust), trust) }
  } catch (error) {
    if (error instanceof StoreNotConfiguredError) throw error
    const reason = error instanceof ReceiptRefusedError ? error.reason : 'malformed'
    return { isValid: false, reason }
  }
}
