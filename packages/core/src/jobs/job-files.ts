import { JOBS_DIRECTORY_URI } from '../files'
import type { FileStore } from '../services'
import type { Job } from './job'

/** The layout of a job's private directory. */
export function getJobUris(jobId: string) {
  const directoryUri = `${JOBS_DIRECTORY_URI}/${jobId}`
  return {
    directoryUri,
    logUri: `${directoryUri}/log.txt`,
    posterUri: `${directoryUri}/poster.jpg`,
    /** Segments, and then the verified output until it is published. */
    workDirectoryUri: `${directoryUri}/work`,
    /** Where the output is about to appear. See `publish-output.ts`. */
    publicationUri: `${directoryUri}/publication.json`,
  }
}

export function getTrackDirectoryUri(jobId: string, subtitleId: string): string {
  return `${getJobUris(jobId).directoryUri}/track-${subtitleId}`
}

function listNeededUris(job: Job): (string | null | undefined)[] {
  const { logUri, workDirectoryUri } = getJobUris(job.id)
  const historyUris = [logUri, job.posterUri, job.subtitle?.uri]
  if (job.status === 'succeeded') return historyUris
  const retryUris = [...historyUris, job.subtitle && getTrackDirectoryUri(job.id, job.subtitle.id)]
  if (job.status === 'cancelled') return retryUris
  return [...retryUris, workDirectoryUri]
}

/** Deletes what a job that is not running no longer needs from its directory. */
export async function deleteUnneededJobFiles(fileStore: FileStore, job: Job): Promise<void> {
  const neededUris = listNeededUris(job)
  const entries = (await fileStore.listDirectory(getJobUris(job.id).directoryUri)) ?? []
  const unneededEntries = entries.filter(({ uri }) => !neededUris.includes(uri))
  await Promise.all(unneededEntries.map(({ uri }) => fileStore.delete(uri)))
}
