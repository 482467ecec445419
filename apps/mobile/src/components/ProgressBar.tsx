import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { colors, radii, TRANSITION_DURATION_MS } from '@/theme/tokens'

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number
  accessibilityLabel: string
  height?: number
}

export function ProgressBar({ progress, accessibilityLabel, height = 4 }: ProgressBarProps) {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progress * 100}%`, { duration: TRANSITION_DURATION_MS }),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
})
