import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createAppleChain, createAppleReceipt, TRANSACTION_ID } from './apple-receipts'
import { createGoogleReceipt, ORDER_NO } from './google-receipts'
import { countRows, createTestServer, runConcurrently, setUpDatabase } from './test-server'

const database = setUpDatabase()
const chain = await createAppleChain()

test.each([
  ['Google Play', createGoogleReceipt(), ORDER_NO],
  ['App Store', await createAppleReceipt(chain), TRANSACTION_ID],
])('a %s purchase is restorable on another install', async (_store, receipt, orderNo) => {
  const server = await createTestServer(database, { appleRootCertificate: chain.rootCertificate })

  expect(await server.purchase(receipt)).toMatchObject({ statusCode: 200, status: 'active' })
  expect(await server.restore(orderNo)).toMatchObject({ status: 'active' })
})

test('is idempotent under concurrent requests', async () => {
  const server = await createTestServer(database)
  const installId = randomUUID()

  const responses = await runConcurrently(10, () =>
    server.purchase(createGoogleReceipt(), { installId }),
  )

  expect(responses.map(({ status }) => status)).toEqual(Array(10).fill('active'))
  expect(await countRows(database, 'orders')).toBe(1)
  expect(await countRows(database, 'order_installs')).toBe(1)
})

test('activates an install that presents the receipt past the install limit', async () => {
  const server = await createTestServer(database)
  await server.purchase(createGoogleReceipt())
  await runConcurrently(5, () => server.restore(ORDER_NO))

  expect(await server.purchase(createGoogleReceipt())).toMatchObject({ status: 'active' })
})

test('does not record a refused receipt', async () => {
  const server = await createTestServer(database)

  const response = await server.purchase(createGoogleReceipt({ productId: 'coins' }))

  expect(response).toMatchObject({ statusCode: 200, status: 'refused' })
  expect(await countRows(database, 'orders')).toBe(0)
})

test('a production server refuses an order that a sandbox server recorded in its database', async () => {
  const sandboxServer = await createTestServer(database, { environment: 'sandbox' })
  const productionServer = await createTestServer(database)
  await sandboxServer.purchase(createGoogleReceipt())

  expect(await productionServer.restore(ORDER_NO)).toMatchObject({ status: 'refused' })
})

test('answers 503 for a store without a configured key, so that the app retries', async () => {
  const server = await createTestServer(database)

  expect(await server.purchase(await createAppleReceipt(chain))).toMatchObject({ statusCode: 503 })
})
