import { z } from 'zod'

export const STYLE_LIMITS = {
  sizePt: { min: 12, max: 96 },
  outlineWidth: { min: 0, max: 6 },
  marginV: { min: 0, max: 200 },
} as const

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max)
}

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/)

/** The look of SRT cues. Lengths are pixels of a frame whose short side is 720. */
export const subtitleStyleSchema = z.object({
  id: z.string(),
  fontFamily: z.string(),
  /** Null for a bundled font. */
  fontFileUri: z.string().nullable(),
  sizePt: createRangeSchema(STYLE_LIMITS.sizePt),
  primaryColor: colorSchema,
  outlineColor: colorSchema,
  outlineWidth: createRangeSchema(STYLE_LIMITS.outlineWidth),
  marginV: createRangeSchema(STYLE_LIMITS.marginV),
  position: z.enum(['top', 'middle', 'bottom']),
  isDefault: z.boolean(),
})
export type SubtitleStyle = z.infer<typeof subtitleStyleSchema>
