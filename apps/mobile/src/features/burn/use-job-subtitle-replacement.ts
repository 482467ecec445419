import type { Job } from '@subweld/core/jobs'
import { getStyleForVideo } from '@subweld/core/subtitle-rendering'
import { loadSubtitle, type SubtitleDocument } from '@subweld/core/subtitles'
import { useState } from 'react'
import { navigateBack } from '@/components/ScreenHeader'
import { useServices, useStores } from '@/stores/stores-context'

/** Picks new subtitles for a failed job. A valid file is swapped in, and the job runs again. */
export function useJobSubtitleReplacement(job: Job) {
  const services = useServices()
  const { jobQueue, fonts, settings, toast } = useStores()
  /** The last picked file, if it had errors. */
  const [invalidDocument, setInvalidDocument] = useState<SubtitleDocument | null>(null)
  const [isReplacing, setIsReplacing] = useState(false)

  async function pickAndRetry() {
    const [video] = job.inputs
    const file = await services.filePicker.pickSubtitle()
    if (!file || !video) return

    const offsetMs = job.subtitle?.offsetMs ?? 0
    const timing = { videoDurationMs: video.durationMs, offsetMs }
    const document = await loadSubtitle(services, file, timing)
    if (!document.valid) return setInvalidDocument(document)

    const srtStyle = job.style ?? getStyleForVideo(settings.getState().defaultStyle, video)
    await jobQueue.replaceSubtitle(job.id, {
      document,
      offsetMs,
      style: document.format === 'srt' ? srtStyle : null,
      importedFonts: fonts.getState().importedFonts,
    })
    await jobQueue.retryJob(job.id)
    navigateBack()
  }

  function replaceSubtitle() {
    setIsReplacing(true)
    void pickAndRetry()
      .catch((error: unknown) =>
        toast.getState().showError(error, 'The subtitles couldn’t be replaced. Try again.'),
      )
      .finally(() => setIsReplacing(false))
  }

  return { invalidDocument, isReplacing, replaceSubtitle }
}
