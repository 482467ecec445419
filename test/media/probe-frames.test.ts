import fs from 'node:fs'
import { extractFrame } from '@subweld/core/encoding'
import { TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import { importVideo } from '@subweld/core/media'
import { expect, test, vi } from 'vitest'
import { getPixel, readFrame, runFfmpeg } from '../support/media-analysis'
import { expectPicture } from '../support/media-assertions'
import { createPickedFile, getFixturePath } from '../support/media-fixtures'
import { createPipeline } from '../support/media-pipeline'

const FRAME_URI = `${TEMPORARY_DIRECTORY_URI}/frame.jpg`

test.each([
  ['landscape_1280x720_10fps.mp4', 640, 360],
  ['rotation_90_clockwise.mp4', 180, 320],
  ['non_square_pixels_sar_3x2.mp4', 480, 180],
  ['hdr_pq_10bit.mp4', 320, 180],
  ['cover_art.mp4', 320, 180],
  ['start_time_nonzero.ts', 320, 180],
])('the thumbnail of %s is upright, true in color and %ix%i', async (name, width, height) => {
  const { services, getPath } = createPipeline()

  const { thumbnailUri } = await importVideo(services, createPickedFile(getFixturePath(name)))

  expect(await readFrame(getPath(thumbnailUri!))).toMatchObject({ width, height })
  await expectPicture(getPath(thumbnailUri!), 0)
})

test('HDR clips that are picked together share one tone-mapping table', async () => {
  const { services } = createPipeline()
  const write = vi.spyOn(services.fileStore, 'write')
  const file = createPickedFile(getFixturePath('hdr_hlg_10bit.mp4'))

  const inputs = await Promise.all([importVideo(services, file), importVideo(services, file)])

  expect(inputs.map((input) => input.thumbnailUri)).not.toContain(null)
  expect(write).toHaveBeenCalledOnce()
})

test('extracts the frame at the given time', async () => {
  const { services, getPath, probe } = createPipeline()
  const options = { timeMs: 1030, outputUri: FRAME_URI, maxShortSide: 90 }

  await extractFrame(services, await probe('start_time_5s'), options)

  expect(Math.min(...getPixel(await readFrame(getPath(FRAME_URI)), 80, 45))).toBeGreaterThan(245)
})

test('extracts a frame for a time at which only the sound continues', async () => {
  const { services, getPath, probe } = createPipeline()
  const options = { timeMs: 5000, outputUri: FRAME_URI, maxShortSide: 180 }

  await extractFrame(services, await probe('long_audio_outlasts_video'), options)

  await expectPicture(getPath(FRAME_URI), 0)
})

test('scales the frame of the OS extractor, and keeps no full-size copy', async () => {
  const { services, getPath, probe } = createPipeline()
  services.frameExtractor = {
    async extractFrame(_videoUri, _timeMs, outputUri) {
      const source = ['-filter_complex', 'color=blue:size=320x180', '-frames:v', '1']
      await runFfmpeg([...source, '-f', 'mjpeg', getPath(outputUri)])
    },
  }
  const options = { timeMs: 200, outputUri: FRAME_URI, maxShortSide: 90 }

  await extractFrame(services, await probe('baseline'), options)

  const frame = await readFrame(getPath(FRAME_URI))
  expect(frame).toMatchObject({ width: 160, height: 90 })
  expect(getPixel(frame, 80, 45)[2]).toBeGreaterThan(245)
  expect(fs.readdirSync(getPath(TEMPORARY_DIRECTORY_URI))).toEqual(['frame.jpg'])
})
