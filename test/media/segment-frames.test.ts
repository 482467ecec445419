import fs from 'node:fs'
import path from 'node:path'
import type { Encoder } from '@subweld/core/services'
import { expect, test } from 'vitest'
import { readFrameHashes } from '../support/media-analysis'
import { createPipeline, replaceArguments } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

const SUBTITLE_TEXT = '1\n00:00:02,100 --> 00:00:04,700\nAcross segments\n'

/** At CRF 0, x264 is lossless, so equal frames give equal checksums wherever the keyframes are. */
function encodeLosslessly(encoder: Encoder) {
  return replaceArguments(encoder, (args) =>
    args.map((value, index) => (args[index - 1] === '-crf' ? '0' : value)),
  )
}

async function burnLosslessly(name: string, segmentDurationSeconds: number) {
  const subtitleName = path.join(createTemporaryDirectory(), 'cue.srt')
  fs.writeFileSync(subtitleName, SUBTITLE_TEXT)
  const pipeline = createPipeline({ wrapEncoder: encodeLosslessly })
  const { outputPath } = await pipeline.burn(name, { subtitleName, segmentDurationSeconds })
  return {
    segmentCount: pipeline.countEncodedSegments(),
    hashes: await readFrameHashes(outputPath),
  }
}

test.each([
  'long_29_97fps',
  'long_hevc_open_gop',
  'long_hevc_open_gop.mkv',
  'long_start_time_5s',
  'long_audio_outlasts_video',
  'long_vfr_no_frames_1500ms_to_4000ms',
])('the segments of %s hold exactly the frames of a single encode', async (name) => {
  const single = await burnLosslessly(name, 60)
  const segmented = await burnLosslessly(name, 1.3)

  expect([single.segmentCount, segmented.segmentCount]).toEqual([1, 5])
  expect(single.hashes.length).toBeGreaterThanOrEqual(180)
  expect(segmented.hashes).toEqual(single.hashes)
})

test('peak memory for 20 clips of 1080p is within 1.3 times that for one', async () => {
  async function measurePeakMemory(clipCount: number) {
    const wrapEncoder = (encoder: Encoder) =>
      replaceArguments(encoder, (args) => ['-benchmark', ...args])
    const names = Array(clipCount).fill('landscape_1920x1080_10fps')
    const { logLines } = await createPipeline({ wrapEncoder }).merge(names, {
      forcesReencode: true,
    })
    const peaks = [...logLines.join('\n').matchAll(/maxrss=(\d+)/g)].map((match) =>
      Number(match[1]),
    )
    // One command for each clip, one for the sound and one for the mux.
    expect(peaks).toHaveLength(clipCount + 2)
    return Math.max(...peaks)
  }

  expect(await measurePeakMemory(20)).toBeLessThan(1.3 * (await measurePeakMemory(1)))
})
