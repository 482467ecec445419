import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { Platform } from 'react-native'
import { createFakeBilling } from '../../../dev/billing.fake'
import { FFMPEG_PATH } from '../../../dev/host/ffmpeg-paths'
import { createHostServices } from '../../../dev/host/host-services'
import { createPickedFile, getFixturePath } from '../../support/media-fixtures'

const temporaryDirectories: string[] = []

/** Creates a directory that is deleted when the test file ends. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'subweld-test-'))
  temporaryDirectories.push(directory)
  return directory
}

afterAll(() => {
  for (const directory of temporaryDirectories) {
    fs.rmSync(directory, { recursive: true, force: true, maxRetries: 3 })
  }
})

/** Describes a generated media fixture as a picker would. */
export function getPickedFixture(fileName: string) {
  return createPickedFile(getFixturePath(fileName))
}

/** Writes a variant of the baseline fixture with FFmpeg's output `options`. */
export function createClip(name, options) {
  const clipPath = path.join(createTemporaryDirectory(), name)
  const input = ['-v', 'error', '-i', getFixturePath('baseline.mp4')]
  execFileSync(FFMPEG_PATH, [...input, ...options, clipPath])
  return createPickedFile(clipPath)
}

/** Writes a file outside the app's container, and describes it as a picker would. */
export function writePickedFile(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(createTemporaryDirectory(), fileName)
  fs.writeFileSync(filePath, content)
  return createPickedFile(filePath)
}

/**
 * Real FFmpeg, files and storage in a new directory, with Jest mock functions for the system UI.
 * Script a picker with `services.filePicker.pickVideos.mockResolvedValueOnce([...])`.
 */
export function createTestServices(overrides = {}) {
  const dataDirectory = createTemporaryDirectory()
  const createAsyncMock = (value?) => jest.fn(async (..._args) => value)
  return {
    ...createHostServices(dataDirectory),
    dataDirectory,
    billing: createFakeBilling(),
    backgroundExecution: {
      start: createAsyncMock({ canContinueInBackground: Platform.OS === 'android' }),
      update: jest.fn(),
      stop: createAsyncMock(),
      addExpirationListener: jest.fn((_listener) => () => {}),
    },
    device: {
      playHaptic: jest.fn(),
      copyText: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      setKeepAwake: createAsyncMock(),
    },
    fileExporter: {
      canBrowseAppDocuments: Platform.OS === 'ios',
      openDirectory: createAsyncMock(true),
      shareFile: createAsyncMock(),
      saveToPhotos: createAsyncMock(),
    },
    filePicker: {
      pickVideos: createAsyncMock([]),
      pickSubtitle: createAsyncMock(null),
      pickFonts: createAsyncMock([]),
      pickDirectory: createAsyncMock(null),
    },
    notifier: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      showNotification: createAsyncMock(),
      dismissNotification: createAsyncMock(),
      addTapListener: jest.fn((_listener) => () => {}),
    },
    ...overrides,
  }
}
