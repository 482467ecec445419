import type { TextStyle } from 'react-native'

export const colors = {
  canvas: '#0E0E10',
  surface: '#19191C',
  raised: '#242428',
  border: '#2E2E33',
  /** Slider tracks, sheet handles and dashed outlines. */
  strongBorder: '#4A4A52',
  primary: '#EDEDEF',
  secondary: '#9D9DA6',
  disabled: '#6C6C75',
  onAccent: '#1A120C',
  accent: '#FF8A4C',
  success: '#55D68A',
  warning: '#F5C04A',
  danger: '#FF7B7B',
  /** Behind sheets, and behind text on a video frame. */
  scrim: 'rgba(0, 0, 0, 0.68)',
  black: '#000000',
  white: '#FFFFFF',
} as const

export type ColorName = keyof typeof colors
export type Tone = 'secondary' | 'accent' | 'success' | 'warning' | 'danger'

/** Returns the tone's color at 14% opacity. */
export function getTint(tone: Tone): string {
  return `${colors[tone]}24`
}

export const spacing = { xs: 4, sm: 8, gap: 10, md: 14, screen: 16, lg: 24 } as const
export const radii = {
  badge: 6,
  thumbnail: 8,
  control: 12,
  card: 14,
  sheet: 20,
  pill: 999,
} as const
export const sizes = { touchTarget: 44, button: 50, icon: 18, maxContentWidth: 640 } as const
export const TRANSITION_DURATION_MS = 200
export const PRESSED_OPACITY = 0.7

/** Android picks a weight of a loaded font only by family name, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'RobotoMono_400Regular',
} as const

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13.5, lineHeight: 19 },
  chip: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12.5, lineHeight: 17 },
  label: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 12.5, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>

/** Centres content at a readable width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const screenContent = {
  ...contentColumn,
  paddingHorizontal: spacing.screen,
  paddingBottom: spacing.screen,
} as const
