import { randomUUID } from 'node:crypto'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { createTemporaryDatabase, runAdminQuery } from '../../../dev/server/temporary-database'
import { createGoogleReceipt, ORDER_NO } from './google-receipts'
import { createTestServer, insertOrder, runConcurrently, setUpDatabase } from './test-server'

const database = setUpDatabase()

describe('bad input', () => {
  const installId = randomUUID()

  async function getStatusCode(route, body, contentType = 'application/json') {
    const server = await createTestServer(database)
    const headers = { 'content-type': contentType }
    const url = `/entitlement/${route}`
    return (await server.inject({ method: 'POST', url, headers, body })).statusCode
  }

  test.each([
    ['restore', ''],
    ['restore', '{"orderNo":'],
    ['restore', 'null'],
    ['restore', { installId }],
    ['restore', { installId: 'abc', orderNo: ORDER_NO }],
    ['restore', { installId, orderNo: 12 }],
    ['restore', { installId, orderNo: '   ' }],
    ['restore', { installId, orderNo: 'GPA\0' }],
    ['restore', { installId, orderNo: "' OR '1'='1" }],
    ['restore', { installId, orderNo: 'GPA.%' }],
    ['restore', { installId, orderNo: '1'.repeat(65) }],
    ['purchase', { installId, receipt: 'text' }],
    ['purchase', { installId, receipt: { store: 'amazon' } }],
    ['purchase', { installId, receipt: { store: 'google', purchaseJson: '{}' } }],
  ])('%s answers 400 to %j', async (route, body) => {
    expect(await getStatusCode(route, body)).toBe(400)
  })

  test('answers 400 to a body that is not JSON', async () => {
    expect(await getStatusCode('restore', '<order/>', 'application/xml')).toBe(400)
  })

  test('answers 413 to a body over 32 KB', async () => {
    expect(await getStatusCode('restore', { installId, orderNo: '1'.repeat(33_000) })).toBe(413)
  })
})

describe('database outage', () => {
  const setConnectionsAllowed = (isAllowed) =>
    runAdminQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${isAllowed}`)
  const terminateConnections = () =>
    runAdminQuery(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = '${database.name}' AND usename = current_user`,
    )

  /** Makes every query on the orders wait until the test ends. */
  async function lockOrders() {
    const lockingClient = await database.pool.connect()
    onTestFinished(() => lockingClient.release(true))
    await lockingClient.query('BEGIN; LOCK TABLE orders')
  }

  async function startOutage() {
    await setConnectionsAllowed(false)
    onTestFinished(() => setConnectionsAllowed(true))
    await terminateConnections()
  }

  test.each([
    ['restore', (server) => server.restore(ORDER_NO)],
    ['purchase', (server) => server.purchase(createGoogleReceipt())],
    ['the health route', (server) => server.inject('/health')],
  ])('%s answers 503', async (_route, sendRequest) => {
    const server = await createTestServer(database)
    await startOutage()

    expect(await sendRequest(server)).toMatchObject({ statusCode: 503 })
  })

  test('a connection lost during a query gives 503', async () => {
    const server = await createTestServer(database)
    await lockOrders()

    const response = server.restore(ORDER_NO)
    await vi.waitUntil(async () => {
      const { rowCount } = await database.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      )
      return rowCount > 0
    }, 10_000)

    expect(await response).toMatchObject({ statusCode: 503 })
  })

  test('a restore that times out is cancelled, so it binds no install later', async () => {
    const server = await createTestServer(database)
    await lockOrders()

    expect(await server.restore(ORDER_NO)).toMatchObject({ statusCode: 503 })

    const { rowCount: waitingQueryCount } = await database.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    )
    expect(waitingQueryCount).toBe(0)
  })

  test('the server recovers when the database returns', async () => {
    const server = await createTestServer(database)
    await insertOrder(database, ORDER_NO)
    await server.restore(ORDER_NO)
    await startOutage()

    await setConnectionsAllowed(true)

    expect(await server.restore(ORDER_NO)).toMatchObject({ status: 'active' })
  })
})

test('instances that start together on an empty database all migrate and answer', async () => {
  const emptyDatabase = await createTemporaryDatabase()
  onTestFinished(() => emptyDatabase.drop())

  const responses = await runConcurrently(3, async () => {
    const server = await createTestServer(emptyDatabase)
    return server.restore(ORDER_NO)
  })

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200])
})
