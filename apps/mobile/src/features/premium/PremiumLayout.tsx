import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { navigateBack } from '@/components/ScreenHeader'
import { colors, contentColumn, radii, spacing, type Tone } from '@/theme/tokens'
import { useIsCompact } from './use-is-compact'

const TILE_SIZE = 72

interface PremiumLayoutProps {
  icon: LucideIcon
  tone: Tone
  title: string
  message: string
  /** Goes at the left of the close button. */
  headerAction?: ReactNode
  footer: ReactNode
  children: ReactNode
}

export function PremiumLayout({
  icon: Icon,
  tone,
  title,
  message,
  headerAction,
  footer,
  children,
}: PremiumLayoutProps) {
  const isCompact = useIsCompact()

  const header = (
    <View style={styles.header}>
      <View style={styles.headerAction}>{headerAction}</View>
      <IconButton
        icon={X}
        iconSize={24}
        color="primary"
        accessibilityLabel="Close"
        onPress={navigateBack}
      />
    </View>
  )

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.content}>
        <View style={styles.hero}>
          {!isCompact && (
            <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
              <Icon size={38} color={colors.onAccent} />
            </View>
          )}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="secondary" isCentered>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
  },
  headerAction: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
  hero: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
})
