import type { SourceLine } from '../subtitles'
import type { SubtitleTrack } from './subtitle-track'

/** Ties a Style or Dialogue line of the script that libass reads to the user's file. */
export interface SourceMapEntry {
  /** 1-based line of the generated script. */
  scriptLineNumber: number
  /** Null for a Style line. */
  cueIndex: number | null
  styleName: string
  fontName: string
  /** The Style line, the Dialogue line, or an SRT cue's text lines. */
  sourceLines: readonly SourceLine[]
}

export function getSourceMapUri(track: SubtitleTrack): string {
  return `${track.assUri}.map.json`
}
