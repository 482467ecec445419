import type { LucideIcon } from 'lucide-react-native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@/hooks/use-announcement'
import { colors, getTint, radii, spacing, type Tone } from '@/theme/tokens'
import { AppText } from './AppText'

const TONE_ICONS: Record<Tone, LucideIcon> = {
  secondary: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleX,
}

interface NoticeProps {
  tone: Tone
  title: string
  message?: string
  icon?: LucideIcon
  /** The next step, usually a compact button. */
  children?: ReactNode
}

/** A tinted message. Screen readers announce one whose tone is `danger`. */
export function Notice({ tone, title, message, icon, children }: NoticeProps) {
  const Icon = icon ?? TONE_ICONS[tone]
  useAnnouncement(tone === 'danger' ? `${title}. ${message ?? ''}` : null)

  return (
    <View style={[styles.notice, { backgroundColor: getTint(tone) }]}>
      <View style={styles.row}>
        <Icon size={20} color={colors[tone]} />
        <View style={styles.text}>
          <AppText variant="strong" color={tone === 'secondary' ? 'primary' : tone}>
            {title}
          </AppText>
          {message !== undefined && <AppText variant="detail">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: spacing.gap, padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
})
