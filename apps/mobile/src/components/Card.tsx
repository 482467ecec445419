import { StyleSheet, View, type ViewProps } from 'react-native'
import { colors, radii, spacing, type Tone } from '@/theme/tokens'

interface CardProps extends ViewProps {
  /** Colors the left edge of a card that needs attention. */
  edgeTone?: Tone
  /** Lets the content reach the border, as a picture or a list of rows does. */
  isFlush?: boolean
}

export function Card({ edgeTone, isFlush = false, style, children, ...viewProps }: CardProps) {
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]} {...viewProps}>
      {children}
      {edgeTone && <View style={[styles.edge, { backgroundColor: colors[edgeTone] }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md, gap: spacing.gap },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 2 },
})
