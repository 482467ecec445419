import type { SourceLine, TextRange } from '@subweld/core/subtitles'
import { StyleSheet, Text, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { colors, radii, spacing } from '@/theme/tokens'
import { splitLineSegments } from './line-segments'

export interface ExcerptLine extends SourceLine {
  /** The parts to underline. */
  ranges?: readonly TextRange[]
  /** Shows the line as the old or the new side of a correction. */
  change?: 'removed' | 'added'
}

interface LineExcerptProps {
  lines: readonly ExcerptLine[]
  markTone?: 'danger' | 'warning'
}

const CHANGE_STYLES = {
  removed: { color: 'secondary', label: 'Was' },
  added: { color: 'success', label: 'Now' },
} as const

/** Lines of a subtitle file, beside their line numbers. */
export function LineExcerpt({ lines, markTone = 'danger' }: LineExcerptProps) {
  const markStyle = { color: colors[markTone], textDecorationColor: colors[markTone] }
  return (
    <View style={styles.excerpt}>
      {lines.map(({ lineNumber, text, ranges = [], change }, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          <AppText variant="mono" color="secondary">
            {change ? CHANGE_STYLES[change].label : lineNumber}
          </AppText>
          <AppText
            variant="mono"
            color={change ? CHANGE_STYLES[change].color : 'primary'}
            style={styles.text}
          >
            {splitLineSegments(text, ranges).map((segment, segmentIndex) => (
              <Text key={segmentIndex} style={segment.isMarked && [styles.mark, markStyle]}>
                {segment.text}
              </Text>
            ))}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  excerpt: {
    gap: 2,
    padding: spacing.gap,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.canvas,
  },
  line: { flexDirection: 'row', gap: spacing.gap },
  text: { flex: 1, minWidth: 0 },
  mark: { textDecorationLine: 'underline' },
})
