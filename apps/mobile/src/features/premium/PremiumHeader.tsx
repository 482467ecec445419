import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { navigateBack } from '@/components/ScreenHeader'
import { contentColumn, spacing } from '@/theme/tokens'

/** `children` go at the left of the close button. */
export function PremiumHeader({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{children}</View>
      <IconButton
        icon={X}
        iconSize={24}
        color="primary"
        accessibilityLabel="Close"
        onPress={navigateBack}
      />
    </View>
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
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
