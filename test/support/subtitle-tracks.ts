import fs from 'node:fs'
import path from 'node:path'
import { importFont, type Font } from '@subweld/core/fonts'
import type { MediaInput } from '@subweld/core/media'
import {
  DEFAULT_SUBTITLE_STYLE,
  prepareSubtitleTrack,
  type SubtitleStyle,
} from '@subweld/core/subtitle-rendering'
import { createHostServices } from '../../dev/host/host-services'
import { createPickedFile } from './media-fixtures'
import { createMediaInput } from './media-input-factory'
import { parseSubtitleText } from './subtitle-builders'
import { createTemporaryDirectory } from './temporary-directory'

interface TrackOptions {
  style?: Partial<SubtitleStyle>
  offsetMs?: number
  importedFonts?: Font[]
  video?: MediaInput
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
      document: await parseSubtitleText(subtitleText),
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
