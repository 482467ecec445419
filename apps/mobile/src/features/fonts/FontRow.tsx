import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useFontFamily, type FontReference } from '@/fonts/use-font-family'
import { spacing } from '@/theme/tokens'

interface FontRowProps {
  font: FontReference
  label: string
  description: string
  accessory?: ReactNode
}

/** A font's name in its own face. */
export function FontRow({ font, label, description, accessory }: FontRowProps) {
  const fontStyle = useFontFamily(font)
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText numberOfLines={2} style={[styles.name, fontStyle]}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {description}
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
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
  name: { fontSize: 19, lineHeight: 28 },
})
