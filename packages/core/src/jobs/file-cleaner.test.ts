import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { JobError } from '../encoding'
import {
  DOCUMENTS_DIRECTORY_URI,
  IMPORTED_FONTS_DIRECTORY_URI,
  JOBS_DIRECTORY_URI,
  PRIVATE_DIRECTORY_URI,
  TEMPORARY_DIRECTORY_URI,
} from '../files'

const ENGINE_ERROR = new JobError('engine', 'The engine failed.')

async function launchAndSweep(phone) {
  const app = await phone.launch()
  await app.queue.waitUntilIdle()
  return app
}

test('a job that succeeds drops its input copies and grants, and keeps its thumbnails', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const [copy, granted] = [phone.pickInput('copy'), phone.pickInput('granted')]

  await app.runJob({ inputs: [copy, granted] })

  expect(phone.hasFile(copy.uri)).toBe(false)
  expect(phone.grantedUris.size).toBe(0)
  expect(phone.hasFile(granted.uri)).toBe(true)
  expect(phone.hasFile(copy.thumbnailUri)).toBe(true)
})

test('a failed job keeps its inputs, grants and segments across a restart', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const [copy, granted] = [phone.pickInput('copy'), phone.pickInput('granted')]
  const job = await app.runJob({ inputs: [copy, granted] }, ENGINE_ERROR)

  await launchAndSweep(phone)

  expect(phone.hasFile(copy.uri)).toBe(true)
  expect([...phone.grantedUris]).toEqual([granted.uri])
  expect(phone.listFiles(JOBS_DIRECTORY_URI)).toContain(`${job.id}/work/segment.mp4`)
})

test('keeps an input that another job can still retry with', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const { inputs } = await app.runJob({}, ENGINE_ERROR)

  await app.runJob({ inputs })

  expect(phone.hasFile(inputs[0].uri)).toBe(true)
})

test('an abandoned draft leaves nothing behind', async () => {
  const phone = createTestPhone()
  const { queue } = await launchAndSweep(phone)

  await queue.releaseInputs([phone.pickInput('copy'), phone.pickInput('granted')])

  expect(phone.listFiles(PRIVATE_DIRECTORY_URI)).toEqual([])
  expect(phone.grantedUris.size).toBe(0)
})

test('keeps a released input that another draft uses', async () => {
  const phone = createTestPhone()
  const { queue } = await launchAndSweep(phone)
  const input = phone.pickInput()
  phone.draftInputs.push(input)

  await queue.releaseInputs([input])

  expect(phone.hasFile(input.uri)).toBe(true)
})

test('keeps the inputs of a draft that is reset while its job is being created', async () => {
  const phone = createTestPhone()
  const app = await launchAndSweep(phone)
  const request = phone.createRequest()

  await Promise.all([app.enqueue(request), app.queue.releaseInputs(request.inputs)])

  expect(phone.hasFile(request.inputs[0].uri)).toBe(true)
})

test('never deletes an input that is in app documents', async () => {
  const phone = createTestPhone()
  const { queue } = await launchAndSweep(phone)
  const uri = phone.writeFile(`${DOCUMENTS_DIRECTORY_URI}/earlier-output.mp4`)

  await queue.releaseInputs([{ uri, thumbnailUri: null }])

  expect(phone.hasFile(uri)).toBe(true)
})

test('launch removes what a crash left', async () => {
  const phone = createTestPhone()
  phone.pickInput('copy')
  phone.pickInput('granted')
  phone.writeFile(`${JOBS_DIRECTORY_URI}/never-stored/track/subtitles.ass`)
  phone.writeFile(`${TEMPORARY_DIRECTORY_URI}/preview.jpg`)

  await launchAndSweep(phone)

  expect(phone.listFiles(PRIVATE_DIRECTORY_URI)).toEqual([])
  expect(phone.grantedUris.size).toBe(0)
})

test('launch keeps outputs without a job, imported fonts and the chosen directory', async () => {
  const phone = createTestPhone()
  const outputUri = phone.writeFile(`${DOCUMENTS_DIRECTORY_URI}/kept.mp4`)
  const fontUri = phone.writeFile(`${IMPORTED_FONTS_DIRECTORY_URI}/font.ttf`)
  phone.retainedUris.push(phone.pickDirectory().uri)

  await launchAndSweep(phone)

  expect([outputUri, fontUri].map(phone.hasFile)).toEqual([true, true])
  expect([...phone.grantedUris]).toEqual(phone.retainedUris)
})

test('keeps the grant of a former output directory until its last output is deleted', async () => {
  const phone = createTestPhone()
  const outputDirectory = phone.pickDirectory()
  phone.retainedUris.push(outputDirectory.uri)
  const job = await (await phone.launch()).runJob({ outputDirectory })
  phone.retainedUris.pop()

  const { queue } = await launchAndSweep(phone)
  expect([...phone.grantedUris]).toEqual([outputDirectory.uri])
  await queue.deleteOutput(job.id)

  expect(phone.grantedUris.size).toBe(0)
})
