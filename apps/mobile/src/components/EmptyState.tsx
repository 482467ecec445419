import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, getTint, radii, spacing, type Tone } from '@/theme/tokens'
import { AppText } from './AppText'

interface EmptyStateProps {
  /** Pass either an icon or an illustration. */
  icon?: LucideIcon
  illustration?: ReactNode
  tone?: Tone
  title: string
  message: string
  /** The next step. */
  children?: ReactNode
}

/** Fills a screen or list that has nothing to show, and says what to do next. */
export function EmptyState({
  icon: Icon,
  illustration,
  tone = 'secondary',
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={[styles.iconTile, { backgroundColor: getTint(tone) }]}>
          <Icon size={30} color={colors[tone]} />
        </View>
      )}
      <AppText role="heading" variant="header" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.lg,
  },
  iconTile: { marginBottom: spacing.gap, padding: 18, borderRadius: radii.sheet },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.md },
})
