import { formatCount } from '@subweld/core/formatting'
import type { Job } from '@subweld/core/jobs'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Terminal from 'lucide-react-native/icons/terminal'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ListRow } from '@/components/ListRow'
import { TextButton } from '@/components/TextButton'
import { useExternalValue } from '@/hooks/use-external-value'
import { useServices, useStores } from '@/stores/stores-context'
import { colors, spacing } from '@/theme/tokens'
import { useRunProgress } from './use-queue-state'

const ERROR_LINE_PATTERN = /\b(error|failed|invalid|cannot|no space left)\b/i
const REFRESH_INTERVAL_MS = 2000

function getEmptyMessage(lines: string[] | null | undefined): string {
  if (lines === undefined) return 'Loading…'
  return lines === null ? 'The log couldn’t be read.' : 'The engine hasn’t written anything.'
}

function LogLines({ job }: { job: Job }) {
  const { device } = useServices()
  const { jobQueue, toast } = useStores()
  const scrollViewRef = useRef<ScrollView>(null)
  const elapsedMs = useRunProgress(job.id)?.elapsedMs ?? 0
  const { value: lines } = useExternalValue(
    () => jobQueue.readLog(job.id),
    Math.ceil(elapsedMs / REFRESH_INTERVAL_MS),
  )

  if (!lines?.length) {
    return (
      <AppText variant="detail" color="secondary" style={[styles.divided, styles.padded]}>
        {getEmptyMessage(lines)}
      </AppText>
    )
  }

  const copyLog = () =>
    device.copyText(lines.join('\n')).then(
      () => toast.getState().showSuccess('Log copied'),
      (error: unknown) => toast.getState().showError(error, 'The log couldn’t be copied.'),
    )

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        indicatorStyle="white"
        // The cause of a failure is at the end.
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={[styles.divided, styles.lines]}
        contentContainerStyle={styles.padded}
      >
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant="mono"
            color={ERROR_LINE_PATTERN.test(line) ? 'danger' : 'secondary'}
          >
            {line}
          </AppText>
        ))}
      </ScrollView>
      <View style={[styles.divided, styles.toolbar]}>
        <AppText variant="caption" color="secondary">
          Last {formatCount(lines.length, 'line')}
        </AppText>
        <TextButton label="Copy" accessibilityLabel="Copy log" onPress={() => void copyLog()} />
      </View>
    </>
  )
}

export function EngineLog({ job }: { job: Job }) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <ListRow
        icon={Terminal}
        label="Engine log"
        accessibilityHint={isExpanded ? 'Hides the log' : 'Shows the log'}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <LogLines job={job} />}
    </>
  )
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  padded: { padding: spacing.md },
  lines: { maxHeight: 240, backgroundColor: colors.canvas },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
})
