import { isJobRetryable, type Job } from '@subweld/core/jobs'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { FlatList, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader'
import { screenContent, spacing } from '@/theme/tokens'
import { formatProblemCounts, needsFont, splitBySeverity } from './problem-labels'
import { ProblemCard } from './ProblemCard'
import { useImportFontAction } from './use-import-font-action'
import { useJobSubtitleReplacement } from './use-job-subtitle-replacement'

/** The line of the user's original file that made a job fail. */
export function JobSubtitleProblemScreen({ job }: { job: Job }) {
  const { invalidDocument, isReplacing, replaceSubtitle } = useJobSubtitleReplacement(job)
  const importFontAction = useImportFontAction()
  const header = <ScreenHeader title="Subtitle errors" />
  const file = invalidDocument ?? job.subtitle
  const { errors } = splitBySeverity(file?.problems ?? [])

  if (!file || !isJobRetryable(job) || errors.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No subtitle problems"
          message="No line of this job’s subtitles is at fault."
        >
          <Button label="Back to the job" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<Button label="Replace subtitle" isBusy={isReplacing} onPress={replaceSubtitle} />}
    >
      <FlatList
        data={errors}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Notice
            tone="danger"
            title={`${formatProblemCounts(errors)} in ${file.name}`}
            message={
              invalidDocument
                ? 'That file wasn’t used, and the job is unchanged. Correct it, then pick it again.'
                : 'Resolve it, then pick the file again. The job restarts with the same settings.'
            }
          />
        }
        renderItem={({ item }) => (
          <ProblemCard problem={item}>
            {needsFont(item) && <Button isCompact variant="secondary" {...importFontAction} />}
          </ProblemCard>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ list: { ...screenContent, gap: spacing.gap } })
