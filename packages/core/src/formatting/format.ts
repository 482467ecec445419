const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

/** Formats in decimal units, as phone file browsers do: "18.4 MB", "412 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes
  let unitIndex = 0
  while (value >= 999.5 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000
    unitIndex += 1
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`
}

/** Formats as "0:58", "12:40" or "1:02:03". */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`
}

/** Formats as "1 cue" or "1,840 cues". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`
}

export function formatFrameSize({ width, height }: { width: number; height: number }): string {
  return `${width} × ${height}`
}

const CODEC_LABELS: Record<string, string> = {
  h264: 'H.264',
  mpeg2video: 'MPEG-2',
  mpeg4: 'MPEG-4',
  prores: 'ProRes',
  opus: 'Opus',
  vorbis: 'Vorbis',
}

/** Formats an FFmpeg codec name: "h264" becomes "H.264". */
export function formatCodec(codecName: string): string {
  return CODEC_LABELS[codecName] ?? codecName.toUpperCase()
}

/** Formats as "30 fps" or "29.97 fps". */
export function formatFrameRate(fps: number): string {
  return `${Number(fps.toFixed(2))} fps`
}
