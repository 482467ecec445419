import {
  INPUTS_DIRECTORY_URI,
  isAppUri,
  JOBS_DIRECTORY_URI,
  TEMPORARY_DIRECTORY_URI,
  THUMBNAILS_DIRECTORY_URI,
} from '../files'
import type { Job } from './job'
import { getJobUris } from './job-files'
import type { InputFiles } from './job-queue-types'
import type { JobServices } from './job-services'
import type { JobStore } from './job-store'

export interface FileUsers {
  /** The videos of the jobs that the user is setting up. */
  getDraftInputs(): readonly InputFiles[]
  /** Other URIs that must stay, such as the chosen output directory with its grant. */
  getRetainedUris(): readonly string[]
}

export type FileCleaner = ReturnType<typeof createFileCleaner>

type OptionalUri = string | null | undefined

/** The only directories from which a file is deleted because nothing refers to it. */
const OWNED_URI_PREFIXES = [INPUTS_DIRECTORY_URI, THUMBNAILS_DIRECTORY_URI, JOBS_DIRECTORY_URI].map(
  (directoryUri) => `${directoryUri}/`,
)

function findOwnedPrefix(uri: string): string | undefined {
  return OWNED_URI_PREFIXES.find((prefix) => uri.startsWith(prefix))
}

/** Replaces each URI below an owned directory with the child of that directory that holds it. */
function toEntryUris(uris: readonly OptionalUri[]): string[] {
  return uris.flatMap((uri) => {
    const prefix = uri && findOwnedPrefix(uri)
    return prefix ? prefix + uri.slice(prefix.length).split('/')[0] : (uri ?? [])
  })
}

function listInputUris(inputs: readonly InputFiles[]): OptionalUri[] {
  return inputs.flatMap(({ uri, thumbnailUri }) => [uri, thumbnailUri])
}

function listJobUris({ id, inputs, outputDirectory }: Job): OptionalUri[] {
  return [getJobUris(id).directoryUri, outputDirectory?.uri, ...listInputUris(inputs)]
}

/** A job that has succeeded needs no input, and needs its output directory only for its output. */
function listUsedUris(job: Job): OptionalUri[] {
  if (job.status !== 'succeeded') return listJobUris(job)
  return [
    getJobUris(job.id).directoryUri,
    job.outputUri,
    job.outputUri && job.outputDirectory?.uri,
    ...job.inputs.map(({ thumbnailUri }) => thumbnailUri),
  ]
}

/**
 * Deletes the app's own copies, and gives up its grants, once no job or draft uses them. It never
 * deletes an external file or an output. Cleanup is best effort: launch sweeps up what it missed.
 */
export function createFileCleaner(
  { fileStore, getCurrentDate }: JobServices,
  jobStore: JobStore,
  users: FileUsers,
) {
  const deferredUris: string[] = []

  function findUnusedUris(uris: readonly string[]): string[] {
    const usedUris = new Set(
      toEntryUris([
        ...jobStore.getJobs().flatMap(listUsedUris),
        ...listInputUris(users.getDraftInputs()),
        ...users.getRetainedUris(),
      ]),
    )
    return [...new Set(uris)].filter((uri) => !usedUris.has(uri))
  }

  async function removeUri(uri: string): Promise<void> {
    if (findOwnedPrefix(uri)) return fileStore.delete(uri)
    // An unreadable record may hold the same grant.
    const hasUnreadableRecords = jobStore.store.getState().unreadableRecordCount > 0
    if (!isAppUri(uri) && !hasUnreadableRecords) await fileStore.releaseGrant(uri)
  }

  async function releaseUris(uris: readonly OptionalUri[]): Promise<void> {
    for (const uri of toEntryUris(uris)) deferredUris.push(uri)
    // A job that has not loaded yet may use them, so they wait for the launch sweep.
    if (jobStore.store.getState().loadStatus !== 'complete') return
    await Promise.allSettled(findUnusedUris(deferredUris.splice(0)).map(removeUri))
  }

  async function listEntryUris(directoryUri: string): Promise<string[]> {
    const entries = await fileStore.listDirectory(directoryUri).catch(() => null)
    return entries?.map(({ uri }) => uri) ?? []
  }

  /** A thumbnail written since launch may be of a video that is on its way into a draft. */
  async function listStaleThumbnails(launchTimeMs: number): Promise<string[]> {
    const uris = findUnusedUris(await listEntryUris(THUMBNAILS_DIRECTORY_URI))
    const infos = await Promise.all(uris.map((uri) => fileStore.getInfo(uri)))
    return uris.filter((_uri, index) => (infos[index]?.modifiedAtMs ?? 0) < launchTimeMs)
  }

  /**
   * Empties the temporary directory, and notes the input copies and grants that exist before the
   * user can pick anything. Resolves to the rest of the sweep, to call once every job has loaded.
   */
  async function beginSweep(): Promise<(unreadableJobIds: readonly string[]) => Promise<void>> {
    const launchTimeMs = getCurrentDate().getTime()
    const [inputUris, grantedUris] = await Promise.all([
      listEntryUris(INPUTS_DIRECTORY_URI),
      fileStore.listGrantedUris().catch(() => []),
      fileStore.delete(TEMPORARY_DIRECTORY_URI).catch(() => {}),
    ])

    return async function finishSweep(unreadableJobIds) {
      const keptUris = new Set(unreadableJobIds.map((jobId) => getJobUris(jobId).directoryUri))
      const jobDirectoryUris = await listEntryUris(JOBS_DIRECTORY_URI)
      await releaseUris(jobDirectoryUris.filter((uri) => !keptUris.has(uri)))
      // Any input, thumbnail or grant may belong to a record that could not be read.
      if (unreadableJobIds.length > 0) return
      await releaseUris([
        ...inputUris,
        ...grantedUris,
        ...(await listStaleThumbnails(launchTimeMs)),
      ])
    }
  }

  return {
    beginSweep,
    releaseInputs: (inputs: readonly InputFiles[]) => releaseUris(listInputUris(inputs)),
    /** Call it after `jobs` have changed or have been deleted. */
    releaseJobs: (jobs: readonly Job[]) => releaseUris(jobs.flatMap(listJobUris)),
  }
}
