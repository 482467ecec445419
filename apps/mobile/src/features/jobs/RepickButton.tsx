import { formatClockTime } from '@subweld/core/formatting'
import type { Job } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import type { VideoSource } from '@subweld/core/services'
import FileSearch from 'lucide-react-native/icons/file-search'
import { useState } from 'react'
import { AccessDeniedNotice } from '@/components/AccessDeniedNotice'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { VideoSourceSheet } from '@/components/VideoSourceSheet'
import { pickVideos } from '@/stores/pick-videos'
import { useServices, useStores } from '@/stores/stores-context'
import { useJobCommands } from './use-job-commands'

/** A replacement whose duration differs by more than this is probably another video. */
const MAX_DURATION_DIFFERENCE_MS = 1000

type RepickState =
  | { step: 'idle' | 'choosingSource' | 'picking' | 'denied' }
  | { step: 'rejected'; message: string }
  | { step: 'confirming'; replacement: MediaInput }

/** Picks a missing or damaged input again, then retries the job. */
export function RepickButton({ job, input }: { job: Job; input: MediaInput }) {
  const services = useServices()
  const { jobQueue } = useStores()
  const { replaceInputAndRetry } = useJobCommands(job)
  const [state, setState] = useState<RepickState>({ step: 'idle' })
  const reset = () => setState({ step: 'idle' })

  function acceptReplacement(replacement: MediaInput) {
    reset()
    void replaceInputAndRetry(input.id, replacement)
  }

  function discardReplacement(replacement: MediaInput) {
    reset()
    void jobQueue.releaseInputs([replacement])
  }

  async function pickReplacement(source: VideoSource) {
    setState({ step: 'picking' })
    const { releaseInputs } = jobQueue
    const result = await pickVideos(services, { source, maxCount: 1, releaseInputs })
    if (result.status === 'denied') return setState({ step: 'denied' })
    if (result.status === 'failed') return setState({ step: 'rejected', message: result.message })
    const [rejectedFile] = result.rejectedFiles
    if (rejectedFile) return setState({ step: 'rejected', message: rejectedFile.message })
    const [replacement] = result.videos
    if (!replacement) return reset()

    const differenceMs = Math.abs(replacement.video.durationMs - input.video.durationMs)
    if (differenceMs > MAX_DURATION_DIFFERENCE_MS) setState({ step: 'confirming', replacement })
    else acceptReplacement(replacement)
  }

  return (
    <>
      {state.step === 'denied' && <AccessDeniedNotice />}
      {state.step === 'rejected' && (
        <Notice tone="danger" title="That file can’t be used" message={state.message} />
      )}
      <Button
        icon={FileSearch}
        label={state.step === 'picking' ? 'Reading the video…' : 'Pick the video again'}
        isBusy={state.step === 'picking'}
        onPress={() => setState({ step: 'choosingSource' })}
      />
      {state.step === 'choosingSource' && (
        <VideoSourceSheet
          title={`Find ${input.name}`}
          onSelect={(source) => void pickReplacement(source)}
          onClose={reset}
        />
      )}
      {state.step === 'confirming' && (
        <BottomSheet
          title="Use a different video?"
          message={`${state.replacement.name} is ${formatClockTime(state.replacement.durationMs)} long, and ${input.name} was ${formatClockTime(input.durationMs)}.`}
          onClose={() => discardReplacement(state.replacement)}
        >
          <Button label="Use this video" onPress={() => acceptReplacement(state.replacement)} />
          <Button
            variant="plain"
            label="Cancel"
            onPress={() => discardReplacement(state.replacement)}
          />
        </BottomSheet>
      )}
    </>
  )
}
