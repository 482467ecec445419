import {
  getCuePlainText,
  getTextLines,
  type Cue,
  type SubtitleDocument,
} from '@subweld/core/subtitles'
import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Touchable } from '@/components/Touchable'
import { colors, spacing } from '@/theme/tokens'
import { formatCueTime } from './cue-time'

const MAX_TEXT_LENGTH = 300

interface CueRowProps {
  cue: Cue
  document: SubtitleDocument
  onPress: () => void
}

export function CueRow({ cue, document, onPress }: CueRowProps) {
  const text = getCuePlainText(document, cue).slice(0, MAX_TEXT_LENGTH)
  const isEdited = [cue, ...getTextLines(document.lines, cue)].some(({ lineNumber }) =>
    document.edits.has(lineNumber),
  )
  return (
    <Touchable
      aria-label={`Cue ${cue.cueIndex}, ${text}`}
      accessibilityHint="Edits this cue"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="secondary" isTabular>
          Cue {cue.cueIndex} · {formatCueTime(cue.startMs)} to {formatCueTime(cue.endMs)}
        </AppText>
        <AppText color={text ? 'primary' : 'secondary'} numberOfLines={3}>
          {text || 'No text'}
        </AppText>
      </View>
      {isEdited && <Badge label="Edited" tone="success" />}
      <Pencil size={16} color={colors.secondary} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
})
