import fs from 'node:fs'
import path from 'node:path'
import { DOCUMENTS_DIRECTORY_URI, JOBS_DIRECTORY_URI } from '@subweld/core/files'
import { probeVideo } from '@subweld/core/media'
import { expect, test, vi } from 'vitest'
import { createProgressStep, createSubtitleFailureScript } from '../encoder.fake'
import { findColor, probeFile, readFrame, readFrameHashes } from '../support/media-analysis'
import { createPickedFile, getFixturePath } from '../support/media-fixtures'
import {
  CAPTION_COLOR,
  CAPTION_SRT,
  createFixtureRequest,
  createSubtitleRequest,
  probeFixture,
} from '../support/media-job-requests'
import { launchMediaQueue } from '../support/media-queue'
import { createTemporaryDirectory } from '../support/temporary-directory'

const isThirdSegment = (args: readonly string[]) => args.at(-1)!.endsWith('segment-2.mp4')

async function prepareBurn() {
  const app = await launchMediaQueue(createTemporaryDirectory())
  const request = await createFixtureRequest(app.services, 'burn')
  const listJobFiles = () => fs.readdirSync(app.getPath(`${JOBS_DIRECTORY_URI}/${request.id}`))
  return { app, request, listJobFiles }
}

/** Burns a copy of the fixture that the test may change, and fails at the third segment. */
async function interruptBurnOfCopy() {
  const { app, request } = await prepareBurn()
  const inputPath = path.join(createTemporaryDirectory(), 'clip.mp4')
  fs.copyFileSync(getFixturePath('baseline.mp4'), inputPath)
  const input = await probeVideo(app.services, createPickedFile(inputPath))
  app.engine.addScript({ matches: isThirdSegment, ending: 'interrupted' })
  return { app, input, inputPath, job: await app.runJob({ ...request, inputs: [input] }) }
}

async function countCaptionPixels(filePath: string, timeSeconds?: number) {
  return findColor(await readFrame(filePath, timeSeconds), CAPTION_COLOR, 70).count
}

test('the poster of a burn shows a caption', async () => {
  const { app, request } = await prepareBurn()

  const job = await app.runJob(request)

  expect(await countCaptionPixels(app.getPath(job.posterUri))).toBeGreaterThan(50)
})

test('a burn that succeeds keeps only its log, poster and subtitle copy', async () => {
  const { app, request, listJobFiles } = await prepareBurn()

  const job = await app.runJob(request)

  expect(listJobFiles()).toEqual(['log.txt', 'poster.jpg', `subtitle-${job.subtitle.id}.srt`])
})

test('cancelling stops the engine and leaves no partial file', async () => {
  const { app, request, listJobFiles } = await prepareBurn()
  const steps = [createProgressStep(200)]
  app.engine.addScript({ matches: isThirdSegment, steps, ending: 'waitUntilCancelled' })
  await app.queue.enqueueJob(request, { isPremium: false })
  await vi.waitFor(() => expect(app.countSegmentCommands()).toBe(3), { timeout: 60_000 })

  await app.queue.cancelJob(request.id)

  expect(app.queue.store.getState().jobs[0].status).toBe('cancelled')
  expect(listJobFiles()).not.toContain('work')
  expect(await app.services.fileStore.getDirectorySize(DOCUMENTS_DIRECTORY_URI)).toBe(0)
})

test('an engine that the OS kills leaves an interrupted job with its complete segments', async () => {
  const { job } = await interruptBurnOfCopy()

  expect(job).toMatchObject({
    errorKind: 'engine',
    errorMessage: 'Interrupted; tap Retry',
    progress: 0.5,
  })
})

test('a disk that fills gives the numbers, and Retry keeps the complete segments', async () => {
  const { app, request } = await prepareBurn()
  const steps = [{ log: 'av_interleaved_write_frame(): No space left on device' }]
  app.engine.addScript({ matches: isThirdSegment, steps, ending: 'failed' })

  const failedJob = await app.runJob(request)
  const retriedJob = await app.retryJob(request.id)

  expect(failedJob.errorKind).toBe('storage')
  expect(failedJob.errorMessage).toMatch(/needs about [\d.]+ KB, and [\d.]+ \w+ is free/)
  expect(retriedJob.status).toBe('succeeded')
  expect(app.countSegmentCommands()).toBe(3 + 2)
})

