import { isJobInterrupted, type Job, type JobStatus } from '@subweld/core/jobs'
import { getTotalDurationMs } from '@subweld/core/media'
import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Combine from 'lucide-react-native/icons/combine'
import { useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { TextButton } from '@/components/TextButton'
import { Thumbnail } from '@/components/Thumbnail'
import { Touchable } from '@/components/Touchable'
import { colors, radii, spacing, type Tone } from '@/theme/tokens'
import {
  formatInputNames,
  formatOutcome,
  formatQueuePosition,
  formatRunSummary,
  getPosterUri,
  STATUS_BADGES,
} from './job-labels'
import { SwipeToDelete } from './SwipeToDelete'
import { useQueueIndex, useRunProgress } from './use-queue-state'
import { useJobCommands } from './use-job-commands'

const EDGE_TONES: Partial<Record<JobStatus, Tone>> = { running: 'accent', failed: 'danger' }
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]
const RETRY_BUTTON_WIDTH = 46
/** Window width divided by font scale, below which the text needs the thumbnail's space. */
const MIN_WIDTH_WITH_FULL_THUMBNAIL = 360
/** In the same unit. Below it, the badge would leave room for only a few letters of the name. */
const MIN_WIDTH_WITH_INLINE_BADGE = 280

interface JobRowProps {
  job: Job
  onRequestDeletion: (jobId: string) => void
}

export function JobRow({ job, onRequestDeletion }: JobRowProps) {
  const { width, fontScale } = useWindowDimensions()
  const runProgress = useRunProgress(job.id)
  const queueIndex = useQueueIndex(job)
  const { retryJob } = useJobCommands(job)
  const isSwipingRef = useRef(false)

  const badge = STATUS_BADGES[job.status]
  const inputNames = formatInputNames(job)
  const isRunning = job.status === 'running'
  const isInterrupted = isJobInterrupted(job)
  const isNarrow = width / fontScale < MIN_WIDTH_WITH_FULL_THUMBNAIL
  const hasInlineBadge = width / fontScale >= MIN_WIDTH_WITH_INLINE_BADGE
  const TypeIcon = job.type === 'burn' ? Captions : Combine

  function formatSummary() {
    if (isRunning) return formatRunSummary(runProgress)
    return job.status === 'queued' ? formatQueuePosition(queueIndex) : formatOutcome(job)
  }

  function openJobDetail() {
    // Releasing a swipe is not a tap.
    if (isSwipingRef.current) return
    router.navigate({ pathname: '/jobs/[jobId]', params: { jobId: job.id } })
  }

  const summary = formatSummary()
  const requestDeletion = () => onRequestDeletion(job.id)

  return (
    <SwipeToDelete
      onSwipe={requestDeletion}
      onSwipingChange={(isSwiping) => (isSwipingRef.current = isSwiping)}
    >
      <Card isFlush edgeTone={EDGE_TONES[job.status]}>
        <Touchable
          aria-label={[job.name, badge.label, inputNames, summary].join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDeletion}
          onPress={openJobDetail}
          onLongPress={requestDeletion}
          style={styles.row}
        >
          <Thumbnail
            uri={getPosterUri(job)}
            durationMs={getTotalDurationMs(job.inputs)}
            style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
          />
          <View style={styles.text}>
            <View style={hasInlineBadge ? styles.line : styles.stack}>
              <AppText
                variant="strong"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={hasInlineBadge ? styles.fill : styles.stackedName}
              >
                {job.name}
              </AppText>
              <Badge {...badge} />
            </View>
            <View style={styles.line}>
              <TypeIcon size={14} color={colors.secondary} />
              <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.fill}>
                {inputNames}
              </AppText>
            </View>
            <View
              style={[
                styles.line,
                isInterrupted && { marginRight: RETRY_BUTTON_WIDTH * fontScale },
              ]}
            >
              {isRunning && (
                <View style={styles.fill}>
                  <ProgressBar
                    progress={runProgress?.progress ?? job.progress}
                    accessibilityLabel={`Progress of ${job.name}`}
                  />
                </View>
              )}
              <AppText
                variant="caption"
                color={job.status === 'failed' ? 'danger' : 'secondary'}
                isTabular={isRunning}
                numberOfLines={2}
                style={styles.summary}
              >
                {summary}
              </AppText>
            </View>
          </View>
        </Touchable>
        {/* A sibling of the row, because a screen reader cannot reach a button inside a button. */}
        {isInterrupted && (
          <View style={styles.retry}>
            <TextButton
              label="Retry"
              accessibilityLabel={`Retry ${job.name}`}
              onPress={() => void retryJob()}
            />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 12 },
  thumbnail: { width: 88, height: 56, borderRadius: radii.thumbnail },
  narrowThumbnail: { width: 64 },
  text: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stack: { alignItems: 'flex-start', gap: 3 },
  stackedName: { alignSelf: 'stretch' },
  fill: { flex: 1 },
  summary: { flexShrink: 1 },
  retry: { position: 'absolute', right: spacing.gap, bottom: 0 },
})
