import type { Job } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import { router } from 'expo-router'
import Ban from 'lucide-react-native/icons/ban'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { describeFailure } from './failure-description'
import { JobDetailLayout } from './JobDetailLayout'
import { RepickButton } from './RepickButton'
import { useJobCommands } from './use-job-commands'

/** Returns the input that failed the job, where it is known. */
function findFaultyInput({ inputs, errorKind, faultyInputId }: Job): MediaInput | undefined {
  if (errorKind === 'media' && inputs.length === 1) return inputs[0]
  return inputs.find((input) => input.id === faultyInputId)
}

/** Job detail for a failed or cancelled job. */
export function StoppedJobDetail({ job }: { job: Job }) {
  const { retryJob } = useJobCommands(job)
  const faultyInput = findFaultyInput(job)
  const hasSubtitleProblem = job.errorKind === 'subtitle'

  const footer = (
    <>
      {faultyInput && <RepickButton job={job} input={faultyInput} />}
      {hasSubtitleProblem && (
        <Button
          label="Show subtitle problem"
          onPress={() =>
            router.navigate({
              pathname: '/jobs/[jobId]/subtitle-problem',
              params: { jobId: job.id },
            })
          }
        />
      )}
      <Button
        variant={faultyInput || hasSubtitleProblem ? 'secondary' : 'primary'}
        icon={RotateCcw}
        label="Retry"
        onPress={() => void retryJob()}
      />
    </>
  )

  return (
    <JobDetailLayout job={job} footer={footer}>
      {job.status === 'failed' ? (
        <Notice tone="danger" {...describeFailure(job)} />
      ) : (
        <Notice
          tone="secondary"
          icon={Ban}
          title="You cancelled this job"
          message="No video was saved, and your original files weren’t changed."
        />
      )}
    </JobDetailLayout>
  )
}
