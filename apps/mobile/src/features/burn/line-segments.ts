import type { TextRange } from '@subweld/core/subtitles'

const MAX_EXCERPT_LENGTH = 200
const LEADING_CONTEXT_LENGTH = 60

interface LineSegment {
  text: string
  isMarked: boolean
}

/** Splits a line at the edges of `ranges`. A long line is cut to the part around the first one. */
export function splitLineSegments(text: string, ranges: readonly TextRange[]): LineSegment[] {
  const preferredStart = (ranges[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH
  const excerptStart = Math.max(0, Math.min(preferredStart, text.length - MAX_EXCERPT_LENGTH))
  const excerptEnd = Math.min(text.length, excerptStart + MAX_EXCERPT_LENGTH)

  const segments: LineSegment[] = [{ text: excerptStart > 0 ? '…' : '', isMarked: false }]
  let offset = excerptStart
  for (const range of ranges.filter(({ start }) => start < excerptEnd)) {
    const start = Math.max(offset, range.start)
    const end = Math.max(start, Math.min(range.end, excerptEnd))
    segments.push(
      { text: text.slice(offset, start), isMarked: false },
      { text: text.slice(start, end), isMarked: true },
    )
    offset = end
  }
  const ellipsis = excerptEnd < text.length ? '…' : ''
  segments.push({ text: text.slice(offset, excerptEnd) + ellipsis, isMarked: false })
  return segments.filter((segment) => segment.text !== '')
}
