import fs from 'node:fs'
import path from 'node:path'
import { expect, test } from 'vitest'
import { guardProbeArguments, guardRunArguments } from '../../dev/host/server/ffmpeg-guard'
import { getFixturePath } from '../support/media-fixtures'
import { createPipeline, replaceArguments } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

/** Runs the pipeline as the browser preview does, with each command passing the server's guard. */
function createGuardedPipeline() {
  const dataDirectory = createTemporaryDirectory()
  const pipeline = createPipeline({
    dataDirectory,
    wrapEncoder: (encoder) => ({
      ...replaceArguments(encoder, (args) => guardRunArguments(dataDirectory, args)),
      probe: (uri, args) => encoder.probe(uri, guardProbeArguments(args)),
    }),
  })

  function uploadFixture(name: string) {
    const filePath = path.join(dataDirectory, 'private', name)
    fs.cpSync(getFixturePath(name), filePath)
    return filePath
  }
  return { ...pipeline, uploadFixture }
}

test.each([
  ['hdr_hlg_10bit.mp4', {}],
  ['interlaced_top_field_first.mp4', {}],
  ['mpeg4_mp3.avi', {}],
  ['long_hevc_open_gop.mkv', { segmentDurationSeconds: 3 }],
  ['baseline.mp4', { settings: { videoCodec: 'hevc', container: 'mkv' } }],
])('the preview allows a burn of %s with %j', async (name, options) => {
  const { burn, uploadFixture } = createGuardedPipeline()

  const { sizeBytes } = await burn(uploadFixture(name), options)

  expect(sizeBytes).toBeGreaterThan(0)
})

test.each([
  [['baseline.mp4', 'time_base_600.mp4']],
  [['audio_mono.mp4', 'audio_none.mp4', 'portrait_180x320.mp4', 'start_time_nonzero.ts']],
])('the preview allows a merge of %j', async (names) => {
  const { merge, uploadFixture } = createGuardedPipeline()

  const { sizeBytes } = await merge(names.map(uploadFixture))

  expect(sizeBytes).toBeGreaterThan(0)
})
