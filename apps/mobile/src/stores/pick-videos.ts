import { getUserMessage } from '@subweld/core/errors'
import type { JobQueue } from '@subweld/core/jobs'
import { importVideo, type MediaInput } from '@subweld/core/media'
import {
  AccessDeniedError,
  type PickedFile,
  type Services,
  type VideoSource,
} from '@subweld/core/services'

export interface RejectedFile {
  name: string
  /** The cause, in the user's words. */
  message: string
}

export type VideoPickResult =
  /** Both lists are empty when the user dismissed the picker. */
  | { status: 'picked'; videos: MediaInput[]; rejectedFiles: RejectedFile[]; excessCount: number }
  | { status: 'denied' }
  | { status: 'failed'; message: string }

interface PickVideosOptions {
  source: VideoSource
  /** Files past this count are not probed, and are reported as `excessCount`. */
  maxCount: number
  /** Removes the copies and grants of files that cannot be used. */
  releaseInputs: JobQueue['releaseInputs']
  /** Receives each video in picked order, without waiting for the later ones. */
  onVideoReady?: (video: MediaInput) => void
}

function importOrReject(services: Services, file: PickedFile): Promise<MediaInput | RejectedFile> {
  return importVideo(services, file).catch((error: unknown) => ({
    name: file.name,
    message: getUserMessage(error, 'This video can’t be read.'),
  }))
}

/** Opens the system picker and probes each file. One unreadable file does not affect the others. */
export async function pickVideos(
  services: Services,
  { source, maxCount, releaseInputs, onVideoReady }: PickVideosOptions,
): Promise<VideoPickResult> {
  try {
    const files = await services.filePicker.pickVideos({ source, allowsMultiple: maxCount > 1 })
    const imports = files.slice(0, maxCount).map((file) => importOrReject(services, file))
    const videos: MediaInput[] = []
    const rejectedFiles: RejectedFile[] = []
    for (const pendingImport of imports) {
      const outcome = await pendingImport
      if ('message' in outcome) {
        rejectedFiles.push(outcome)
      } else {
        videos.push(outcome)
        onVideoReady?.(outcome)
      }
    }
    const unusedFiles = files.filter((file) => !videos.some((video) => video.uri === file.uri))
    await releaseInputs(unusedFiles.map(({ uri }) => ({ uri, thumbnailUri: null })))
    return { status: 'picked', videos, rejectedFiles, excessCount: files.length - imports.length }
  } catch (error) {
    if (error instanceof AccessDeniedError) return { status: 'denied' }
    const message = getUserMessage(error, 'The video couldn’t be opened. Try picking it again.')
    return { status: 'failed', message }
  }
}
