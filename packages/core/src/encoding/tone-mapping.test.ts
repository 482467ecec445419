import { describe, expect, test } from 'vitest'
import { buildToneMappingLut } from './tone-mapping'

describe.each(['hlg', 'pq'] as const)('the %s table', (transfer) => {
  const [, ...lines] = buildToneMappingLut(transfer).trim().split('\n')
  const rows = lines.map((line) => line.split(' ').map(Number))
  const greys = rows.filter((_, index) => index % (1 + 33 + 33 * 33) === 0)

  test('stays within the SDR range', () => {
    expect(rows.flat().every((value) => value >= 0 && value <= 1)).toBe(true)
  })

  test('keeps greys neutral', () => {
    expect(Math.max(...greys.map((rgb) => Math.max(...rgb) - Math.min(...rgb)))).toBeLessThan(0.001)
  })

  test('rises from black to white', () => {
    const levels = greys.map(([, green]) => green)

    expect(levels).toEqual([...levels].sort())
    expect([levels[0], levels.at(-1)]).toEqual([0, 1])
  })

  test('leaves room for highlights above reference white', () => {
    const referenceWhiteIndex = transfer === 'hlg' ? 24 : 19

    expect(greys[referenceWhiteIndex][1]).toBeCloseTo(0.83, 1)
  })
})
