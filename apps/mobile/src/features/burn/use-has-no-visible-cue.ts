import { hasVisibleCue } from '@subweld/core/subtitles'
import { useStore } from 'zustand'
import { useStores } from '@/stores/stores-context'

/** Whether the draft can start, but its output would show no subtitles. */
export function useHasNoVisibleCue(): boolean {
  const { burnDraft } = useStores()
  const document = useStore(burnDraft, (state) => state.document)
  const videoDurationMs = useStore(burnDraft, (state) => state.video?.durationMs)
  const offsetMs = useStore(burnDraft, (state) => state.offsetMs)
  if (!document?.valid || videoDurationMs === undefined) return false
  return !hasVisibleCue(document.cues, { videoDurationMs, offsetMs })
}
