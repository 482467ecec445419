import { FREE_PRESET } from '@subweld/core/encoding'
import { getDefaultOutputName, type JobRequest } from '@subweld/core/jobs'
import { getStyleForVideo } from '@subweld/core/subtitle-rendering'
import { useStore } from 'zustand'
import { useServices, useStores } from '@/stores/stores-context'
import { useIsPremium } from './use-is-premium'

type DraftFields = Pick<JobRequest, 'id' | 'type' | 'inputs' | 'subtitle' | 'frameSize'>

/** Adds the output name, directory and settings, which both job types share. */
function useJobRequest(draft: DraftFields | null): JobRequest | null {
  const { getCurrentDate } = useServices()
  const stores = useStores()
  const isPremium = useIsPremium()
  const { outputSettings, outputDirectory } = useStore(stores.settings)
  const { draftsByJobId } = useStore(stores.outputDraft)
  if (!draft) return null

  const { name, forcesReencode = false } = draftsByJobId[draft.id] ?? {}
  return {
    ...draft,
    name: name ?? getDefaultOutputName(draft.type, draft.inputs, getCurrentDate()),
    settings: isPremium ? outputSettings : FREE_PRESET,
    forcesReencode,
    outputDirectory,
  }
}

/** Returns what Start would queue, or null until the draft has a video and valid subtitles. */
export function useBurnJobRequest(): JobRequest | null {
  const stores = useStores()
  const { id, video, document, style, offsetMs } = useStore(stores.burnDraft)
  const defaultStyle = useStore(stores.settings, (state) => state.defaultStyle)
  const importedFonts = useStore(stores.fonts, (state) => state.importedFonts)

  return useJobRequest(
    video && document?.valid
      ? {
          id,
          type: 'burn',
          inputs: [video],
          frameSize: null,
          subtitle: {
            document,
            offsetMs,
            importedFonts,
            style:
              document.format === 'srt' ? (style ?? getStyleForVideo(defaultStyle, video)) : null,
          },
        }
      : null,
  )
}

/** Returns what Start would queue, or null until the draft has two clips. */
export function useMergeJobRequest(): JobRequest | null {
  const { id, clips, frameSize } = useStore(useStores().mergeDraft)
  return useJobRequest(
    clips.length >= 2 ? { id, type: 'merge', inputs: clips, frameSize, subtitle: null } : null,
  )
}
