import fs from 'node:fs'
import path from 'node:path'
import { importFont, type Font } from '@subweld/core/fonts'
import type { MediaInput } from '@subweld/core/media'
import {
  DEFAULT_SUBTITLE_STYLE,
  prepareSubtitleTrack,
  type SubtitleStyle,
} from '@subweld/core/subtitle-rendering'
import { parseSubtitle } from '@subweld/core/subtitles'
import { createHostServices } from '../../dev/host/host-services'
import { createPickedFile } from './media-fixtures'
import { createMediaInput } from './media-input-factory'
import { createTemporaryDirectory } from './temporary-directory'

export interface TrackOptions {
  style?: Partial<SubtitleStyle>
  offsetMs?: number
  importedFonts?: Font[]
  video?: MediaInput
}

/** Cue N shows from second 2N - 2 to second 2N, and its text starts on line 4N - 1. */
export function createSrt(...cueTexts: string[]) {
  const formatTime = (seconds: number) => `00:00:${String(seconds).padStart(2, '0')},000`
  return cueTexts
    .map(
      (text, index) =>
        `${index + 1}\n${formatTime(2 * index)} --> ${formatTime(2 * index + 2)}\n${text}\n`,
    )
    .join('\n')
}

/** One white cue from 0 s to 2 s on a 1280 x 720 script. Style is line 7; Dialogue is line 11. */
export function createAss(text: string, { fontName = 'Inter', fontLines = [] as string[] } = {}) {
  return [
    ...['[Script Info]', 'PlayResX: 1280', 'PlayResY: 720', ''],
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, PrimaryColour, Alignment, MarginL, MarginR, MarginV',
    `Style: Default,${fontName},50,&H00FFFFFF,2,20,20,20`,
    '',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    `Dialogue: 0,0:00:00.00,0:00:02.00,Default,,0,0,0,,${text}`,
    ...(fontLines.length > 0 ? ['', '[Fonts]', ...fontLines] : []),
  ].join('\n')
}

export function parseText(text: string) {
  return parseSubtitle({ name: 'subtitles', bytes: new TextEncoder().encode(text) })
}

/** Host services in a new directory, with the steps that lead to a subtitle track. */
export function createTrackWorkspace() {
  const dataDirectory = createTemporaryDirectory()
  const services = createHostServices(dataDirectory)

  function writePickedFile(name: string, content: string | Uint8Array) {
    const filePath = path.join(dataDirectory, name)
    fs.writeFileSync(filePath, content)
    return createPickedFile(filePath)
  }

  async function getTrackOptions(subtitleText: string, options: TrackOptions = {}) {
    const { style, offsetMs = 0, importedFonts = [] } = options
    const { video = createMediaInput({ width: 1280, height: 720 }) } = options
    return {
      document: await parseText(subtitleText),
      style: { ...DEFAULT_SUBTITLE_STYLE, ...style },
      offsetMs,
      importedFonts,
      video,
      frameSize: video,
      directoryUri: `app://private/jobs/${services.createId()}`,
    }
  }

  return {
    dataDirectory,
    services,
    writePickedFile,
    getTrackOptions,
    importFontBytes: (bytes: Uint8Array, importedFonts: Font[] = []) =>
      importFont(services, writePickedFile('font.otf', bytes), importedFonts),
    prepareTrack: async (subtitleText: string, options?: TrackOptions) =>
      prepareSubtitleTrack(services, await getTrackOptions(subtitleText, options)),
  }
}
