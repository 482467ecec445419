import { expect, test, vi } from 'vitest'
import { createJob, storeJobs } from '../../../../test/support/job-factories'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'
import { JOBS_DIRECTORY_URI, PRIVATE_DIRECTORY_URI } from '../files'
import { serializeJobEntry } from './job-repository'

/** Newest first, and all later than the test phone's clock. */
function createHistory(jobCount: number) {
  const createdAtMs = Date.parse('2028-01-01T00:00:00.000Z')
  return Array.from({ length: jobCount }, (_, index) =>
    createJob({ createdAt: new Date(createdAtMs - index * 60_000).toISOString() }),
  )
}

/** Lets the first page load, and holds the later ones until the returned function is called. */
function holdOlderPages(phone) {
  const { multiGet } = phone.storage
  let releasePages = () => {}
  const released = new Promise<void>((resolve) => (releasePages = resolve))
  vi.spyOn(phone.storage, 'multiGet')
    .mockImplementation((keys) => released.then(() => multiGet(keys)))
    .mockImplementationOnce(multiGet)
  return releasePages
}

test('launch with 1,000 jobs waits for the newest 20 only', async () => {
  const phone = createTestPhone()
  const history = createHistory(1000)
  await storeJobs(phone.storage, history)
  const releasePages = holdOlderPages(phone)

  const state = (await phone.launch()).queue.store.getState()
  releasePages()

  expect(state).toMatchObject({ loadStatus: 'partial', jobs: history.slice(0, 20) })
})

test('the rest of the history loads after launch, newest first', async () => {
  const phone = createTestPhone()
  const history = createHistory(75)
  await storeJobs(phone.storage, history)

  const { queue } = await phone.launch()
  await queue.waitUntilIdle()

  expect(queue.store.getState()).toMatchObject({ loadStatus: 'complete', jobs: history })
})

test('an active job loads with the first page however old it is', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job } = await app.startJob()
  await app.kill()
  await storeJobs(phone.storage, createHistory(50))
  const releasePages = holdOlderPages(phone)

  const loadedJob = (await phone.launch()).getJob(job.id)
  releasePages()

  expect(loadedJob.errorMessage).toBe('Interrupted; tap Retry')
})

test('the launch sweep keeps a video that is picked while the history loads', async () => {
  const phone = createTestPhone()
  await storeJobs(phone.storage, createHistory(50))
  const releasePages = holdOlderPages(phone)
  const { queue } = await phone.launch()

  const [copy, granted] = [phone.pickInput('copy'), phone.pickInput('granted')]
  releasePages()
  await queue.waitUntilIdle()

  expect([copy.uri, copy.thumbnailUri].map(phone.hasFile)).toEqual([true, true])
  expect([...phone.grantedUris]).toEqual([granted.uri])
})

test('a grant that is released while the history loads stays if an old job needs it', async () => {
  const phone = createTestPhone()
  const input = phone.pickInput('granted')
  const oldJob = createJob({ status: 'cancelled', inputs: [input] })
  await storeJobs(phone.storage, [...createHistory(50), oldJob])
  const releasePages = holdOlderPages(phone)
  const { queue } = await phone.launch()

  await queue.releaseInputs([input])
  releasePages()
  await queue.waitUntilIdle()

  expect([...phone.grantedUris]).toEqual([input.uri])
})

test('a launch that could not read storage can be tried again', async () => {
  const phone = createTestPhone()
  const input = phone.pickInput()
  await storeJobs(phone.storage, [createJob({ status: 'cancelled', inputs: [input] })])
  vi.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'))

  await expect(phone.launch()).rejects.toThrow('SQLITE_IOERR')
  const { queue } = await phone.launch()

  expect(queue.store.getState().jobs).toHaveLength(1)
  expect(phone.hasFile(input.uri)).toBe(true)
})

const DAMAGES: [string, (text: string) => string][] = [
  ['truncated', (text) => text.slice(0, 100)],
  ['invalid', (text) => text.replace('"failed"', '"unknown"')],
  ['newer', (text) => text.replace('"version":1', '"version":2')],
]

async function storeDamagedJob(damageText: (text: string) => string) {
  const phone = createTestPhone()
  const app = await phone.launch()
  const readableJob = await app.runJob()
  const inputs = [phone.pickInput('copy'), phone.pickInput('granted')]
  const damagedJob = await app.runJob({ inputs }, new JobError('engine', 'The engine failed.'))
  const [key, text] = serializeJobEntry(damagedJob)
  phone.storedItems.set(key, damageText(text))
  return { phone, readableJob }
}

test.each(DAMAGES)(
  'a record that is %s does not hide the other jobs',
  async (_name, damageText) => {
    const { phone, readableJob } = await storeDamagedJob(damageText)

    const { queue } = await phone.launch()
    await queue.waitUntilIdle()

    expect(queue.store.getState()).toMatchObject({ jobs: [readableJob], unreadableRecordCount: 1 })
  },
)

test.each(DAMAGES)(
  'a record that is %s keeps its text, files and grants',
  async (_name, damageText) => {
    const { phone } = await storeDamagedJob(damageText)
    const storedItems = new Map(phone.storedItems)
    const files = phone.listFiles(PRIVATE_DIRECTORY_URI)
    phone.writeFile(`${JOBS_DIRECTORY_URI}/never-stored/log.txt`)

    await (await phone.launch()).queue.waitUntilIdle()

    expect(phone.storedItems).toEqual(storedItems)
    expect(phone.listFiles(PRIVATE_DIRECTORY_URI)).toEqual(files)
    expect(phone.grantedUris.size).toBe(1)
  },
)

test('a row that storage cannot return does not hide the other jobs', async () => {
  const phone = createTestPhone()
  const history = createHistory(3)
  await storeJobs(phone.storage, history)
  const error = new Error('Row too big to fit into CursorWindow')
  vi.spyOn(phone.storage, 'multiGet').mockRejectedValue(error)
  vi.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(error)

  const { queue } = await phone.launch()
  await queue.waitUntilIdle()

  expect(queue.store.getState()).toMatchObject({ jobs: history.slice(1), unreadableRecordCount: 1 })
})
