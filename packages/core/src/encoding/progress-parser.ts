import type { EncoderProgress } from '../services'

/**
 * Returns a function that takes the lines of FFmpeg's `-progress` output, and calls `onProgress`
 * at the end of each block.
 */
export function createProgressParser(
  onProgress: (progress: EncoderProgress) => void,
): (line: string) => void {
  const progress: EncoderProgress = { processedMs: 0, frameCount: 0, sizeBytes: 0 }
  return (line) => {
    const [key, text] = line.split('=')
    // Before the first packet, a value is "N/A" or negative.
    const value = Math.max(0, Number(text) || 0)
    // Despite its name, out_time_ms holds microseconds.
    if (key === 'out_time_ms') progress.processedMs = Math.round(value / 1000)
    if (key === 'frame') progress.frameCount = value
    if (key === 'total_size') progress.sizeBytes = value
    if (key === 'progress') onProgress({ ...progress })
  }
}
