import { z } from 'zod'

/**
 * A store's signed proof of purchase. `orderNo` is for display and is null for a Google Play promo
 * code; the server reads the order number from the signed data alone.
 */
export const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('google'),
    orderNo: z.string().nullable().default(null),
    /** The purchase's `originalJson`. The signature covers its exact bytes. */
    purchaseJson: z.string(),
    /** SHA1withRSA, in Base64. */
    signature: z.string(),
  }),
  z.object({
    store: z.literal('apple'),
    orderNo: z.string().nullable().default(null),
    /** The transaction as a compact JWS. */
    signedTransaction: z.string(),
  }),
])
export type Receipt = z.infer<typeof receiptSchema>
