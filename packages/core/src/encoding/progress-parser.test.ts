import { expect, test } from 'vitest'
import type { EncoderProgress } from '../services'
import { createProgressParser } from './progress-parser'

function parseLines(lines: string[]) {
  const reports: EncoderProgress[] = []
  lines.forEach(createProgressParser((progress) => reports.push(progress)))
  return reports
}

test('reads out_time_ms as microseconds', () => {
  const lines = ['frame=60', 'total_size=4096', 'out_time_ms=2000000', 'progress=end']

  expect(parseLines(lines)).toEqual([{ processedMs: 2000, frameCount: 60, sizeBytes: 4096 }])
})

test.each(['N/A', '-9223372036854775807', '-23220'])('reads a time of %s as 0', (text) => {
  expect(parseLines([`out_time_ms=${text}`, 'progress=continue'])[0].processedMs).toBe(0)
})
