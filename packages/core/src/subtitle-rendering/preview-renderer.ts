import { buildAssFilter, extractFrame } from '../encoding'
import { TEMPORARY_DIRECTORY_URI } from '../files'
import type { Font } from '../fonts'
import type { MediaInput } from '../media'
import type { Services } from '../services'
import type { Cue } from '../subtitles'
import { createAssBuilder, type SubtitleContent } from './ass-builder'
import type { FontSet } from './font-set'
import { getMiddleTime } from './preview-cues'
import { buildSampleFrameScript, SAMPLE_FRAME_SIZE } from './sample-frame'
import type { SubtitleStyle } from './subtitle-style'
import { getTrackInDirectory } from './subtitle-track'
import { loadFontSet, prepareFontsDirectory, type RenderingServices } from './supplied-fonts'

const FRAME_SHORT_SIDE = 720
/** An image view may still be loading one of the last few images. */
const KEPT_IMAGE_COUNT = 8

export type PreviewServices = RenderingServices & Pick<Services, 'frameExtractor'>

export interface PreviewSource {
  document: SubtitleContent
  /** Null for a drawn sample frame. */
  video: MediaInput | null
}

export interface PreviewRequest {
  cue: Cue
  frameTimeMs: number
  /** Null for ASS. */
  style: SubtitleStyle | null
  importedFonts: readonly Font[]
}

/** Draws cues on still frames with an encoder of its own. Calls to `render` must not overlap. */
export function createPreviewRenderer(services: PreviewServices, source: PreviewSource) {
  const { fileStore } = services
  const { document, video } = source
  const encoder = services.createEncoder()
  const directoryUri = `${TEMPORARY_DIRECTORY_URI}/${services.createId()}`
  const track = getTrackInDirectory(directoryUri)
  const extractedFrameUris = new Set<string>()
  let loadedFonts: { importedFonts: readonly Font[]; fonts: FontSet } | null = null
  let imageCount = 0

  const getImageUri = (index: number) => `${directoryUri}/preview-${index}.jpg`

  async function drawScript(script: string, input: string[], timeMs: number, outputUri: string) {
    await fileStore.write(track.assUri, script)
    // FFmpeg 5.1 draws exact colors only on RGB.
    const filters = ['format=rgb24', 'settb=1/1000', `setpts=${timeMs}`]
    const { status, logLines } = await encoder.run([
      ...['-hide_banner', '-y', ...input],
      ...['-vf', [...filters, await buildAssFilter(encoder, track), 'setpts=0'].join(',')],
      ...['-frames:v', '1', '-pix_fmt', 'yuvj444p', '-q:v', '2', '-f', 'mjpeg'],
      await encoder.resolvePath(outputUri),
    ])
    if (status !== 'succeeded') throw new Error(`Drawing a preview ${status}: ${logLines.at(-1)}`)
  }

  async function prepareFonts(importedFonts: readonly Font[]): Promise<FontSet> {
    if (loadedFonts?.importedFonts !== importedFonts) {
      const sources = { ...source, importedFonts }
      await prepareFontsDirectory(services, sources, track.fontsDirectoryUri)
      loadedFonts = { importedFonts, fonts: await loadFontSet(services, sources) }
    }
    return loadedFonts.fonts
  }

  async function prepareFrame(timeMs: number): Promise<string> {
    const outputUri = `${directoryUri}/frame-${timeMs}.jpg`
    if (extractedFrameUris.has(outputUri)) return outputUri
    if (video) {
      const options = { timeMs, outputUri, maxShortSide: FRAME_SHORT_SIDE, encoder }
      await extractFrame(services, video, options)
    } else {
      const { width, height } = SAMPLE_FRAME_SIZE
      const input = ['-f', 'lavfi', '-i', `color=size=${width}x${height}`]
      await drawScript(buildSampleFrameScript(), input, 0, outputUri)
    }
    extractedFrameUris.add(outputUri)
    return outputUri
  }

  return {
    /** Resolves to the URI of a new JPEG. It shows the middle of `cue`, with the cues that overlap. */
    async render({ cue, frameTimeMs, style, importedFonts }: PreviewRequest): Promise<string> {
      const fonts = await prepareFonts(importedFonts)
      const frameUri = await prepareFrame(frameTimeMs)
      const builder = createAssBuilder({
        document,
        style,
        fonts,
        video: video ?? SAMPLE_FRAME_SIZE,
      })
      const timeMs = getMiddleTime(cue)
      const dialogueLines = document.cues
        .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
        .map((activeCue) => builder.formatDialogue(activeCue, builder.layOutCue(activeCue), 0))

      imageCount += 1
      const imageUri = getImageUri(imageCount)
      const input = ['-f', 'jpeg_pipe', '-i', await encoder.resolvePath(frameUri)]
      await Promise.all([
        drawScript(builder.formatScript(dialogueLines), input, timeMs, imageUri),
        fileStore.delete(getImageUri(imageCount - KEPT_IMAGE_COUNT)),
      ])
      return imageUri
    },
    cancel: () => encoder.cancel(),
    deleteFiles: () => fileStore.delete(directoryUri),
  }
}
