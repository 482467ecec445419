import fs from 'node:fs'
import path from 'node:path'
import { compareClips } from '@subweld/core/media'
import type { Encoder } from '@subweld/core/services'
import { expect, test } from 'vitest'
import { runFfmpeg } from '../support/media-analysis'
import { expectWithin } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { createPipeline } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

const BASELINE_INPUT = ['-i', getFixturePath('baseline.mp4')]

async function createFile(fileName: string, args: string[]) {
  const filePath = path.join(createTemporaryDirectory(), fileName)
  await runFfmpeg([...args, filePath])
  return filePath
}

test.each([
  ['baseline', { width: 320, height: 180, fps: 30, videoCodec: 'h264', audioCodec: 'aac' }],
  ['rotation_90_clockwise', { width: 180, height: 320 }],
  ['non_square_pixels_sar_3x2', { width: 480, height: 180 }],
  ['vfr_r_frame_rate_240', { fps: 30 }],
  ['vfr_no_frames_100ms_to_1000ms', { fps: 30 }],
  ['long_hevc_open_gop.mkv', { fps: 30000 / 1001 }],
  ['interlaced_top_field_first', { fps: 30, video: { isInterlaced: true } }],
  ['hdr_pq_10bit', { video: { hdrTransfer: 'pq' } }],
  ['audio_none', { audioCodec: null, audioStreamIndex: null, audioTracks: [] }],
  ['audio_longer_2500ms', { durationMs: 2500 }],
  ['audio_two_tracks_second_default', { audioStreamIndex: 2 }],
  ['audio_second_track_undecodable.mov', { audioTracks: [{ streamIndex: 1 }] }],
])('describes %s', async (name, expected) => {
  expect(await createPipeline().probe(name)).toMatchObject(expected)
})

test.each(['no_stream_duration.mkv', 'no_container_duration.mkv', 'start_time_nonzero.ts'])(
  'finds the duration of %s from its packets',
  async (name) => {
    expectWithin((await createPipeline().probe(name)).durationMs, 2000, 15, 'duration')
  },
)

test('reads the recording date, the audio labels and the attached fonts', async () => {
  const filePath = await createFile('tagged.mkv', [
    ...[...BASELINE_INPUT, '-c', 'copy', '-metadata', 'creation_time=2024-05-06T07:08:09Z'],
    ...['-metadata:s:a', 'language=jpn', '-metadata:s:a', 'title=Commentary'],
    ...['-attach', getFixturePath('cue_300ms_to_800ms.srt'), '-metadata:s:t', 'mimetype=font/ttf'],
  ])

  expect(await createPipeline().probe(filePath)).toMatchObject({
    recordedAt: '2024-05-06T07:08:09.000Z',
    audioTracks: [{ language: 'jpn', title: 'Commentary' }],
    fontStreamIndexes: [2],
  })
})

test('accepts a Matroska file whose subtitles outlast its picture', async () => {
  const subtitlePath = path.join(createTemporaryDirectory(), 'long.srt')
  fs.writeFileSync(subtitlePath, '1\n00:00:00,100 --> 00:00:09,000\nLong\n')
  const filePath = await createFile('a.mkv', [...BASELINE_INPUT, '-i', subtitlePath, '-c', 'copy'])

  expectWithin((await createPipeline().probe(filePath)).durationMs, 2000, 15, 'duration')
})

test.each([
  ['truncated_after_moov', 'incomplete'],
  ['truncated.mkv', 'incomplete'],
  ['truncated_without_moov', 'not a video, or it is damaged'],
  ['cover_art_without_video', 'no picture'],
  ['concat_script_renamed', 'not a video'],
  ['hls_playlist_renamed', 'not a video'],
  ['cue_300ms_to_800ms.srt', 'not a video'],
])('refuses %s', async (name, expectedText) => {
  await expect(createPipeline().probe(name)).rejects.toMatchObject({
    kind: 'media',
    message: expect.stringContaining(expectedText),
  })
})

test('refuses a video whose only sound cannot be decoded', async () => {
  const filePath = await createFile('sound.mov', [...BASELINE_INPUT, '-c:a', 'pcm_s16le'])
  // FFmpeg has no decoder for the codec tag apac.
  fs.writeFileSync(filePath, fs.readFileSync(filePath, 'latin1').replace('sowt', 'apac'), 'latin1')

  await expect(createPipeline().probe(filePath)).rejects.toThrow('sound is in a format')
})

test.each([
  ['wide.mp4', 'color=size=8200x16:duration=0.1', '8192 pixels a side'],
  ['long.mp4', 'color=size=16x16:rate=1/1000:duration=44000', '12 hours'],
])('refuses %s and names the limit', async (fileName, source, expectedText) => {
  const filePath = await createFile(fileName, ['-filter_complex', source, '-bf', '0'])

  await expect(createPipeline().probe(filePath)).rejects.toThrow(expectedText)
})

test.each(['mp4', 'mkv', 'ts'])('reads only the two ends of a long %s file', async (extension) => {
  const loop = ['-stream_loop', '99', ...BASELINE_INPUT, '-c', 'copy']
  const filePath = await createFile(`long.${extension}`, loop)
  const packetCounts: number[] = []
  const wrapEncoder = (encoder: Encoder): Encoder => ({
    ...encoder,
    async probe(uri, args) {
      const result = await encoder.probe(uri, args)
      packetCounts.push(JSON.parse(result.output).packets.length)
      return result
    },
  })

  const { durationMs } = await createPipeline({ wrapEncoder }).probe(filePath)

  expectWithin(durationMs, 200_000, 3000, 'duration')
  // The file has over 15,000 packets.
  expect(packetCounts).toHaveLength(1)
  expect(packetCounts[0]).toBeLessThan(400)
})

test('runs at most 4 probes at a time', async () => {
  let [activeCount, peakCount] = [0, 0]
  const wrapEncoder = (encoder: Encoder): Encoder => ({
    ...encoder,
    probe(uri, args) {
      peakCount = Math.max(peakCount, ++activeCount)
      return encoder.probe(uri, args).finally(() => activeCount--)
    },
  })
  const { probe } = createPipeline({ wrapEncoder })

  await Promise.all(Array.from({ length: 8 }, () => probe('baseline')))

  expect(peakCount).toBe(4)
})

test.each([
  ['baseline', []],
  ['landscape_640x360', ['size']],
  ['rotation_90_clockwise', ['rotation']],
  ['frame_rate_25', ['frame_rate']],
  ['hdr_hlg_10bit', ['hdr', 'video_codec']],
  ['h264_high_different_pps', ['video_format']],
  ['no_stream_duration.mkv', ['uncopyable_format']],
  ['edit_list_hides_first_500ms', ['trimmed']],
  ['audio_none', ['no_audio']],
  ['audio_44100hz', ['audio_format']],
])('%s differs from the baseline by %j', async (name, expected) => {
  const clips = await createPipeline().probeAll(['baseline', name])

  expect(compareClips(clips)).toEqual([[], expected])
})
