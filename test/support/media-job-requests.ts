import type { JobRequest } from '@subweld/core/jobs'
import { probeVideo } from '@subweld/core/media'
import { DEFAULT_SUBTITLE_STYLE } from '@subweld/core/subtitle-rendering'
import { parseSubtitle } from '@subweld/core/subtitles'
import type { HostServices } from '../../dev/host/host-services'
import { createJobRequest } from './job-factories'
import { createPickedFile, getFixturePath } from './media-fixtures'
import type { Rgb } from './media-analysis'

export const CAPTION_COLOR: Rgb = [255, 255, 0]

/** One cue from 1.3 s to 1.9 s, whose text is on line 3. */
export const CAPTION_SRT = '1\n00:00:01,300 --> 00:00:01,900\nHELLO WORLD\n'

/** Short enough to divide a 2 s fixture into four segments. */
export const SEGMENT_DURATION_SECONDS = 0.5

export function probeFixture(services: HostServices, fileName: string) {
  return probeVideo(services, createPickedFile(getFixturePath(fileName)))
}

export async function createSubtitleRequest(text = CAPTION_SRT) {
  const document = await parseSubtitle({ name: 'talk.srt', bytes: new TextEncoder().encode(text) })
  // A thick caption keeps its color through chroma subsampling on a small frame.
  const style = {
    ...DEFAULT_SUBTITLE_STYLE,
    sizePt: 96,
    primaryColor: '#FFFF00',
    outlineColor: '#FFFF00',
  }
  return { document, style, offsetMs: 0, importedFonts: [] }
}

/** A burn of a yellow caption, or a merge whose clips must be re-encoded. */
export async function createFixtureRequest(services: HostServices, type: JobRequest['type']) {
  const fileNames = type === 'burn' ? ['baseline.mp4'] : ['baseline.mp4', 'frame_rate_25.mp4']
  return createJobRequest({
    type,
    inputs: await Promise.all(fileNames.map((fileName) => probeFixture(services, fileName))),
    subtitle: type === 'burn' ? await createSubtitleRequest() : null,
  })
}
