import { orderNoSchema } from '@subweld/core/entitlement'
import { z } from 'zod'
import { loadDatabaseConfig } from './config'
import { createPool } from './database/database'
import { createOrderRepository } from './database/order-repository'
import { runCommand } from './run-command'

runCommand(async () => {
  const args = z.tuple([orderNoSchema]).safeParse(process.argv.slice(2))
  if (!args.success) throw new Error('Usage: npm run revoke --workspace apps/server -- ORDER_NO')
  const [orderNo] = args.data

  const { databaseUrl, environment } = loadDatabaseConfig(process.env)
  const pool = createPool(databaseUrl)
  const { wasRecorded } = await createOrderRepository(pool, environment).revokeOrder(orderNo)
  await pool.end()

  console.log(`Revoked ${environment} order ${orderNo}.`)
  if (!wasRecorded) console.log('No app has registered this order: check the number for a typo.')
})
