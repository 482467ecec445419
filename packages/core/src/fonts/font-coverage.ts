import type { FontFace } from './font'

const FIRST_SURROGATE = 0xd800
const LAST_SURROGATE = 0xdfff
const BASIC_PLANE_END = 0x10000

/** Builds `FontFace.coverage` from ascending code points. */
export function buildCoverage(codePoints: readonly number[]): number[] {
  const boundaries: number[] = []
  for (const codePoint of codePoints) {
    if (boundaries.at(-1) === codePoint) boundaries[boundaries.length - 1] = codePoint + 1
    else boundaries.push(codePoint, codePoint + 1)
  }
  return boundaries
}

function isCovered(coverage: FontFace['coverage'], codePoint: number): boolean {
  let low = 0
  let high = coverage.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if ((coverage[middle] ?? 0) <= codePoint) low = middle + 1
    else high = middle
  }
  // An odd number of boundaries lies at or below a covered code point.
  return low % 2 === 1
}

const glyphResultsByFace = new WeakMap<FontFace, Map<string, boolean>>()

/** Memoized: subtitles repeat a few thousand characters at most. */
export function hasGlyph(face: FontFace, character: string): boolean {
  let results = glyphResultsByFace.get(face)
  if (!results) {
    results = new Map()
    glyphResultsByFace.set(face, results)
  }
  let result = results.get(character)
  if (result === undefined) {
    result = isCovered(face.coverage, character.codePointAt(0) ?? 0)
    results.set(character, result)
  }
  return result
}

/**
 * Returns a pattern that does not match text that `face` draws completely. It is many times faster
 * than `hasGlyph` on each character, but also matches every character beyond the basic plane.
 */
export function createUncoveredPattern({ coverage }: FontFace): RegExp {
  const escape = (codePoint: number) => `\\u${codePoint.toString(16).padStart(4, '0')}`
  let ranges = ''
  for (let index = 0; index < coverage.length; index += 2) {
    const [start = 0, end = 0] = coverage.slice(index, index + 2)
    if (start >= BASIC_PLANE_END) break
    ranges += `${escape(start)}-${escape(Math.min(end, BASIC_PLANE_END) - 1)}`
  }
  return new RegExp(`[^${ranges}]|[${escape(FIRST_SURROGATE)}-${escape(LAST_SURROGATE)}]`)
}
