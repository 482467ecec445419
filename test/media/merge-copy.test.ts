import fs from 'node:fs'
import { expect, test } from 'vitest'
import { analyzeAudio, probeFile, readFrameHashes, runFfmpeg } from '../support/media-analysis'
import { expectPicture, expectTimeline, expectWithin } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { copyFixture, createPipeline } from '../support/media-pipeline'

const TWO_CLIP_TIMELINE = { durationSeconds: 4, flashTimes: [1, 3] }
const BOTH_COPIED = 'Video: stream copy. Audio: stream copy.'
const VIDEO_COPIED = 'Video: stream copy. Audio: encoded with aac.'

function createTimeline(clipCount: number, clipSeconds: number) {
  const flashTimes = Array.from({ length: clipCount }, (_, index) => index * clipSeconds + 1)
  return { durationSeconds: clipCount * clipSeconds, flashTimes }
}

test('Acceptance check 6: matching clips are joined by stream copy', async () => {
  const { outputPath, logLines } = await createPipeline().merge(['baseline', 'baseline'])

  const sourceHashes = await readFrameHashes(getFixturePath('baseline.mp4'))
  expect(logLines.at(-1)).toBe(BOTH_COPIED)
  expect(await readFrameHashes(outputPath)).toEqual([...sourceHashes, ...sourceHashes])
  expect((await probeFile(outputPath)).video.duration).toBe('4.000000')
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test.each([
  ['mp4', BOTH_COPIED],
  ['mov', BOTH_COPIED],
  ['mkv', VIDEO_COPIED],
] as const)(
  'AAC priming does not add up over 20 clips copied into %s',
  async (container, expectedSummary) => {
    const names = Array(20).fill('baseline')

    const { outputPath, logLines } = await createPipeline().merge(names, {
      settings: { container },
    })

    expect(logLines.at(-1)).toBe(expectedSummary)
    await expectTimeline(outputPath, createTimeline(20, 2))
  },
)

test('20 clips whose sound outlasts the picture stay in sync', async () => {
  const { outputPath } = await createPipeline().merge(Array(20).fill('audio_longer_2020ms'))

  await expectTimeline(outputPath, createTimeline(20, 2.02))
})

test.each([
  ['equal rotation', 'rotation_90_clockwise', 'rotation_90_clockwise', BOTH_COPIED],
  ['variable frame rates', 'vfr_average_29_98', 'vfr_average_30_01', BOTH_COPIED],
  ['cover art', 'cover_art', 'cover_art', BOTH_COPIED],
  [
    'a second, default audio track',
    ...Array(2).fill('audio_two_tracks_second_default'),
    BOTH_COPIED,
  ],
  ['a finer time base', 'baseline', 'time_base_90000', VIDEO_COPIED],
  ['a coarser time base', 'baseline', 'time_base_600', VIDEO_COPIED],
  ['another stream order', 'baseline', 'audio_stream_first', VIDEO_COPIED],
  ['a late start time, second', 'baseline', 'start_time_5s', VIDEO_COPIED],
  ['a late start time, first', 'start_time_5s', 'baseline', VIDEO_COPIED],
  ['another sample rate', 'baseline', 'audio_44100hz', VIDEO_COPIED],
  ['short audio', 'audio_shorter_1500ms', 'baseline', VIDEO_COPIED],
  ['late audio', 'audio_starts_at_300ms', 'baseline', VIDEO_COPIED],
  ['PCM audio', 'audio_pcm.mov', 'audio_pcm.mov', VIDEO_COPIED],
])('copies the video of clips with %s', async (_, firstName, secondName, expectedSummary) => {
  const { outputPath, logLines } = await createPipeline().merge([firstName, secondName])

  expect(logLines.at(-1)).toBe(expectedSummary)
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
  await expectPicture(outputPath, 2.5)
})

test.each(['audio_5_1_centre_only', 'audio_mono'])('converts %s to stereo', async (name) => {
  const { outputPath, logLines } = await createPipeline().merge(['baseline', name])

  expect(logLines.at(-1)).toBe(VIDEO_COPIED)
  expect((await probeFile(outputPath)).audio).toMatchObject({ codec_name: 'aac', channels: 2 })
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('a mono clip is as loud as the stereo clip before it', async () => {
  const { outputPath } = await createPipeline().merge(['baseline', 'audio_mono'])

  const [stereoBeep, monoBeep] = (await analyzeAudio(outputPath)).beeps
  expectWithin(monoBeep.peak, stereoBeep.peak, 0.05, 'peak')
})

test.each([
  { names: ['audio_none', 'baseline'], beepTimes: [3] },
  { names: ['baseline', 'audio_none', 'baseline'], beepTimes: [1, 5] },
])('inserts silence for the clip without sound in $names', async ({ names, beepTimes }) => {
  const { outputPath, logLines } = await createPipeline().merge(names)

  expect(logLines.at(-1)).toBe(VIDEO_COPIED)
  await expectTimeline(outputPath, { ...createTimeline(names.length, 2), beepTimes })
})

test('clips without sound give an output without an audio track', async () => {
  const { outputPath } = await createPipeline().merge(['audio_none', 'audio_none'])

  expect((await probeFile(outputPath)).streams).toMatchObject([{ codec_type: 'video' }])
})

test.each([
  { names: ['audio_longer_2500ms', 'baseline'], flashTimes: [1, 3.5] },
  { names: ['baseline', 'audio_longer_2500ms'], flashTimes: [1, 3] },
])('keeps all of the long audio in $names', async ({ names, flashTimes }) => {
  const { outputPath } = await createPipeline().merge(names)

  await expectTimeline(outputPath, { durationSeconds: 4.5, flashTimes })
})

test('a large output gets its index first, without a second pass', async () => {
  const clipPath = copyFixture('baseline')
  await runFfmpeg([
    ...['-i', getFixturePath('baseline.mp4'), '-vf', 'noise=alls=30:allf=t', '-c:a', 'copy'],
    ...['-preset', 'ultrafast', '-crf', '1', clipPath],
  ])

  const { outputPath, logLines } = await createPipeline().merge([clipPath, clipPath])

  const bytes = fs.readFileSync(outputPath)
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'))
  expect(logLines.join('\n')).not.toContain('second pass')
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('copies a fragmented MP4 whose header counts only its first frames', async () => {
  const clipPath = copyFixture('baseline')
  await runFfmpeg([
    ...['-i', getFixturePath('baseline.mp4'), '-c', 'copy', '-frag_duration', '500000', clipPath],
  ])

  const { outputPath, output } = await createPipeline().merge([clipPath, clipPath])

  expect(output.videoMode).toBe('copy')
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('copies a screen recording with B-frames that pauses at its start and near its end', async () => {
  const clipPath = copyFixture('baseline')
  await runFfmpeg([
    ...['-i', getFixturePath('baseline.mp4'), '-vf', "select='eq(n,0)+between(n,29,33)+gte(n,55)'"],
    ...['-fps_mode', 'passthrough', '-c:a', 'copy', clipPath],
  ])

  const { outputPath, output } = await createPipeline().merge([clipPath, clipPath])

  expect(output.videoMode).toBe('copy')
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('tags copied HEVC as hvc1', async () => {
  const { outputPath, output } = await createPipeline().merge(['hevc_hev1', 'hevc_hev1'])

  expect(output.videoMode).toBe('copy')
  expect((await probeFile(outputPath)).video.codec_tag_string).toBe('hvc1')
  await expectTimeline(outputPath, TWO_CLIP_TIMELINE)
})

test('keeps HDR when the clips are copied', async () => {
  const { outputPath } = await createPipeline().merge(['hdr_hlg_10bit', 'hdr_hlg_10bit'])

  expect((await probeFile(outputPath)).video).toMatchObject({
    pix_fmt: 'yuv420p10le',
    color_transfer: 'arib-std-b67',
  })
})

test('copies clips that are above the resolution cap', async () => {
  const { outputPath } = await createPipeline().merge(Array(2).fill('landscape_2560x1440_10fps'))

  expect((await probeFile(outputPath)).video).toMatchObject({ width: 2560, height: 1440 })
})
