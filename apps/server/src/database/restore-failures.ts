import type pg from 'pg'

export const MAX_RESTORE_FAILURES = 10
export const FAILURE_WINDOW_SECONDS = 60 * 60

export async function isRateLimited(client: pg.PoolClient, clientKey: string): Promise<boolean> {
  const { rows } = await client.query({
    name: 'is-rate-limited',
    text: `SELECT FROM restore_failures
           WHERE client_key = $1 AND failure_count >= $2 AND expires_at > now()`,
    values: [clientKey, MAX_RESTORE_FAILURES],
  })
  return rows.length > 0
}

/** Counts in a fixed window that starts at the client's first failure. */
export async function recordRestoreFailure(
  client: pg.PoolClient,
  clientKey: string,
): Promise<void> {
  await client.query(
    `INSERT INTO restore_failures AS stored (client_key, failure_count, expires_at)
     VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (client_key) DO UPDATE SET
       failure_count = CASE WHEN stored.expires_at > now() THEN stored.failure_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now()
                         THEN stored.expires_at ELSE excluded.expires_at END`,
    [clientKey, FAILURE_WINDOW_SECONDS],
  )
}

export async function deleteExpiredFailures(pool: pg.Pool): Promise<void> {
  await pool.query('DELETE FROM restore_failures WHERE expires_at <= now()')
}
