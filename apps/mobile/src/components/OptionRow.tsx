import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native'
import { colors, sizes, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface OptionRowProps {
  label: string
  description?: string
  isSelected: boolean
  onPress: () => void
  labelStyle?: StyleProp<TextStyle>
}

/** One choice of several, with a check mark when it is selected. */
export function OptionRow({ label, description, isSelected, onPress, labelStyle }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={[label, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option}
    >
      <View style={styles.text}>
        <AppText color={isSelected ? 'accent' : 'primary'} style={labelStyle}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Check size={sizes.icon} color={colors.accent} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.md },
  text: { flex: 1 },
})
