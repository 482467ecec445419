import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import path from 'node:path'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import {
  APPLICATION_ID,
  createGoogleReceipt,
  exportPublicKey,
  GOOGLE_KEYS,
  ORDER_NO,
} from './google-receipts'
import { createTestServer, insertOrder, setUpDatabase } from './test-server'

const WAIT_TIMEOUT_MS = 30_000
const database = setUpDatabase()

function spawnCommand(args, env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, DATABASE_URL: database.url, ...env },
  })
  onTestFinished(() => void child.kill('SIGKILL'))
  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  child.stderr.on('data', (chunk) => (output += chunk))
  return {
    child,
    result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    waitForOutput: (pattern) => vi.waitUntil(() => pattern.exec(output), WAIT_TIMEOUT_MS),
  }
}

describe('start', () => {
  async function startServer() {
    const command = spawnCommand(['src/main.ts'], {
      HOST: '127.0.0.1',
      PORT: '0',
      APPLICATION_ID,
      GOOGLE_PLAY_PUBLIC_KEY: exportPublicKey(GOOGLE_KEYS.publicKey),
    })
    const [url] = await command.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/)
    const postRequest = (route, fields) =>
      fetch(`${url}/entitlement/${route}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ installId: randomUUID(), ...fields }),
      })
    return { ...command, postRequest }
  }

  test('exits with the name of an invalid setting', async () => {
    const { result } = spawnCommand(['src/main.ts'], { APPLICATION_ID: '' })

    expect(await result).toEqual({ exitCode: 1, output: expect.stringContaining('APPLICATION_ID') })
  })

  test('logs JSON lines without order numbers or receipts', async () => {
    const server = await startServer()
    const receipt = createGoogleReceipt()
    await server.postRequest('purchase', { receipt })
    await server.postRequest('purchase', { receipt: { ...receipt, signature: '' } })
    await server.postRequest(`restore?orderNo=${ORDER_NO}`, { orderNo: ORDER_NO })
    await server.postRequest(ORDER_NO, {})

    server.child.kill('SIGTERM')

    const { output } = await server.result
    const entries = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
    expect(entries).toContainEqual(expect.objectContaining({ reason: 'invalid_signature' }))
    expect(output).not.toContain(ORDER_NO)
    expect(output).not.toContain(receipt.signature)
  })

  test('finishes an open request on SIGTERM, then exits', async () => {
    await insertOrder(database, ORDER_NO)
    const server = await startServer()
    const lockingClient = await database.pool.connect()
    await lockingClient.query('BEGIN; LOCK TABLE orders')
    const response = server.postRequest('restore', { orderNo: ORDER_NO })
    await server.waitForOutput(/incoming request/)

    server.child.kill('SIGTERM')
    await server.waitForOutput(/closing/)
    lockingClient.release(true)

    expect(await (await response).json()).toMatchObject({ status: 'active' })
    expect(await server.result).toMatchObject({ exitCode: 0 })
  })
})

describe('revoke', () => {
  const revokeOrder = (...args) => spawnCommand(['src/revoke.ts', ...args]).result

  test('refuses the order from then on, also for the install that bought it', async () => {
    const server = await createTestServer(database)
    const installId = randomUUID()
    await server.purchase(createGoogleReceipt(), { installId })

    const result = await revokeOrder(ORDER_NO.toLowerCase())

    expect(result).toEqual({ exitCode: 0, output: `Revoked production order ${ORDER_NO}.\n` })
    expect(await server.restore(ORDER_NO, { installId })).toMatchObject({ status: 'refused' })
  })

  test('refuses a receipt that arrives after the revocation', async () => {
    const server = await createTestServer(database)

    const { output } = await revokeOrder(ORDER_NO)

    expect(output).toContain('No app has registered this order')
    expect(await server.purchase(createGoogleReceipt())).toMatchObject({ status: 'refused' })
  })

  test('prints its usage without an order number', async () => {
    expect(await revokeOrder()).toEqual({ exitCode: 1, output: expect.stringMatching(/^Usage/) })
  })
})
