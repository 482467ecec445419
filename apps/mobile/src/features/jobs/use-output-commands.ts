import { DOCUMENTS_DIRECTORY_URI } from '@subweld/core/files'
import type { Job } from '@subweld/core/jobs'
import { router } from 'expo-router'
import { getJobOutput, isOutputPrivate } from '@/stores/job-outputs'
import { useServices, useStores } from '@/stores/stores-context'

/** Returns the directory that holds the output; null for app documents. */
export function getActualDirectory(job: Job) {
  return job.isOutputRedirected ? null : job.outputDirectory
}

/** Commands that open the job's output. A failure is shown as a toast. */
export function useOutputCommands(job: Job) {
  const { fileExporter } = useServices()
  const { toast } = useStores()
  const output = getJobOutput(job)

  function shareOutput() {
    if (!output) return
    fileExporter
      .shareFile(output.uri, output.fileName)
      .catch((error: unknown) => toast.getState().showError(error, 'The video couldn’t be shared.'))
  }

  async function openLocation() {
    const directoryUri = getActualDirectory(job)?.uri ?? DOCUMENTS_DIRECTORY_URI
    const isOpened =
      !isOutputPrivate(fileExporter, job) &&
      (await fileExporter.openDirectory(directoryUri).catch(() => false))
    if (!isOpened) shareOutput()
  }

  function playOutput() {
    router.navigate({ pathname: '/jobs/[jobId]/player', params: { jobId: job.id } })
  }

  return { shareOutput, openLocation, playOutput }
}
