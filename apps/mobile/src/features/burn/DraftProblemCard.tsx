import {
  canChooseEncoding,
  type SubtitleDocument,
  type SubtitleProblem,
} from '@subweld/core/subtitles'
import Pencil from 'lucide-react-native/icons/pencil'
import Timer from 'lucide-react-native/icons/timer'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { useServices, useStores } from '@/stores/stores-context'
import { createProblemTarget, isEditable } from './editor-target'
import { needsFont } from './problem-labels'
import { ProblemCard } from './ProblemCard'
import type { SubtitleSheet } from './SubtitleSheetHost'
import { useImportFontAction } from './use-import-font-action'

interface DraftProblemCardProps {
  problem: SubtitleProblem
  document: SubtitleDocument
  onOpenSheet: (sheet: SubtitleSheet) => void
  /** Adds Replace subtitle after the best action, in place of the second best. */
  onReplace?: () => void
}

/** A problem of the draft's subtitles, with the two best ways to resolve it. */
export function DraftProblemCard({
  problem,
  document,
  onOpenSheet,
  onReplace,
}: DraftProblemCardProps) {
  const { device } = useServices()
  const { burnDraft } = useStores()
  const importFontAction = useImportFontAction()
  const isOutsideVideo = problem.code === 'past_video_end' || problem.code === 'before_video_start'

  async function fixProblem() {
    await burnDraft.getState().fixProblem(problem)
    device.playHaptic('selection')
  }

  const actions = [
    document.fixes.has(problem) && {
      label: 'Fix it',
      icon: WandSparkles,
      variant: 'tinted' as const,
      onPress: () => void fixProblem(),
    },
    problem.code === 'bad_encoding' &&
      canChooseEncoding(document) && {
        label: 'Choose encoding',
        variant: 'tinted' as const,
        onPress: () => onOpenSheet({ type: 'encoding' }),
      },
    needsFont(problem) && importFontAction,
    isOutsideVideo && {
      label: 'Shift timing',
      icon: Timer,
      onPress: () => onOpenSheet({ type: 'shift' }),
    },
    isEditable(document, problem) && {
      label: 'Edit line',
      icon: Pencil,
      onPress: () =>
        onOpenSheet({ type: 'editor', target: createProblemTarget(document, problem) }),
    },
  ].filter((action) => action !== false)
  const shownActions = onReplace
    ? [...actions.slice(0, 1), { label: 'Replace subtitle', onPress: onReplace }]
    : actions

  return (
    <ProblemCard problem={problem}>
      {shownActions.length > 0 && (
        <ButtonRow>
          {shownActions.map((action) => (
            <Button
              key={action.label}
              isCompact
              variant="secondary"
              style={styles.action}
              {...action}
            />
          ))}
        </ButtonRow>
      )}
    </ProblemCard>
  )
}

// On a small phone one label can wrap, and the button beside it grows to match.
const styles = StyleSheet.create({ action: { flexGrow: 1 } })
