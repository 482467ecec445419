import { expect, test } from 'vitest'
import { createEntitlementStorage } from './entitlement-storage'

test('loads a format version 1 record', async () => {
  const record = {
    entitlement: {
      premium: true,
      orderNo: 'GPA.1',
      installId: '0f8fad5b-d9cb-469f-a165-70867728950e',
      verifiedAt: '2027-01-10T12:00:00.000Z',
      status: 'active',
    },
    registration: {
      status: 'pending',
      receipt: { store: 'google', orderNo: 'GPA.1', purchaseJson: '{}', signature: 'c2ln' },
    },
  }
  const items = { 'subweld:entitlement': JSON.stringify({ version: 1, value: record }) }

  const storedRecord = createEntitlementStorage({ getItem: async (key) => items[key] ?? null })

  expect(await storedRecord.load()).toEqual(record)
})
