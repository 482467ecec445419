import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'
import pg from 'pg'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))
/** Short enough that an outage is answered before the app's 15 s timeout. */
const DATABASE_TIMEOUT_MS = 5_000
/** PostgreSQL cancels a query first. One that the client only abandons would still commit later. */
const STATEMENT_TIMEOUT_MS = DATABASE_TIMEOUT_MS - 1_000

/** Applies the pending migrations. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  })
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  })
  // An 'error' event without a listener ends the process. The pool replaces a lost idle connection.
  pool.on('error', () => {})
  return pool
}
