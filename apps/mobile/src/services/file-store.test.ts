import { FileAccess } from '../../modules/file-access'
import { fileStore } from './file-store'
import { resolveFilePath } from './file-urls'

jest.mock('../../modules/file-access')

const DIRECTORY_URI = 'app://private/test'
const DOCUMENT_URI = 'content://provider/document/1'

afterEach(async () => {
  await fileStore.delete(DIRECTORY_URI)
  for (const method of Object.values(FileAccess)) method.mockReset?.()
})

test('writes into directories that do not exist yet', async () => {
  await fileStore.write(`${DIRECTORY_URI}/a/b.txt`, 'text')

  expect(await fileStore.readText(`${DIRECTORY_URI}/a/b.txt`)).toBe('text')
})

test.each(['[Group] Show #1?.mp4', "100% it's ok%20.mp4", '字幕 🎬.mp4'])(
  'lists %s under the name that it was given',
  async (name) => {
    const uri = `${DIRECTORY_URI}/${name}`
    await fileStore.write(uri, 'video')

    expect(await fileStore.listDirectory(DIRECTORY_URI)).toEqual([{ name, uri }])
  },
)

test('encodes the characters that Android rejects in a file URL', () => {
  expect(fileStore.getViewUri("app://documents/[a] it's.mp4")).toBe(
    'file:///mock/document/%5Ba%5D%20it%27s.mp4',
  )
})

test('gives FFmpeg a decoded path', () => {
  expect(resolveFilePath('app://private/50%.ass')).toBe('/mock/Application Support/private/50%.ass')
})

test('refuses a URI that leaves its area', async () => {
  await expect(fileStore.write('app://documents/../a.txt', '')).rejects.toThrow('must be inside')
})

test('a move replaces the destination', async () => {
  await fileStore.write(`${DIRECTORY_URI}/new`, 'new')
  await fileStore.write(`${DIRECTORY_URI}/old`, 'old')

  await fileStore.move(`${DIRECTORY_URI}/new`, `${DIRECTORY_URI}/old`)

  expect(await fileStore.readText(`${DIRECTORY_URI}/old`)).toBe('new')
  expect(await fileStore.getInfo(`${DIRECTORY_URI}/new`)).toBeNull()
})

test('deletes a directory with its contents', async () => {
  await fileStore.write(`${DIRECTORY_URI}/a/b.txt`, 'text')

  await fileStore.delete(DIRECTORY_URI)

  expect(await fileStore.listDirectory(DIRECTORY_URI)).toBeNull()
})

test('a missing directory has no size', async () => {
  expect(await fileStore.getDirectorySize(DIRECTORY_URI)).toBe(0)
})

test('a document whose grant was revoked counts as missing', async () => {
  FileAccess.getInfo.mockRejectedValue(new Error('SecurityException'))

  expect(await fileStore.getInfo(DOCUMENT_URI)).toBeNull()
})

test('deleting a missing document has no effect', async () => {
  FileAccess.getInfo.mockRejectedValue(new Error('Cannot find'))

  await fileStore.delete(DOCUMENT_URI)

  expect(FileAccess.deleteFile).not.toHaveBeenCalled()
})

test('refuses to copy onto a name that exists in the chosen directory', async () => {
  FileAccess.listDirectory.mockResolvedValue([{ name: 'a.mp4', uri: DOCUMENT_URI }])

  const result = fileStore.copyToDirectory(`${DIRECTORY_URI}/a`, 'content://tree', 'a.mp4')

  await expect(result).rejects.toThrow('exists')
  expect(FileAccess.copyToDirectory).not.toHaveBeenCalled()
})

test('a view can render the URI of a directory that is gone', () => {
  FileAccess.resolveBookmark.mockImplementation(() => {
    throw new Error('No bookmark')
  })

  expect(fileStore.getViewUri('bookmark://1/a.mp4')).toBe('bookmark://1/a.mp4')
})
