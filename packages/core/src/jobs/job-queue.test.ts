import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'
import { DOCUMENTS_DIRECTORY_URI, JOBS_DIRECTORY_URI } from '../files'

const ENGINE_ERROR = new JobError('engine', 'The engine failed.')

test('a second job waits while the first runs', async () => {
  const app = await createTestPhone().launch()
  const { job: first } = await app.startJob()

  const second = await app.enqueue()

  expect([app.getJob(first.id).status, app.getJob(second.id).status]).toEqual(['running', 'queued'])
})

test('jobs run in queued order across a restart, even if the clock goes back', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  await app.startJob()
  const queuedIds = []
  for (const clockChangeMs of [0, 0, -60_000, 0]) {
    phone.clock.timeMs += clockChangeMs
    queuedIds.push((await app.enqueue()).id)
  }
  await app.kill()

  const nextApp = await phone.launch({ succeedsAtOnce: true })
  await nextApp.queue.waitUntilIdle()

  expect(nextApp.runs.map(({ jobId }) => jobId)).toEqual(queuedIds)
})

test('a retried job goes to the end of the queue', async () => {
  const app = await createTestPhone().launch()
  const failedJob = await app.runJob({}, ENGINE_ERROR)
  const { run } = await app.startJob()
  const queuedJob = await app.enqueue()

  await app.queue.retryJob(failedJob.id)
  run.succeed()
  await app.waitForRun(queuedJob.id)

  expect(app.getJob(failedJob.id)).toMatchObject({ status: 'queued', errorMessage: null })
})

test('a double tap on Retry runs the job once', async () => {
  const app = await createTestPhone().launch()
  const { id } = await app.runJob({}, ENGINE_ERROR)

  await Promise.all([app.queue.retryJob(id), app.queue.retryJob(id)])
  const run = await app.waitForRun(id)
  run.fail(ENGINE_ERROR)
  await app.queue.waitUntilIdle()

  expect(app.runs).toHaveLength(2)
})

test('a job found running at launch is failed as interrupted', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()
  run.report({ processedMs: 13_000, retainedMs: 12_000 })
  await app.kill()

  const nextApp = await phone.launch()

  expect(nextApp.getJob(job.id)).toMatchObject({
    status: 'failed',
    errorKind: 'engine',
    errorMessage: 'Interrupted; tap Retry',
    progress: 0.6,
  })
})

test('cancelling a running job stops it and deletes its work files', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()

  await app.queue.cancelJob(job.id)

  expect(run.options.signal.aborted).toBe(true)
  expect(app.getJob(job.id)).toMatchObject({ status: 'cancelled', progress: 0 })
  expect(phone.listFiles(JOBS_DIRECTORY_URI)).toEqual([`${job.id}/log.txt`])
  expect(phone.listFiles(DOCUMENTS_DIRECTORY_URI)).toEqual([])
})

test('cancelling a queued job leaves the running job alone', async () => {
  const app = await createTestPhone().launch()
  const { run } = await app.startJob()
  const queuedJob = await app.enqueue()

  await app.queue.cancelJob(queuedJob.id)

  expect(app.getJob(queuedJob.id).status).toBe('cancelled')
  expect(run.options.signal.aborted).toBe(false)
})

test('late events of a cancelled run do not reach the next run', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run: cancelledRun } = await app.startJob()
  await app.queue.cancelJob(job.id)
  await app.queue.retryJob(job.id)
  await app.waitForRun(job.id)
  const state = app.queue.store.getState()
  const storedItems = new Map(phone.storedItems)

  cancelledRun.report({ processedMs: 19_000, retainedMs: 19_000 })
  cancelledRun.options.onLogLine('late line')

  expect(app.queue.store.getState()).toBe(state)
  expect(phone.storedItems).toEqual(storedItems)
  expect(await app.queue.readLog(job.id)).toEqual([])
})

test('deleting a running job cancels it and starts the next', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()
  const nextJob = await app.enqueue()

  await app.queue.deleteJob(job.id, { deletesOutput: false })
  await app.waitForRun(nextJob.id)

  expect(run.options.signal.aborted).toBe(true)
  expect(app.queue.store.getState().jobs.map(({ id }) => id)).toEqual([nextJob.id])
})

test('announces jobs that succeed or fail, and not one that is cancelled', async () => {
  const app = await createTestPhone().launch()

  await app.runJob()
  await app.runJob({}, ENGINE_ERROR)
  await app.queue.cancelJob((await app.startJob()).job.id)

  expect(app.events.map(({ type, job }) => [type, job.status])).toEqual([
    ['finished', 'succeeded'],
    ['finished', 'failed'],
  ])
})

test('holds one background task for consecutive jobs', async () => {
  const app = await createTestPhone().launch()
  const { run } = await app.startJob({ name: 'first' })
  const secondJob = await app.enqueue({ name: 'second' })

  run.succeed()
  const secondRun = await app.waitForRun(secondJob.id)
  secondRun.report({ processedMs: 5000 })
  expect(app.backgroundExecution.stop).not.toHaveBeenCalled()
  secondRun.succeed()
  await app.queue.waitUntilIdle()

  expect(app.backgroundExecution.start).toHaveBeenCalledTimes(1)
  expect(app.backgroundExecution.update).toHaveBeenCalledWith({ title: 'second', progress: 0.25 })
  expect(app.backgroundExecution.stop).toHaveBeenCalledTimes(1)
})

test('says when the OS will not let the job continue in the background', async () => {
  const app = await createTestPhone().launch()
  app.backgroundExecution.start.mockResolvedValue({ canContinueInBackground: false })

  await app.startJob()

  expect(app.queue.store.getState().canContinueInBackground).toBe(false)
})

test('a job that the OS stops is interrupted and keeps its segments', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job } = await app.startJob()

  app.expireBackgroundTask('stopped')
  await app.queue.waitUntilIdle()

  expect(app.getJob(job.id).errorMessage).toBe('Interrupted; tap Retry')
  expect(phone.listFiles(JOBS_DIRECTORY_URI)).toContain(`${job.id}/work/segment.mp4`)
})

test('the job after one that the OS stopped asks for a new background task', async () => {
  const app = await createTestPhone().launch()
  await app.startJob()
  const nextJob = await app.enqueue()

  app.expireBackgroundTask('stopped')
  await app.waitForRun(nextJob.id)

  expect(app.backgroundExecution.start).toHaveBeenCalledTimes(2)
})

test('a job that the OS suspends is announced and keeps running', async () => {
  const app = await createTestPhone().launch()
  const { job } = await app.startJob()

  app.expireBackgroundTask('suspending')

  expect(app.events).toEqual([{ type: 'suspending', job: app.getJob(job.id) }])
  expect(app.getJob(job.id).status).toBe('running')
})

test('keeps the last 200 log lines across a restart', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()
  const lines = Array.from({ length: 250 }, (_, index) => `line ${index}`)
  lines.forEach((line) => run.options.onLogLine(line))
  run.fail(ENGINE_ERROR)
  await app.queue.waitUntilIdle()

  const { queue } = await phone.launch()

  expect(await queue.readLog(job.id)).toEqual(lines.slice(50))
})
