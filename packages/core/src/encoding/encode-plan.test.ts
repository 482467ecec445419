import { expect, test } from 'vitest'
import { createMediaInput, createOutputRequest } from '../../../../test/support/media-input-factory'
import { createEncodePlan } from './encode-plan'

test('divides a clip into equal segments of at most 60 s', () => {
  const request = createOutputRequest('burn', [createMediaInput({ durationMs: 121_000 })])

  expect(createEncodePlan(request).segments).toMatchObject([
    { firstFrameIndex: 0, frameCount: 1210 },
    { firstFrameIndex: 1210, frameCount: 1210 },
    { firstFrameIndex: 2420, frameCount: 1210 },
  ])
})

test('an MPEG-TS input is one segment', () => {
  const input = createMediaInput({ durationMs: 600_000, demuxer: 'mpegts' })

  expect(createEncodePlan(createOutputRequest('burn', [input])).segments).toHaveLength(1)
})

test('rounding to frames does not add up over 20 clips', () => {
  const clips = Array(20).fill(createMediaInput({ durationMs: 2020, demuxer: 'matroska' }))

  const { segments } = createEncodePlan(createOutputRequest('merge', clips))

  expect(segments.reduce((sum, segment) => sum + segment.frameCount!, 0)).toBe(40.4 * 30)
})

test('a clip that is shorter than a frame still gets one', () => {
  const clips = [createMediaInput(), createMediaInput({ durationMs: 5, demuxer: 'matroska' })]

  expect(createEncodePlan(createOutputRequest('merge', clips)).segments[1].frameCount).toBe(1)
})

test('a stream-copy merge has no segments', () => {
  const request = createOutputRequest('merge', [createMediaInput(), createMediaInput()])

  expect(createEncodePlan(request).segments).toEqual([])
})
