import type { Encoder } from '../services'
import type { SubtitleTrack } from '../subtitle-rendering'

/** Escapes an option value for both of FFmpeg's parsers: the filter's, then the graph's. */
export function escapeFilterValue(value: string): string {
  return value.replace(/[\\':]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&')
}

/** Builds the filter that draws `track` at each frame's timestamp. */
export async function buildAssFilter(encoder: Encoder, track: SubtitleTrack): Promise<string> {
  const assPath = escapeFilterValue(await encoder.resolvePath(track.assUri))
  const fontsPath = escapeFilterValue(await encoder.resolvePath(track.fontsDirectoryUri))
  return `ass=filename=${assPath}:fontsdir=${fontsPath}`
}
