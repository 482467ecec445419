import fs from 'node:fs'
import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { PRIVATE_DIRECTORY_URI } from '../files'

async function finishJob() {
  const phone = createTestPhone()
  const app = await phone.launch()
  return { phone, app, job: await app.runJob() }
}

test.each([true, false])('deleting a job with deletesOutput %s', async (deletesOutput) => {
  const { phone, app, job } = await finishJob()

  await app.queue.deleteJob(job.id, { deletesOutput })

  expect(phone.hasFile(job.outputUri)).toBe(!deletesOutput)
  expect(phone.listFiles(PRIVATE_DIRECTORY_URI)).toEqual([])
  expect(phone.storedItems.size).toBe(0)
})

test('deleting the output keeps the job', async () => {
  const { phone, app, job } = await finishJob()

  await app.queue.deleteOutput(job.id)

  expect(phone.hasFile(job.outputUri)).toBe(false)
  expect((await phone.launch()).getJob(job.id)).toEqual({ ...job, outputUri: null })
})

test('keeps the job when its output cannot be deleted', async () => {
  const { phone, app, job } = await finishJob()
  phone.fileStore.delete = () => Promise.reject(new Error('EACCES'))

  const deletion = app.queue.deleteJob(job.id, { deletesOutput: true })

  await expect(deletion).rejects.toThrow('holiday.mp4 couldn’t be deleted.')
  expect(app.getJob(job.id)).toBe(job)
})

test('does not delete another file that the user put at the output’s path', async () => {
  const { phone, app, job } = await finishJob()
  phone.writeFile(job.outputUri, 'a different and longer video')

  await app.queue.deleteJob(job.id, { deletesOutput: true })

  expect(phone.hasFile(job.outputUri)).toBe(true)
})

test('an old job does not delete a newer output that took its name', async () => {
  const { phone, app, job: oldJob } = await finishJob()
  fs.rmSync(phone.getPath(oldJob.outputUri))
  const newJob = await app.runJob()

  await app.queue.deleteJob(oldJob.id, { deletesOutput: true })

  expect(newJob.outputUri).toBe(oldJob.outputUri)
  expect(phone.hasFile(newJob.outputUri)).toBe(true)
})
