import { AccessDeniedError } from '@subweld/core/services'
import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { openURL } from 'expo-linking'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { FileAccess } from '../../modules/file-access'
import { fileExporter } from './file-exporter'
import { fileStore } from './file-store'

jest.mock('../../modules/file-access')
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }))
jest.mock('expo-linking', () => ({ openURL: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}))

const TREE_URI = 'content://provider/tree/primary%3AMovies'
const DOCUMENT_URI = `${TREE_URI}/document/primary%3AMovies%2Fa.mp4`

beforeEach(() => {
  jest.clearAllMocks()
  requestPermissionsAsync.mockResolvedValue({ granted: true })
})

if (Platform.OS === 'ios') {
  test('opens app documents in the Files app', async () => {
    expect(await fileExporter.openDirectory('app://documents')).toBe(true)
    expect(openURL).toHaveBeenCalledWith('shareddocuments:///mock/document')
  })

  test('explains that Photos cannot hold an MKV video', async () => {
    const result = fileExporter.saveToPhotos('app://documents/a.mkv', 'a.mkv')

    await expect(result).rejects.toThrow("Photos can't hold MKV videos")
  })
} else {
  test('opens a chosen directory in the file browser', async () => {
    expect(await fileExporter.openDirectory(TREE_URI)).toBe(true)
    expect(startActivityAsync.mock.lastCall[1].data).toBe(`${TREE_URI}/document/primary%3AMovies`)
  })

  test('cannot show app documents', async () => {
    expect(await fileExporter.openDirectory('app://documents')).toBe(false)
  })

  test('cannot show a directory without a file browser', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'))

    expect(await fileExporter.openDirectory(TREE_URI)).toBe(false)
  })

  test('shares a document without copying it', async () => {
    await fileExporter.shareFile(DOCUMENT_URI, 'a.mp4')

    expect(FileAccess.shareDocument).toHaveBeenCalledWith(DOCUMENT_URI)
  })

  test('saves a document to Photos under its name, and keeps no copy', async () => {
    jest.spyOn(fileStore, 'copy').mockImplementationOnce((_source, uri) => fileStore.write(uri, ''))

    await fileExporter.saveToPhotos(DOCUMENT_URI, 'a.mp4')

    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/a\.mp4$/))
    expect(new File(Asset.create.mock.lastCall[0]).exists).toBe(false)
  })
}

test('shares a subtitle file under the given name', async () => {
  await fileStore.write('app://private/temporary/1.srt', 'cues')

  await fileExporter.shareFile('app://private/temporary/1.srt', 'en/gb_fixed.srt')

  const [url, { mimeType }] = shareAsync.mock.lastCall
  expect([new File(url).name, await new File(url).text()]).toEqual(['en_gb_fixed.srt', 'cues'])
  expect(mimeType).not.toMatch(/^video/)
})

test('shares a video in app documents without copying it', async () => {
  await fileExporter.shareFile('app://documents/a b.mp4', 'a b.mp4')

  expect(shareAsync.mock.lastCall[0]).toBe('file:///mock/document/a%20b.mp4')
})

test('asks only for permission to add to Photos', async () => {
  await fileExporter.saveToPhotos('app://documents/a.mp4', 'a.mp4')

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
})

test('reports a refused Photos permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })

  const result = fileExporter.saveToPhotos('app://documents/a.mp4', 'a.mp4')

  await expect(result).rejects.toBeInstanceOf(AccessDeniedError)
})
