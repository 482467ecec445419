import { expect, test } from 'vitest'
import { createMediaInput, createOutputRequest } from '../../../../test/support/media-input-factory'
import { createEncodePlan } from './encode-plan'
import { buildVideoCodecArguments } from './video-codec-arguments'

function getOptionValue(encoderName: string, crf: number, optionName: string) {
  const plan = createEncodePlan(createOutputRequest('burn', [createMediaInput()], { crf }))
  const args = buildVideoCodecArguments(plan, encoderName)
  return args[args.indexOf(optionName) + 1]
}

test.each([
  [20, 'fast'],
  [21, 'superfast'],
])('CRF %i uses the x264 preset %s', (crf, expected) => {
  expect(getOptionValue('libx264', crf, '-preset')).toBe(expected)
})

test.each([
  [17, '12441600'],
  [23, '6220800'],
  [29, '3110400'],
])('CRF %i gives a hardware encoder %s bit/s at 1080p30', (crf, expected) => {
  expect(getOptionValue('hevc_mediacodec', crf, '-b:v')).toBe(expected)
})
