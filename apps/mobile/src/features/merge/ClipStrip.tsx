import { StyleSheet, View } from 'react-native'
import { Landscape } from '@/components/Landscape'
import { colors, radii, spacing } from '@/theme/tokens'

const PALETTE_NAMES = ['lake', 'dusk', 'forest'] as const

/** The illustration of an empty merge: three clips end to end on one timeline. */
export function ClipStrip() {
  return (
    <View aria-hidden style={styles.strip}>
      {PALETTE_NAMES.map((paletteName) => (
        <View key={paletteName} style={styles.clip}>
          <Landscape paletteName={paletteName} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    maxWidth: 320,
    height: 88,
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.screen,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
  clip: { flex: 1, borderRadius: radii.thumbnail, overflow: 'hidden' },
})
