import type { KeyValueStorage } from '../services'
import { parseRecord, serializeRecord } from '../storage'
import { jobSchema, type Job } from './job'

const FORMAT_VERSION = 1
const RECORD_KEY_PREFIX = 'subweld:job:'
const MARKER_KEY_PREFIX = 'subweld:unfinished-job:'

/** What the storage keys alone say about a job. */
export interface JobIndexEntry {
  jobId: string
  key: string
  /** The job is active, or the process died before it had deleted the job's work files. */
  isUnfinished: boolean
}

/** Starts with `createdAt`, so that sorting the keys orders the jobs without reading them. */
function getRecordKey({ createdAt, id }: Job): string {
  return `${RECORD_KEY_PREFIX}${createdAt}/${id}`
}

/** Returns the key and the text under which `job` is stored. */
export function serializeJobEntry(job: Job): [key: string, text: string] {
  return [getRecordKey(job), serializeRecord(job, FORMAT_VERSION)]
}

export type JobRepository = ReturnType<typeof createJobRepository>

/** Stores one record for each job, and a marker key that lets launch find the unfinished ones. */
export function createJobRepository(storage: KeyValueStorage) {
  /** On Android, one damaged row fails a whole `multiGet`, so the rows are then read singly. */
  function readItems(keys: readonly string[]) {
    const readItem = async (key: string) =>
      [key, await storage.getItem(key).catch(() => null)] as const
    return storage.multiGet(keys).catch(() => Promise.all(keys.map(readItem)))
  }

  return {
    /** Newest first. */
    async readIndex(): Promise<JobIndexEntry[]> {
      const keys = new Set(await storage.getAllKeys())
      const recordKeys = [...keys].filter((key) => key.startsWith(RECORD_KEY_PREFIX))
      return recordKeys
        .sort()
        .reverse()
        .map((key) => {
          const jobId = key.slice(key.indexOf('/') + 1)
          return { jobId, key, isUnfinished: keys.has(MARKER_KEY_PREFIX + jobId) }
        })
    },

    /** Leaves out, and never changes, records that are corrupt or of another format version. */
    async readJobs(entries: readonly JobIndexEntry[]): Promise<Job[]> {
      if (entries.length === 0) return []
      const items = await readItems(entries.map(({ key }) => key))
      return items.flatMap(([key, text]) => {
        const job = parseRecord(text ?? '', { version: FORMAT_VERSION, schema: jobSchema })
        return job && getRecordKey(job) === key ? [job] : []
      })
    },

    saveJob: (job: Job) => storage.setItem(...serializeJobEntry(job)),
    addUnfinishedMarker: (job: Job) => storage.setItem(MARKER_KEY_PREFIX + job.id, '1'),
    removeUnfinishedMarker: (job: Job) => storage.removeItem(MARKER_KEY_PREFIX + job.id),
    removeJob: (job: Job) => storage.removeItem(getRecordKey(job)),
  }
}
