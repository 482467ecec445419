import { afterAll, beforeAll, expect, test } from 'vitest'
import { startDevServer, TEST_ORDER_NOS } from '../../dev/server/dev-server'
import { createTemporaryDatabase } from '../../dev/server/temporary-database'
import { startSession } from './support/start-session'

let database
let server

beforeAll(async () => {
  database = await createTemporaryDatabase()
  server = await startDevServer({ databaseUrl: database.url, port: 0 })
})

afterAll(async () => {
  await server?.close()
  await database?.drop()
})

async function launchPremium({ open, tap }) {
  await open('/settings')
  await tap(/^Subweld Premium/)
}

async function openPremiumOnFreshInstall() {
  const session = await startSession({ entitlementServerUrl: server.url })
  await launchPremium(session)
  return session
}

async function restoreOrder({ tap, page }, orderNo) {
  await tap('Restore by order number')
  await page.getByRole('textbox', { name: 'Order number' }).fill(orderNo)
  await tap('Restore')
}

test('an order bought on one install is restored on a fresh one', async () => {
  const firstInstall = await openPremiumOnFreshInstall()
  await firstInstall.tap('Buy for $4.99')
  await firstInstall.waitForText('Keep it to restore Premium')
  const orderNo = await firstInstall.page.getByText(/^GPA\./).innerText()
  const secondInstall = await openPremiumOnFreshInstall()

  await restoreOrder(secondInstall, orderNo)

  await secondInstall.waitForText('Purchased')
  await launchPremium(secondInstall)
  expect(await secondInstall.page.getByText(/^GPA\./).innerText()).toBe(orderNo)
})

test('a revoked order is refused', async () => {
  const session = await openPremiumOnFreshInstall()

  await restoreOrder(session, TEST_ORDER_NOS.revoked)

  await session.waitForText('This order can’t be restored')
  expect(await session.page.getByText('Purchased').count()).toBe(0)
})