test('an engine failure on a subtitle line names the line of the user’s file', async () => {
  const { app, request } = await prepareBurn()
  app.engine.addScript({ ending: 'interrupted' })
  const { subtitle } = await app.runJob(request)
  const scriptLines = fs.readFileSync(app.getPath(subtitle.track.assUri), 'utf8').split('\n')
  const lineNumber = scriptLines.findIndex((line) => line.startsWith('Dialogue:')) + 1
  app.engine.addScript(createSubtitleFailureScript(lineNumber))

  const job = await app.retryJob(request.id)

  expect(job).toMatchObject({
    errorKind: 'subtitle',
    errorMessage: 'Line 3 of talk.srt couldn’t be burned in.',
    subtitle: { problems: [{ lineNumber: 3, lineText: 'HELLO WORLD' }] },
  })
})

test('replaced subtitles apply to the segments that were already complete', async () => {
  const { app, job } = await interruptBurnOfCopy()
  const earlySrt = CAPTION_SRT.replaceAll('00:00:01', '00:00:00')

  await app.queue.replaceSubtitle(job.id, await createSubtitleRequest(earlySrt))
  const outputPath = app.getPath((await app.retryJob(job.id)).outputUri)

  expect(await countCaptionPixels(outputPath, 0.5)).toBeGreaterThan(50)
  expect(await countCaptionPixels(outputPath, 1.5)).toBe(0)
})

test('an input that changed since the interruption is encoded from the start', async () => {
  const { app, inputPath, job } = await interruptBurnOfCopy()
  fs.copyFileSync(getFixturePath('audio_mono.mp4'), inputPath)

  const retriedJob = await app.retryJob(job.id)

  expect(retriedJob.status).toBe('succeeded')
  expect(app.countSegmentCommands()).toBe(3 + 4)
})

test('a moved input that is picked again keeps the complete segments', async () => {
  const { app, input, inputPath, job } = await interruptBurnOfCopy()
  const movedPath = path.join(createTemporaryDirectory(), 'clip.mp4')
  fs.renameSync(inputPath, movedPath)
  expect(await app.retryJob(job.id)).toMatchObject({ faultyInputId: input.id })

  const replacement = await probeVideo(app.services, createPickedFile(movedPath))
  await app.queue.replaceInput(job.id, input.id, replacement)

  expect(await app.retryJob(job.id)).toMatchObject({ status: 'succeeded' })
  expect(app.countSegmentCommands()).toBe(3 + 2)
})

test('a replacement video of another shape gets captions laid out for it', async () => {
  const { app, request } = await prepareBurn()
  const portraitVideo = await probeFixture(app.services, 'portrait_180x320.mp4')
  const expectedJob = await app.runJob({ ...request, id: 'direct', inputs: [portraitVideo] })
  app.engine.addScript({ ending: 'interrupted' })
  await app.runJob(request)

  await app.queue.replaceInput(request.id, request.inputs[0].id, portraitVideo)
  const outputPath = app.getPath((await app.retryJob(request.id)).outputUri)

  expect((await probeFile(outputPath)).video).toMatchObject({ width: 180, height: 320 })
  expect(await readFrameHashes(outputPath)).toEqual(
    await readFrameHashes(app.getPath(expectedJob.outputUri)),
  )
})

test.each(['as an input', 'in a concat list'])(
  'the fake engine refuses a second open of an external path %s',
  async (usage) => {
    const { app, request } = await prepareBurn()
    const encoder = app.services.createEncoder()
    const inputPath = await encoder.resolvePath(request.inputs[0].uri)
    const listPath = path.join(createTemporaryDirectory(), 'list.txt')
    fs.writeFileSync(listPath, `file '${inputPath}'\n`)
    await encoder.run(['-i', inputPath, '-f', 'null', '-'])

    const args = usage === 'as an input' ? ['-i', inputPath] : ['-f', 'concat', '-i', listPath]

    await expect(encoder.run(args)).rejects.toThrow('opened twice')
  },
)
