import {
  INSTALL_WINDOW_DAYS,
  MAX_INSTALLS_PER_WINDOW,
  type RestoreRequest,
} from '@subweld/core/entitlement'
import type pg from 'pg'
import type { StoreEnvironment } from '../receipts/receipt-trust'
import { FAILURE_WINDOW_SECONDS, MAX_RESTORE_FAILURES } from './restore-failures'

export type OrderRepository = ReturnType<typeof createOrderRepository>

type RestoreStatus = 'active' | 'refused' | 'rate_limited'

/** Every `orderNo` must have been normalised by `orderNoSchema`. */
export function createOrderRepository(pool: pg.Pool, environment: StoreEnvironment) {
  return {
    /** Records a verified purchase and binds its install, even past the install limit. */
    async recordPurchase({ orderNo, installId }: RestoreRequest): Promise<'active' | 'refused'> {
      await pool.query(
        'INSERT INTO orders (environment, order_no) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [environment, orderNo],
      )
      const { rowCount } = await pool.query(
        `WITH valid_order AS (
           SELECT id FROM orders
           WHERE environment = $1 AND order_no = $2 AND revoked_at IS NULL FOR UPDATE
         ), binding AS (
           INSERT INTO order_installs (order_id, install_id)
           SELECT id, $3 FROM valid_order ON CONFLICT DO NOTHING
         )
         SELECT FROM valid_order`,
        [environment, orderNo, installId],
      )
      return rowCount === 1 ? 'active' : 'refused'
    },

    /** The rules are in the migration that defines `restore_order`. */
    async restoreOrder(
      { orderNo, installId }: RestoreRequest,
      clientKey: string,
    ): Promise<RestoreStatus> {
      const { rows } = await pool.query<{ status: RestoreStatus }>(
        'SELECT restore_order($1, $2, $3, $4, $5, $6, $7, $8) AS status',
        [
          environment,
          orderNo,
          installId,
          MAX_INSTALLS_PER_WINDOW,
          `${INSTALL_WINDOW_DAYS} days`,
          clientKey,
          MAX_RESTORE_FAILURES,
          `${FAILURE_WINDOW_SECONDS} seconds`,
        ],
      )
      if (!rows[0]) throw new Error('restore_order returned no row.')
      return rows[0].status
    },

    /** An unknown order is stored as revoked, because its receipt can arrive after the refund. */
    async revokeOrder(orderNo: string): Promise<{ wasRecorded: boolean }> {
      const { rowCount } = await pool.query(
        'SELECT FROM orders WHERE environment = $1 AND order_no = $2',
        [environment, orderNo],
      )
      await pool.query(
        `INSERT INTO orders (environment, order_no, revoked_at) VALUES ($1, $2, now())
         ON CONFLICT (environment, order_no)
         DO UPDATE SET revoked_at = coalesce(orders.revoked_at, now())`,
        [environment, orderNo],
      )
      return { wasRecorded: rowCount === 1 }
    },
  }
}
