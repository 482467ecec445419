import { findColor, getColorDistance, getPixel, type Frame, type Rgb } from './media-analysis'

/** Compression blends the edges of letters, and FFmpeg 5.1 shifts a burned color slightly. */
const COLOR_TOLERANCE = 70

/** Returns the edges of the pixels in `color`, as fractions of the frame's height. */
function getCaptionEdges(frame: Frame, color: Rgb) {
  const { count, left, top, width, height } = findColor(frame, color, COLOR_TOLERANCE)
  if (count === 0) throw new Error(`The frame has no pixel near the color ${color}.`)
  return [left, top, left + width, top + height].map((edge) => edge / frame.height)
}

/**
 * Compares the caption in `color` on two frames. `boxError` is the largest distance between their
 * edges, as a fraction of frame height. `overlap` is the intersection over union of their pixels,
 * which is low for another font.
 */
export function compareCaptions(first: Frame, second: Frame, color: Rgb) {
  const secondEdges = getCaptionEdges(second, color)
  const edgeErrors = getCaptionEdges(first, color).map((edge, index) =>
    Math.abs(edge - secondEdges[index]!),
  )
  const hasColor = (frame: Frame, x: number, y: number) =>
    getColorDistance(getPixel(frame, x, y), color) <= COLOR_TOLERANCE
  const scale = second.height / first.height
  let [intersectionCount, unionCount] = [0, 0]
  for (let y = 0.5; y < first.height; y++) {
    for (let x = 0.5; x < first.width; x++) {
      const [isInFirst, isInSecond] = [
        hasColor(first, x, y),
        hasColor(second, x * scale, y * scale),
      ]
      if (isInFirst && isInSecond) intersectionCount += 1
      if (isInFirst || isInSecond) unionCount += 1
    }
  }
  return { boxError: Math.max(...edgeErrors), overlap: intersectionCount / unionCount }
}
