import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { spacing } from '@/theme/tokens'

const NO_BREAK_SPACE = '\u00A0'

interface FileSummaryProps {
  name: string
  facts: readonly string[]
  leading?: ReactNode
  accessory: ReactNode
}

/** A picked file's name and main facts, as a row of a flush card. */
export function FileSummary({ name, facts, leading, accessory }: FileSummaryProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
        </AppText>
      </View>
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
})
