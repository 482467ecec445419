import type { FrameSize, MediaInput } from '../media'
import { createScheduler, getTextLines, isInsideVideo, type SubtitleDocument } from '../subtitles'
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
  document: SubtitleDocument
  video: MediaInput
  /** Null for ASS. */
  style: SubtitleStyle | null
  offsetMs: number
  /** The output's size. */
  frameSize: FrameSize
  directoryUri: string
}

function serializeEntry(
  scriptLineNumber: number,
  { fields }: ScriptStyle,
  cueIndex: SourceMapEntry['cueIndex'],
  sourceLines: SourceMapEntry['sourceLines'],
): string {
  const { Name: styleName, Fontname: fontName } = fields
  const entry: SourceMapEntry = { scriptLineNumber, cueIndex, styleName, fontName, sourceLines }
  return JSON.stringify(entry)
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
  // Each entry is serialized at once, so that no long step is left for the end.
  const entries = builder.styles.flatMap((scriptStyle, index) =>
    scriptStyle.sourceLine
      ? serializeEntry(builder.firstStyleLineNumber + index, scriptStyle, null, [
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
    const sourceLines = getTextLines(document.lines, cue)
    entries.push(serializeEntry(lineNumber, layout.style, cue.cueIndex, sourceLines))
    usedFamilies.add(layout.style.face.family)
    for (const face of layout.extraFaces) usedFamilies.add(face.family)
  })

  const track = getTrackInDirectory(directoryUri)
  await fileStore.write(track.assUri, builder.formatScript(dialogueLines))
  await fileStore.write(getSourceMapUri(track), `[${entries.join(',')}]`)
  await prepareFontsDirectory(services, options, track.fontsDirectoryUri)
  for (const font of importedFonts.filter(({ family }) => usedFamilies.has(family))) {
    await fileStore.copy(font.fileUri, `${track.fontsDirectoryUri}/${font.id}.ttf`)
  }
  return track
}
