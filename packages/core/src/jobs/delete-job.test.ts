import fs from 'node:fs'
import { expect, test, vi } from 'vitest'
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

test('clearing finished jobs is one update that keeps outputs and active jobs', async () => {
  const { phone, app, job: firstJob } = await finishJob()
  const secondJob = await app.runJob()
  const { job: runningJob } = await app.startJob()
  const listener = vi.fn()
  app.queue.store.subscribe(listener)

  await app.queue.deleteFinishedJobs([firstJob.id, secondJob.id, runningJob.id])

  expect(listener).toHaveBeenCalledTimes(1)
  expect(app.queue.store.getState().jobs).toMatchObject([{ id: runningJob.id }])
  expect([...phone.storedItems.keys()].filter((key) => !key.endsWith(runningJob.id))).toEqual([])
  expect(phone.hasFile(firstJob.outputUri)).toBe(true)
  expect(phone.hasFile(firstJob.inputs[0].thumbnailUri)).toBe(false)
})

test('a job that cannot be cleared comes back with its files', async () => {
  const { phone, app, job } = await finishJob()
  phone.storage.removeItem = () => Promise.reject(new Error('SQLITE_IOERR'))

  await expect(app.queue.deleteFinishedJobs([job.id])).rejects.toThrow('couldn’t be cleared')

  expect(app.getJob(job.id)).toBe(job)
  expect(phone.hasFile(job.inputs[0].thumbnailUri)).toBe(true)
})
