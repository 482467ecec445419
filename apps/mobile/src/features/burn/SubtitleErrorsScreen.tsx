import {
  listCorrections,
  type SubtitleCorrection,
  type SubtitleDocument,
  type SubtitleProblem,
} from '@subweld/core/subtitles'
import { Redirect } from 'expo-router'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Screen } from '@/components/Screen'
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader'
import { useServices, useStores } from '@/stores/stores-context'
import { screenContent, spacing } from '@/theme/tokens'
import { CorrectionCard } from './CorrectionCard'
import { DraftProblemCard } from './DraftProblemCard'
import { splitBySeverity } from './problem-labels'
import { ProblemSummary, type ProblemTab } from './ProblemSummary'
import { ShareSubtitleButton } from './ShareSubtitleButton'
import { SubtitleSheetHost, useSubtitleSheets } from './SubtitleSheetHost'
import { ValidationProgress } from './ValidationProgress'

/** A longer count and the icon would not fit on one line of a small phone. */
const MAX_FIX_COUNT_BESIDE_ICON = 99

export function SubtitleErrorsScreen({ initialTab }: { initialTab: ProblemTab }) {
  const document = useStore(useStores().burnDraft, (state) => state.document)
  if (!document) return <Redirect href="/burn" />
  return <ProblemReview document={document} initialTab={initialTab} />
}

interface ProblemReviewProps {
  document: SubtitleDocument
  initialTab: ProblemTab
}

function ProblemReview({ document, initialTab }: ProblemReviewProps) {
  const { device } = useServices()
  const { burnDraft } = useStores()
  const isValidating = useStore(burnDraft, (state) => state.validationProgress !== null)
  const { sheet, openSheet, dismissSheet, replaceSubtitle } = useSubtitleSheets()
  const [selectedTab, setSelectedTab] = useState(initialTab)
  // Edits from Fix all or an earlier visit. They could bury the problems that remain.
  const [earlierEdits, setEarlierEdits] = useState(document.edits)

  const corrections = listCorrections(document)
  const hasProblems = document.problems.length > 0
  const tab = corrections.length === 0 ? 'problems' : hasProblems ? selectedTab : 'corrections'
  const newCorrections = corrections.filter(({ lineNumber }) => !earlierEdits.has(lineNumber))
  const items = tab === 'corrections' ? corrections : orderItems(document.problems, newCorrections)

  async function fixAllProblems() {
    await burnDraft.getState().fixAllProblems()
    device.playHaptic('success')
    const { edits, valid } = burnDraft.getState().document ?? document
    setEarlierEdits(edits)
    setSelectedTab(valid ? 'corrections' : 'problems')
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
            {tab === 'corrections' && corrections.length > 1 ? (
              <Button
                variant="secondary"
                label="Undo all"
                onPress={() => openSheet({ type: 'undoAll' })}
              />
            ) : (
              <Button variant="secondary" label="Replace subtitle" onPress={replaceSubtitle} />
            )}
            {document.fixes.size > 0 && (
              <Button
                icon={document.fixes.size <= MAX_FIX_COUNT_BESIDE_ICON ? WandSparkles : undefined}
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
      <FlatList<SubtitleProblem | SubtitleCorrection>
        data={items}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={styles.list}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={
          <ProblemSummary
            document={document}
            correctionCount={corrections.length}
            tab={tab}
            onSelectTab={setSelectedTab}
          />
        }
        renderItem={({ item }) =>
          'code' in item ? (
            <DraftProblemCard problem={item} document={document} onOpenSheet={openSheet} />
          ) : (
            <CorrectionCard correction={item} />
          )
        }
      />
      <SubtitleSheetHost sheet={sheet} onClose={dismissSheet} />
    </Screen>
  )
}

/** Puts errors before warnings, and each correction where the error that it resolved was. */
function orderItems(problems: readonly SubtitleProblem[], corrections: SubtitleCorrection[]) {
  const { errors, warnings } = splitBySeverity(problems)
  return [...errors, ...corrections]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .concat(warnings)
}

const styles = StyleSheet.create({ list: { ...screenContent, gap: spacing.gap } })
