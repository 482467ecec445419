import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { colors, radii, sizes, TRANSITION_DURATION_MS } from '@/theme/tokens'
import { Touchable } from './Touchable'

const TRACK_WIDTH = 48
const TRACK_PADDING = 2
const THUMB_SIZE = 24
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING
const TRANSITION = { duration: TRANSITION_DURATION_MS }

interface ToggleProps {
  accessibilityLabel: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A switch that looks the same on both platforms, with a full-size touch target. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps) {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.accent : colors.strongBorder, TRANSITION),
  }))
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) }],
  }))
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -4 },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
})
