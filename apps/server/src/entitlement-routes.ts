import {
  PURCHASE_PATH,
  purchaseRequestSchema,
  RESTORE_PATH,
  restoreRequestSchema,
  type EntitlementResponse,
} from '@subweld/core/entitlement'
import type { FastifyInstance } from 'fastify'
import { getClientKey } from './client-key'
import type { OrderRepository } from './database/order-repository'
import { FAILURE_WINDOW_SECONDS } from './database/restore-failures'
import type { ReceiptTrust } from './receipts/receipt-trust'
import { verifyReceipt } from './receipts/verify-receipt'

function createResponse(status: EntitlementResponse['status']): EntitlementResponse {
  return { status, verifiedAt: new Date().toISOString() }
}

export function addEntitlementRoutes(
  server: FastifyInstance,
  orders: OrderRepository,
  trust: ReceiptTrust,
): void {
  server.post(RESTORE_PATH, async (request, reply) => {
    const body = restoreRequestSchema.parse(request.body)
    const status = await orders.restoreOrder(body, getClientKey(request.ip))
    if (status === 'rate_limited') {
      return reply
        .code(429)
        .header('Retry-After', FAILURE_WINDOW_SECONDS)
        .send({ error: 'too_many_attempts' })
    }
    return createResponse(status)
  })

  server.post(PURCHASE_PATH, async (request) => {
    const { installId, receipt } = purchaseRequestSchema.parse(request.body)
    const verification = await verifyReceipt(receipt, trust)
    if (!verification.isValid) {
      request.log.info({ store: receipt.store, reason: verification.reason }, 'receipt refused')
      return createResponse('refused')
    }
    return createResponse(await orders.recordPurchase({ orderNo: verification.orderNo, installId }))
  })
}
