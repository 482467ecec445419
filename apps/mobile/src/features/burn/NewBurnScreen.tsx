import { formatCount } from '@subweld/core/formatting'
import type { MediaInput } from '@subweld/core/media'
import type { SubtitleDocument } from '@subweld/core/subtitles'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { AnnouncedText } from '@/components/AnnouncedText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { DiscardGuard } from '@/components/DiscardGuard'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useBurnJobRequest } from '@/hooks/use-job-request'
import { useStartJob } from '@/hooks/use-start-job'
import { useStores } from '@/stores/stores-context'
import { needsFont, splitBySeverity } from './problem-labels'
import { SubtitleSection } from './SubtitleSection'
import { useHasNoVisibleCue } from './use-has-no-visible-cue'
import { ValidationProgress } from './ValidationProgress'
import { VideoSection } from './VideoSection'

export function NewBurnScreen() {
  const { burnDraft, fonts } = useStores()
  const video = useStore(burnDraft, (state) => state.video)
  const document = useStore(burnDraft, (state) => state.document)
  const reset = useStore(burnDraft, (state) => state.reset)
  const isBusy = useStore(
    burnDraft,
    (state) => state.isPickingVideo || state.validationProgress !== null,
  )
  const isProgressShown = useStore(burnDraft, (state) => Boolean(state.validationProgress))
  const request = useBurnJobRequest()
  const { startJob, isStarting } = useStartJob()

  const importedFonts = useStore(fonts, (state) => state.importedFonts)
  useEffect(() => {
    void burnDraft.getState().setImportedFonts(importedFonts)
  }, [burnDraft, importedFonts])

  const hasOwnStyles = document?.format === 'ass'
  const isReady = request !== null && !isBusy
  const hasNoVisibleCue = useHasNoVisibleCue()
  const blockingReason = getBlockingReason(video, document)
  const status = blockingReason ?? describeWarnings(document, hasNoVisibleCue)
  const isVideoCompact =
    document !== null &&
    (!document.valid ||
      document.edits.size > 0 ||
      hasNoVisibleCue ||
      document.problems.some(needsFont))

  return (
    <Screen
      header={<ScreenHeader title="Burn subtitles" step={hasOwnStyles ? '1 of 2' : '1 of 3'} />}
      footer={
        <>
          <ValidationProgress />
          {status && !isProgressShown && (
            <AnnouncedText
              variant="detail"
              color={blockingReason ? 'secondary' : 'warning'}
              isCentered
            >
              {status}
            </AnnouncedText>
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label="Start"
              isDisabled={!isReady}
              isBusy={isStarting}
              onPress={() => request && void startJob(request)}
            />
            <Button
              label={hasOwnStyles ? 'Next: Output' : 'Next: Style'}
              isDisabled={!isReady || isStarting}
              onPress={() => router.push(hasOwnStyles ? '/burn/output' : '/burn/style')}
            />
          </ButtonRow>
        </>
      }
    >
      <VideoSection isCompact={isVideoCompact} />
      <SubtitleSection />
      <DiscardGuard hasChanges={video !== null || document !== null} onLeave={reset} />
    </Screen>
  )
}

function getBlockingReason(video: MediaInput | null, document: SubtitleDocument | null) {
  if (!document) return `Pick ${video ? 'subtitles' : 'a video and subtitles'} to continue`
  const { errors } = splitBySeverity(document.problems)
  if (errors.length > 0) return `Fix ${formatCount(errors.length, 'error')} to continue`
  return video ? null : 'Pick a video to continue'
}

/** On a small screen the warnings are below the fold, so this line stands beside Start. */
function describeWarnings(document: SubtitleDocument | null, hasNoVisibleCue: boolean) {
  if (hasNoVisibleCue) return 'The video would have no subtitles'
  const warningCount = document?.problems.length ?? 0
  return warningCount > 0 ? `Ready, with ${formatCount(warningCount, 'warning')}` : null
}
