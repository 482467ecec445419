import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, test } from 'vitest'
import { deleteExpiredFailures, MAX_RESTORE_FAILURES } from '../src/database/restore-failures'
import { ORDER_NO } from './google-receipts'
import {
  countRows,
  createTestServer,
  insertOrder,
  runConcurrently,
  setUpDatabase,
} from './test-server'

const database = setUpDatabase()
let server

beforeEach(async () => {
  await insertOrder(database, ORDER_NO)
  server = await createTestServer(database)
})

test('activates a recorded order', async () => {
  expect(await server.restore(ORDER_NO)).toEqual({
    statusCode: 200,
    status: 'active',
    verifiedAt: expect.stringMatching(/^\d{4}-.+Z$/),
  })
})

test('ignores case and surrounding spaces', async () => {
  expect(await server.restore(` ${ORDER_NO.toLowerCase()}\n`)).toMatchObject({ status: 'active' })
})

test.each(['GPA.0000', ORDER_NO.slice(0, -1)])('refuses the unknown order %j', async (orderNo) => {
  expect(await server.restore(orderNo)).toMatchObject({ statusCode: 200, status: 'refused' })
})

describe('install limit', () => {
  const bindInstalls = (count) => runConcurrently(count, () => server.restore(ORDER_NO))
  const setBindingAge = (age) =>
    database.pool.query('UPDATE order_installs SET bound_at = now() - $1::interval', [age])

  test('50 concurrent restores on two instances bind exactly 5 installs', async () => {
    const instances = [server, await createTestServer(database)]

    const responses = await runConcurrently(50, (index) => instances[index % 2].restore(ORDER_NO))

    expect(responses.filter(({ status }) => status === 'active')).toHaveLength(5)
    expect(await countRows(database, 'order_installs')).toBe(5)
  })

  test('concurrent restores by one install bind it once', async () => {
    const installId = randomUUID()

    const responses = await runConcurrently(20, () => server.restore(ORDER_NO, { installId }))

    expect(responses.filter(({ status }) => status === 'active')).toHaveLength(20)
    expect(await countRows(database, 'order_installs')).toBe(1)
  })

  test('activates a bound install when the limit is reached', async () => {
    const installId = randomUUID()
    await server.restore(ORDER_NO, { installId })
    await bindInstalls(4)

    expect(await server.restore(ORDER_NO, { installId })).toMatchObject({ status: 'active' })
  })

  test.each([
    ['89 days', 'refused'],
    ['91 days', 'active'],
  ])('a sixth install after %s is %s', async (age, status) => {
    await bindInstalls(5)
    await setBindingAge(age)

    expect(await server.restore(ORDER_NO)).toMatchObject({ status })
  })
})

describe('rate limit', () => {
  const reachRateLimit = (instance, options) =>
    runConcurrently(MAX_RESTORE_FAILURES, () => instance.restore('UNKNOWN', options))
  const expireFailures = () => database.pool.query('UPDATE restore_failures SET expires_at = now()')
  const forwardFor = (addresses) => ({ headers: { 'x-forwarded-for': addresses } })

  test('answers 429 even for a valid order', async () => {
    await reachRateLimit(server)

    expect(await server.restore(ORDER_NO)).toEqual({ statusCode: 429, error: 'too_many_attempts' })
  })

  test('applies across instances', async () => {
    await reachRateLimit(await createTestServer(database))

    expect(await server.restore(ORDER_NO)).toMatchObject({ statusCode: 429 })
  })

  test('does not apply to another address', async () => {
    await reachRateLimit(server, { remoteAddress: '192.0.2.1' })

    expect(await server.restore(ORDER_NO)).toMatchObject({ status: 'active' })
  })

  test('does not apply to a bound install', async () => {
    const installId = randomUUID()
    await server.restore(ORDER_NO, { installId })
    await reachRateLimit(server)

    expect(await server.restore(ORDER_NO, { installId })).toMatchObject({ status: 'active' })
  })

  test('does not count successful restores', async () => {
    await server.restore(ORDER_NO)

    expect(await countRows(database, 'restore_failures')).toBe(0)
  })

  test('counts from zero after the window', async () => {
    await reachRateLimit(server)
    await expireFailures()
    await server.restore('UNKNOWN')

    expect(await server.restore(ORDER_NO)).toMatchObject({ status: 'active' })
  })

  test('holds against a burst, give or take the open connections', async () => {
    const responses = await runConcurrently(200, (index) => server.restore(`GUESS-${index}`))

    const answeredCount = responses.filter(({ statusCode }) => statusCode === 200).length
    expect(answeredCount).toBeLessThan(MAX_RESTORE_FAILURES + database.pool.options.max)
  })

  test('ignores X-Forwarded-For by default', async () => {
    await reachRateLimit(server, forwardFor('192.0.2.1'))

    expect(await server.restore(ORDER_NO, forwardFor('192.0.2.2'))).toMatchObject({
      statusCode: 429,
    })
  })

  test.each([
    ['192.0.2.2', 200],
    ['192.0.2.2, 192.0.2.1', 429],
  ])('behind a trusted proxy, X-Forwarded-For %j gets %i', async (addresses, statusCode) => {
    const proxiedServer = await createTestServer(database, { trustedProxies: 'loopback' })
    await reachRateLimit(proxiedServer, forwardFor('192.0.2.1'))

    expect(await proxiedServer.restore(ORDER_NO, forwardFor(addresses))).toMatchObject({
      statusCode,
    })
  })

  test('cleanup deletes expired counters only', async () => {
    await server.restore('UNKNOWN', { remoteAddress: '192.0.2.1' })
    await expireFailures()
    await server.restore('UNKNOWN', { remoteAddress: '192.0.2.2' })

    await deleteExpiredFailures(database.pool)

    const { rows } = await database.pool.query('SELECT client_key FROM restore_failures')
    expect(rows).toEqual([{ client_key: '192.0.2.2' }])
  })
})
