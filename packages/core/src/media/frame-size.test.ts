import { expect, test } from 'vitest'
import { capFrameSize, fitFrameSize } from './frame-size'

const toSize = ([width, height]: number[]) => ({ width, height })

test.each([
  { size: [3840, 2160], expected: [1920, 1080] },
  { size: [2160, 3840], expected: [1080, 1920] },
  { size: [1080, 1920], expected: [1080, 1920] },
  { size: [640, 360], expected: [640, 360] },
  { size: [321, 181], expected: [320, 180] },
  { size: [1179, 2556], expected: [1080, 2342] },
])('caps $size at a short side of 1080 as $expected', ({ size, expected }) => {
  expect(capFrameSize(toSize(size), 1080)).toEqual(toSize(expected))
})

test.each([
  { picture: [1280, 720], expected: [1920, 1080] },
  { picture: [1080, 1920], expected: [608, 1080] },
  { picture: [854, 480], expected: [1920, 1080] },
  { picture: [1920, 800], expected: [1920, 800] },
])('fits $picture into 1080p as $expected', ({ picture, expected }) => {
  expect(fitFrameSize(toSize(picture), toSize([1920, 1080]))).toEqual(toSize(expected))
})
