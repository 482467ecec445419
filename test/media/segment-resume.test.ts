import fs from 'node:fs'
import { INTERRUPTED_MESSAGE, JobError } from '@subweld/core/encoding'
import { expect, test } from 'vitest'
import { probeFile, readFrameHashes } from '../support/media-analysis'
import { expectTimeline } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { copyFixture, createPipeline } from '../support/media-pipeline'

/** A 2 s clip has 4 segments. */
const SEGMENT_OPTIONS = { segmentDurationSeconds: 0.5 }

function writesFile(fileName: string) {
  return (args: readonly string[]) => args.at(-1)!.endsWith(fileName)
}

/** Starts a burn, and has the OS stop it during its last segment. */
async function interruptBurn(name = 'baseline') {
  const pipeline = createPipeline()
  const input = await pipeline.probe(name)
  const subtitleTrack = await pipeline.prepareTrack(input)
  const runBurn = (options = {}) =>
    pipeline.encode('burn', [input], { ...SEGMENT_OPTIONS, subtitleTrack, ...options })
  pipeline.engine.addScript({ matches: writesFile('segment-3.mp4'), ending: 'interrupted' })
  await expect(runBurn()).rejects.toMatchObject({ kind: 'engine', message: INTERRUPTED_MESSAGE })
  pipeline.engine.commands.length = 0
  return { pipeline, subtitleTrack, runBurn }
}

test('a retry encodes only the unfinished segment, and gives the frames of a full run', async () => {
  const { pipeline, runBurn } = await interruptBurn()

  const { outputPath, progressReports } = await runBurn()

  const fullRun = await createPipeline().burn('baseline', SEGMENT_OPTIONS)
  expect(pipeline.countEncodedSegments()).toBe(1)
  expect(progressReports[0]).toMatchObject({ resumedMs: 1500, retainedMs: 1500, processedMs: 1500 })
  expect(await readFrameHashes(outputPath)).toEqual(await readFrameHashes(fullRun.outputPath))
})

test('another setting discards the segments', async () => {
  const { pipeline, runBurn } = await interruptBurn()

  await runBurn({ settings: { crf: 30 } })

  expect(pipeline.countEncodedSegments()).toBe(4)
})

test('other subtitle text discards the segments', async () => {
  const { pipeline, subtitleTrack, runBurn } = await interruptBurn()
  const assPath = pipeline.getPath(subtitleTrack.assUri)
  fs.writeFileSync(assPath, fs.readFileSync(assPath, 'utf8').replace('Subtitle', 'Subtitel'))

  await runBurn()

  expect(pipeline.countEncodedSegments()).toBe(4)
})

test('another app version discards the segments', async () => {
  const { pipeline, runBurn } = await interruptBurn()
  pipeline.services.appVersion = '99.0.0'

  await runBurn()

  expect(pipeline.countEncodedSegments()).toBe(4)
})

test('an input that was replaced is probed again and encoded from the start', async () => {
  const videoPath = copyFixture('baseline')
  const { pipeline, runBurn } = await interruptBurn(videoPath)
  fs.copyFileSync(getFixturePath('portrait_180x320.mp4'), videoPath)

  const { outputPath } = await runBurn()

  expect(pipeline.countEncodedSegments()).toBe(4)
  expect((await probeFile(outputPath)).video).toMatchObject({ width: 180, height: 320 })
})

test('a kept segment that lost its data is encoded again', async () => {
  const { pipeline, runBurn } = await interruptBurn()
  fs.truncateSync(pipeline.getWorkFilePath('segment-1.mp4'))

  const { outputPath } = await runBurn()

  expect(pipeline.countEncodedSegments()).toBe(2)
  await expectTimeline(outputPath, { durationSeconds: 2, flashTimes: [1] })
})

test('a changed clip of a merge discards only its own segments', async () => {
  const pipeline = createPipeline()
  const secondPath = copyFixture('chroma_444')
  const inputs = await pipeline.probeAll(['baseline', secondPath])
  pipeline.engine.addScript({ matches: writesFile('output.mp4'), ending: 'interrupted' })
  await expect(pipeline.encode('merge', inputs)).rejects.toThrow(INTERRUPTED_MESSAGE)
  pipeline.engine.commands.length = 0
  fs.utimesSync(secondPath, 1, 1)

  const { progressReports } = await pipeline.encode('merge', inputs)

  expect(pipeline.countEncodedSegments()).toBe(1)
  expect(progressReports[0].resumedMs).toBe(2000)
})

test('a finished encode leaves only its output, which a second run returns as it is', async () => {
  const pipeline = createPipeline()
  const inputs = await pipeline.probeAll(['baseline', 'chroma_444'])
  await pipeline.encode('merge', inputs)
  pipeline.engine.commands.length = 0

  await pipeline.encode('merge', inputs)

  expect(pipeline.engine.commands).toEqual([])
  expect(pipeline.listWorkFiles()).toEqual(['output.mp4'])
})

test('an abort stops the engine and leaves no partial file', async () => {
  const pipeline = createPipeline()
  const controller = new AbortController()
  const onLogLine = () => controller.abort()

  const run = pipeline.merge(['baseline', 'chroma_444'], { signal: controller.signal, onLogLine })

  await expect(run).rejects.toThrow('aborted')
  expect(pipeline.listWorkFiles()).toEqual([])
})

test('a segment that the caller rejects after reading its log is not kept', async () => {
  const pipeline = createPipeline()
  const input = await pipeline.probe('baseline')
  const inspectLog = () => Promise.reject(new JobError('subtitle', 'Line 3 cannot be drawn.'))

  await expect(pipeline.encode('burn', [input], { inspectLog })).rejects.toThrow('Line 3')
  expect(pipeline.listWorkFiles()).toEqual([])
})
