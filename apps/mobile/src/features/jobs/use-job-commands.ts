import type { Job } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import { useServices, useStores } from '@/stores/stores-context'

const RETRY_FAILURE_MESSAGE = 'The job couldn’t restart. Your phone may be full.'

/** The queue's commands for `job`. A failure is shown as a toast, so none of them rejects. */
export function useJobCommands(job: Job) {
  const { device } = useServices()
  const { jobQueue, jobAlerts, toast } = useStores()

  function runCommand(command: Promise<void>, failureMessage: string): Promise<void> {
    jobAlerts.getState().dismissAlerts(job.id)
    return command.catch((error: unknown) => toast.getState().showError(error, failureMessage))
  }

  return {
    cancelJob: () => runCommand(jobQueue.cancelJob(job.id), 'The job couldn’t be cancelled.'),
    retryJob: () => runCommand(jobQueue.retryJob(job.id), RETRY_FAILURE_MESSAGE),
    replaceInputAndRetry: (inputId: string, replacement: MediaInput) =>
      runCommand(
        jobQueue.replaceInput(job.id, inputId, replacement).then(() => jobQueue.retryJob(job.id)),
        RETRY_FAILURE_MESSAGE,
      ),
    deleteJob(options: { deletesOutput: boolean }) {
      device.playHaptic('impact')
      return runCommand(jobQueue.deleteJob(job.id, options), 'The job couldn’t be deleted.')
    },
    deleteOutput() {
      device.playHaptic('impact')
      return runCommand(jobQueue.deleteOutput(job.id), 'The video couldn’t be deleted.')
    },
  }
}
