import fastify, { type FastifyInstance } from 'fastify'
import type { ServerConfig } from './config'
import { createPool, migrateDatabase } from './database/database'
import { createOrderRepository } from './database/order-repository'
import { deleteExpiredFailures, FAILURE_WINDOW_SECONDS } from './database/restore-failures'
import { addEntitlementRoutes } from './entitlement-routes'
import { handleError } from './handle-error'
import { assertNoDevKeyInProduction } from './receipts/dev-key'

const MAX_BODY_BYTES = 32 * 1024
const REQUEST_TIMEOUT_MS = 15_000

/** `close` would otherwise wait for the keep-alive timeout of each connection that was busy. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false
  server.addHook('preClose', async () => {
    isClosing = true
  })
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close')
  })
}

/** Migrates the database and returns a server that is not yet listening. */
export async function createServer(
  config: Omit<ServerConfig, 'host' | 'port'>,
): Promise<FastifyInstance> {
  assertNoDevKeyInProduction(config)
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ?? false,
    logger: {
      level: config.logLevel,
      // The default serializer logs the client's address and the URL, which can hold any text.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  })
  server.setErrorHandler(handleError)
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'not_found' }))
  closeConnectionsOnShutdown(server)

  await migrateDatabase(config.databaseUrl)
  const pool = createPool(config.databaseUrl)
  const cleanupTimer = setInterval(() => {
    deleteExpiredFailures(pool).catch((error: unknown) => server.log.warn(error, 'cleanup failed'))
  }, FAILURE_WINDOW_SECONDS * 1000)
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer)
    await pool.end()
  })

  server.get('/health', async () => {
    await pool.query('SELECT 1')
    return { status: 'ok' }
  })
  addEntitlementRoutes(server, createOrderRepository(pool, config.environment), config)
  return server
}
