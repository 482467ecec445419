import faces from './bundled-font-faces.json'
import type { FontFace } from './font'

/**
 * The regular face of each of `BUNDLED_FONTS`, in the same order, so that the phone never parses a
 * bundled font. `dev/fonts/write-bundled-font-faces.ts` writes the data.
 */
export const BUNDLED_FONT_FACES: readonly FontFace[] = faces
