import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { PRESSED_OPACITY } from '@/theme/tokens'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a required label and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  )
}
