import { z } from 'zod'

/** The one non-consumable product, under the same id in App Store Connect and Play Console. */
export const PREMIUM_PRODUCT_ID = 'subweld_premium'

export const entitlementSchema = z.object({
  /** True exactly when `status` is `active`. */
  premium: z.boolean(),
  orderNo: z.string().nullable(),
  installId: z.uuid(),
  verifiedAt: z.iso.datetime().nullable(),
  /** `pending`: the server has not answered a restore. `refused`: it rejected the order number. */
  status: z.enum(['none', 'pending', 'active', 'refused']),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export function createEntitlement(installId: string): Entitlement {
  return { premium: false, orderNo: null, installId, verifiedAt: null, status: 'none' }
}
