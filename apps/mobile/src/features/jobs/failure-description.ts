import { MISSING_INPUT_MESSAGE, type ErrorKind } from '@subweld/core/encoding'
import { isJobInterrupted, type Job } from '@subweld/core/jobs'

const FAILURE_TEXTS: Record<ErrorKind, { title: string; advice?: string }> = {
  subtitle: { title: 'A subtitle line stopped the job' },
  media: { title: 'A video stopped the job' },
  storage: {
    title: 'The video couldn’t be saved',
    advice: 'Free up some space, then tap Retry. Finished parts are kept.',
  },
  engine: { title: 'The job stopped' },
}

/** Says what happened to a failed job, and what to do next. */
export function describeFailure(job: Job): { title: string; message: string } {
  const errorMessage = job.errorMessage ?? 'Something went wrong.'
  if (isJobInterrupted(job)) {
    const message = 'Your phone stopped the job. Retry keeps the parts that were already finished.'
    return { title: errorMessage, message }
  }

  const missingInput = job.inputs.find((input) => input.id === job.missingInputId)
  if (missingInput) {
    const message = `${missingInput.name} is no longer where it was. Pick it again, and the rest of the job stays as you set it.`
    return { title: MISSING_INPUT_MESSAGE, message }
  }

  const { title, advice } = FAILURE_TEXTS[job.errorKind ?? 'engine']
  return { title, message: advice ? `${errorMessage} ${advice}` : errorMessage }
}
