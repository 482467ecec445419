export const MAX_OFFSET_MS = 600_000

/** Formats a duration as seconds with one decimal, without its sign: "1.5". */
export function formatSeconds(durationMs: number): string {
  return (Math.abs(durationMs) / 1000).toFixed(1)
}

/** Formats as "0.0 s", "+1.5 s" or "−0.3 s". */
export function formatOffset(offsetMs: number): string {
  const sign = offsetMs === 0 ? '' : offsetMs > 0 ? '+' : '−'
  return `${sign}${formatSeconds(offsetMs)} s`
}

/** Reads typed seconds, with a decimal point or comma. Returns null outside the 0.1 s steps. */
export function parseSeconds(text: string): number | null {
  if (!/^\d*(?:[.,]\d?0*)?$/.test(text.trim())) return null
  const durationMs = Math.round(Number(`0${text.trim().replace(',', '.')}`) * 1000)
  return durationMs <= MAX_OFFSET_MS ? durationMs : null
}
