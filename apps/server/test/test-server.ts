import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest'
import { createTemporaryDatabase } from '../../../dev/server/temporary-database'
import { createServer } from '../src/create-server'
import { createPool, migrateDatabase } from '../src/database/database'
import { APPLICATION_ID, GOOGLE_KEYS } from './google-receipts'

/** Gives the calling file a database of its own, which is emptied before each test. */
export function setUpDatabase() {
  const database = {}
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase())
    await migrateDatabase(database.url)
    database.pool = createPool(database.url)
  })
  beforeEach(async () => {
    await database.pool.query('TRUNCATE orders, order_installs, restore_failures')
  })
  afterAll(async () => {
    await database.pool.end()
    await database.drop()
  })
  return database
}

export async function insertOrder(database, orderNo) {
  await database.pool.query(
    `INSERT INTO orders (environment, order_no) VALUES ('production', $1)`,
    [orderNo],
  )
}

export async function countRows(database, tableName) {
  const { rows } = await database.pool.query(`SELECT count(*)::int FROM ${tableName}`)
  return rows[0].count
}

/** Returns a production server's routes as functions. Each call is a new install by default. */
export async function createTestServer(database, overrides = {}) {
  const server = await createServer({
    databaseUrl: database.url,
    environment: 'production',
    applicationId: APPLICATION_ID,
    googlePublicKey: GOOGLE_KEYS.publicKey,
    logLevel: 'silent',
    ...overrides,
  })
  onTestFinished(() => server.close())

  async function postRequest(url, fields, { installId = randomUUID(), ...options } = {}) {
    const body = { installId, ...fields }
    const response = await server.inject({ method: 'POST', url, body, ...options })
    return { statusCode: response.statusCode, ...response.json() }
  }

  return {
    inject: (options) => server.inject(options),
    restore: (orderNo, options) => postRequest('/entitlement/restore', { orderNo }, options),
    purchase: (receipt, options) => postRequest('/entitlement/purchase', { receipt }, options),
  }
}

export function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)))
}
