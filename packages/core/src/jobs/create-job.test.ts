import { expect, test } from 'vitest'
import { createTestPhone } from '../../../../test/support/queue-harness'
import { FREE_PRESET } from '../encoding'
import { JOBS_DIRECTORY_URI } from '../files'
import { DEFAULT_SUBTITLE_STYLE } from '../subtitle-rendering'
import { parseSubtitle } from '../subtitles'

const VALID_SRT =
  '1\n00:00:00,100 --> 00:00:00,500\nOpening\n\n2\n00:00:03,000 --> 00:00:05,000\nHello\n'

async function createBurnFields(phone, text: string, offsetMs = 0) {
  const document = await parseSubtitle({ name: 'talk.srt', bytes: new TextEncoder().encode(text) })
  const subtitle = { document, style: DEFAULT_SUBTITLE_STYLE, offsetMs, importedFonts: [] }
  return { type: 'burn' as const, inputs: [phone.pickInput()], subtitle }
}

test('submitting one request twice at once makes one job', async () => {
  const phone = createTestPhone()
  const app = await phone.launch({ succeedsAtOnce: true })
  const request = phone.createRequest()

  await Promise.all([app.enqueue(request), app.enqueue(request)])
  await app.queue.waitUntilIdle()

  expect(app.queue.store.getState().jobs).toHaveLength(1)
  expect(app.runs).toHaveLength(1)
})

test('submitting the request of a running job returns that job', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const request = phone.createRequest()
  await app.startJob(request)

  expect(await app.enqueue(request)).toMatchObject({ id: request.id, status: 'running' })
})

const PREMIUM_REQUESTS = [
  { settings: { ...FREE_PRESET, maxHeight: 2160 } },
  { settings: { ...FREE_PRESET, crf: 18 } },
  { settings: { ...FREE_PRESET, audioKbps: 256 } },
  { settings: { ...FREE_PRESET, container: 'mkv' } },
  { settings: { ...FREE_PRESET, videoCodec: 'hevc' } },
  { forcesReencode: true },
] as const

test.each(PREMIUM_REQUESTS)('refuses premium request %# from a free user', async (overrides) => {
  const app = await createTestPhone().launch()

  await expect(app.enqueue(overrides)).rejects.toThrow('need Premium')
  expect(app.queue.store.getState().jobs).toEqual([])
})

test('accepts advanced settings from a premium user', async () => {
  const phone = createTestPhone()
  const { queue } = await phone.launch()

  const job = await queue.enqueueJob(phone.createRequest(PREMIUM_REQUESTS[1]), { isPremium: true })

  expect(job).toMatchObject({ status: 'queued', settings: { crf: 18 } })
})

test.each([1, 21])('refuses a merge of %i clips', async (clipCount) => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const inputs = Array.from({ length: clipCount }, () => phone.pickInput())

  await expect(app.enqueue({ inputs })).rejects.toThrow('2 to 20 clips')
})

test('refuses a name that would leave the output directory', async () => {
  const app = await createTestPhone().launch()

  await expect(app.enqueue({ name: '../private/holiday' })).rejects.toThrow('can’t contain')
})

test('does not double an extension that the user typed', async () => {
  const app = await createTestPhone().launch()

  const job = await app.runJob({ name: ' holiday.MP4 ' })

  expect(job.outputFileName).toBe('holiday.mp4')
})

test('refuses subtitles that have an error', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  const burn = await createBurnFields(phone, VALID_SRT.replace('-->', '->'))

  await expect(app.enqueue(burn)).rejects.toThrow('Fix the errors in talk.srt')
})

test('a typed extension does not count towards the length of the name', async () => {
  const app = await createTestPhone().launch()
  const name = 'x'.repeat(120)

  const job = await app.enqueue({ name: `${name}.mp4` })

  expect(job.name).toBe(name)
})

test('writes the subtitle copy and the track before a burn is queued', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()

  const { subtitle } = await app.enqueue(await createBurnFields(phone, VALID_SRT))

  expect(phone.readFile(subtitle.uri)).toContain('00:00:03,000 --> 00:00:05,000')
  expect(phone.readFile(subtitle.track.assUri)).toMatch(/^Dialogue:.*Hello/m)
})

test.each([
  [0, 4000],
  [2000, 2300],
  [-4000, 500],
])('with an offset of %i ms, the poster is taken during a cue', async (offsetMs, expectedMs) => {
  const phone = createTestPhone()
  const app = await phone.launch()

  const job = await app.enqueue(await createBurnFields(phone, VALID_SRT, offsetMs))

  expect(job.subtitle.posterTimeMs).toBe(expectedMs)
})

test.each([
  [0, true],
  [-600_000, false],
])('with an offset of %i ms, hasVisibleCue is %s', async (offsetMs, expected) => {
  const phone = createTestPhone()
  const app = await phone.launch()

  const job = await app.enqueue(await createBurnFields(phone, VALID_SRT, offsetMs))

  expect(job.subtitle.hasVisibleCue).toBe(expected)
})

test('a job that cannot be stored is not queued and leaves no file', async () => {
  const phone = createTestPhone()
  const app = await phone.launch()
  phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'))

  await expect(app.enqueue(await createBurnFields(phone, VALID_SRT))).rejects.toThrow('SQLITE_FULL')

  expect(app.queue.store.getState().jobs).toEqual([])
  expect(phone.listFiles(JOBS_DIRECTORY_URI)).toEqual([])
})
