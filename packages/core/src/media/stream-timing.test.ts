import { expect, test } from 'vitest'
import type { ProbedStream, ProbeReport } from './probe-report'
import { getEndSeconds } from './stream-timing'

/** An MP4 stream whose header says 1 s, and whose last packet lasts 0.25 s. */
function getMp4EndSeconds(lastPacket: { pts_time: number; flags: string }) {
  const stream = { index: 0, start_time: 0, duration: 1 } as ProbedStream
  const report: ProbeReport = {
    format: { format_name: 'mov,mp4', tags: {} },
    streams: [stream],
    packets: [{ stream_index: 0, duration_time: 0.25, ...lastPacket }],
  }
  return getEndSeconds(report, stream)
}

test('a shown frame that starts where the header ends extends the stream', () => {
  expect(getMp4EndSeconds({ pts_time: 1, flags: '__' })).toBe(1.25)
})

test.each([
  ['a hidden packet', { pts_time: 1, flags: '_D' }],
  ['a packet that the edit list cuts short', { pts_time: 0.9, flags: '__' }],
])('%s does not extend the stream', (_, lastPacket) => {
  expect(getMp4EndSeconds(lastPacket)).toBe(1)
})
