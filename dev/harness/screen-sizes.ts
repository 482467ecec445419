export interface ScreenSize {
  width: number
  height: number
  insets: { top: number; bottom: number }
  textScale: number
}

export const SCREEN_SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 1 },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 1 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, textScale: 1 },
  'large-text': { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 2 },
} satisfies Record<string, ScreenSize>

export type ScreenSizeName = keyof typeof SCREEN_SIZES
