import { expect, test } from 'vitest'
import { applyEntitlementEvent, createEntitlementRecord } from './entitlement-record'

const INSTALL_ID = '0f8fad5b-d9cb-469f-a165-70867728950e'
const VERIFIED_AT = '2027-01-10T12:00:00.000Z'
const receipt = { store: 'apple', orderNo: '2000001', signedTransaction: 'jws' }

const purchaseConfirmed = { type: 'purchase_confirmed', receipt, date: new Date(VERIFIED_AT) }
const restoreStarted = { type: 'restore_started', orderNo: 'GPA.1' }
const createRegistrationAnswer = (status) => ({
  type: 'registration_answered',
  response: { status, verifiedAt: VERIFIED_AT },
})
const createRestoreAnswer = (status) => ({
  type: 'restore_answered',
  entitlement: { installId: INSTALL_ID, orderNo: 'GPA.1', status, premium: status === 'active' },
})

function applyEvents(...events) {
  return events.reduce(applyEntitlementEvent, createEntitlementRecord(INSTALL_ID))
}

test('a purchase unlocks premium before the server has answered', () => {
  expect(applyEvents(purchaseConfirmed)).toEqual({
    entitlement: {
      premium: true,
      status: 'active',
      orderNo: '2000001',
      installId: INSTALL_ID,
      verifiedAt: VERIFIED_AT,
    },
    registration: { status: 'pending', receipt },
  })
})

test.each([
  ['active', 'registered'],
  ['refused', 'refused'],
])('the server answer %s keeps premium and sets the registration to %s', (answer, status) => {
  const record = applyEvents(purchaseConfirmed, createRegistrationAnswer(answer))

  expect(record.entitlement.premium).toBe(true)
  expect(record.registration).toEqual({ status })
})

test('a purchase that the store reports again is not registered again', () => {
  const record = applyEvents(purchaseConfirmed, createRegistrationAnswer('active'))

  expect(applyEntitlementEvent(record, purchaseConfirmed)).toBe(record)
})

test('an unanswered restore is pending and unlocks nothing', () => {
  expect(applyEvents(restoreStarted).entitlement).toMatchObject({
    status: 'pending',
    premium: false,
  })
})

test('a restored order needs no registration', () => {
  expect(applyEvents(restoreStarted, createRestoreAnswer('active'))).toMatchObject({
    entitlement: { status: 'active', premium: true },
    registration: { status: 'registered' },
  })
})

test('a purchase replaces a refused restore', () => {
  const record = applyEvents(restoreStarted, createRestoreAnswer('refused'), purchaseConfirmed)

  expect(record.entitlement).toMatchObject({ status: 'active', orderNo: '2000001' })
})

test.each([restoreStarted, createRestoreAnswer('refused')])(
  '$type does not change an active entitlement',
  (event) => {
    const record = applyEvents(purchaseConfirmed)

    expect(applyEntitlementEvent(record, event)).toBe(record)
  },
)
