import type { SubtitleDocument } from '@subweld/core/subtitles'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { Notice } from '@/components/Notice'
import { spacing } from '@/theme/tokens'
import { formatProblemCounts } from './problem-labels'
import { RejectedSubtitleNotice } from './RejectedSubtitleNotice'

export type ProblemTab = 'problems' | 'corrections'

interface ProblemSummaryProps {
  document: SubtitleDocument
  correctionCount: number
  tab: ProblemTab
  onSelectTab: (tab: ProblemTab) => void
}

/** The state of the file, above the list of its problems or corrections. */
export function ProblemSummary({
  document,
  correctionCount,
  tab,
  onSelectTab,
}: ProblemSummaryProps) {
  const { name, problems, valid } = document
  const hasOnlyWarnings = valid && problems.length > 0
  return (
    <View style={styles.summary}>
      <RejectedSubtitleNotice />
      <Notice
        tone={hasOnlyWarnings ? 'warning' : valid ? 'success' : 'danger'}
        title={`${formatProblemCounts(problems)} in ${name}`}
        message={
          hasOnlyWarnings
            ? 'Warnings don’t stop the job.'
            : 'Fixes change Subweld’s copy, not your file.'
        }
      />
      {correctionCount > 0 && problems.length > 0 && (
        <View role="radiogroup" style={styles.tabs}>
          <Chip
            label={`Problems ${problems.length.toLocaleString('en')}`}
            isSelected={tab === 'problems'}
            onPress={() => onSelectTab('problems')}
          />
          <Chip
            label={`Corrections ${correctionCount.toLocaleString('en')}`}
            isSelected={tab === 'corrections'}
            onPress={() => onSelectTab('corrections')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: -4 },
})
