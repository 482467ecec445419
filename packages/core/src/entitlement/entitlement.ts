import { z } from 'zod'

export const entitlementSchema = z.object({
  premium: z.boolean(),
  orderNo: z.string().nullable(),
  installId: z.uuid(),
  verifiedAt: z.iso.datetime().nullable(),
  status: z.enum(['none', 'pending', 'active', 'refused']),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export interface Receipt {
  orderNo: string | null
}
