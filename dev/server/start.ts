import { runCommand } from '@subweld/server'
import { startDevServer, TEST_ORDER_NOS } from './dev-server'

const DEFAULT_PORT = 3000

runCommand(async () => {
  const { DATABASE_URL, HOST, PORT } = process.env
  if (!DATABASE_URL) {
    throw new Error('DATABASE_URL is not set. Example: postgres://localhost/postgres')
  }
  const { url } = await startDevServer({
    databaseUrl: DATABASE_URL,
    host: HOST,
    port: Number(PORT ?? DEFAULT_PORT),
  })
  console.log(`Entitlement server: ${url}`)
  console.log(`Test orders: ${TEST_ORDER_NOS.restorable}, ${TEST_ORDER_NOS.revoked} (revoked)`)
})
