import { formatCodec, formatFrameRate, formatFrameSize } from '@subweld/core/formatting'
import type { ClipDifference, MediaInput } from '@subweld/core/media'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Thumbnail } from '@/components/Thumbnail'
import { Touchable } from '@/components/Touchable'
import { colors, radii, sizes, spacing } from '@/theme/tokens'
import { getDifferenceLabel } from './clip-difference-labels'

/** Below this window width, divided by the text scale, the details go under the thumbnail. */
const MIN_SINGLE_ROW_WIDTH = 375

interface ClipCardProps {
  clip: MediaInput
  clipCount: number
  differences: readonly ClipDifference[]
  isDragging: boolean
  onDragStart: () => void
  onMove: (toIndex: number) => void
  onRemove: () => void
}

export function ClipCard({
  clip,
  clipCount,
  differences,
  isDragging,
  onDragStart,
  onMove,
  onRemove,
}: ClipCardProps) {
  const { width, fontScale } = useWindowDimensions()
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH
  const moveActions = [
    { name: 'moveUp', label: 'Move up', toIndex: clip.order - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: clip.order + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < clipCount)
  const details = <ClipDetails clip={clip} differences={differences} />

  return (
    <Card isFlush style={[styles.card, isDragging && styles.dragging]}>
      <View style={styles.row}>
        <AppText variant="detail" color="secondary" isTabular isCentered style={styles.number}>
          {clip.order + 1}
        </AppText>
        <Thumbnail uri={clip.thumbnailUri} durationMs={clip.durationMs} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {clip.name}
          </AppText>
          {isSingleRow && details}
        </View>
        <IconButton icon={X} accessibilityLabel={`Remove ${clip.name}`} onPress={onRemove} />
        <Touchable
          aria-label={`Reorder ${clip.name}, clip ${clip.order + 1} of ${clipCount}`}
          accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = moveActions.find(({ name }) => name === nativeEvent.actionName)
            if (action) onMove(action.toIndex)
          }}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <GripVertical size={sizes.icon} color={colors.secondary} />
        </Touchable>
      </View>
      {!isSingleRow && <View style={styles.detailsRow}>{details}</View>}
    </Card>
  )
}

function ClipDetails({ clip, differences }: Pick<ClipCardProps, 'clip' | 'differences'>) {
  const renderFact = (text: string, difference: ClipDifference) => (
    <AppText variant="caption" color={differences.includes(difference) ? 'warning' : 'secondary'}>
      {text.replaceAll(' ', '\u00A0')}
    </AppText>
  )
  return (
    <>
      <AppText variant="caption" color="secondary">
        {renderFact(formatCodec(clip.videoCodec), 'video_codec')}
        {' · '}
        {renderFact(formatFrameSize(clip), 'size')}
        {' · '}
        {renderFact(formatFrameRate(clip.fps), 'frame_rate')}
      </AppText>
      {differences.length > 0 && (
        <View style={styles.badges}>
          {differences.map((difference) => (
            <Badge key={difference} tone="warning" label={getDifferenceLabel(difference, clip)} />
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap, paddingVertical: 12 },
  dragging: { borderColor: colors.accent, backgroundColor: colors.raised },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 26 },
  thumbnail: { width: 72, height: 41, borderRadius: radii.thumbnail },
  // The buttons' touch targets are wider than their icons, so the text may run under their edge.
  text: { flex: 1, gap: 2, marginLeft: spacing.gap, marginRight: -spacing.md },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  detailsRow: { gap: 2, paddingTop: spacing.sm, paddingLeft: 26, paddingRight: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
})
