import { z } from 'zod'
import { DEFAULT_FONT_FAMILY } from '../fonts'
import type { FrameSize } from '../media'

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

export const DEFAULT_SUBTITLE_STYLE: SubtitleStyle = {
  id: 'default',
  fontFamily: DEFAULT_FONT_FAMILY,
  fontFileUri: null,
  sizePt: 36,
  primaryColor: '#FFFFFF',
  outlineColor: '#000000',
  outlineWidth: 2,
  marginV: 40,
  position: 'bottom',
  isDefault: true,
}

/** Clears the controls that social apps draw over a portrait video. */
const PORTRAIT_MARGIN = 200

function isPortrait(video: FrameSize): boolean {
  return video.height > video.width
}

/** Returns the style with which a job starts. A margin that the user chose is kept. */
export function getStyleForVideo(defaultStyle: SubtitleStyle, video: FrameSize): SubtitleStyle {
  const hasStandardMargin = defaultStyle.marginV === DEFAULT_SUBTITLE_STYLE.marginV
  return isPortrait(video) && hasStandardMargin
    ? { ...defaultStyle, marginV: PORTRAIT_MARGIN }
    : defaultStyle
}

/** The inverse of `getStyleForVideo`: the portrait margin is not carried to landscape videos. */
export function createDefaultStyle(style: SubtitleStyle, video: FrameSize): SubtitleStyle {
  const hasPortraitMargin = isPortrait(video) && style.marginV === PORTRAIT_MARGIN
  const marginV = hasPortraitMargin ? DEFAULT_SUBTITLE_STYLE.marginV : style.marginV
  return { ...style, id: DEFAULT_SUBTITLE_STYLE.id, marginV, isDefault: true }
}

/** Returns "#RRGGBB" for "ff0", "ffff00" or "#FFFF00", and null for any other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1]
  if (!digits) return null
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
}
