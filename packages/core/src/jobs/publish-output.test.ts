import fs from 'node:fs'
import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { OUTPUT_CONTENT } from '../../../../test/support/scripted-pipeline'
import { DOCUMENTS_DIRECTORY_URI, JOBS_DIRECTORY_URI } from '../files'

const DESTINATIONS = ['app documents', 'a chosen directory']

function createDestination(phone, destination: string) {
  const outputDirectory = destination === 'app documents' ? null : phone.pickDirectory()
  if (outputDirectory) phone.retainedUris.push(outputDirectory.uri)
  return { outputDirectory, directoryUri: outputDirectory?.uri ?? DOCUMENTS_DIRECTORY_URI }
}

test.each(DESTINATIONS)('saves a name with an emoji to %s', async (destination) => {
  const phone = createTestPhone()
  const { outputDirectory, directoryUri } = createDestination(phone, destination)
  const app = await phone.launch()

  const job = await app.runJob({ name: 'Été 100% #1 🎬', outputDirectory })

  expect(phone.listFiles(directoryUri)).toEqual(['Été 100% #1 🎬.mp4'])
  expect(phone.readFile(job.outputUri)).toBe(OUTPUT_CONTENT)
  expect(job).toMatchObject({ outputBytes: OUTPUT_CONTENT.length, isOutputRedirected: false })
})

test.each(DESTINATIONS)('never overwrites a file in %s', async (destination) => {
  const phone = createTestPhone()
  const { outputDirectory, directoryUri } = createDestination(phone, destination)
  const existingUri = phone.writeFile(`${directoryUri}/Holiday.MP4`, 'the user’s video')
  const app = await phone.launch()

  const job = await app.runJob({ outputDirectory })

  expect(job.outputFileName).toBe('holiday (2).mp4')
  expect(phone.readFile(existingUri)).toBe('the user’s video')
})

test('keeps the video in app documents when the chosen directory is gone', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const outputDirectory = phone.pickDirectory()
  fs.rmdirSync(phone.getPath(outputDirectory.uri))

  const job = await app.runJob({ outputDirectory })

  expect(job).toMatchObject({ outputUri: 'app://documents/holiday.mp4', isOutputRedirected: true })
  expect(phone.readFile(job.outputUri)).toBe(OUTPUT_CONTENT)
})

test('discards a copy that is too short, and keeps the video in app documents', async () => {
  const phone = createTestPhone()
  phone.fileStore.copyToDirectory = async (_sourceUri, directoryUri, name) =>
    phone.writeFile(`${directoryUri}/${name}`, 'half')
  const app = await phone.launch()
  const outputDirectory = phone.pickDirectory()

  const job = await app.runJob({ outputDirectory })

  expect(job.isOutputRedirected).toBe(true)
  expect(phone.listFiles(outputDirectory.uri)).toEqual([])
})

test('cancelling during the copy leaves no file in the chosen directory', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const outputDirectory = phone.pickDirectory()
  const { job, run } = await app.startJob({ outputDirectory })
  const { copyToDirectory } = phone.fileStore
  phone.fileStore.copyToDirectory = (...args) => {
    void app.queue.cancelJob(job.id)
    return copyToDirectory(...args)
  }

  run.succeed()
  await app.queue.waitUntilIdle()

  expect(app.getJob(job.id).status).toBe('cancelled')
  expect(phone.listFiles(outputDirectory.uri)).toEqual([])
  expect(phone.listFiles(DOCUMENTS_DIRECTORY_URI)).toEqual([])
})

/** Returns false if the job ended in fewer than `callCount` calls. */
async function runJobAndKill(phone, outputDirectory, callCount: number) {
  const app = await phone.launch()
  const { job, run } = await app.startJob({ outputDirectory })
  app.killAfterCalls(callCount)
  run.succeed()
  const wasKilled = await Promise.race([
    app.killed.then(() => true),
    app.queue.waitUntilIdle().then(() => false),
  ])
  await app.kill()
  return { job, wasKilled }
}

test.each(DESTINATIONS)(
  'a kill at any step of saving to %s neither loses nor duplicates the video',
  async (destination) => {
    const statusesAtLaunch = new Set<string>()
    for (let callCount = 0; ; callCount += 1) {
      const phone = createTestPhone()
      const { outputDirectory, directoryUri } = createDestination(phone, destination)
      const { job, wasKilled } = await runJobAndKill(phone, outputDirectory, callCount)
      if (!wasKilled) break

      const app = await phone.launch({ succeedsAtOnce: true })
      const { status } = app.getJob(job.id)
      statusesAtLaunch.add(status)
      expect(phone.listFiles(directoryUri)).toEqual(status === 'failed' ? [] : ['holiday.mp4'])
      await app.queue.retryJob(job.id)
      await app.queue.waitUntilIdle()

      expect(phone.listFiles(directoryUri)).toEqual(['holiday.mp4'])
      expect(phone.readFile(app.getJob(job.id).outputUri)).toBe(OUTPUT_CONTENT)
      expect(phone.listFiles(JOBS_DIRECTORY_URI)).toEqual([`${job.id}/log.txt`])
    }
    expect([...statusesAtLaunch]).toEqual(['failed', 'succeeded'])
  },
)
