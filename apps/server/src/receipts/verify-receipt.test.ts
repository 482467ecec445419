import { generateKeyPairSync } from 'node:crypto'
import { base64url, decodeJwt } from 'jose'
import { describe, expect, test } from 'vitest'
import { createDevReceipt } from '../../../../dev/dev-receipt'
import { createAppleChain, createAppleReceipt, TRANSACTION_ID } from '../../test/apple-receipts'
import {
  APPLICATION_ID,
  createGoogleReceipt,
  GOOGLE_KEYS,
  ORDER_NO,
} from '../../test/google-receipts'
import { verifyReceipt } from './verify-receipt'

const chain = await createAppleChain()
const otherChain = await createAppleChain()
const trust = {
  applicationId: APPLICATION_ID,
  environment: 'production',
  googlePublicKey: GOOGLE_KEYS.publicKey,
  appleRootCertificate: chain.rootCertificate,
}

async function getRefusalReason(receipt, overrides = {}) {
  return (await verifyReceipt(receipt, { ...trust, ...overrides })).reason
}

describe('Google Play', () => {
  test('takes the order number from the signed data', async () => {
    const receipt = { ...createGoogleReceipt(), orderNo: 'GPA.9999-9999-9999-99999' }

    expect(await verifyReceipt(receipt, trust)).toEqual({ isValid: true, orderNo: ORDER_NO })
  })

  test.each([
    ['other_application', { packageName: 'com.example.other' }],
    ['other_product', { productId: 'coins' }],
    ['not_purchased', { purchaseState: 4 }],
    ['no_order_number', { orderId: undefined }],
    ['malformed', { purchaseState: undefined }],
  ])('refuses as %s a purchase with %o', async (reason, fields) => {
    expect(await getRefusalReason(createGoogleReceipt(fields))).toBe(reason)
  })

  test('refuses a purchase that was altered after signing', async () => {
    const receipt = createGoogleReceipt()
    const purchaseJson = receipt.purchaseJson.replace('44444', '55555')

    expect(await getRefusalReason({ ...receipt, purchaseJson })).toBe('invalid_signature')
  })

  test('refuses a purchase signed with another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })

    expect(await getRefusalReason(createGoogleReceipt({}, privateKey))).toBe('invalid_signature')
  })

  test('refuses a purchase signed with the dev key', async () => {
    expect(await getRefusalReason(createDevReceipt(ORDER_NO))).toBe('invalid_signature')
  })
})

describe('App Store', () => {
  test('accepts a transaction whose chain was valid at signing and has since expired', async () => {
    const receipt = await createAppleReceipt(chain)

    expect(await verifyReceipt(receipt, trust)).toEqual({ isValid: true, orderNo: TRANSACTION_ID })
  })

  test.each([
    ['other_application', { bundleId: 'com.example.other' }],
    ['other_product', { productId: 'coins' }],
    ['other_environment', { environment: 'Sandbox' }],
    ['other_environment', { environment: 'Xcode' }],
    ['not_purchased', { revocationDate: 1_750_000_000_000 }],
  ])('refuses as %s a transaction with %o', async (reason, fields) => {
    expect(await getRefusalReason(await createAppleReceipt(chain, fields))).toBe(reason)
  })

  test('accepts a sandbox transaction on a sandbox server', async () => {
    const receipt = await createAppleReceipt(chain, { environment: 'Sandbox' })

    expect(await verifyReceipt(receipt, { ...trust, environment: 'sandbox' })).toMatchObject({
      isValid: true,
    })
  })

  test.each([
    ['a leaf without the App Store extension', { leaf: { markerOid: null } }],
    ['an intermediate without the App Store extension', { intermediate: { markerOid: null } }],
    ['an intermediate that is not an authority', { intermediate: { isAuthority: false } }],
    ['an expired leaf', { leaf: { notAfter: new Date('2025-05-01') } }],
    ['a leaf that was not yet valid', { leaf: { notBefore: new Date('2025-07-01') } }],
    ['an expired intermediate', { intermediate: { notAfter: new Date('2025-05-01') } }],
    ['an expired root', { root: { notAfter: new Date('2025-05-01') } }],
  ])('refuses a chain with %s', async (_description, overrides) => {
    const invalidChain = await createAppleChain(overrides)
    const receipt = await createAppleReceipt(invalidChain)

    expect(
      await getRefusalReason(receipt, { appleRootCertificate: invalidChain.rootCertificate }),
    ).toBe('untrusted_chain')
  })

  test.each([
    ['another root of the same name', otherChain.x5c],
    ['the trusted root appended to it', [...otherChain.x5c.slice(0, 2), chain.x5c[2]]],
    ['a leaf that the intermediate did not sign', [otherChain.x5c[0], ...chain.x5c.slice(1)]],
  ])('refuses a foreign chain with %s', async (_description, x5c) => {
    const receipt = await createAppleReceipt({ ...otherChain, x5c })

    expect(await getRefusalReason(receipt)).toBe('untrusted_chain')
  })

  test.each([
    ['no chain', undefined],
    ['a leaf only', chain.x5c.slice(0, 1)],
    ['entries that are not certificates', ['AAAA', 'AAAA', 'AAAA']],
  ])('refuses a header with %s', async (_description, x5c) => {
    expect(await getRefusalReason(await createAppleReceipt({ ...chain, x5c }))).toBe('malformed')
  })

  test('refuses a trusted chain with a signature by another key', async () => {
    const receipt = await createAppleReceipt({ ...chain, privateKey: otherChain.privateKey })

    expect(await getRefusalReason(receipt)).toBe('invalid_signature')
  })

  test('refuses a transaction that was altered after signing', async () => {
    const receipt = await createAppleReceipt(chain)
    const [header, , signature] = receipt.signedTransaction.split('.')
    const transaction = { ...decodeJwt(receipt.signedTransaction), originalTransactionId: '1' }
    const payload = base64url.encode(JSON.stringify(transaction))
    const signedTransaction = `${header}.${payload}.${signature}`

    expect(await getRefusalReason({ ...receipt, signedTransaction })).toBe('invalid_signature')
  })

  test('refuses a transaction with the algorithm "none"', async () => {
    const receipt = await createAppleReceipt(chain)
    const header = base64url.encode(JSON.stringify({ alg: 'none', x5c: chain.x5c }))
    const signedTransaction = `${header}.${receipt.signedTransaction.split('.')[1]}.`

    expect(await getRefusalReason({ ...receipt, signedTransaction })).toBe('invalid_signature')
  })
})
