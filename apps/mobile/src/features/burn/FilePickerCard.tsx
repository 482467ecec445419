import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import { colors, getTint, radii, spacing } from '@/theme/tokens'

interface FilePickerCardProps {
  icon: LucideIcon
  label: string
  description: string
  /** Shows a spinner and ignores presses. */
  isBusy: boolean
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** Stands where a file's card will be, and opens its picker. */
export function FilePickerCard({
  icon: Icon,
  label,
  description,
  isBusy,
  onPress,
  style,
}: FilePickerCardProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      <View style={styles.iconTile}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon size={26} color={colors.accent} />
        )}
      </View>
      <AppText variant="header" isCentered>
        {label}
      </AppText>
      <AppText variant="detail" color="secondary" isCentered>
        {description}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  iconTile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: getTint('accent'),
  },
})
