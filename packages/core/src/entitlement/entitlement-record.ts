import { z } from 'zod'
import type { EntitlementResponse } from './api-schemas'
import { createEntitlement, entitlementSchema, type Entitlement } from './entitlement'
import { receiptSchema, type Receipt } from './receipt'

export const entitlementRecordSchema = z.object({
  entitlement: entitlementSchema,
  /**
   * Whether the server knows the order, which a restore by order number needs. It never affects
   * `entitlement.premium`. Null until premium is active.
   */
  registration: z
    .discriminatedUnion('status', [
      z.object({ status: z.literal('pending'), receipt: receiptSchema }),
      z.object({ status: z.enum(['registered', 'refused']) }),
    ])
    .nullable(),
})
export type EntitlementRecord = z.infer<typeof entitlementRecordSchema>

export type EntitlementEvent =
  | { type: 'purchase_confirmed'; receipt: Receipt; date: Date }
  | { type: 'registration_answered'; response: EntitlementResponse }
  | { type: 'restore_started'; orderNo: string }
  | { type: 'restore_answered'; entitlement: Entitlement }

export function createEntitlementRecord(installId: string): EntitlementRecord {
  return { entitlement: createEntitlement(installId), registration: null }
}

/** Returns `record` itself when `event` changes nothing. No event deactivates premium. */
export function applyEntitlementEvent(
  record: EntitlementRecord,
  event: EntitlementEvent,
): EntitlementRecord {
  const { entitlement, registration } = record
  switch (event.type) {
    case 'purchase_confirmed': {
      const { receipt, date } = event
      if (entitlement.premium && entitlement.orderNo === receipt.orderNo) return record
      return {
        entitlement: {
          ...entitlement,
          premium: true,
          status: 'active',
          orderNo: receipt.orderNo,
          verifiedAt: date.toISOString(),
        },
        registration: { status: 'pending', receipt },
      }
    }
    case 'registration_answered': {
      if (registration?.status !== 'pending') return record
      const status = event.response.status === 'active' ? 'registered' : 'refused'
      return { entitlement, registration: { status } }
    }
    case 'restore_started':
      if (entitlement.premium) return record
      return {
        ...record,
        entitlement: { ...entitlement, status: 'pending', orderNo: event.orderNo },
      }
    case 'restore_answered':
      if (entitlement.premium) return record
      return {
        entitlement: event.entitlement,
        registration: event.entitlement.premium ? { status: 'registered' } : null,
      }
  }
}
