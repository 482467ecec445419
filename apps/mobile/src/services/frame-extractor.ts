import type { FrameExtractor } from '@subweld/core/services'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { moveIntoApp } from './file-store'
import { resolveUrl } from './file-urls'

const JPEG_QUALITY = 0.9

export const frameExtractor: FrameExtractor = {
  async extractFrame(videoUri, timeMs, outputAppUri) {
    const options = { time: Math.round(timeMs), quality: JPEG_QUALITY }
    const thumbnail = await getThumbnailAsync(resolveUrl(videoUri), options)
    await moveIntoApp(thumbnail.uri, outputAppUri)
  },
}
