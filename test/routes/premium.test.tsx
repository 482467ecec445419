import { BillingError } from '@subweld/core/entitlement'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { createFakeBilling } from '../../dev/billing.fake'
import { renderApp } from './support/render-app'
import { createTestServices, getPickedFixture } from './support/test-services'
import { pressButton, startBurnDraft } from './support/user-actions'

const BUY_LABEL = 'Buy for $4.99'
const ORDER_NO = 'GPA.1234-1234-1234-12345'
const VERIFIED_AT = '2027-01-10T12:00:00.000Z'

async function renderPremium(billing = createFakeBilling()) {
  const app = await renderApp({ services: createTestServices({ billing }), initialUrl: '/premium' })
  return { ...app, getEntitlement: () => app.stores.entitlement.getState().entitlement }
}

/** A store whose server answers every request with `status`. */
function createBillingWithServer(status) {
  return {
    ...createFakeBilling(),
    registerPurchase: async () => ({ status, verifiedAt: VERIFIED_AT }),
    restore: jest.fn(async (orderNo, installId) => ({
      status,
      orderNo,
      installId,
      premium: status === 'active',
      verifiedAt: VERIFIED_AT,
    })),
  }
}

async function restoreOrder(orderNo) {
  await pressButton('Restore by order number')
  fireEvent.changeText(await screen.findByLabelText('Order number'), orderNo)
  await pressButton('Restore')
}

describe('from Output settings', () => {
  async function buyFromOutputSettings() {
    const app = await renderApp()
    await startBurnDraft(app.services, {
      video: getPickedFixture('baseline.mp4'),
      subtitle: getPickedFixture('cue_300ms_to_800ms.srt'),
    })
    await pressButton('Next: Style')
    await pressButton('Next: Output')
    fireEvent.changeText(await screen.findByLabelText('Output name'), 'holiday')
    await pressButton(/^Quality \(CRF\)/)
    await pressButton(BUY_LABEL)
    await pressButton('Continue')
    return app
  }

  test('Acceptance check 11: Purchase', async () => {
    const { stores } = await buyFromOutputSettings()

    await pressButton(/^Quality \(CRF\), 23/)
    fireEvent(await screen.findByLabelText('Quality (CRF)'), 'valueChange', 18, 2)
    await pressButton('Done')

    expect(stores.entitlement.getState().entitlement.status).toBe('active')
    expect(await screen.findByRole('button', { name: /^Quality \(CRF\), 18/ })).toBeOnTheScreen()
  })

  test('a purchase returns to the job with its output name', async () => {
    await buyFromOutputSettings()

    expect(await screen.findByLabelText('Output name')).toHaveDisplayValue('holiday')
  })
})

describe('price', () => {
  test('Buy is disabled while the price loads', async () => {
    await renderPremium(createFakeBilling({ outcome: 'no_answer' }))

    expect(await screen.findByRole('button', { name: 'Loading price' })).toBeDisabled()
  })

  test('an unavailable price can be reloaded', async () => {
    const billing = createFakeBilling({ outcome: 'price_unavailable' })
    await renderPremium(billing)
    await screen.findByText('Price unavailable')

    billing.setOutcome('success')
    await pressButton('Reload price')

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen()
  })
})

describe('buy', () => {
  test('a cancelled purchase changes nothing', async () => {
    const { getEntitlement } = await renderPremium(createFakeBilling({ outcome: 'cancel' }))

    await pressButton(BUY_LABEL)

    await screen.findByRole('button', { name: BUY_LABEL, disabled: false })
    expect(getEntitlement().status).toBe('none')
    expect(screen.queryByText(/the store/i)).toBeNull()
  })

  test('a failed purchase shows an error and keeps the status none', async () => {
    const { getEntitlement } = await renderPremium(createFakeBilling({ outcome: 'network_error' }))

    await pressButton(BUY_LABEL)

    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen()
    expect(getEntitlement().status).toBe('none')
  })

  test('a purchase that awaits approval unlocks once it is approved', async () => {
    const billing = createFakeBilling({ outcome: 'awaiting_approval' })
    await renderPremium(billing)
    await pressButton(BUY_LABEL)
    await screen.findByText('Waiting for approval')

    billing.completePurchase()

    expect(await screen.findByText('Purchased')).toBeOnTheScreen()
  })

  test('the order number can be copied', async () => {
    const { services, getEntitlement } = await renderPremium()
    await pressButton(BUY_LABEL)

    await pressButton('Copy order number')

    await screen.findByText('Order number copied')
    expect(services.device.copyText).toHaveBeenCalledWith(getEntitlement().orderNo)
  })

  test('a purchase that the server refuses stays unlocked, and the screen says so', async () => {
    const { getEntitlement } = await renderPremium(createBillingWithServer('refused'))

    await pressButton(BUY_LABEL)

    expect(await screen.findByText(/can’t be restored by number/)).toBeOnTheScreen()
    expect(getEntitlement().status).toBe('active')
  })
})

