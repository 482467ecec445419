import { formatCount } from '@subweld/core/formatting'
import type { JobRequest } from '@subweld/core/jobs'
import { getTotalDurationMs } from '@subweld/core/media'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Thumbnail } from '@/components/Thumbnail'

export function InputSummaryCard({ request: { inputs, subtitle } }: { request: JobRequest }) {
  const [firstInput] = inputs
  return (
    <Card style={styles.card}>
      <Thumbnail uri={firstInput?.thumbnailUri ?? null} durationMs={getTotalDurationMs(inputs)} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {firstInput?.name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {subtitle
            ? `${subtitle.document.name} · ${formatCount(subtitle.document.cueCount, 'cue')}`
            : `and ${formatCount(inputs.length - 1, 'more clip')}`}
        </AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  text: { flex: 1, gap: 2 },
})
