import fs from 'node:fs'
import { selectAudioTrack } from '@subweld/core/media'
import { expect, test } from 'vitest'
import { analyzeAudio, probeFile } from '../support/media-analysis'
import { expectPicture, expectTimeline, expectWithin } from '../support/media-assertions'
import { createPipeline } from '../support/media-pipeline'

const CLIP_TIMELINE = { durationSeconds: 2, flashTimes: [1] }

test.each([
  [480, 854, 480],
  [720, 1280, 720],
  [1440, 2560, 1440],
  [2160, 2560, 1440],
] as const)('a cap of %i gives a 1440p video the size %ix%i', async (maxHeight, width, height) => {
  const options = { settings: { maxHeight } }

  const { outputPath } = await createPipeline().burn('landscape_2560x1440_10fps', options)

  expect((await probeFile(outputPath)).video).toMatchObject({ width, height })
})

test.each([
  ['mp4', 'h264', 'isom', 'avc1'],
  ['mov', 'h264', 'qt  ', 'avc1'],
  ['mkv', 'h264', undefined, '[0][0][0][0]'],
  ['mp4', 'hevc', 'isom', 'hvc1'],
  ['mov', 'hevc', 'qt  ', 'hvc1'],
  ['mkv', 'hevc', undefined, '[0][0][0][0]'],
] as const)('writes %s with %s', async (container, videoCodec, brand, tag) => {
  const options = { settings: { container, videoCodec }, segmentDurationSeconds: 0.7 }

  const { outputPath } = await createPipeline().burn('baseline', options)

  const { format, video } = await probeFile(outputPath)
  expect(format.tags.major_brand).toBe(brand)
  expect(video).toMatchObject({ codec_name: videoCodec, codec_tag_string: tag })
  await expectTimeline(outputPath, CLIP_TIMELINE)
  await expectPicture(outputPath, 1.5)
})

test('puts the index before the media data, so that playback can start during a download', async () => {
  const { outputPath } = await createPipeline().burn('baseline')

  const bytes = fs.readFileSync(outputPath)
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'))
})

test('a lower CRF gives a larger file', async () => {
  const burnAt = (crf: number) => createPipeline().burn('audio_none', { settings: { crf } })

  const [best, standard, smallest] = [await burnAt(16), await burnAt(23), await burnAt(32)]

  expect(best.sizeBytes).toBeGreaterThan(standard.sizeBytes)
  expect(standard.sizeBytes).toBeGreaterThan(smallest.sizeBytes)
})

test.each([96, 128, 192, 256] as const)('encodes sound at %i kbps', async (audioKbps) => {
  const { outputPath } = await createPipeline().burn('audio_noise_pcm.mov', {
    settings: { audioKbps },
  })

  const { audio } = await probeFile(outputPath)
  expectWithin(audio.bit_rate / 1000, audioKbps, 0.1 * audioKbps, 'kbps')
})

test('mixes surround sound down to stereo', async () => {
  const { outputPath } = await createPipeline().burn('audio_5_1_centre_only')

  expect((await probeFile(outputPath)).audio.channels).toBe(2)
  await expectTimeline(outputPath, CLIP_TIMELINE)
})

test.each(['audio_starts_at_300ms', 'audio_shorter_1500ms', 'audio_gap_300ms_to_600ms'])(
  'fills the gap in %s with silence',
  async (name) => {
    const { outputPath } = await createPipeline().burn(name)

    await expectTimeline(outputPath, CLIP_TIMELINE)
  },
)

test('uses the audio track that the user chose', async () => {
  const pipeline = createPipeline()
  const input = await pipeline.probe('audio_two_tracks_second_default')

  const { outputPath } = await pipeline.encode('burn', [selectAudioTrack(input, 1)])

  const [beep] = (await analyzeAudio(outputPath)).beeps
  expectWithin(beep.frequency, 2000, 25, 'frequency')
})
