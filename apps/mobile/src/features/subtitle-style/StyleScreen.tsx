import type { MediaInput } from '@subweld/core/media'
import { createDefaultStyle, getStyleForVideo } from '@subweld/core/subtitle-rendering'
import type { SubtitleStyle } from '@subweld/core/subtitle-rendering'
import type { SubtitleDocument } from '@subweld/core/subtitles'
import { router } from 'expo-router'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useStores } from '@/stores/stores-context'
import { AssStyleList } from './AssStyleList'
import { CuePreview } from './CuePreview'
import { StyleControls } from './StyleControls'

interface StyleScreenProps {
  video: MediaInput
  document: SubtitleDocument
}

/** Edits the style of SRT subtitles. An ASS file gets the same preview, read-only. */
export function StyleScreen({ video, document }: StyleScreenProps) {
  const { burnDraft, settings, toast } = useStores()
  const draftStyle = useStore(burnDraft, (state) => state.style)
  const offsetMs = useStore(burnDraft, (state) => state.offsetMs)
  const defaultStyle = useStore(settings, (state) => state.defaultStyle)
  const style = draftStyle ?? getStyleForVideo(defaultStyle, video)
  const { assHeader } = document

  function changeStyle(changes: Partial<SubtitleStyle>) {
    // An import ends long after the render that started it, so the store has the current style.
    const { id, style: currentStyle, setStyle } = burnDraft.getState()
    setStyle({ ...(currentStyle ?? style), ...changes, id, isDefault: false })
  }

  async function saveAsDefault() {
    const { update } = settings.getState()
    if (await update({ defaultStyle: createDefaultStyle(style, video) })) {
      toast.getState().showSuccess('Saved as your default style')
    }
  }

  return (
    <Screen
      header={
        <>
          {assHeader ? (
            <ScreenHeader title="Preview" />
          ) : (
            <ScreenHeader title="Style" step="2 of 3" />
          )}
          <CuePreview
            video={video}
            document={document}
            offsetMs={offsetMs}
            style={assHeader ? null : style}
          />
        </>
      }
      footer={
        <ButtonRow>
          {!assHeader && (
            <Button
              label="Save as default"
              variant="secondary"
              onPress={() => void saveAsDefault()}
            />
          )}
          <Button label="Next: Output" onPress={() => router.push('/burn/output')} />
        </ButtonRow>
      }
    >
      {assHeader ? (
        <AssStyleList assStyles={assHeader.styles} />
      ) : (
        <StyleControls style={style} onChange={changeStyle} />
      )}
    </Screen>
  )
}
