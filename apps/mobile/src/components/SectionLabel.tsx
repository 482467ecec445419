import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { AppText } from './AppText'

interface SectionLabelProps {
  label: string
  /** A count or total at the right. */
  detail?: string
  accessory?: ReactNode
}

export function SectionLabel({ label, detail, accessory }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="secondary" style={[styles.text, styles.label]}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="secondary" isTabular style={styles.text}>
          {detail}
        </AppText>
      )}
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: 2,
  },
  text: { textTransform: 'uppercase', letterSpacing: 0.7 },
  label: { flex: 1 },
})
