import {
  INPUTS_DIRECTORY_URI,
  isAppUri,
  JOBS_DIRECTORY_URI,
  TEMPORARY_DIRECTORY_URI,
  THUMBNAILS_DIRECTORY_URI,
} from '../files'
import type { FileStore } from '../services'
import type { Job } from './job'
import { getJobUris } from './job-files'
import type { InputFiles } from './job-queue-types'
import type { JobStore } from './job-store'

export interface FileUsers {
  /** The videos of the jobs that the user is setting up. */
  getDraftInputs(): readonly InputFiles[]
  /** Other URIs whose grants must stay, such as the chosen output directory. */
  getRetainedUris(): readonly string[]
}

export type FileCleaner = ReturnType<typeof createFileCleaner>

/** The only directories from which a file is deleted because nothing refers to it. */
const OWNED_DIRECTORY_URIS = [INPUTS_DIRECTORY_URI, THUMBNAILS_DIRECTORY_URI, JOBS_DIRECTORY_URI]

/** Returns the child of an owned directory that holds `uri`, or `uri` if it is in none of them. */
function getOwnedEntryUri(uri: string): string {
  const directoryUri = OWNED_DIRECTORY_URIS.find((ownedUri) => uri.startsWith(`${ownedUri}/`))
  if (!directoryUri) return uri
  return `${directoryUri}/${uri.slice(directoryUri.length + 1).split('/')[0]}`
}

function listInputUris(inputs: readonly InputFiles[]): (string | null)[] {
  return inputs.flatMap(({ uri, thumbnailUri }) => [uri, thumbnailUri])
}

function listUsedUris(job: Job): (string | null)[] {
  const { directoryUri } = getJobUris(job.id)
  const outputDirectoryUri = job.outputDirectory?.uri ?? null
  if (job.status !== 'succeeded') {
    return [directoryUri, outputDirectoryUri, ...listInputUris(job.inputs)]
  }
  const thumbnailUris = job.inputs.map(({ thumbnailUri }) => thumbnailUri)
  return [directoryUri, ...thumbnailUris, job.outputUri, job.outputUri && outputDirectoryUri]
}

/**
 * Deletes the app's own copies, and gives up its grants, once no job or draft uses them. It never
 * deletes an external file or an output. Cleanup is best effort: launch sweeps up what it missed.
 */
export function createFileCleaner(fileStore: FileStore, jobStore: JobStore, users: FileUsers) {
  const deferredUris: string[] = []

  function findUnusedUris(uris: readonly string[]): string[] {
    const usedUris = [
      ...jobStore.getJobs().flatMap(listUsedUris),
      ...listInputUris(users.getDraftInputs()),
      ...users.getRetainedUris(),
    ]
    const usedEntryUris = new Set(usedUris.map((uri) => uri && getOwnedEntryUri(uri)))
    return [...new Set(uris.map(getOwnedEntryUri))].filter((uri) => !usedEntryUris.has(uri))
  }

  async function removeUri(uri: string): Promise<void> {
    if (OWNED_DIRECTORY_URIS.some((ownedUri) => uri.startsWith(`${ownedUri}/`))) {
      return fileStore.delete(uri)
    }
    // An unreadable record may hold the same grant.
    const hasUnreadableRecords = jobStore.store.getState().unreadableRecordCount > 0
    if (!isAppUri(uri) && !hasUnreadableRecords) await fileStore.releaseGrant(uri)
  }

  async function releaseUris(uris: readonly (string | null | undefined)[]): Promise<void> {
    deferredUris.push(...uris.filter((uri) => typeof uri === 'string'))
    // A job that has not loaded yet may use them, so they wait for the launch sweep.
    if (jobStore.store.getState().loadStatus !== 'complete') return
    await Promise.allSettled(findUnusedUris(deferredUris.splice(0)).map(removeUri))
  }

  return {
    releaseUris,
    releaseInputs: (inputs: readonly InputFiles[]) => releaseUris(listInputUris(inputs)),

    /**
     * Empties the temporary directory, and lists the files and grants that earlier launches left.
     * The sweep considers only these, so it cannot take a file that the user picks meanwhile.
     */
    async beginSweep(): Promise<string[]> {
      const listEntryUris = async (directoryUri: string) =>
        (await fileStore.listDirectory(directoryUri))?.map(({ uri }) => uri) ?? []
      const results = await Promise.allSettled([
        ...OWNED_DIRECTORY_URIS.map(listEntryUris),
        fileStore.listGrantedUris(),
        fileStore.delete(TEMPORARY_DIRECTORY_URI).then(() => []),
      ])
      return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    },

    /** Removes the unused ones of `candidateUris`. Call it once every job has loaded. */
    finishSweep(candidateUris: readonly string[], unreadableJobIds: readonly string[]) {
      if (unreadableJobIds.length === 0) return releaseUris(candidateUris)
      // Any input, thumbnail or grant may belong to a record that could not be read.
      const keptUris = new Set(unreadableJobIds.map((jobId) => getJobUris(jobId).directoryUri))
      return releaseUris(
        candidateUris.filter((uri) => uri.startsWith(JOBS_DIRECTORY_URI) && !keptUris.has(uri)),
      )
    },
  }
}
