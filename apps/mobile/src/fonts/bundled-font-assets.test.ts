import { BUNDLED_FONT_FILES } from '@subweld/core/fonts'
import { BUNDLED_FONT_ASSETS } from './bundled-font-assets'

test('each bundled font file has an asset', () => {
  const fileNames = BUNDLED_FONT_FILES.map(({ fileName }) => fileName)

  expect(Object.keys(BUNDLED_FONT_ASSETS)).toEqual(fileNames)
})
