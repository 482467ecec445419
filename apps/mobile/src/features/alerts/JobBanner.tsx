import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import type { JobAlert } from '@/stores/job-alert-store'
import { colors, contentColumn, radii, spacing } from '@/theme/tokens'

const VISIBLE_DURATION_MS = 8000
const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleX }

interface JobBannerProps {
  alert: JobAlert
  onOpen: (jobId: string) => void
  onDismiss: (jobId: string) => void
}

/** Takes the role of a notification when the OS does not allow one. */
export function JobBanner({ alert, onOpen, onDismiss }: JobBannerProps) {
  const insets = useSafeAreaInsets()
  const { jobId, tone, title, body } = alert
  const Icon = TONE_ICONS[tone]

  useEffect(() => {
    const timeout = setTimeout(() => onDismiss(jobId), VISIBLE_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [jobId, onDismiss])

  return (
    <Animated.View entering={FadeInUp} style={[styles.host, { top: insets.top + spacing.xs }]}>
      <View style={styles.banner}>
        <Touchable
          aria-label={`${title}. ${body}`}
          accessibilityHint="Opens the job"
          onPress={() => {
            onDismiss(jobId)
            onOpen(jobId)
          }}
          style={styles.content}
        >
          <Icon size={22} color={colors[tone]} />
          <View style={styles.text}>
            <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </AppText>
            <AppText variant="detail" color="secondary" numberOfLines={2}>
              {body}
            </AppText>
          </View>
        </Touchable>
        <IconButton icon={X} accessibilityLabel="Dismiss alert" onPress={() => onDismiss(jobId)} />
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  banner: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.md,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
})
