import { formatClockTime } from '@subweld/core/formatting'

/** Formats to the tenth of a second: "0:07.5", "1:02:03.0". */
export function formatCueTime(timeMs: number): string {
  const remainderMs = Math.abs(timeMs) % 1000
  const clockTime = formatClockTime(Math.abs(timeMs) - remainderMs)
  return `${timeMs < 0 ? '−' : ''}${clockTime}.${Math.floor(remainderMs / 100)}`
}
