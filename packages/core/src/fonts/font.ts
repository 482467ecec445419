import { z } from 'zod'

/** What the app needs to know about one weight and slant of a typeface. */
export const fontFaceSchema = z.object({
  /** The name by which libass selects the face, as Windows lists it: "Lato Light". */
  family: z.string(),
  /** "Regular", "Bold", "Italic" or "Bold Italic" in most fonts. */
  subfamily: z.string(),
  /** Every lower-case name by which an ASS file can select the face, in every language. */
  names: z.array(z.string()),
  /** The ASS `Fontsize` that draws an em of height 1. */
  sizeFactor: z.number().positive(),
  /** Ascending boundaries of half-open code point ranges: [start, end, start, end, ...]. */
  coverage: z.array(z.number()),
})
export type FontFace = z.infer<typeof fontFaceSchema>

export const fontSchema = fontFaceSchema.extend({
  id: z.string(),
  fileUri: z.string(),
  sizeBytes: z.int(),
  bundled: z.boolean(),
})
export type Font = z.infer<typeof fontSchema>

export function getFontLabel({
  family,
  subfamily,
}: Pick<FontFace, 'family' | 'subfamily'>): string {
  return subfamily === 'Regular' ? family : `${family} ${subfamily}`
}

/** Returns one face of each family, the regular one where there is one. */
export function getPrimaryFaces<Face extends FontFace>(faces: readonly Face[]): Face[] {
  const facesByFamily = new Map<string, Face>()
  for (const face of faces) {
    if (!facesByFamily.has(face.family) || face.subfamily === 'Regular') {
      facesByFamily.set(face.family, face)
    }
  }
  return [...facesByFamily.values()]
}
