import type { FrameSize, MediaInput } from '../media'
import { isInsideVideo } from '../subtitles'
import { createScheduler } from '../subtitles/scheduler'
import { createAssBuilder, CUE_LOOP_OPTIONS } from './ass-builder'
import type { ScriptStyle } from './script-header'
import { getSourceMapUri, type SourceMapEntry } from './source-map'
import type { SubtitleStyle } from './subtitle-style'
import { getTrackInDirectory, type SubtitleTrack } from './subtitle-track'
import {
  loadFontSet,
  prepareFontsDirectory,
  type FontSources,
  type RenderingServices,
} from './supplied-fonts'

interface TrackOptions extends FontSources {
  video: MediaInput
  /** Null for ASS. */
  style: SubtitleStyle | null
  offsetMs: number
  /** The output's size. */
  frameSize: FrameSize
  directoryUri: string
}

function createEntry(
  scriptLineNumber: number,
  { fields }: ScriptStyle,
  cueIndex: SourceMapEntry['cueIndex'],
  sourceLines: SourceMapEntry['sourceLines'],
): SourceMapEntry {
  const { Name: styleName, Fontname: fontName } = fields
  return { scriptLineNumber, cueIndex, styleName, fontName, sourceLines }
}

/**
 * Writes the script, its source map and the fonts that it uses into `directoryUri`. The track does
 * not depend on an imported font afterwards.
 */
export async function prepareSubtitleTrack(
  services: RenderingServices,
  options: TrackOptions,
): Promise<SubtitleTrack> {
  const { fileStore } = services
  const { document, style, offsetMs, importedFonts, video, frameSize, directoryUri } = options
  const fonts = await loadFontSet(services, options)
  const builder = createAssBuilder({
    document,
    style,
    fonts,
    video: document.assHeader ? video : frameSize,
  })

  const dialogueLines: string[] = []
  const entries = builder.styles.flatMap((scriptStyle, index) =>
    scriptStyle.sourceLine
      ? createEntry(builder.firstStyleLineNumber + index, scriptStyle, null, [
          scriptStyle.sourceLine,
        ])
      : [],
  )
  const usedFamilies = new Set<string>()
  await createScheduler().forEach(document.cues, CUE_LOOP_OPTIONS, (cue) => {
    if (!isInsideVideo(cue, { videoDurationMs: video.durationMs, offsetMs })) return
    const layout = builder.layOutCue(cue)
    const lineNumber = builder.firstDialogueLineNumber + dialogueLines.length
    dialogueLines.push(builder.formatDialogue(cue, layout, offsetMs))
    entries.push(createEntry(lineNumber, layout.style, cue.cueIndex, cue.textLines))
    usedFamilies.add(layout.style.face.family)
    for (const face of layout.extraFaces) usedFamilies.add(face.family)
  })

  const track = getTrackInDirectory(directoryUri)
  await fileStore.write(track.assUri, builder.formatScript(dialogueLines))
  await fileStore.write(getSourceMapUri(track), JSON.stringify(entries))
  await prepareFontsDirectory(services, options, track.fontsDirectoryUri)
  for (const font of importedFonts.filter(({ family }) => usedFamilies.has(family))) {
    await fileStore.copy(font.fileUri, `${track.fontsDirectoryUri}/${font.id}.ttf`)
  }
  return track
}
