import { describe, expect, test } from 'vitest'
import { toneMapColor } from './tone-curve'

const LEVELS = Array.from({ length: 33 }, (_, index) => index / 32)

describe.each(['hlg', 'pq'] as const)('tone mapping of %s', (transfer) => {
  const greys = LEVELS.map((level) => toneMapColor([level, level, level], transfer))

  test('stays within the SDR range', () => {
    const values = LEVELS.flatMap((red) =>
      LEVELS.flatMap((green) =>
        LEVELS.flatMap((blue) => toneMapColor([red, green, blue], transfer)),
      ),
    )

    expect(values.every((value) => value >= 0 && value <= 1)).toBe(true)
  })

  test('keeps greys neutral', () => {
    expect(Math.max(...greys.map((rgb) => Math.max(...rgb) - Math.min(...rgb)))).toBeLessThan(0.001)
  })

  test('rises from black to white', () => {
    const levels = greys.map(([, green]) => Number(green.toFixed(4)))

    expect(levels).toEqual([...levels].sort())
    expect([levels[0], levels.at(-1)]).toEqual([0, 1])
  })

  test('leaves room for highlights above reference white', () => {
    const referenceWhiteIndex = transfer === 'hlg' ? 24 : 19

    expect(greys[referenceWhiteIndex][1]).toBeCloseTo(0.83, 1)
  })
})
