import fs from 'node:fs'
import { JOBS_DIRECTORY_URI } from '@subweld/core/files'
import { expect, test } from 'vitest'
import { findColor, readFrame, type Rgb } from '../support/media-analysis'
import { createPipeline } from '../support/media-pipeline'

const POSTER_URI = `${JOBS_DIRECTORY_URI}/job/poster.jpg`
const YELLOW: Rgb = [255, 255, 0]

/** Burns a cue from 0.3 s to 0.8 s, in segments of 0.5 s, and returns the poster. */
async function burnWithPoster(pipeline: ReturnType<typeof createPipeline>, timeMs: number) {
  const poster = { timeMs, uri: POSTER_URI }
  await pipeline.burn('baseline', { poster, segmentDurationSeconds: 0.5 })
  return readFrame(pipeline.getPath(POSTER_URI))
}

test.each([
  [200, false],
  [499, true],
  [700, true],
  [900, false],
  [2000, false],
])('the poster at %i ms shows the caption: %s', async (timeMs, expected) => {
  const poster = await burnWithPoster(createPipeline(), timeMs)

  expect(findColor(poster, YELLOW, 70).count > 20).toBe(expected)
})

test('a run that reuses the finished output writes the poster again', async () => {
  const pipeline = createPipeline()
  await burnWithPoster(pipeline, 700)
  fs.rmSync(pipeline.getPath(POSTER_URI))

  const poster = await burnWithPoster(pipeline, 700)

  expect(pipeline.countEncodedSegments()).toBe(4)
  expect(findColor(poster, YELLOW, 70).count).toBeGreaterThan(20)
})

test('a poster that cannot be written does not fail the burn', async () => {
  const pipeline = createPipeline()
  pipeline.engine.addScript({ matches: (args) => args.includes('mjpeg'), ending: 'failed' })

  const { sizeBytes } = await pipeline.burn('baseline', { poster: { timeMs: 0, uri: POSTER_URI } })

  expect(sizeBytes).toBeGreaterThan(0)
  expect(fs.existsSync(pipeline.getPath(POSTER_URI))).toBe(false)
})
