import { generateKeyPairSync, sign } from 'node:crypto'
import { PREMIUM_PRODUCT_ID } from '@subweld/core/entitlement'

export const APPLICATION_ID = 'com.subweld.app'
export const ORDER_NO = 'GPA.1111-2222-3333-44444'
export const GOOGLE_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 })

export function createGoogleReceipt(overrides = {}, privateKey = GOOGLE_KEYS.privateKey) {
  const purchaseJson = JSON.stringify({
    orderId: ORDER_NO,
    packageName: APPLICATION_ID,
    productId: PREMIUM_PRODUCT_ID,
    purchaseState: 0,
    purchaseToken: 'purchase-token',
    ...overrides,
  })
  const signature = sign('RSA-SHA1', Buffer.from(purchaseJson), privateKey).toString('base64')
  return { store: 'google', orderNo: null, purchaseJson, signature }
}

export function exportPublicKey(publicKey) {
  return publicKey.export({ format: 'der', type: 'spki' }).toString('base64')
}
