import { formatClockTime, formatFileSize } from '@subweld/core/formatting'
import type { RunProgress } from '@subweld/core/jobs'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { spacing } from '@/theme/tokens'
import { formatPercent } from './job-labels'
import { StatisticGrid } from './StatisticGrid'
import { useRunProgress } from './use-queue-state'

function formatStage({ stage, processedMs, totalMs }: RunProgress): string {
  if (stage === 'preparing') return 'Preparing…'
  if (stage === 'saving') return 'Saving the video…'
  return `${formatClockTime(processedMs)} of ${formatClockTime(totalMs)}`
}

function formatSpeed(speed: number): string {
  if (speed < 0.1) return `${speed.toFixed(2)}×`
  return `${speed.toFixed(speed < 10 ? 1 : 0)}×`
}

/** The only part of Job detail that a progress update renders, while the log is closed. */
export function RunProgressCard({ jobId }: { jobId: string }) {
  const runProgress = useRunProgress(jobId)
  if (!runProgress) return null
  const { stage, progress, elapsedMs, remainingMs, speed, projectedSizeBytes, resumedProgress } =
    runProgress
  const hasTimeLeft = remainingMs !== null && stage === 'encoding'

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="display" isTabular maxFontSizeMultiplier={1.4}>
          {formatPercent(progress)}
        </AppText>
        <AppText variant="detail" color="secondary" isTabular>
          {formatStage(runProgress)}
        </AppText>
      </View>
      <ProgressBar progress={progress} height={8} accessibilityLabel="Progress" />
      {resumedProgress > 0 && (
        <AppText variant="chip" color="accent">
          Resuming from {formatPercent(resumedProgress)}
        </AppText>
      )}
      <StatisticGrid
        statistics={[
          { label: 'Elapsed', value: formatClockTime(elapsedMs) },
          { label: 'Time left', value: hasTimeLeft ? formatClockTime(remainingMs) : null },
          { label: 'Speed', value: speed === null ? null : formatSpeed(speed) },
          {
            label: 'Size, about',
            value: projectedSizeBytes === null ? null : formatFileSize(projectedSizeBytes),
          },
        ]}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
})
