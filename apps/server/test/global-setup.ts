import { runAdminQuery } from '../../../dev/server/temporary-database'

/** Fails the run once, instead of once for each test, when PostgreSQL is unreachable. */
export default async function checkDatabaseConnection() {
  await runAdminQuery('SELECT 1').catch((error) => {
    error.stack = error.message
    throw error
  })
}
