import { StyleSheet, Text, type TextProps } from 'react-native'
import { colors, typography, type ColorName } from '@/theme/tokens'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography
  color?: ColorName
  /** Gives every digit one width, so that a changing number does not shift. */
  isTabular?: boolean
  isCentered?: boolean
}

export function AppText({
  variant = 'body',
  color = 'primary',
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})
