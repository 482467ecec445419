import pLimit from 'p-limit'
import { extractFrame, type FrameServices } from '../encoding/extract-frame'
import { THUMBNAILS_DIRECTORY_URI } from '../files'
import type { PickedFile } from '../services'
import type { MediaInput } from './media-input'
import { probeVideo } from './probe-video'

/** Past a fade-in, which would make the thumbnail black. */
const THUMBNAIL_POSITION = 0.1
const THUMBNAIL_SHORT_SIDE = 360

/** A software decoder holds hundreds of megabytes of 4K frames. */
const limitThumbnails = pLimit(2)

/** Probes a picked video and writes its thumbnail. Rejects with a `JobError`, as `probeVideo`. */
export async function importVideo(services: FrameServices, file: PickedFile): Promise<MediaInput> {
  const input = await probeVideo(services, file)
  const thumbnailUri = `${THUMBNAILS_DIRECTORY_URI}/${input.id}.jpg`
  try {
    await limitThumbnails(() =>
      extractFrame(services, input, {
        timeMs: input.durationMs * THUMBNAIL_POSITION,
        outputUri: thumbnailUri,
        maxShortSide: THUMBNAIL_SHORT_SIDE,
      }),
    )
    return { ...input, thumbnailUri }
  } catch {
    // One undecodable frame does not make the video unusable, and lists show a placeholder.
    return input
  }
}
