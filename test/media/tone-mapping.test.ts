import path from 'node:path'
import { describe, expect, test } from 'vitest'
import { toneMapColor } from '../../packages/core/src/encoding/tone-curve'
import {
  getColorDistance,
  getPixel,
  readFrame,
  runFfmpeg,
  type Rgb,
} from '../support/media-analysis'
import { createPipeline } from '../support/media-pipeline'
import { createTemporaryDirectory } from '../support/temporary-directory'

const SIDE_PIXELS = 64
const CENTER = SIDE_PIXELS / 2

describe.each([
  ['hlg', 'arib-std-b67'],
  ['pq', 'smpte2084'],
] as const)('a burn of %s', (transfer, transferTag) => {
  /** Burns a still picture whose red, green and blue signals are `geq` expressions from 0 to 1. */
  async function burnPicture(signals: readonly (number | string)[]) {
    const videoPath = path.join(createTemporaryDirectory(), 'picture.mp4')
    const [red, green, blue] = signals.map((signal) => `'65535*(${signal})'`)
    const filters = [
      `color=size=${SIDE_PIXELS}x${SIDE_PIXELS}:rate=10:duration=1,format=gbrp16le`,
      `geq=r=${red}:g=${green}:b=${blue}`,
      'scale=out_color_matrix=bt2020:out_range=tv,format=yuv420p10le',
      `setparams=range=tv:colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transferTag}`,
    ]
    await runFfmpeg([
      ...['-filter_complex', filters.join(',')],
      ...['-c:v', 'libx265', '-x265-params', 'lossless=1:log-level=error', videoPath],
    ])
    const { outputPath } = await createPipeline().burn(videoPath, { settings: { crf: 16 } })
    return readFrame(outputPath)
  }

  const getExpectedColor = (signal: Rgb) =>
    toneMapColor(signal, transfer).map((value) => 255 * value) as Rgb

  test.each<[string, Rgb]>([
    ['black', [0, 0, 0]],
    ['a shadow', [0.1, 0.1, 0.1]],
    ['peak white', [1, 1, 1]],
    ['skin', [0.52, 0.47, 0.42]],
    ['sky', [0.48, 0.52, 0.58]],
    ['a saturated red', [0.6, 0.35, 0.25]],
  ])('gives %s the color of the tone curve', async (_name, signal) => {
    const frame = await burnPicture(signal)

    const color = getPixel(frame, CENTER, CENTER)
    expect(getColorDistance(color, getExpectedColor(signal))).toBeLessThan(4)
  })

  test('keeps the contrast of lines that are one pixel wide', async () => {
    const stripes = 'if(mod(X,2),0.6,0.2)'

    const frame = await burnPicture([stripes, stripes, stripes])

    const darkColor = getPixel(frame, CENTER, CENTER)
    const brightColor = getPixel(frame, CENTER + 1, CENTER)
    expect(getColorDistance(darkColor, getExpectedColor([0.2, 0.2, 0.2]))).toBeLessThan(4)
    expect(getColorDistance(brightColor, getExpectedColor([0.6, 0.6, 0.6]))).toBeLessThan(4)
  })
})
