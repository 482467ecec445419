import 'react-native-get-random-values'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Billing, Services } from '@subweld/core/services'
import { nativeApplicationVersion } from 'expo-application'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'
import { BUNDLED_FONT_ASSETS } from '@/fonts/bundled-font-assets'
import { FileAccess } from '../../modules/file-access'
import { EncodingTask, MediaEncoder } from '../../modules/media-encoder'
import { createBackgroundExecution } from './background-execution'
import { device } from './device'
import { createDocumentPath, type DocumentAccess } from './encoder/document-inputs'
import { createFontPreparer } from './encoder/engine-fonts'
import { createEncoderFactory } from './encoder/ffmpeg-kit-encoder'
import { fileExporter } from './file-exporter'
import { filePicker } from './file-picker'
import { fileStore } from './file-store'
import { convertPathToUrl, isContentUri, resolveFilePath } from './file-urls'
import { frameExtractor } from './frame-extractor'
import { createNotifier } from './notifier'

const documentAccess: DocumentAccess = {
  openFileDescriptor: (uri) => FileAccess.openFileDescriptor(uri),
  closeFileDescriptor: (descriptor) => FileAccess.closeFileDescriptor(descriptor),
  readTextFile: (path) => new File(convertPathToUrl(path)).text(),
  writeTextFile: async (path, text) => new File(convertPathToUrl(path)).write(text),
}

/** The phone's services. The entry point chooses the store behind `billing`. */
export function createNativeServices(billing: Billing): Services {
  return {
    appVersion: nativeApplicationVersion ?? 'unknown',
    createEncoder: createEncoderFactory({
      mediaEncoder: MediaEncoder,
      documentAccess,
      hardwareHevcEncoderName: Platform.OS === 'ios' ? 'hevc_videotoolbox' : 'hevc_mediacodec',
      resolvePath: (uri) => (isContentUri(uri) ? createDocumentPath(uri) : resolveFilePath(uri)),
      prepareFonts: createFontPreparer(BUNDLED_FONT_ASSETS),
    }),
    createId: () => createUuid(),
    getCurrentDate: () => new Date(),
    backgroundExecution: createBackgroundExecution(EncodingTask),
    billing,
    device,
    fileExporter,
    filePicker,
    fileStore,
    frameExtractor,
    notifier: createNotifier(),
    storage: AsyncStorage,
  }
}
