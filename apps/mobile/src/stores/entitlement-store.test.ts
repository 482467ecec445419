import { randomUUID } from 'node:crypto'
import { waitFor } from '@testing-library/react-native'
import { createFakeBilling } from '../../../../dev/billing.fake'
import { createEntitlementStore } from './entitlement-store'

const ACTIVE_RESPONSE = { status: 'active', verifiedAt: '2027-01-10T12:00:00.000Z' }

function createStorage() {
  const items = new Map()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  }
}

/** The default store account owns nothing, and its server is unreachable. */
async function launchStore({ storage = createStorage(), billing = createFakeBilling() } = {}) {
  const store = createEntitlementStore({
    storage,
    billing,
    createId: randomUUID,
    getCurrentDate: () => new Date(),
  })
  await store.getState().initialize()
  return store
}

function createOnlineBilling() {
  return { ...createFakeBilling(), registerPurchase: jest.fn(async () => ACTIVE_RESPONSE) }
}

test('a purchase stays active on an offline launch', async () => {
  const storage = createStorage()
  await (await launchStore({ storage })).getState().buy()

  const billing = createFakeBilling({ outcome: 'network_error' })
  const store = await launchStore({ storage, billing })

  expect(store.getState().entitlement).toMatchObject({ premium: true, status: 'active' })
})

test('buy does not wait for the server', async () => {
  const billing = { ...createFakeBilling(), registerPurchase: () => new Promise(() => {}) }
  const store = await launchStore({ billing })

  await store.getState().buy()

  expect(store.getState().entitlement.premium).toBe(true)
})

test('an unanswered receipt is sent on the next launch with the same install id', async () => {
  const storage = createStorage()
  const offlineStore = await launchStore({ storage })
  await offlineStore.getState().buy()
  const { entitlement, registration } = offlineStore.getState()
  const billing = createOnlineBilling()

  await launchStore({ storage, billing })

  expect(billing.registerPurchase.mock.calls).toEqual([
    [registration.receipt, entitlement.installId],
  ])
})

test('an answered receipt is not sent again', async () => {
  const services = { storage: createStorage(), billing: createOnlineBilling() }
  const store = await launchStore(services)
  await store.getState().buy()
  await waitFor(() => expect(store.getState().registration.status).toBe('registered'))

  await launchStore(services)

  expect(services.billing.registerPurchase).toHaveBeenCalledTimes(1)
})

test('a fresh install picks up the purchase of its store account', async () => {
  const billing = createFakeBilling()
  billing.completePurchase()

  const store = await launchStore({ billing })

  expect(store.getState().entitlement.premium).toBe(true)
})

test('an unanswered restore keeps its install id, so that a retry binds no second install', async () => {
  const storage = createStorage()
  const firstStore = await launchStore({ storage })
  await expect(firstStore.getState().restoreByOrderNo('GPA.1')).rejects.toThrow()

  const secondStore = await launchStore({ storage })

  expect(secondStore.getState().entitlement).toEqual(firstStore.getState().entitlement)
})

test('a failed save is reported and leaves premium unlocked', async () => {
  const storage = { ...createStorage(), setItem: () => Promise.reject(new Error('Disk full')) }
  const store = await launchStore({ storage })

  await store.getState().buy()

  expect(store.getState()).toMatchObject({ hasSaveFailed: true, entitlement: { premium: true } })
})

test('a failed save is repeated when the store reports the purchase again', async () => {
  const storage = createStorage()
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'))
  const billing = createFakeBilling()
  await (await launchStore({ storage, billing })).getState().buy()

  billing.completePurchase()

  expect((await launchStore({ storage })).getState().entitlement.premium).toBe(true)
})
