import {
  createSubtitlePreview,
  type PreviewRequest,
  type PreviewResult,
  type PreviewSource,
  type SubtitlePreview,
} from '@subweld/core/subtitle-rendering'
import { useEffect, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { useServices, useStores } from '@/stores/stores-context'

export interface PreviewState {
  /** The latest picture, which stays while the next one is drawn. */
  imageUri: string | null
  /** True until a picture of the requested cue exists. A style change does not set it. */
  isLoading: boolean
  hasFailed: boolean
  retry(): void
}

export function useSubtitlePreview(
  { document, video }: PreviewSource,
  { cue, frameTimeMs, style }: Omit<PreviewRequest, 'importedFonts'>,
): PreviewState {
  const services = useServices()
  const importedFonts = useStore(useStores().fonts, (state) => state.importedFonts)
  const [result, setResult] = useState<PreviewResult | null>(null)
  const [attemptCount, setAttemptCount] = useState(0)
  const previewRef = useRef<SubtitlePreview>(null)

  useEffect(() => {
    const preview = createSubtitlePreview(services, { document, video }, setResult)
    previewRef.current = preview
    return () => void preview.dispose()
  }, [services, document, video])

  // The first effect's dependencies are repeated, so that a new preview gets the request too.
  useEffect(() => {
    previewRef.current?.update({ cue, frameTimeMs, style, importedFonts })
  }, [services, document, video, cue, frameTimeMs, style, importedFonts, attemptCount])

  return {
    imageUri: result?.status === 'ready' ? result.imageUri : null,
    isLoading: result?.request.cue !== cue,
    hasFailed: result?.status === 'failed',
    retry() {
      setResult(null)
      setAttemptCount(attemptCount + 1)
    },
  }
}
