import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '@/hooks/use-is-large-text'
import { spacing } from '@/theme/tokens'

/** Lays buttons side by side at equal widths, or stacks them at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText()
  if (isLargeText) return <View style={styles.stack}>{children}</View>
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
})
