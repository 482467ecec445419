import { expect, test } from 'vitest'
import { probeFile } from '../support/media-analysis'
import { expectPicture, expectTimeline, SDR_FORMAT } from '../support/media-assertions'
import { createPipeline } from '../support/media-pipeline'

const TWO_CLIP_TIMELINE = { durationSeconds: 4, flashTimes: [1, 3] }

test('Acceptance check 7: a 720p and a 1080p clip are joined at 720p', async () => {
  const names = ['landscape_1280x720_10fps', 'landscape_1920x1080_10fps']

  const { outputPath } = await createPipeline().merge(names)

  expect((await probeFile(outputPath)).video).toMatchObject({ width: 1280, height: 720 })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
  await expectPicture(outputPath, 2.5)
})

test.each([
  ['baseline', 'rotation_90_clockwise', [320, 180], [102, 180]],
  ['baseline', 'rotation_180', [320, 180], [320, 180]],
  ['rotation_90_clockwise', 'landscape_640x360', [180, 320], [180, 102]],
  ['portrait_180x320', 'baseline', [180, 320], [180, 102]],
  ['baseline', 'aspect_4x3_240x180', [320, 180], [240, 180]],
  ['baseline', 'landscape_426x240', [320, 180], [320, 180]],
  ['baseline', 'non_square_pixels_sar_3x2', [320, 180], [320, 120]],
])('fits the second of %s and %s into the first', async (first, second, frame, picture) => {
  const { outputPath } = await createPipeline().merge([first, second])

  const { video } = await probeFile(outputPath)
  expect(video).toMatchObject({ ...SDR_FORMAT, width: frame[0], height: frame[1] })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
  await expectPicture(outputPath, 0.5)
  await expectPicture(outputPath, 2.5, { width: picture[0], height: picture[1] })
})

test.each([
  ['baseline', 'no_stream_duration.mkv'],
  ['baseline', 'no_container_duration.mkv'],
  ['baseline', 'start_time_nonzero.ts'],
  ['baseline', 'h264_constrained_baseline_profile'],
  ['baseline', 'h264_high_different_pps'],
  ['hevc_hvc1', 'hevc_different_parameter_sets'],
  ['baseline', 'edit_list_hides_first_500ms'],
  ['edit_list_hides_first_500ms', 'baseline'],
  ['hevc_hvc1', 'hdr_hlg_10bit'],
  ['baseline', 'hdr_pq_10bit'],
  ['hdr_hlg_10bit', 'baseline'],
  ['baseline', 'full_range_bt601'],
  ['baseline', 'chroma_444'],
  ['baseline', 'interlaced_top_field_first'],
  ['vp8_vorbis.webm', 'vp8_vorbis.webm'],
  ['mpeg2_mp2.mpg', 'mpeg2_mp2.mpg'],
])('encodes %s and %s as one H.264 and AAC format', async (first, second) => {
  const { outputPath, output } = await createPipeline().merge([first, second])

  const { video, audio } = await probeFile(outputPath)
  expect(output.videoMode).toBe('encode')
  expect(video).toMatchObject({ ...SDR_FORMAT, codec_name: 'h264', field_order: 'progressive' })
  expect(audio).toMatchObject({ codec_name: 'aac', channels: 2 })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
  await expectPicture(outputPath, 0.5)
  await expectPicture(outputPath, 2.5)
})

test.each([
  ['frame_rate_25', 30],
  ['frame_rate_60', 60],
])('joins a 30 fps clip and %s at a constant %i fps', async (name, fps) => {
  const { outputPath } = await createPipeline().merge(['baseline', name])

  expect((await probeFile(outputPath)).video).toMatchObject({
    r_frame_rate: `${fps}/1`,
    avg_frame_rate: `${fps}/1`,
    nb_frames: `${4 * fps}`,
  })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('encodes rotated clips upright for MKV, which would lose the rotation', async () => {
  const names = ['rotation_90_clockwise', 'rotation_90_clockwise']

  const { outputPath } = await createPipeline().merge(names, { settings: { container: 'mkv' } })

  expect((await probeFile(outputPath)).video).toMatchObject({ width: 180, height: 320 })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
  await expectPicture(outputPath, 2.5)
})

test('holds the last frame of a clip whose sound is longer', async () => {
  const { outputPath } = await createPipeline().merge(['audio_longer_2500ms', 'chroma_444'])

  await expectTimeline(outputPath, { durationSeconds: 4.5, flashTimes: [1, 3.5] })
  await expectPicture(outputPath, 2.3)
})

test('uses the frame size that the user chose instead of the first clip’s', async () => {
  const frameSize = { width: 320, height: 180 }

  const { outputPath } = await createPipeline().merge(['portrait_180x320', 'baseline'], {
    frameSize,
  })

  await expectPicture(outputPath, 0.5, { width: 102, height: 180 })
  await expectPicture(outputPath, 2.5, frameSize)
})

test('encodes matching clips when asked to', async () => {
  const options = { forcesReencode: true }

  const { outputPath } = await createPipeline().merge(['hevc_hvc1', 'hevc_hvc1'], options)

  expect((await probeFile(outputPath)).video.codec_name).toBe('h264')
})

test('progress covers the sum of the clips and never moves backwards', async () => {
  const names = ['baseline', 'frame_rate_25', 'audio_longer_2500ms']

  const { progressReports } = await createPipeline().merge(names, { segmentDurationSeconds: 1.5 })

  const times = progressReports.map((report) => report.processedMs)
  expect(times).toEqual([...times].sort((a, b) => a - b))
  expect(times).toEqual(expect.arrayContaining([1000, 2000, 4000]))
  expect(progressReports.at(-1)).toMatchObject({ processedMs: 6500, totalMs: 6500, resumedMs: 0 })
})
