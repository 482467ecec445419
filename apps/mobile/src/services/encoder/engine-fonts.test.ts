import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { MediaEncoder } from '../../../modules/media-encoder'
import { fileStore } from '../file-store'
import { createFontPreparer } from './engine-fonts'

jest.mock('../../../modules/file-access')
jest.mock('../../../modules/media-encoder', () => ({
  MediaEncoder: { setFontconfigDirectory: jest.fn() },
}))

const DIRECTORY_URI = 'app://private/fontconfig'
const DIRECTORY_PATH = '/mock/Application Support/private/fontconfig'
const downloadAsync = jest.fn()

async function listInstalledFonts() {
  return (await fileStore.listDirectory(`${DIRECTORY_URI}/bundled`)).map(({ name }) => name)
}

beforeEach(async () => {
  await fileStore.delete(DIRECTORY_URI)
  const assetFile = new File(Paths.cache, 'asset.ttf')
  assetFile.write('font')
  downloadAsync.mockReset().mockResolvedValue({ localUri: assetFile.uri })
  jest.spyOn(Asset, 'fromModule').mockImplementation((id) => ({ hash: `hash${id}`, downloadAsync }))
})

test('points fontconfig at the bundled and the imported fonts', async () => {
  await createFontPreparer({ 'Inter.ttf': 1 })()

  const xml = await fileStore.readText(`${DIRECTORY_URI}/fonts.conf`)
  expect(xml).toContain(`<dir>${DIRECTORY_PATH}/bundled</dir>`)
  expect(xml).toContain('<dir>/mock/Application Support/private/fonts</dir>')
  expect(MediaEncoder.setFontconfigDirectory).toHaveBeenCalledWith(DIRECTORY_PATH)
})

test('copies nothing in a later launch', async () => {
  await createFontPreparer({ 'Inter.ttf': 1 })()
  downloadAsync.mockClear()

  await createFontPreparer({ 'Inter.ttf': 1 })()

  expect(downloadAsync).not.toHaveBeenCalled()
})

test('replaces a font that an app update changed', async () => {
  await createFontPreparer({ 'Inter.ttf': 1, 'Lora.ttf': 2 })()

  await createFontPreparer({ 'Inter.ttf': 1, 'Lora.ttf': 3 })()

  expect(await listInstalledFonts()).toEqual(['hash1-Inter.ttf', 'hash3-Lora.ttf'])
})

test('tries again after a failure', async () => {
  const prepareFonts = createFontPreparer({ 'Inter.ttf': 1 })
  downloadAsync.mockRejectedValueOnce(new Error('No space left on device'))
  await expect(prepareFonts()).rejects.toThrow('No space')

  await prepareFonts()

  expect(await listInstalledFonts()).toEqual(['hash1-Inter.ttf'])
})
