import fs from 'node:fs'
import { BUNDLED_FONT_FILES, readFontFaces, type FontFace } from '@subweld/core/fonts'
import { getBundledFontPath } from '../host/host-fonts'

/** Reads each bundled family's regular face, with the names of all the family's faces. */
export function readBundledFontFaces(): FontFace[] {
  const faces = BUNDLED_FONT_FILES.flatMap((file) =>
    readFontFaces(fs.readFileSync(getBundledFontPath(file))),
  )
  return faces
    .filter(({ subfamily }) => subfamily === 'Regular')
    .map((regularFace) => {
      const familyFaces = faces.filter(({ family }) => family === regularFace.family)
      return { ...regularFace, names: [...new Set(familyFaces.flatMap(({ names }) => names))] }
    })
}
