import { formatCount } from '@subweld/core/formatting'
import type { Job } from '@subweld/core/jobs'
import Clock from 'lucide-react-native/icons/clock'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useState } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { Notice } from '@/components/Notice'
import { useStores } from '@/stores/stores-context'
import { formatQueuePosition } from './job-labels'
import { JobDetailLayout } from './JobDetailLayout'
import { estimateLostWorkMs } from './lost-work'
import { RunProgressCard } from './RunProgressCard'
import { useJobCommands } from './use-job-commands'
import { useQueueIndex } from './use-queue-state'

const MINUTE_MS = 60_000

/** Job detail for a queued or running job. */
export function ActiveJobDetail({ job }: { job: Job }) {
  const { store } = useStores().jobQueue
  const canContinueInBackground = useStore(store, (state) => state.canContinueInBackground)
  const queueIndex = useQueueIndex(job)
  const { cancelJob } = useJobCommands(job)
  const [isCancelling, setIsCancelling] = useState(false)
  /** Not null while the confirmation is open. */
  const [lostMinuteCount, setLostMinuteCount] = useState<number | null>(null)

  async function confirmCancel() {
    setIsCancelling(true)
    await cancelJob()
    setIsCancelling(false)
  }

  function requestCancel() {
    const { runProgress } = store.getState()
    const lostWorkMs = estimateLostWorkMs(job, runProgress?.jobId === job.id ? runProgress : null)
    if (lostWorkMs > MINUTE_MS) setLostMinuteCount(Math.round(lostWorkMs / MINUTE_MS))
    else void confirmCancel()
  }

  return (
    <JobDetailLayout
      job={job}
      footer={
        <Button variant="danger" label="Cancel" isBusy={isCancelling} onPress={requestCancel} />
      }
    >
      {job.status === 'running' ? (
        <RunProgressCard jobId={job.id} />
      ) : (
        <Notice
          tone="secondary"
          icon={Clock}
          title={formatQueuePosition(queueIndex)}
          message="Jobs run one at a time. This one starts by itself when its turn comes."
        />
      )}
      {!canContinueInBackground && (
        <Notice
          tone="warning"
          icon={Smartphone}
          title="Keep Subweld open"
          message="If you leave, the job pauses until you come back. The screen stays on."
        />
      )}
      {lostMinuteCount !== null && (
        <ConfirmationSheet
          title="Cancel this job?"
          message={`About ${formatCount(lostMinuteCount, 'minute')} of work will be lost. Your original files stay as they are.`}
          confirmLabel="Cancel job"
          cancelLabel="Keep going"
          onConfirm={() => void confirmCancel()}
          onClose={() => setLostMinuteCount(null)}
        />
      )}
    </JobDetailLayout>
  )
}
