import { StyleSheet } from 'react-native'
import { sizes } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface TextButtonProps {
  label: string
  onPress: () => void
  /** Replaces `label` for screen readers: "Change video" for "Change". */
  accessibilityLabel?: string
}

/** An inline action in the accent color. */
export function TextButton({ label, onPress, accessibilityLabel }: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant="strong" color="accent">
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
