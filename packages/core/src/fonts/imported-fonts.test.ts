import fs from 'node:fs'
import { expect, test } from 'vitest'
import { getBundledFontPath } from '../../../../dev/host/host-fonts'
import { createBlockFont } from '../../../../test/support/font-factory'
import { createTrackWorkspace } from '../../../../test/support/subtitle-tracks'
import { IMPORTED_FONTS_DIRECTORY_URI } from '../files'
import { BUNDLED_FONT_FILES } from './bundled-font-catalog'
import { deleteImportedFont, importFont, loadImportedFonts } from './imported-fonts'

const INTER_BYTES = fs.readFileSync(getBundledFontPath(BUNDLED_FONT_FILES[0]))

test('an imported font is loaded at the next launch', async () => {
  const { services, importFontBytes } = createTrackWorkspace()

  const font = await importFontBytes(createBlockFont({ family: 'Poster' }))

  expect(await loadImportedFonts(services)).toEqual([{ ...font, family: 'Poster' }])
})

test('imports another face of an imported family', async () => {
  const { importFontBytes } = createTrackWorkspace()
  const regular = await importFontBytes(createBlockFont())

  const bold = await importFontBytes(createBlockFont({ subfamily: 'Bold' }), [regular])

  expect(bold).toMatchObject({ family: 'Block', subfamily: 'Bold' })
})

test('refuses a face that is already imported', async () => {
  const { importFontBytes } = createTrackWorkspace()
  const font = await importFontBytes(createBlockFont())

  await expect(importFontBytes(createBlockFont(), [font])).rejects.toThrow(
    'Block is already imported.',
  )
})

test.each([
  ['an empty file', new Uint8Array(), 'font.otf is damaged'],
  ['a text file', new TextEncoder().encode('This is not a font file.'), 'font.otf is damaged'],
  ['a truncated font', INTER_BYTES.subarray(0, 150_000), 'font.otf is damaged'],
  ['a bundled font', INTER_BYTES, 'Inter is already built in.'],
  ['a font with a comma in its name', createBlockFont({ family: 'A, B' }), 'has a comma'],
])('refuses %s and stores nothing', async (_description, bytes, message) => {
  const { services, importFontBytes } = createTrackWorkspace()

  await expect(importFontBytes(bytes)).rejects.toThrow(message)

  expect(await services.fileStore.listDirectory(IMPORTED_FONTS_DIRECTORY_URI)).toBeNull()
})

test('refuses a file over the limit without reading it', async () => {
  const { services } = createTrackWorkspace()
  const file = { uri: 'file:///absent.ttf', name: 'huge.ttf', sizeBytes: 50_000_001 }

  await expect(importFont(services, file, [])).rejects.toThrow('huge.ttf is over the 50 MB limit')
})

test('deleting a font removes its file and its record', async () => {
  const { services, importFontBytes } = createTrackWorkspace()
  const font = await importFontBytes(createBlockFont())

  await deleteImportedFont(services, font)

  expect(await services.fileStore.getInfo(font.fileUri)).toBeNull()
  expect(await services.storage.getAllKeys()).toEqual([])
})

test('a corrupt record does not hide the other fonts', async () => {
  const { services, importFontBytes } = createTrackWorkspace()
  const font = await importFontBytes(createBlockFont())
  await services.storage.setItem('subweld:font:corrupt', '{"version":1,')

  expect(await loadImportedFonts(services)).toEqual([font])
})

test('a font whose file is gone is not listed', async () => {
  const { services, importFontBytes } = createTrackWorkspace()
  const font = await importFontBytes(createBlockFont())
  await services.fileStore.delete(font.fileUri)

  expect(await loadImportedFonts(services)).toEqual([])
})
