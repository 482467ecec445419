import fs from 'node:fs'
import { MISSING_INPUT_MESSAGE } from '@subweld/core/encoding'
import type { Encoder } from '@subweld/core/services'
import { expect, test } from 'vitest'
import { getFixturePath } from '../support/media-fixtures'
import { copyFixture, createPipeline, replaceArguments } from '../support/media-pipeline'

/** Creates a pipeline that passes the command that writes `fileName` through `change`. */
function createFaultyPipeline(fileName: string, change: (args: string[]) => string[]) {
  const wrapEncoder = (encoder: Encoder) =>
    replaceArguments(encoder, (args) => (args.at(-1)!.endsWith(fileName) ? change(args) : args))
  return createPipeline({ wrapEncoder })
}

/** Copies a fixture and fills its middle 40% with zeros, as an unfinished download leaves it. */
function copyWithDamage(name: string, copyName?: string) {
  const videoPath = copyFixture(name, copyName)
  const bytes = fs.readFileSync(videoPath)
  bytes.fill(0, Math.round(0.3 * bytes.length), Math.round(0.7 * bytes.length))
  fs.writeFileSync(videoPath, bytes)
  return videoPath
}

test.each([
  ['copied', 'baseline', 'output.mp4'],
  ['re-encoded', 'chroma_444', 'segment-0.mp4'],
])('a clip that is deleted during a %s merge is a missing input', async (_, name, fileName) => {
  const secondPath = copyFixture(name)
  const pipeline = createFaultyPipeline(fileName, (args) => {
    fs.rmSync(secondPath)
    return args
  })
  const inputs = await pipeline.probeAll(['baseline', secondPath])

  await expect(pipeline.encode('merge', inputs)).rejects.toMatchObject({
    kind: 'media',
    message: MISSING_INPUT_MESSAGE,
    details: { faultyInputId: inputs[1].id },
  })
  expect(pipeline.listWorkFiles()).not.toContain('output.mp4')
})

test('an input that is truncated after it was picked is a media error', async () => {
  const pipeline = createPipeline()
  const videoPath = copyFixture('baseline')
  const input = await pipeline.probe(videoPath)
  fs.copyFileSync(getFixturePath('truncated_after_moov.mp4'), videoPath)

  await expect(pipeline.encode('burn', [input])).rejects.toMatchObject({
    kind: 'media',
    message: expect.stringMatching(/“baseline.mp4” has changed.*incomplete/),
  })
})

test.each(['long_29_97fps', 'long_hevc_open_gop.mkv'])(
  'a copy of %s whose middle was never written is a media error, not a frozen picture',
  async (name) => {
    await expect(createPipeline().burn(copyWithDamage(name))).rejects.toMatchObject({
      kind: 'media',
      message: expect.stringContaining('is damaged'),
    })
  },
)

test('a copied merge names the H.264 clip whose middle was never written', async () => {
  const damagedPath = copyWithDamage('long_29_97fps', 'second.mp4')

  await expect(createPipeline().merge(['long_29_97fps', damagedPath])).rejects.toMatchObject({
    kind: 'media',
    message: expect.stringContaining('“second.mp4” is damaged'),
    details: { faultyInputId: expect.any(String) },
  })
})

test('an MPEG-TS file whose clock restarts is a media error, not half a video', async () => {
  const videoPath = copyFixture('start_time_nonzero.ts')
  fs.appendFileSync(videoPath, fs.readFileSync(videoPath))

  await expect(createPipeline().burn(videoPath)).rejects.toThrow('several recordings')
})

test.skipIf(!fs.existsSync('/dev/full')).each([
  ['segment-1.mp4', 'segment-0.mp4'],
  ['output.mp4', 'segment-1.mp4'],
])('a disk that fills during %s is a storage error that keeps %s', async (fileName, keptName) => {
  const pipeline = createFaultyPipeline(fileName, (args) => [...args.slice(0, -1), '/dev/full'])

  await expect(pipeline.merge(['baseline', 'chroma_444'])).rejects.toMatchObject({
    kind: 'storage',
    message: expect.stringMatching(/needs about [\d.]+ KB, and [\d.]+ \wB is free/),
  })
  expect(pipeline.listWorkFiles()).toContain(keptName)
  expect(pipeline.listWorkFiles().join()).not.toMatch(/partial|output/)
})

test.each([
  ['a segment that lacks a frame', 'segment-0.mp4', ['-frames:v', '59']],
  ['sound that ends early', 'audio.mp4', ['-t', '3']],
  ['an output that ends early', 'output.mp4', ['-t', '3']],
  ['an output without its sound', 'output.mp4', ['-an']],
  ['a command that fails', 'segment-0.mp4', ['-no_such_option', '1']],
])('%s is an engine error, whatever the exit code', async (_, fileName, extraArguments) => {
  const pipeline = createFaultyPipeline(fileName, (args) => [
    ...args.slice(0, -1),
    ...extraArguments,
    ...args.slice(-1),
  ])

  await expect(pipeline.merge(['baseline', 'chroma_444'])).rejects.toMatchObject({ kind: 'engine' })
  expect(pipeline.listWorkFiles()).not.toContain(fileName)
})
