import { StyleSheet, View } from 'react-native'
import { colors, getTint, radii, sizes, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface ChipProps {
  label: string
  isSelected: boolean
  onPress: () => void
}

/** One choice in a row of filters or options. The touch target is taller than the pill. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="chip" color={isSelected ? 'accent' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint('accent') },
})
