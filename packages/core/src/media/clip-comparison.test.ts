import { expect, test } from 'vitest'
import { createMediaInput } from '../../../../test/support/media-input-factory'
import { compareClips, suggestFrameSize } from './clip-comparison'

const LANDSCAPE = createMediaInput()
const PORTRAIT = createMediaInput({ width: 1080, height: 1920 })
const SMALL_PORTRAIT = createMediaInput({ width: 720, height: 1280 })

test('29.97 and 30 fps match', () => {
  expect(compareClips([LANDSCAPE, createMediaInput({ fps: 29.97 })])).toEqual([[], []])
})

test('a first clip without sound is the one that differs', () => {
  const silentClip = createMediaInput({ audioTracks: [] })

  expect(compareClips([silentClip, LANDSCAPE, LANDSCAPE])).toEqual([['no_audio'], [], []])
})

test('suggests the most common size of a majority that has another shape', () => {
  const clips = [LANDSCAPE, SMALL_PORTRAIT, PORTRAIT, PORTRAIT]

  expect(suggestFrameSize(clips)).toEqual({ width: 1080, height: 1920 })
})

test.each([
  ['only half of the clips have another shape', [LANDSCAPE, PORTRAIT]],
  ['the clips differ only in size', [SMALL_PORTRAIT, PORTRAIT, PORTRAIT]],
])('suggests no size when %s', (_, clips) => {
  expect(suggestFrameSize(clips)).toBeNull()
})
