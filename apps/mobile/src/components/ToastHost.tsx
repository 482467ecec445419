import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useStores } from '@/stores/stores-context'
import { colors, contentColumn, radii, sizes, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

const VISIBLE_DURATIONS_MS = { success: 2500, danger: 7000 }

/** Shows the toast store's message at the top of the screen for a few seconds. */
export function ToastHost() {
  const insets = useSafeAreaInsets()
  const { toast, dismissToast } = useStore(useStores().toast)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(dismissToast, VISIBLE_DURATIONS_MS[toast.tone])
    return () => clearTimeout(timeout)
  }, [toast, dismissToast])

  if (!toast) return null
  const Icon = toast.tone === 'success' ? CircleCheck : CircleX
  return (
    <Animated.View entering={FadeInUp} style={[styles.host, { top: insets.top + spacing.xs }]}>
      <Touchable
        aria-label={toast.message}
        accessibilityHint="Dismisses this message"
        onPress={dismissToast}
        style={styles.toast}
      >
        <Icon size={sizes.icon} color={colors[toast.tone]} />
        <AppText style={styles.message}>{toast.message}</AppText>
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  message: { flex: 1 },
})
