import type pg from 'pg'

export const MAX_RESTORE_FAILURES = 10
export const FAILURE_WINDOW_SECONDS = 60 * 60

export async function deleteExpiredFailures(pool: pg.Pool): Promise<void> {
  await pool.query('DELETE FROM restore_failures WHERE expires_at <= now()')
}
