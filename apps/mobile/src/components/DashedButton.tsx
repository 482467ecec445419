import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radii, sizes, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface DashedButtonProps {
  label: string
  description?: string
  icon: LucideIcon
  onPress: () => void
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

/** An empty slot that the user fills by picking a file. */
export function DashedButton({
  label,
  description,
  icon: Icon,
  onPress,
  isBusy = false,
  style,
}: DashedButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.slot, style]}
    >
      <View style={styles.labelRow}>
        {isBusy ? (
          <ActivityIndicator size="small" color={colors.accent} />
        ) : (
          <Icon size={sizes.icon} color={colors.accent} />
        )}
        <AppText variant="strong" color="accent" style={styles.label}>
          {label}
        </AppText>
      </View>
      {description !== undefined && (
        <AppText variant="caption" color="secondary" isCentered>
          {description}
        </AppText>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.screen,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    borderRadius: radii.card,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
})
