import { expect, test, vi } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'

/** Starts a job of 20 s. */
async function startJob() {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { job, run } = await app.startJob()
  function reportAfter(delayMs: number, progress: Parameters<typeof run.report>[0]) {
    phone.clock.timeMs += delayMs
    run.report(progress)
    return app.queue.store.getState().runProgress
  }
  return { phone, app, job, run, reportAfter }
}

test('time left is (1 - progress) x elapsed / progress', async () => {
  const { reportAfter } = await startJob()

  expect(reportAfter(2000, { processedMs: 5000 })).toMatchObject({
    progress: 0.25,
    elapsedMs: 2000,
    remainingMs: 6000,
    speed: 2.5,
  })
})

test.each([
  [400, null],
  [500, 39_000],
])('at %i of 20,000 ms, time left is %s', async (processedMs, expected) => {
  const { reportAfter } = await startJob()

  expect(reportAfter(1000, { processedMs }).remainingMs).toBe(expected)
})

test('a resumed run computes time left and speed from the remaining work', async () => {
  const { reportAfter } = await startJob()

  expect(reportAfter(1000, { resumedMs: 12_000, processedMs: 14_000 })).toMatchObject({
    progress: 0.7,
    resumedProgress: 0.6,
    remainingMs: 3000,
    speed: 2,
  })
})

test('a retried job shows its kept progress before the engine reports', async () => {
  const { app, job, run, reportAfter } = await startJob()
  reportAfter(1000, { processedMs: 13_000, retainedMs: 12_000 })
  run.fail(new JobError('engine', 'The engine failed.'))
  await app.queue.waitUntilIdle()

  await app.queue.retryJob(job.id)
  await app.waitForRun(job.id)

  expect(app.queue.store.getState().runProgress).toMatchObject({ resumedProgress: 0.6 })
})

test('time spent suspended does not count as elapsed', async () => {
  const { app, reportAfter } = await startJob()
  app.expireBackgroundTask('suspending')
  reportAfter(1000, { processedMs: 10_000 })

  reportAfter(3_600_000, { processedMs: 10_000 })

  expect(reportAfter(500, { processedMs: 15_000 })).toMatchObject({ remainingMs: 500 })
})

test('publishes 4 of 100 reports in a second', async () => {
  const { app, reportAfter } = await startJob()
  const listener = vi.fn()
  app.queue.store.subscribe(listener)

  for (let index = 1; index <= 100; index += 1) reportAfter(10, { processedMs: index * 10 })

  expect(listener).toHaveBeenCalledTimes(4)
})

test('progress changes no job and writes no storage', async () => {
  const { phone, app, reportAfter } = await startJob()
  const { jobs } = app.queue.store.getState()
  const setItem = vi.spyOn(phone.storage, 'setItem')

  for (let index = 1; index <= 10; index += 1) reportAfter(500, { processedMs: index * 1000 })

  expect(app.queue.store.getState().jobs).toBe(jobs)
  expect(setItem).not.toHaveBeenCalled()
})
