import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTestPhone, waitUntil } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'
import { DOCUMENTS_DIRECTORY_URI, JOBS_DIRECTORY_URI, PRIVATE_DIRECTORY_URI } from '../files'
import type { JobStatus } from './job'
import { isJobActive } from './job-status'

const SEED = 20270110

interface Model {
  /** In order of creation. */
  statuses: Map<string, JobStatus>
  /** The running job, then the queued ones. */
  activeIds: string[]
  outputCount: number
}

type Phone = ReturnType<typeof createTestPhone>
type App = Awaited<ReturnType<Phone['launch']>>
interface System {
  phone: Phone
  app: App
  maxRunningCount: number
}

async function launch(system: Omit<System, 'app'>) {
  const app = await system.phone.launch()
  app.queue.store.subscribe(({ jobs }) => {
    const runningCount = jobs.filter(({ status }) => status === 'running').length
    const encodeCount = app.runs.filter(({ isActive }) => isActive).length
    system.maxRunningCount = Math.max(system.maxRunningCount, runningCount, encodeCount)
  })
  return Object.assign(system, { app })
}

function setStatus(model: Model, jobId: string, status: JobStatus) {
  model.activeIds = model.activeIds.filter((id) => id !== jobId)
  if (status === 'queued') model.activeIds.push(jobId)
  model.statuses.set(jobId, status)
  if (model.activeIds.length > 0) model.statuses.set(model.activeIds[0], 'running')
}

function selectJobId(model: Model, index: number) {
  return [...model.statuses.keys()][index % model.statuses.size] ?? 'unknown-job'
}

const ACTIONS = {
  async start(model: Model, { app }: System) {
    setStatus(model, (await app.enqueue()).id, 'queued')
  },
  async succeed(model: Model, { app }: System) {
    if (model.activeIds.length === 0) return
    app.runs.at(-1).succeed()
    model.outputCount += 1
    setStatus(model, model.activeIds[0], 'succeeded')
  },
  async fail(model: Model, { app }: System) {
    if (model.activeIds.length === 0) return
    app.runs.at(-1).fail(new JobError('engine', 'The engine failed.'))
    setStatus(model, model.activeIds[0], 'failed')
  },
  async cancel(model: Model, { app }: System, jobId: string) {
    await app.queue.cancelJob(jobId)
    if (model.activeIds.includes(jobId)) setStatus(model, jobId, 'cancelled')
  },
  async retry(model: Model, { app }: System, jobId: string) {
    await app.queue.retryJob(jobId)
    const status = model.statuses.get(jobId)
    if (status === 'failed' || status === 'cancelled') setStatus(model, jobId, 'queued')
  },
  async delete(model: Model, { app }: System, jobId: string) {
    await app.queue.deleteJob(jobId, { deletesOutput: true })
    if (model.statuses.get(jobId) === 'succeeded') model.outputCount -= 1
    setStatus(model, jobId, 'cancelled')
    model.statuses.delete(jobId)
  },
  async restart(model: Model, system: System) {
    await system.app.kill()
    await launch(system)
    if (model.activeIds.length > 0) setStatus(model, model.activeIds[0], 'failed')
  },
}

const eventArbitrary = fc.record({
  name: fc.constantFrom('start', ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  jobIndex: fc.nat(7),
})

/** Only a job that can still continue may have work files. */
function expectNoLeftoverFiles({ phone, app }: System) {
  const leftoverFiles = phone.listFiles(JOBS_DIRECTORY_URI).filter((file) => {
    const [jobId, name] = file.split('/')
    const status = app.getJob(jobId)?.status
    return !status || (name !== 'log.txt' && (status === 'succeeded' || status === 'cancelled'))
  })
  expect(leftoverFiles).toEqual([])
}

async function expectSystemToMatch(model: Model, system: System) {
  const { app, phone } = system
  if (model.activeIds.length > 0) await app.waitForRun(model.activeIds[0])
  else await app.queue.waitUntilIdle()

  const { jobs } = app.queue.store.getState()
  expect(new Map(jobs.map(({ id, status }) => [id, status]))).toEqual(model.statuses)
  expect(phone.listFiles(DOCUMENTS_DIRECTORY_URI)).toHaveLength(model.outputCount)
  expect(system.maxRunningCount).toBeLessThanOrEqual(1)
  expectNoLeftoverFiles(system)
}

async function expectDeletingAllJobsToLeaveNothing({ phone, app }: System) {
  const { jobs } = app.queue.store.getState()
  await Promise.all(jobs.map(({ id }) => app.queue.deleteJob(id, { deletesOutput: true })))
  await app.queue.waitUntilIdle()

  expect(phone.listFiles(PRIVATE_DIRECTORY_URI)).toEqual([])
  expect(phone.listFiles(DOCUMENTS_DIRECTORY_URI)).toEqual([])
  expect([...phone.storedItems.keys()]).toEqual([])
}

test('the queue follows its model through random events', async () => {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 40, size: 'max' })
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const model: Model = { statuses: new Map(), activeIds: [], outputCount: 0 }
    const system = await launch({ phone: createTestPhone(), maxRunningCount: 0 })
    for (const { name, jobIndex } of events) {
      await ACTIONS[name](model, system, selectJobId(model, jobIndex))
      await expectSystemToMatch(model, system)
    }
    await expectDeletingAllJobsToLeaveNothing(system)
  })

  await fc.assert(property, { seed: SEED, numRuns: 60 })
})

test('random events that overlap never run two jobs or leave a file', async () => {
  const stepArbitrary = fc.record({ event: eventArbitrary, tickCount: fc.nat(12) })
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' })
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const system = await launch({ phone: createTestPhone(), maxRunningCount: 0 })
    let pendingCalls: Promise<unknown>[] = []
    for (const { event, tickCount } of steps) {
      const { queue, runs, enqueue, kill } = system.app
      const { jobs } = queue.store.getState()
      const jobId = jobs[event.jobIndex % jobs.length]?.id ?? 'unknown-job'
      if (event.name === 'start') pendingCalls.push(enqueue())
      if (event.name === 'cancel') pendingCalls.push(queue.cancelJob(jobId))
      if (event.name === 'retry') pendingCalls.push(queue.retryJob(jobId))
      if (event.name === 'delete')
        pendingCalls.push(queue.deleteJob(jobId, { deletesOutput: true }))
      if (event.name === 'succeed') runs.at(-1)?.succeed()
      if (event.name === 'fail') runs.at(-1)?.fail(new JobError('engine', 'The engine failed.'))
      if (event.name === 'restart') {
        await kill()
        await launch(system)
        pendingCalls = []
      }
      for (let tick = 0; tick < tickCount; tick += 1) await new Promise(setImmediate)
    }

    await Promise.all(pendingCalls)
    await waitUntil(() => {
      system.app.runs.at(-1)?.succeed()
      expect(system.app.queue.store.getState().jobs.filter(isJobActive)).toEqual([])
    })
    await system.app.queue.waitUntilIdle()
    expect(system.maxRunningCount).toBeLessThanOrEqual(1)
    expectNoLeftoverFiles(system)
    await expectDeletingAllJobsToLeaveNothing(system)
  })

  await fc.assert(property, { seed: SEED, numRuns: 60 })
})
