import { z } from 'zod'

export const frameSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() })
export type FrameSize = z.infer<typeof frameSizeSchema>

/** 4:2:0 chroma needs even dimensions. */
function roundToEven(length: number): number {
  return Math.max(2, 2 * Math.round(length / 2))
}

/** Returns even dimensions of the same shape with a short side of at most `maxShortSide`. */
export function capFrameSize({ width, height }: FrameSize, maxShortSide: number): FrameSize {
  const scale = Math.min(1, maxShortSide / Math.min(width, height))
  // An odd length is rounded down, so that nothing is upscaled.
  const scaleLength = (length: number) => roundToEven(Math.min(length * scale, length - 0.5))
  return { width: scaleLength(width), height: scaleLength(height) }
}

/** Returns the largest even size that has the shape of `picture` and fits inside `frame`. */
export function fitFrameSize(picture: FrameSize, frame: FrameSize): FrameSize {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height)
  // A gap of up to 2 pixels comes from rounding, and would show as a thin line on one side.
  const scaleLength = (length: number, frameLength: number) =>
    frameLength - length * scale <= 2 ? frameLength : roundToEven(length * scale)
  return {
    width: scaleLength(picture.width, frame.width),
    height: scaleLength(picture.height, frame.height),
  }
}

export function isSameFrameSize(first: FrameSize, second: FrameSize): boolean {
  return first.width === second.width && first.height === second.height
}

/** Whether `picture` fills `frame` without bars. */
export function isSameShape(picture: FrameSize, frame: FrameSize): boolean {
  return isSameFrameSize(fitFrameSize(picture, frame), frame)
}
