import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/theme/tokens'

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3

/** Lays buttons side by side at equal widths, or stacks them at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions()
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <View style={styles.stack}>{children}</View>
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
