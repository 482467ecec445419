import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '@/hooks/use-is-large-text'
import { contentColumn, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

/** Goes back, or to Home when a link opened this screen with nothing under it. */
export function navigateBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

interface ScreenHeaderProps {
  title: string
  /** The position in a flow, such as "1 of 3". */
  step?: string
  accessory?: ReactNode
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, step, accessory }: ScreenHeaderProps) {
  const titleLineCount = useIsLargeText() ? 2 : 1
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        iconSize={24}
        color="primary"
        accessibilityLabel="Back"
        onPress={navigateBack}
      />
      <AppText role="heading" variant="header" numberOfLines={titleLineCount} style={styles.title}>
        {title}
      </AppText>
      {step !== undefined && (
        <AppText variant="detail" color="secondary">
          {step}
        </AppText>
      )}
      {accessory}
    </View>
  )
}

/** The large header of a tab. `leading` goes before the title. */
export function TabHeader({ title, leading }: { title: string; leading?: ReactNode }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      {leading}
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.screen,
  },
  tabHeader: { gap: spacing.gap, paddingLeft: spacing.screen },
  title: { flex: 1, minWidth: 0, marginRight: spacing.sm },
})
