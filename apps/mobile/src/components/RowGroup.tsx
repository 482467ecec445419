import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '@/theme/tokens'
import { Card } from './Card'

/** A card whose children are rows, with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
})
