import { z } from 'zod'
import { receiptSchema } from './receipt'

export const RESTORE_PATH = '/entitlement/restore'
export const PURCHASE_PATH = '/entitlement/purchase'

export const MAX_INSTALLS_PER_WINDOW = 5
export const INSTALL_WINDOW_DAYS = 90

const MAX_ORDER_NO_LENGTH = 64

/** Normalises case and surrounding spaces. The restore form shows these messages. */
export const orderNoSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, 'Enter your order number.')
  .max(MAX_ORDER_NO_LENGTH, `An order number has at most ${MAX_ORDER_NO_LENGTH} characters.`)
  .regex(/^[A-Z0-9.-]*$/, 'An order number has only letters A to Z, digits, dots and hyphens.')

export const restoreRequestSchema = z.object({ installId: z.uuid(), orderNo: orderNoSchema })
export type RestoreRequest = z.infer<typeof restoreRequestSchema>

export const purchaseRequestSchema = z.object({ installId: z.uuid(), receipt: receiptSchema })
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>

export const entitlementResponseSchema = z.object({
  status: z.enum(['active', 'refused']),
  verifiedAt: z.iso.datetime(),
})
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>
