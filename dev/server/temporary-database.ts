import { randomBytes } from 'node:crypto'
import pg from 'pg'

const ADMIN_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/postgres'
const CONNECTION_TIMEOUT_MS = 5_000

interface TemporaryDatabase {
  name: string
  url: string
  drop(): Promise<void>
}

/** Runs `sql` on the database at `DATABASE_URL`. */
export async function runAdminQuery(sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it or set DATABASE_URL.`,
    )
  })
  try {
    await client.query(sql)
  } finally {
    await client.end()
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `subweld_test_${randomBytes(6).toString('hex')}`
  await runAdminQuery(`CREATE DATABASE ${name}`)
  const url = new URL(ADMIN_DATABASE_URL)
  url.pathname = name
  return { name, url: url.href, drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`) }
}
