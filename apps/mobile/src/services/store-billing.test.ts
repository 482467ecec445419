import { PREMIUM_PRODUCT_ID } from '@subweld/core/entitlement'
import { waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { StoreBilling } from '../../modules/store-billing'
import { createStoreBilling } from './store-billing'

// The native module cannot load under Jest.
jest.mock('../../modules/store-billing', () => ({ StoreBilling: {} }))

const receipt = { store: 'google', orderNo: 'GPA.1', purchaseJson: '{}', signature: 'c2ln' }
const billing = createStoreBilling('https://server.test')

function createResult(overrides = {}) {
  const purchase = {
    id: 'token',
    productIds: [PREMIUM_PRODUCT_ID],
    state: 'purchased',
    isAcknowledged: false,
    receipt,
    ...overrides,
  }
  return { status: 'ok', purchases: [purchase] }
}

beforeEach(() => {
  Object.assign(StoreBilling, {
    getPrice: jest.fn(),
    purchase: jest.fn().mockResolvedValue(createResult()),
    getPurchases: jest.fn().mockResolvedValue({ status: 'ok', purchases: [] }),
    syncPurchases: jest.fn().mockResolvedValue({ status: 'ok' }),
    acknowledgePurchase: jest.fn().mockResolvedValue({ status: 'ok' }),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  })
})

test('rejects a server URL without HTTPS', () => {
  expect(() => createStoreBilling('http://server.test')).toThrow('https://')
})

test('returns the price as the store formats it', async () => {
  StoreBilling.getPrice.mockResolvedValue({ status: 'ok', price: '4,99 €' })

  expect(await billing.getPrice()).toBe('4,99 €')
})

describe('buy', () => {
  test('acknowledges the purchase and returns its receipt', async () => {
    expect(await billing.buy()).toEqual(receipt)
    expect(StoreBilling.acknowledgePurchase).toHaveBeenCalledWith('token')
  })

  test('returns the receipt when the acknowledgement fails', async () => {
    StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('Disconnected'))

    expect(await billing.buy()).toEqual(receipt)
  })

  test('returns the receipt of a product that the account already owns', async () => {
    StoreBilling.purchase.mockResolvedValue({ status: 'already_owned' })
    StoreBilling.getPurchases.mockResolvedValue(createResult())

    expect(await billing.buy()).toEqual(receipt)
  })

  test('neither grants nor acknowledges a pending purchase', async () => {
    StoreBilling.purchase.mockResolvedValue(createResult({ state: 'pending' }))

    await expect(billing.buy()).rejects.toMatchObject({ code: 'awaiting_approval' })
    expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled()
  })

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'awaiting_approval'],
    ['network_error', 'store_unreachable'],
    ['unavailable', 'store_unavailable'],
    ['failed', 'store_failed'],
  ])('maps the status %s to the code %s', async (status, code) => {
    StoreBilling.purchase.mockResolvedValue({ status })

    await expect(billing.buy()).rejects.toMatchObject({ code })
  })
})

describe('restoreFromStore', () => {
  test.each([{ state: 'revoked' }, { productIds: ['coins'] }])(
    'ignores a purchase with %j',
    async (fields) => {
      StoreBilling.getPurchases.mockResolvedValue(createResult(fields))

      expect(await billing.restoreFromStore()).toBeNull()
    },
  )

  test('does not acknowledge a purchase twice', async () => {
    StoreBilling.getPurchases.mockResolvedValue(createResult({ isAcknowledged: true }))

    expect(await billing.restoreFromStore()).toEqual(receipt)
    expect(StoreBilling.acknowledgePurchase).not.toHaveBeenCalled()
  })
})

describe('addPurchaseListener', () => {
  test('reports a purchase that completed while the app was closed, without a prompt', async () => {
    StoreBilling.getPurchases.mockResolvedValue(createResult())
    const listener = jest.fn()

    billing.addPurchaseListener(listener)

    await waitFor(() => expect(listener).toHaveBeenCalledWith(receipt))
    expect(StoreBilling.syncPurchases).not.toHaveBeenCalled()
  })

  test.each([
    ['the store sends an update', () => StoreBilling.addListener.mock.lastCall[1]()],
    ['the app becomes active', () => AppState.addEventListener.mock.lastCall[1]('active')],
  ])('reports a new purchase when %s', async (_description, emitEvent) => {
    const listener = jest.fn()
    billing.addPurchaseListener(listener)
    StoreBilling.getPurchases.mockResolvedValue(createResult())

    emitEvent()

    await waitFor(() => expect(listener).toHaveBeenCalledWith(receipt))
  })
})
