import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { colors, getTint, radii, sizes, spacing, type ColorName } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { backgroundColor: colors.accent, borderColor: 'transparent', color: 'onAccent' },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border, color: 'primary' },
  tinted: { backgroundColor: getTint('accent'), borderColor: 'transparent', color: 'accent' },
  danger: { backgroundColor: getTint('danger'), borderColor: 'transparent', color: 'danger' },
  plain: { backgroundColor: 'transparent', borderColor: 'transparent', color: 'secondary' },
  disabled: { backgroundColor: colors.raised, borderColor: 'transparent', color: 'disabled' },
} satisfies Record<string, { backgroundColor: string; borderColor: string; color: ColorName }>

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>
  icon?: LucideIcon
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  /** The shorter button that sits inside a card. */
  isCompact?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  style,
}: ButtonProps) {
  const { color, ...surface } = VARIANTS[isDisabled ? 'disabled' : variant]
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, surface, isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {!isBusy && Icon && <Icon size={sizes.icon} color={colors[color]} />}
      <AppText variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
})
