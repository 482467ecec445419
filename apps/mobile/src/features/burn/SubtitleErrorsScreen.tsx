import { formatCount } from '@subweld/core/formatting'
import {
  listCorrections,
  type SubtitleCorrection,
  type SubtitleDocument,
  type SubtitleProblem,
} from '@subweld/core/subtitles'
import { Redirect } from 'expo-router'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { FlatList, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { TextButton } from '@/components/TextButton'
import { useServices, useStores } from '@/stores/stores-context'
import { screenContent, spacing } from '@/theme/tokens'
import { CorrectionCard } from './CorrectionCard'
import { DraftProblemCard } from './DraftProblemCard'
import { formatProblemCounts, splitBySeverity } from './problem-labels'
import { RejectedSubtitleNotice } from './RejectedSubtitleNotice'
import { ShareSubtitleButton } from './ShareSubtitleButton'
import { SubtitleSheetHost, useSubtitleSheets } from './SubtitleSheetHost'
import { ValidationProgress } from './ValidationProgress'

export function SubtitleErrorsScreen() {
  const document = useStore(useStores().burnDraft, (state) => state.document)
  return document ? <ProblemList document={document} /> : <Redirect href="/burn" />
}

function ProblemList({ document }: { document: SubtitleDocument }) {
  const { device } = useServices()
  const { burnDraft } = useStores()
  const isValidating = useStore(burnDraft, (state) => state.validationProgress !== null)
  const { sheet, openSheet, closeSheet, replaceSubtitle } = useSubtitleSheets()

  const { errors, warnings } = splitBySeverity(document.problems)
  const corrections = listCorrections(document)
  // A correction takes the position of the error that it resolved.
  const items: (SubtitleProblem | SubtitleCorrection)[] = [...errors, ...corrections]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .concat(warnings)

  async function fixAllProblems() {
    await burnDraft.getState().fixAllProblems()
    device.playHaptic('success')
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Subtitle errors"
          accessory={<ShareSubtitleButton document={document} />}
        />
      }
      footer={
        <>
          <ValidationProgress />
          <ButtonRow>
            <Button variant="secondary" label="Replace subtitle" onPress={replaceSubtitle} />
            {document.fixes.size > 0 && (
              <Button
                icon={WandSparkles}
                label={`Fix all (${document.fixes.size.toLocaleString('en')})`}
                isBusy={isValidating}
                onPress={() => void fixAllProblems()}
              />
            )}
            {document.valid && <Button label="Done" onPress={navigateBack} />}
          </ButtonRow>
        </>
      }
    >
      <FlatList
        data={items}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={styles.list}
        keyExtractor={(item, index) => `${item.lineNumber}:${'code' in item ? index : 'edit'}`}
        ListHeaderComponent={<Summary document={document} correctionCount={corrections.length} />}
        renderItem={({ item }) =>
          'code' in item ? (
            <DraftProblemCard problem={item} document={document} onOpenSheet={openSheet} />
          ) : (
            <CorrectionCard correction={item} />
          )
        }
      />
      <SubtitleSheetHost sheet={sheet} onClose={closeSheet} />
    </Screen>
  )
}

interface SummaryProps {
  document: SubtitleDocument
  correctionCount: number
}

function Summary({ document, correctionCount }: SummaryProps) {
  const { burnDraft } = useStores()
  const hasOnlyWarnings = document.valid && document.problems.length > 0
  return (
    <View style={styles.summary}>
      <RejectedSubtitleNotice />
      <Notice
        tone={hasOnlyWarnings ? 'warning' : document.valid ? 'success' : 'danger'}
        title={`${formatProblemCounts(document.problems)} in ${document.name}`}
        message={
          hasOnlyWarnings
            ? 'Warnings don’t stop the job.'
            : 'Fixes change Subweld’s copy, not your file.'
        }
      />
      {correctionCount > 1 && (
        <SectionLabel
          label={formatCount(correctionCount, 'correction')}
          accessory={
            <TextButton
              label="Undo all"
              onPress={() => void burnDraft.getState().undoAllCorrections()}
            />
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { ...screenContent, gap: spacing.gap },
  summary: { gap: spacing.xs },
})
