import fs from 'node:fs'
import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'
import { JOBS_DIRECTORY_URI } from '../files'

async function failOnMissingInput() {
  const phone = createTestPhone()
  const app = await phone.launch({ succeedsAtOnce: true })
  const inputs = [phone.pickInput('granted'), phone.pickInput('granted')]
  fs.rmSync(phone.getPath(inputs[1].uri))
  const { id } = await app.enqueue({ inputs })
  await app.queue.waitUntilIdle()
  return { phone, app, inputs, id }
}

test('a job whose input is gone fails and names that input', async () => {
  const { app, inputs, id } = await failOnMissingInput()

  expect(app.getJob(id)).toMatchObject({
    errorKind: 'media',
    errorMessage: 'File moved or deleted',
    faultyInputId: inputs[1].id,
  })
})

test('picking a missing input again keeps the rest of the job', async () => {
  const { phone, app, inputs, id } = await failOnMissingInput()
  const replacement = phone.pickInput()

  await app.queue.replaceInput(id, inputs[1].id, replacement)
  await app.queue.retryJob(id)
  await app.queue.waitUntilIdle()

  expect(app.getJob(id)).toMatchObject({
    status: 'succeeded',
    inputs: [inputs[0], { ...replacement, order: 1 }],
  })
})

test('refuses to replace the input of a running job', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job } = await app.startJob()

  const replacement = app.queue.replaceInput(job.id, job.inputs[0].id, phone.pickInput())

  await expect(replacement).rejects.toThrow('can’t be changed now')
})

test('a replacement that cannot be stored leaves no copy', async () => {
  const { phone, app, inputs, id } = await failOnMissingInput()
  const replacement = phone.pickInput()
  phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'))

  await expect(app.queue.replaceInput(id, inputs[1].id, replacement)).rejects.toThrow('SQLITE_FULL')

  expect(phone.hasFile(replacement.uri)).toBe(false)
})

test.each([
  [2_900_000, 'Not enough storage. This job needs 3 MB, and 2.9 MB is free.'],
  [3_000_000, null],
])('with 2 MB of inputs and %i bytes free, the error is %s', async (freeBytes, expected) => {
  const phone = createTestPhone()
  phone.fileStore.getFreeBytes = async () => freeBytes
  const app = await phone.launch({ succeedsAtOnce: true })

  const { id } = await app.enqueue()
  await app.queue.waitUntilIdle()

  expect(app.getJob(id)).toMatchObject({ errorKind: expected && 'storage', errorMessage: expected })
})

test('the segments of an earlier run count towards the space that Retry needs', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { id } = await app.runJob({}, new JobError('storage', 'Storage ran out.'))
  phone.writeFile(`${JOBS_DIRECTORY_URI}/${id}/work/large.mp4`, 'x'.repeat(2_000_000))
  phone.fileStore.getFreeBytes = async () => 1_000_000

  await app.queue.retryJob(id)
  await app.waitForRun(id)

  expect(app.getJob(id).status).toBe('running')
})

test('an unexpected error fails the job in plain words and goes to the log', async () => {
  const app = await createTestPhone().launch()

  const job = await app.runJob({}, new TypeError('x is undefined'))

  expect(job).toMatchObject({ errorKind: 'engine', errorMessage: expect.stringMatching(/^Some/) })
  expect(await app.queue.readLog(job.id)).toEqual(['TypeError: x is undefined'])
})

test('a video that is finished when storage is too full to record it is not lost', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()
  const { setItem } = phone.storage
  phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'))
  run.succeed()
  await app.queue.waitUntilIdle()
  phone.storage.setItem = setItem

  const nextApp = await phone.launch()

  expect(nextApp.getJob(job.id)).toMatchObject({
    status: 'succeeded',
    outputFileName: 'holiday.mp4',
  })
})
