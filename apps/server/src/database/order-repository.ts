import {
  INSTALL_WINDOW_DAYS,
  MAX_INSTALLS_PER_WINDOW,
  type RestoreRequest,
} from '@subweld/core/entitlement'
import type pg from 'pg'
import type { StoreEnvironment } from '../receipts/receipt-trust'
import { runTransaction } from './database'
import { isRateLimited, recordRestoreFailure } from './restore-failures'

export type OrderRepository = ReturnType<typeof createOrderRepository>

interface InstallUsage {
  isBound: boolean
  recentInstallCount: number
}

/** Every `orderNo` must have been normalised by `orderNoSchema`. */
export function createOrderRepository(pool: pg.Pool, environment: StoreEnvironment) {
  /** Resolves to false when the order already exists. */
  async function insertOrder(client: pg.PoolClient, orderNo: string): Promise<boolean> {
    const { rowCount } = await client.query(
      'INSERT INTO orders (environment, order_no) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [environment, orderNo],
    )
    return rowCount === 1
  }

  /** Returns the id of an unrevoked order. The row lock serialises the order's bindings. */
  async function lockOrder(client: pg.PoolClient, orderNo: string): Promise<string | undefined> {
    const { rows } = await client.query<{ id: string }>({
      name: 'lock-order',
      text: `SELECT id FROM orders
             WHERE environment = $1 AND order_no = $2 AND revoked_at IS NULL FOR UPDATE`,
      values: [environment, orderNo],
    })
    return rows[0]?.id
  }

  return {
    /** Records a verified purchase and binds its install, even past the install limit. */
    recordPurchase({ orderNo, installId }: RestoreRequest): Promise<'active' | 'refused'> {
      return runTransaction(pool, async (client) => {
        await insertOrder(client, orderNo)
        const orderId = await lockOrder(client, orderNo)
        if (!orderId) return 'refused'
        await bindInstall(client, orderId, installId)
        return 'active'
      })
    },

    /**
     * The rate limit is checked and counted on one connection, so a burst of guesses can exceed it
     * by no more than the number of open connections.
     */
    restoreOrder(
      { orderNo, installId }: RestoreRequest,
      clientKey: string,
    ): Promise<'active' | 'refused' | 'rate_limited'> {
      return runTransaction(pool, async (client) => {
        const orderId = await lockOrder(client, orderNo)
        const usage = orderId ? await getInstallUsage(client, orderId, installId) : undefined
        if (usage?.isBound) return 'active'
        if (await isRateLimited(client, clientKey)) return 'rate_limited'
        if (orderId && usage && usage.recentInstallCount < MAX_INSTALLS_PER_WINDOW) {
          await bindInstall(client, orderId, installId)
          return 'active'
        }
        await recordRestoreFailure(client, clientKey)
        return 'refused'
      })
    },

    /** An unknown order is stored as revoked, because its receipt can arrive after the refund. */
    revokeOrder(orderNo: string): Promise<{ wasRecorded: boolean }> {
      return runTransaction(pool, async (client) => {
        const isNewOrder = await insertOrder(client, orderNo)
        await client.query(
          `UPDATE orders SET revoked_at = now()
           WHERE environment = $1 AND order_no = $2 AND revoked_at IS NULL`,
          [environment, orderNo],
        )
        return { wasRecorded: !isNewOrder }
      })
    },
  }
}

async function getInstallUsage(
  client: pg.PoolClient,
  orderId: string,
  installId: string,
): Promise<InstallUsage | undefined> {
  const { rows } = await client.query<InstallUsage>({
    name: 'get-install-usage',
    text: `SELECT count(*) FILTER (WHERE install_id = $2) > 0 AS "isBound",
                  count(*) FILTER (WHERE bound_at > now() - make_interval(days => $3))::int
                    AS "recentInstallCount"
           FROM order_installs WHERE order_id = $1`,
    values: [orderId, installId, INSTALL_WINDOW_DAYS],
  })
  return rows[0]
}

async function bindInstall(
  client: pg.PoolClient,
  orderId: string,
  installId: string,
): Promise<void> {
  await client.query({
    name: 'bind-install',
    text: 'INSERT INTO order_installs (order_id, install_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    values: [orderId, installId],
  })
}
