import { verify, type KeyObject } from 'node:crypto'
import { z } from 'zod'
import { ReceiptRefusedError, type SignedPurchase } from './receipt-trust'

/** The value in the signed JSON, which differs from `Purchase.PurchaseState.PURCHASED`. */
const PURCHASED_STATE = 0

const purchaseSchema = z.object({
  orderId: z.string().optional(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.int(),
})

export function readGoogleReceipt(
  { purchaseJson, signature }: { purchaseJson: string; signature: string },
  publicKey: KeyObject,
): SignedPurchase {
  if (!verify('RSA-SHA1', Buffer.from(purchaseJson), publicKey, Buffer.from(signature, 'base64'))) {
    throw new ReceiptRefusedError('invalid_signature')
  }
  const purchase = purchaseSchema.parse(JSON.parse(purchaseJson))
  return {
    orderNo: purchase.orderId,
    applicationId: purchase.packageName,
    productId: purchase.productId,
    isPurchased: purchase.purchaseState === PURCHASED_STATE,
    environment: null,
  }
}
