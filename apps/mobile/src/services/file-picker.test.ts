import { UserFacingError } from '@subweld/core/errors'
import { AccessDeniedError } from '@subweld/core/services'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { FileAccess } from '../../modules/file-access'
import { filePicker } from './file-picker'
import { fileStore } from './file-store'

jest.mock('../../modules/file-access')
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const DOCUMENT = { uri: 'content://provider/document/1', name: 'harbour.mkv' }
const FROM_FILES = { source: 'files', allowsMultiple: false }

function createPickerCopy() {
  const file = new File(Paths.cache, 'picked')
  file.write('video')
  return file
}

test('keeps an Android document by its grant, without a copy', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [DOCUMENT] })
  FileAccess.takeGrant.mockResolvedValue(DOCUMENT.uri)
  FileAccess.getInfo.mockResolvedValue({ sizeBytes: 5e9 })

  expect(await filePicker.pickVideos(FROM_FILES)).toEqual([{ ...DOCUMENT, sizeBytes: 5e9 }])
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false)
})

test('copies a document whose provider offers no persistent grant', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [DOCUMENT] })
  FileAccess.takeGrant.mockRejectedValue(new Error('No persistable permission grants found'))
  const copy = jest.spyOn(fileStore, 'copy').mockResolvedValueOnce()

  const [video] = await filePicker.pickVideos(FROM_FILES)

  expect(video.uri).toMatch(/^app:\/\/private\/inputs\//)
  expect(copy).toHaveBeenCalledWith(DOCUMENT.uri, video.uri)
})

test("moves the library's copy out of the cache, to an ASCII name", async () => {
  const pickerCopy = createPickerCopy()
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: pickerCopy.uri, fileName: '🎬.MOV' }],
  })

  const videos = await filePicker.pickVideos({ source: 'library', allowsMultiple: true })

  const uri = expect.stringMatching(/^app:\/\/private\/inputs\/[\da-f-]+\.MOV$/)
  expect(videos).toEqual([{ uri, name: '🎬.MOV', sizeBytes: 5 }])
  expect(pickerCopy.exists).toBe(false)
})

test('composes the accents of a name from iOS', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: createPickerCopy().uri, name: 'cafe\u0301.srt' }],
  })

  expect((await filePicker.pickSubtitle()).name).toBe('caf\u00e9.srt')
})

test('a dismissed file picker gives no subtitle', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await filePicker.pickSubtitle()).toBeNull()
})

test.each([
  ['java.lang.SecurityException: Permission Denial', AccessDeniedError],
  ['Failed to read picked video', UserFacingError],
])('explains the picker failure "%s" in the user\'s words', async (message, errorClass) => {
  getDocumentAsync.mockRejectedValue(new Error(message))

  const error = await filePicker.pickVideos(FROM_FILES).catch((reason) => reason)

  expect(error.constructor).toBe(errorClass)
})

test('identifies a chosen directory by the URI of its grant', async () => {
  const uri = 'content://provider/tree/primary%3AMovies'
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri: `${uri}/` })
  FileAccess.takeGrant.mockImplementation(async (pickedUri) => pickedUri)
  FileAccess.getDisplayName.mockResolvedValue('Movies')

  expect(await filePicker.pickDirectory()).toEqual({ uri, name: 'Movies' })
})

test('a dismissed directory picker gives no directory', async () => {
  const error = new Error('The file picker was cancelled by the user')
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error)

  expect(await filePicker.pickDirectory()).toBeNull()
})
