import { createPublicKey } from 'node:crypto'
import { expect, test } from 'vitest'
import { createDevReceipt, DEV_APPLICATION_ID, DEV_PRIVATE_KEY_PEM } from '../../../dev/dev-receipt'
import { ORDER_NO } from './google-receipts'
import { createTestServer, setUpDatabase } from './test-server'

const database = setUpDatabase()
const DEV_TRUST = {
  applicationId: DEV_APPLICATION_ID,
  googlePublicKey: createPublicKey(DEV_PRIVATE_KEY_PEM),
}

test('a production server does not start with the dev key', async () => {
  await expect(createTestServer(database, DEV_TRUST)).rejects.toThrow('is the dev key')
})

test('a production server refuses a receipt that the dev key signed', async () => {
  const server = await createTestServer(database, { applicationId: DEV_APPLICATION_ID })

  expect(await server.purchase(createDevReceipt(ORDER_NO))).toMatchObject({ status: 'refused' })
})

test('a sandbox server with the dev key accepts that receipt', async () => {
  const server = await createTestServer(database, { ...DEV_TRUST, environment: 'sandbox' })

  expect(await server.purchase(createDevReceipt(ORDER_NO))).toMatchObject({ status: 'active' })
})
