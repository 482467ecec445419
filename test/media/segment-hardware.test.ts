import type { Encoder } from '@subweld/core/services'
import { expect, test } from 'vitest'
import { probeFile } from '../support/media-analysis'
import { createPipeline, replaceArguments } from '../support/media-pipeline'

const HARDWARE_NAME = 'hevc_phone'
const HEVC_OPTIONS = { settings: { videoCodec: 'hevc' }, segmentDurationSeconds: 1 } as const

/** Stands in for a phone's encoder with x265, adding what `getExtraArguments` returns. */
function createPhonePipeline(getExtraArguments = (_outputPath: string): string[] => []) {
  function substituteEncoder(args: string[]) {
    if (!args.includes(HARDWARE_NAME)) return args
    const outputPath = args.at(-1)!
    return [
      ...args.slice(0, -1).map((value) => (value === HARDWARE_NAME ? 'libx265' : value)),
      ...['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-x265-params', 'info=0'],
      ...getExtraArguments(outputPath),
      outputPath,
    ]
  }
  const wrapEncoder = (encoder: Encoder) => ({
    ...replaceArguments(encoder, substituteEncoder),
    hardwareHevcEncoderName: HARDWARE_NAME,
  })
  return createPipeline({ wrapEncoder })
}

test('HEVC uses the hardware encoder when its trial succeeds', async () => {
  const { outputPath, logLines } = await createPhonePipeline().burn('baseline', HEVC_OPTIONS)

  expect(logLines.at(-1)).toContain(`encoded with ${HARDWARE_NAME}`)
  expect((await probeFile(outputPath)).video).toMatchObject({ codec_tag_string: 'hvc1' })
})

test.each([
  ['fails its trial', () => ['-c:v', 'no_such_encoder']],
  ['drops a frame of its trial', () => ['-frames:v', '9']],
  [
    'changes its parameter sets between segments',
    (outputPath: string) => (outputPath.endsWith('segment-1.mp4') ? ['-preset', 'veryfast'] : []),
  ],
])('HEVC uses libx265 when the hardware encoder %s', async (_, getExtraArguments) => {
  const pipeline = createPhonePipeline(getExtraArguments)

  const { outputPath, logLines } = await pipeline.burn('baseline', HEVC_OPTIONS)

  expect(logLines.at(-1)).toContain('encoded with libx265')
  expect((await probeFile(outputPath)).video).toMatchObject({ codec_name: 'hevc', nb_frames: '60' })
})

test('H.264 never tries the hardware encoder', async () => {
  const pipeline = createPhonePipeline()

  await pipeline.burn('baseline')

  expect(pipeline.engine.commands.flat()).not.toContain(HARDWARE_NAME)
})
