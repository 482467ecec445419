import fs from 'node:fs'
import { expect, test } from 'vitest'
import {
  findColor,
  getPixel,
  probeFile,
  readFrame,
  runFfmpeg,
  type Frame,
  type Rgb,
} from '../support/media-analysis'
import { expectPicture, expectTimeline, SDR_FORMAT } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { copyFixture, createPipeline } from '../support/media-pipeline'

const CLIP_TIMELINE = { durationSeconds: 2, flashTimes: [1] }
const YELLOW: Rgb = [255, 255, 0]

async function hasCaption(filePath: string, timeSeconds: number) {
  return findColor(await readFrame(filePath, timeSeconds), YELLOW, 70).count > 20
}

/** Counts the pixels that are much brighter, or much darker, than both vertical neighbours. */
function countCombedPixels(frame: Frame) {
  let count = 0
  for (let y = 1; y < frame.height - 1; y++) {
    for (let x = 0; x < frame.width; x++) {
      const [above, value, below] = [y - 1, y, y + 1].map((row) => getPixel(frame, x, row)[1])
      if ((value - above) * (value - below) > 100) count += 1
    }
  }
  return count
}

test.each([
  ['baseline', 320, 180],
  ['portrait_1080x1920_10fps', 1080, 1920],
  ['landscape_2560x1440_10fps', 1920, 1080],
  ['rotation_90_clockwise', 180, 320],
  ['rotation_180', 320, 180],
  ['odd_dimensions_321x181.webm', 320, 180],
  ['non_square_pixels_sar_3x2', 480, 180],
  ['hdr_hlg_10bit', 320, 180],
  ['hdr_pq_10bit', 320, 180],
  ['chroma_444', 320, 180],
  ['full_range_bt601', 320, 180],
  ['no_stream_duration.mkv', 320, 180],
  ['no_container_duration.mkv', 320, 180],
  ['start_time_5s', 320, 180],
  ['edit_list_hides_first_500ms', 320, 180],
  ['mpeg4_mp3.avi', 320, 180],
])('burns %s as upright 8-bit BT.709 at %ix%i', async (name, width, height) => {
  const { outputPath } = await createPipeline().burn(name)

  const { video } = await probeFile(outputPath)
  expect(video).toMatchObject({ ...SDR_FORMAT, codec_name: 'h264', width, height })
  expect(video.side_data_list).toBeUndefined()
  expect(await hasCaption(outputPath, 0.5)).toBe(true)
  await expectPicture(outputPath, 1.5)
  await expectTimeline(outputPath, CLIP_TIMELINE)
})

test.each(['baseline', 'vfr_no_frames_100ms_to_1000ms', 'start_time_nonzero.ts'])(
  'shows the cue from 0.3 s to 0.8 s of %s',
  async (name) => {
    const { outputPath } = await createPipeline().burn(name)

    const visibility = [0.25, 0.32, 0.75, 0.82].map((time) => hasCaption(outputPath, time))
    expect(await Promise.all(visibility)).toEqual([false, true, true, false])
  },
)

test('keeps the color of a yellow caption', async () => {
  const { outputPath } = await createPipeline().burn('landscape_1280x720_10fps')

  // FFmpeg 5.1 draws with the BT.601 matrix, which gives 255, 240, 0.
  expect(findColor(await readFrame(outputPath, 0.5), YELLOW, 18).count).toBeGreaterThan(2000)
})

test('removes the combing of an interlaced video', async () => {
  const name = 'interlaced_top_field_first.mp4'

  const { outputPath } = await createPipeline().burn(name)

  const sourceCount = countCombedPixels(await readFrame(getFixturePath(name), 1.5))
  expect(countCombedPixels(await readFrame(outputPath, 1.5))).toBeLessThan(sourceCount / 3)
  expect((await probeFile(outputPath)).video.field_order).toBe('progressive')
})

test('encodes 30 fps for a video whose r_frame_rate is 240', async () => {
  const { outputPath } = await createPipeline().burn('vfr_r_frame_rate_240')

  expect((await probeFile(outputPath)).video.avg_frame_rate).toBe('30/1')
  await expectTimeline(outputPath, CLIP_TIMELINE)
})

test.each([
  ['are continuous', '2.067', 4],
  ['overlap by two frames', '2', 4 - 2 / 30],
])(
  'keeps the first size of a video that changes size where its timestamps %s',
  async (_name, offset, durationSeconds) => {
    const videoPath = copyFixture('start_time_nonzero.ts')
    const { output: secondPart } = await runFfmpeg([
      ...['-i', getFixturePath('landscape_640x360.mp4'), '-c', 'copy'],
      ...['-output_ts_offset', offset, '-f', 'mpegts', '-'],
    ])
    fs.appendFileSync(videoPath, secondPart)

    const { outputPath } = await createPipeline().burn(videoPath)

    expect((await probeFile(outputPath)).video).toMatchObject({ width: 320, height: 180 })
    await expectTimeline(outputPath, { durationSeconds, flashTimes: [1, durationSeconds - 1] })
  },
)

test('runs no scale or color conversion on a video that already fits', async () => {
  const pipeline = createPipeline()

  const { logLines } = await pipeline.burn('baseline')

  expect(pipeline.engine.commands.flat().join(' ')).not.toMatch(/[ ,](scale|colorspace)=/)
  expect(logLines.at(-1)).toBe('Video: encoded with libx264. Audio: stream copy.')
})
