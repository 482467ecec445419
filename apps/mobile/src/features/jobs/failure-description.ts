import { MISSING_INPUT_MESSAGE, type ErrorKind } from '@subweld/core/encoding'
import { isJobInterrupted, type Job } from '@subweld/core/jobs'
import { formatPercent } from './job-labels'

const FAILURE_TEXTS: Record<ErrorKind, { title: string; advice?: string }> = {
  subtitle: { title: 'A subtitle line stopped the job' },
  media: { title: 'A video stopped the job' },
  storage: {
    title: 'The video couldn’t be saved',
    advice: 'Free up some space, then tap Retry.',
  },
  engine: { title: 'The job stopped', advice: 'Tap Retry. The engine log has the details.' },
}

/** Says what happened to a failed job, and what to do next. */
export function describeFailure(job: Job): { title: string; message: string } {
  const resumeNote = job.progress > 0 ? ` Retry continues from ${formatPercent(job.progress)}.` : ''
  const errorMessage = job.errorMessage ?? 'Something went wrong.'
  if (isJobInterrupted(job)) {
    return {
      title: errorMessage,
      message: `Subweld was closed or stopped before the job finished.${resumeNote}`,
    }
  }

  const faultyInput = job.inputs.find((input) => input.id === job.faultyInputId)
  if (faultyInput && errorMessage === MISSING_INPUT_MESSAGE) {
    const message = `${faultyInput.name} is no longer where it was. Pick it again, and the rest of the job stays as you set it.`
    return { title: MISSING_INPUT_MESSAGE, message }
  }

  const { title, advice } = FAILURE_TEXTS[job.errorKind ?? 'engine']
  return { title, message: advice ? `${errorMessage} ${advice}${resumeNote}` : errorMessage }
}
