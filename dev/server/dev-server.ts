import { createPublicKey } from 'node:crypto'
import cors from '@fastify/cors'
import { createPool, createServer } from '@subweld/server'
import { DEV_APPLICATION_ID, DEV_PRIVATE_KEY_PEM } from '../dev-receipt'

export const TEST_ORDER_NOS = {
  restorable: 'GPA.0000-0000-0000-00001',
  revoked: 'GPA.0000-0000-0000-00002',
}

interface DevServerOptions {
  databaseUrl: string
  /** 0 selects a free port. */
  port: number
  host?: string
}

/** Every start has the test orders with all of their installs free, and no rate-limited client. */
async function resetTestData(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl)
  try {
    const orderNos = [TEST_ORDER_NOS.restorable, TEST_ORDER_NOS.revoked]
    await pool.query(
      `DELETE FROM orders WHERE environment = 'sandbox' AND order_no IN ($1, $2)`,
      orderNos,
    )
    await pool.query(
      `INSERT INTO orders (environment, order_no, revoked_at)
       VALUES ('sandbox', $1, NULL), ('sandbox', $2, now()) ON CONFLICT DO NOTHING`,
      orderNos,
    )
    await pool.query('DELETE FROM restore_failures')
  } finally {
    await pool.end()
  }
}

/** The real server in the sandbox environment, with the dev key, test orders and CORS. */
export async function startDevServer({ databaseUrl, port, host = '127.0.0.1' }: DevServerOptions) {
  const server = await createServer({
    databaseUrl,
    environment: 'sandbox',
    applicationId: DEV_APPLICATION_ID,
    googlePublicKey: createPublicKey(DEV_PRIVATE_KEY_PEM),
    logLevel: 'warn',
  })
  await server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ })
  await resetTestData(databaseUrl)
  const url = await server.listen({ host, port })
  return { url, close: () => server.close() }
}
