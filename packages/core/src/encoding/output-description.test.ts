import { expect, test } from 'vitest'
import {
  createAudioTrack,
  createMediaInput,
  createOutputRequest,
} from '../../../../test/support/media-input-factory'
import { describeOutput } from './output-description'

const CLIP = createMediaInput()
const HDR_4K_CLIP = createMediaInput({ width: 3840, height: 2160, video: { hdrTransfer: 'hlg' } })

function createClipWithSound(track: Parameters<typeof createAudioTrack>[0]) {
  return createMediaInput({ audioTracks: [createAudioTrack(track)] })
}

test('a burn of 4K HDR says that it is tone-mapped and downscaled', () => {
  expect(describeOutput(createOutputRequest('burn', [HDR_4K_CLIP]))).toMatchObject({
    width: 1920,
    height: 1080,
    changes: ['tone_mapped', 'downscaled'],
  })
})

test('a copied merge of 4K HDR changes nothing', () => {
  expect(describeOutput(createOutputRequest('merge', [HDR_4K_CLIP, HDR_4K_CLIP]))).toMatchObject({
    videoMode: 'copy',
    width: 3840,
    durationMs: 60_000,
    changes: [],
  })
})

test.each([
  ['padded', createMediaInput({ width: 1080, height: 1080 })],
  ['deinterlaced', createMediaInput({ video: { isInterlaced: true, formatSignature: 'other' } })],
  ['frame_rate_reduced', createMediaInput({ fps: 120 })],
  ['downmixed', createClipWithSound({ channelCount: 6, formatSignature: 'surround' })],
  ['silence_added', createMediaInput({ audioTracks: [] })],
])('a merge reports the change %s', (change, clip) => {
  expect(describeOutput(createOutputRequest('merge', [CLIP, clip])).changes).toEqual([change])
})

test('a burn keeps a frame rate above 60', () => {
  expect(describeOutput(createOutputRequest('burn', [createMediaInput({ fps: 120 })])).fps).toBe(
    120,
  )
})

test.each([
  ['copy', 'AAC at the preset’s bit rate', {}],
  ['copy', 'AAC at a lower bit rate', { bitRate: 96_000 }],
  ['encode', 'AAC at a higher bit rate', { bitRate: 192_000 }],
  ['encode', 'surround AAC', { channelCount: 6 }],
  ['encode', 'AAC with gaps', { aacPackets: null }],
  ['encode', 'AAC that starts late', { aacPackets: { firstSampleIndex: 4800, packetCount: 1402 } }],
  ['encode', 'trimmed AAC', { aacPackets: { firstSampleIndex: -24_000, packetCount: 1430 } }],
])('a burn uses audio mode %s for %s', (expected, _, track) => {
  const request = createOutputRequest('burn', [createClipWithSound(track)])

  expect(describeOutput(request).audioMode).toBe(expected)
})

test('sound whose small gaps would add up over many clips is encoded', () => {
  // 1406 packets are 256 samples short of 30 s.
  const clip = createClipWithSound({ aacPackets: { firstSampleIndex: 0, packetCount: 1406 } })
  const getAudioMode = (clipCount: number) =>
    describeOutput(createOutputRequest('merge', Array(clipCount).fill(clip))).audioMode

  expect([getAudioMode(2), getAudioMode(20)]).toEqual(['copy', 'encode'])
})
