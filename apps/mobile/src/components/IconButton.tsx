import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { colors, sizes, type ColorName } from '@/theme/tokens'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: LucideIcon
  accessibilityLabel: string
  onPress: () => void
  color?: ColorName
  iconSize?: number
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'secondary',
  iconSize = sizes.icon,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon size={iconSize} color={colors[isDisabled ? 'disabled' : color]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