describe('restore from the store account', () => {
  test('unlocks when the account owns the product', async () => {
    const billing = createFakeBilling()
    await renderPremium(billing)
    await billing.buy()

    await pressButton('Restore purchase')

    expect(await screen.findByText('Purchased')).toBeOnTheScreen()
  })

  test('disables Buy until the store has answered', async () => {
    await renderPremium({ ...createFakeBilling(), restoreFromStore: () => new Promise(() => {}) })

    await pressButton('Restore purchase')

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeDisabled()
  })

  test('says when the account has no purchase', async () => {
    await renderPremium()

    await pressButton('Restore purchase')

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen()
  })
})

describe('restore by order number', () => {
  test('an accepted order unlocks and shows its normalised number', async () => {
    await renderPremium(createBillingWithServer('active'))

    await restoreOrder(` ${ORDER_NO.toLowerCase()} `)

    expect(await screen.findByText(ORDER_NO)).toBeOnTheScreen()
    expect(screen.getByText('Purchased')).toBeOnTheScreen()
  })

  test('an empty field shows its error and sends nothing', async () => {
    const billing = createBillingWithServer('active')
    await renderPremium(billing)

    await restoreOrder('  ')

    expect(await screen.findByText('Enter your order number.')).toBeOnTheScreen()
    expect(billing.restore).not.toHaveBeenCalled()
  })

  test('text pasted with the number shows an error and costs no attempt', async () => {
    const billing = createBillingWithServer('refused')
    await renderPremium(billing)

    await restoreOrder(`Order number: ${ORDER_NO}`)

    expect(await screen.findByText(/has only letters/)).toBeOnTheScreen()
    expect(billing.restore).not.toHaveBeenCalled()
  })

  test('editing a refused number removes the refusal', async () => {
    await renderPremium(createBillingWithServer('refused'))
    await restoreOrder(ORDER_NO)
    await screen.findByText('This order can’t be restored')

    fireEvent.changeText(screen.getByLabelText('Order number'), 'GPA.12')

    expect(screen.queryByText('This order can’t be restored')).toBeNull()
  })

  test('a restore that the phone could not store can be saved again', async () => {
    const { services } = await renderPremium(createBillingWithServer('active'))
    const setItem = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'))
    await restoreOrder(ORDER_NO)
    await screen.findByText('Premium couldn’t be saved on this phone')
    setItem.mockRestore()

    await pressButton('Save again')

    await waitFor(() => expect(screen.queryByText(/couldn’t be saved/)).toBeNull())
    expect(await services.storage.getItem('subweld:entitlement')).toContain('"premium":true')
  })

  test('a refused order sets the status refused', async () => {
    const { getEntitlement } = await renderPremium(createBillingWithServer('refused'))

    await restoreOrder(ORDER_NO)

    expect(await screen.findByText('This order can’t be restored')).toBeOnTheScreen()
    expect(getEntitlement()).toMatchObject({ status: 'refused', premium: false })
  })

  test('an unreachable server leaves the status pending', async () => {
    const { getEntitlement } = await renderPremium()

    await restoreOrder(ORDER_NO)

    expect(await screen.findByText('Can’t reach the server, try again')).toBeOnTheScreen()
    expect(getEntitlement()).toMatchObject({ status: 'pending', premium: false })
  })

  test('the rate limit shows "Too many attempts"', async () => {
    const restore = () => Promise.reject(new BillingError('rate_limited'))
    await renderPremium({ ...createFakeBilling(), restore })

    await restoreOrder(ORDER_NO)

    expect(await screen.findByText('Too many attempts')).toBeOnTheScreen()
  })

  test('the typed number survives closing the sheet', async () => {
    await renderPremium()
    await pressButton('Restore by order number')
    fireEvent.changeText(await screen.findByLabelText('Order number'), 'GPA.12')

    await pressButton('Dismiss')
    await pressButton('Restore by order number')

    expect(await screen.findByLabelText('Order number')).toHaveDisplayValue('GPA.12')
  })
})

test('Close leaves the screen', async () => {
  const { getPathname } = await renderPremium()

  fireEvent.press((await screen.findAllByRole('button', { name: 'Close' }))[0])

  await waitFor(() => expect(getPathname()).toBe('/'))
})
