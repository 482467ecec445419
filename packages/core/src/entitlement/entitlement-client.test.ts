import { afterEach, expect, test, vi } from 'vitest'
import { createEntitlementClient } from './entitlement-client'

const INSTALL_ID = '0f8fad5b-d9cb-469f-a165-70867728950e'
const VERIFIED_AT = '2027-01-10T12:00:00.000Z'
const client = createEntitlementClient('https://server.test/api/')

const stubFetch = (implementation) =>
  vi.spyOn(globalThis, 'fetch').mockImplementation(implementation)
const stubStatus = (status) =>
  stubFetch(async () => Response.json({ status, verifiedAt: VERIFIED_AT }))

afterEach(() => {
  vi.restoreAllMocks()
  vi.useRealTimers()
})

test('restore posts the install id and order number below the server URL', async () => {
  const fetch = stubStatus('active')

  await client.restore('GPA.1', INSTALL_ID)

  const [url, { body }] = fetch.mock.lastCall
  expect(url).toBe('https://server.test/api/entitlement/restore')
  expect(JSON.parse(body)).toEqual({ installId: INSTALL_ID, orderNo: 'GPA.1' })
})

test.each([
  ['active', { premium: true, verifiedAt: VERIFIED_AT }],
  ['refused', { premium: false, verifiedAt: null }],
])('restore resolves to an entitlement that is %s', async (status, fields) => {
  stubStatus(status)

  expect(await client.restore('GPA.1', INSTALL_ID)).toEqual({
    status,
    orderNo: 'GPA.1',
    installId: INSTALL_ID,
    ...fields,
  })
})

test.each([
  ['status 429', 'rate_limited', async () => new Response('', { status: 429 })],
  ['status 503', 'server_unreachable', async () => new Response('', { status: 503 })],
  ['a captive portal', 'server_unreachable', async () => new Response('<html>Sign in</html>')],
  ['an unknown status', 'server_unreachable', async () => Response.json({ status: 'maybe' })],
  ['a network error', 'server_unreachable', () => Promise.reject(new TypeError('Failed'))],
])('%s rejects as %s', async (_description, code, implementation) => {
  stubFetch(implementation)

  await expect(client.restore('GPA.1', INSTALL_ID)).rejects.toMatchObject({ code })
})

test('a request times out after 15 s', async () => {
  vi.useFakeTimers()
  stubFetch((_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)))
  const onError = vi.fn()
  client.restore('GPA.1', INSTALL_ID).catch(onError)

  await vi.advanceTimersByTimeAsync(14_999)
  expect(onError).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'server_unreachable' }))
})

test('the server is unreachable without a URL', async () => {
  const restore = createEntitlementClient(undefined).restore('GPA.1', INSTALL_ID)

  await expect(restore).rejects.toMatchObject({ code: 'server_unreachable' })
})
