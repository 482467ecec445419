import { expect, test } from 'vitest'
import { createSettingsStore } from '../../../../apps/mobile/src/stores/settings-store'
import sampleItems from '../../../../test/fixtures/storage/version-1.json'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { createEntitlementStorage } from '../entitlement'
import { loadImportedFonts } from '../fonts'

// If a test here fails, a schema change has made users' stored data unreadable. Add a migration,
// and leave the sample as it is.

function createPhoneWithSample() {
  const phone = createTestPhone()
  for (const [key, item] of Object.entries(sampleItems)) {
    phone.storedItems.set(key, JSON.stringify(item))
  }
  return phone
}

function listSampleValues(keyPrefix: string) {
  const entries = Object.entries(sampleItems).filter(([key]) => key.startsWith(keyPrefix))
  return entries.map(([, item]) => item.value)
}

test('the jobs of format version 1 open whole', async () => {
  const [succeededJob, failedJob, runningJob] = listSampleValues('subweld:job:')

  const { queue } = await createPhoneWithSample().launch()
  await queue.waitUntilIdle()

  const interruption = { status: 'failed', errorKind: 'engine', finishedAt: expect.any(String) }
  expect(queue.store.getState().jobs).toEqual([
    { ...runningJob, ...interruption, errorMessage: 'Interrupted; tap Retry' },
    failedJob,
    succeededJob,
  ])
})

test('the settings of format version 1 open whole', async () => {
  const settings = createSettingsStore(createPhoneWithSample().storage, { onSaveError: () => {} })

  await settings.getState().initialize()

  expect(settings.getState()).toMatchObject(listSampleValues('subweld:settings')[0])
})

test('the entitlement of format version 1 opens whole', async () => {
  const record = await createEntitlementStorage(createPhoneWithSample().storage).load()

  expect([record]).toEqual(listSampleValues('subweld:entitlement'))
})

test('the imported fonts of format version 1 open whole', async () => {
  const phone = createPhoneWithSample()
  const fonts = listSampleValues('subweld:font:')
  phone.writeFile(fonts[0].fileUri)

  expect(await loadImportedFonts({ ...phone, createId: () => 'unused' })).toEqual(fonts)
})
