import { TEMPORARY_DIRECTORY_URI } from '../files'
import { MAX_FONT_BYTES, readFontFaces, type Font, type FontFace } from '../fonts'
import { INPUT_WHITELIST_ARGUMENTS, type MediaInput } from '../media'
import type { Services } from '../services'
import type { SubtitleContent } from './ass-builder'
import { decodeEmbeddedFonts } from './embedded-fonts'
import { createFontSet, type FontSet } from './font-set'

export type RenderingServices = Pick<Services, 'createEncoder' | 'createId' | 'fileStore'>

export interface FontSources {
  document: SubtitleContent
  importedFonts: readonly Font[]
  video: MediaInput | null
}

/** The faces of each font file; null for a file that cannot be read. */
type FaceLists = (FontFace[] | null)[]

/** The check before Start, the preview and the job all need a video's fonts. */
const attachedFacesByVideo = new WeakMap<MediaInput, FaceLists>()

function tryReadFontFaces(bytes: Uint8Array): FontFace[] | null {
  try {
    return readFontFaces(bytes)
  } catch {
    return null
  }
}

/** Writes the fonts attached to a Matroska video into `directoryUri`, and returns their URIs. */
async function extractAttachedFonts(
  { createEncoder, fileStore }: RenderingServices,
  video: MediaInput,
  directoryUri: string,
): Promise<string[]> {
  await fileStore.createDirectory(directoryUri)
  const encoder = createEncoder()
  // The names stored in the video are not used, since they could point outside the directory.
  const getFontUri = (streamIndex: number) => `${directoryUri}/attached-${streamIndex}.ttf`
  const args = ['-hide_banner', '-y', ...INPUT_WHITELIST_ARGUMENTS]
  for (const streamIndex of video.fontStreamIndexes) {
    args.push(`-dump_attachment:${streamIndex}`, await encoder.resolvePath(getFontUri(streamIndex)))
  }
  args.push('-i', await encoder.resolvePath(video.uri))
  const { status, logLines } = await encoder.run([
    ...args,
    ...['-map', `0:${video.video.streamIndex}`, '-c', 'copy', '-t', '0', '-f', 'null', '-'],
  ])
  if (status !== 'succeeded') {
    throw new Error(`Extracting the fonts of "${video.uri}" ${status}: ${logLines.at(-1)}`)
  }
  return video.fontStreamIndexes.map(getFontUri)
}

async function readAttachedFaces(services: RenderingServices, video: MediaInput) {
  const { fileStore } = services
  const cachedFaceLists = attachedFacesByVideo.get(video)
  if (cachedFaceLists) return cachedFaceLists

  const directoryUri = `${TEMPORARY_DIRECTORY_URI}/${services.createId()}`
  const faceLists: FaceLists = []
  try {
    for (const uri of await extractAttachedFonts(services, video, directoryUri)) {
      const info = await fileStore.getInfo(uri)
      const isReadable = info !== null && info.sizeBytes <= MAX_FONT_BYTES
      faceLists.push(isReadable ? tryReadFontFaces(await fileStore.readBytes(uri)) : null)
    }
  } finally {
    await fileStore.delete(directoryUri)
  }
  attachedFacesByVideo.set(video, faceLists)
  return faceLists
}

/** Only an ASS file can name a font that is attached to the video. */
function getVideoWithFonts({ document, video }: FontSources): MediaInput | null {
  return document.assHeader && video?.fontStreamIndexes.length ? video : null
}

/** Creates a track's fonts directory, with the video's attached fonts in it. */
export async function prepareFontsDirectory(
  services: RenderingServices,
  sources: FontSources,
  directoryUri: string,
): Promise<void> {
  const video = getVideoWithFonts(sources)
  if (video) await extractAttachedFonts(services, video, directoryUri)
  else await services.fileStore.createDirectory(directoryUri)
}

/** Collects the fonts that libass will have. */
export async function loadFontSet(
  services: RenderingServices,
  sources: FontSources,
): Promise<FontSet> {
  const video = getVideoWithFonts(sources)
  const embeddedFonts = await decodeEmbeddedFonts(
    sources.document.assHeader?.embeddedFontLines ?? [],
  )
  const faceLists = [
    ...embeddedFonts.map(tryReadFontFaces),
    ...(video ? await readAttachedFaces(services, video) : []),
  ]
  return createFontSet(sources.importedFonts, {
    faces: faceLists.flatMap((faces) => faces ?? []),
    hasUnreadableFont: faceLists.includes(null),
  })
}
