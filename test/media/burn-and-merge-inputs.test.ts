import fs from 'node:fs'
import path from 'node:path'
import { describe, expect, test } from 'vitest'
import { findColor, probeFile, readFrame } from '../support/media-analysis'
import { expectTimeline } from '../support/media-assertions'
import { getFixturePath } from '../support/media-fixtures'
import { copyFixture, createPipeline } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

const FILE_NAMES = [
  ...["it's", 'double"quote', 'colon:name', 'comma,name', '[brackets]', 'semicolon;name'],
  ...['100%d', '-leading-dash', '字幕 é', 'what?#1', 'back\\slash'],
]

describe.each([
  { kind: 'burn', run: (name: string) => createPipeline().burn(name) },
  { kind: 'merge', run: (name: string) => createPipeline().merge([name, name]) },
])('a $kind', ({ run }) => {
  test.each([
    'timecode_track.mov',
    'soft_subtitle',
    'soft_subtitle.mkv',
    'audio_second_track_undecodable.mov',
    'cover_art',
  ])('keeps one video and one audio track of %s', async (name) => {
    const { outputPath } = await run(name)

    const { streams } = await probeFile(outputPath)
    expect(streams).toMatchObject([{ codec_name: 'h264' }, { codec_name: 'aac' }])
  })

  test('removes the location', async () => {
    const { outputPath } = await run('gps_location')

    expect(JSON.stringify(await probeFile(getFixturePath('gps_location.mp4')))).toContain('48.858')
    expect(JSON.stringify(await probeFile(outputPath))).not.toContain('48.858')
  })
})

test('a re-encoded merge removes the location', async () => {
  const { outputPath } = await createPipeline().merge(['gps_location', 'chroma_444'])

  expect(JSON.stringify(await probeFile(outputPath))).not.toContain('48.858')
})

test.each([false, true])('merges files with any name (re-encoded: %s)', async (forcesReencode) => {
  const paths = FILE_NAMES.map((name) => copyFixture('baseline', `${name}.mp4`))

  const { outputPath } = await createPipeline().merge(paths, { forcesReencode })

  const flashTimes = paths.map((_, index) => 2 * index + 1)
  await expectTimeline(outputPath, { durationSeconds: 2 * paths.length, flashTimes })
})

test('burns when the video, the subtitles and the data directory have any name', async () => {
  const name = FILE_NAMES.join('')
  const dataDirectory = path.join(createTemporaryDirectory(), name)
  const subtitleName = copyFixture('cue_300ms_to_800ms.srt', `${name}.srt`)
  const videoPath = copyFixture('hdr_hlg_10bit', `${name}.mp4`)

  const { outputPath } = await createPipeline({ dataDirectory }).burn(videoPath, { subtitleName })

  expect(findColor(await readFrame(outputPath, 0.5), [255, 255, 0], 70).count).toBeGreaterThan(20)
})

test('leaves its inputs unchanged', async () => {
  const videoPath = copyFixture('baseline')

  await createPipeline().merge([videoPath, videoPath])

  expect(fs.readFileSync(videoPath)).toEqual(fs.readFileSync(getFixturePath('baseline.mp4')))
})
