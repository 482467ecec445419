import {
  DEFAULT_SUBTITLE_STYLE,
  SAMPLE_CUE,
  SAMPLE_FRAME_SIZE,
  SAMPLE_SUBTITLES,
  type SubtitleStyle,
} from '@subweld/core/subtitle-rendering'
import { useState } from 'react'
import { useStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { Screen } from '@/components/Screen'
import { navigateBack, ScreenHeader } from '@/components/ScreenHeader'
import { useStores } from '@/stores/stores-context'
import { PreviewCard } from './PreviewCard'
import { StyleControls } from './StyleControls'
import { useSubtitlePreview } from './use-subtitle-preview'

/** Edits the style with which new SRT jobs start. Each change is stored at once. */
export function DefaultStyleScreen() {
  const { settings } = useStores()
  const style = useStore(settings, (state) => state.defaultStyle)
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false)
  const preview = useSubtitlePreview(
    { document: SAMPLE_SUBTITLES, video: null },
    { cue: SAMPLE_CUE, frameTimeMs: 0, style },
  )

  function changeStyle(changes: Partial<SubtitleStyle>) {
    const { defaultStyle, update } = settings.getState()
    void update({ defaultStyle: { ...defaultStyle, ...changes } })
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Default style" />
          <PreviewCard preview={preview} frameSize={SAMPLE_FRAME_SIZE} cueText={SAMPLE_CUE.text} />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Reset"
            variant="secondary"
            isDisabled={shallow(style, DEFAULT_SUBTITLE_STYLE)}
            onPress={() => setIsResetSheetOpen(true)}
          />
          <Button label="Done" onPress={navigateBack} />
        </ButtonRow>
      }
    >
      <StyleControls style={style} onChange={changeStyle} />
      <AppText variant="caption" color="secondary" isCentered>
        New jobs with SRT subtitles start with this style.
      </AppText>
      {isResetSheetOpen && (
        <ConfirmationSheet
          title="Reset the default style?"
          message="It goes back to white Inter with a black outline."
          confirmLabel="Reset style"
          cancelLabel="Keep my style"
          onConfirm={() => changeStyle(DEFAULT_SUBTITLE_STYLE)}
          onClose={() => setIsResetSheetOpen(false)}
        />
      )}
    </Screen>
  )
}
