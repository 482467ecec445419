import { JobError } from '../encoding'
import { formatFileSize } from '../formatting'
import type { MediaInput } from '../media'
import type { FileStore } from '../services'
import type { Job } from './job'
import { getJobUris } from './job-files'

const REQUIRED_SPACE_FACTOR = 1.5
/** With less free space than this, an unexplained write failure is put down to a full disk. */
const FULL_DISK_BYTES = 1_000_000

/** The free space that a job needs before it starts. */
export function getRequiredBytes(inputs: readonly Pick<MediaInput, 'sizeBytes'>[]): number {
  const totalBytes = inputs.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
  return Math.ceil(totalBytes * REQUIRED_SPACE_FACTOR)
}

async function measureSpace(fileStore: FileStore, job: Job) {
  const [freeBytes, workBytes] = await Promise.all([
    fileStore.getFreeBytes(),
    fileStore.getDirectorySize(getJobUris(job.id).workDirectoryUri),
  ])
  return { freeBytes, workBytes }
}

function describeSpace(neededBytes: number, freeBytes: number): string {
  return `This job needs ${formatFileSize(neededBytes)}, and ${formatFileSize(freeBytes)} is free.`
}

/** Rejects with a storage error unless there is room. Segments of an earlier run count as room. */
export async function checkFreeSpace(fileStore: FileStore, job: Job): Promise<void> {
  const { freeBytes, workBytes } = await measureSpace(fileStore, job)
  const neededBytes = getRequiredBytes(job.inputs) - workBytes
  if (freeBytes >= neededBytes) return
  throw new JobError('storage', `Not enough storage. ${describeSpace(neededBytes, freeBytes)}`)
}

/** Returns a storage error with the numbers if a full disk caused `error`, and null otherwise. */
export async function diagnoseFullDisk(
  fileStore: FileStore,
  job: Job,
  error: unknown,
  projectedSizeBytes: number | null,
): Promise<JobError | null> {
  if (error instanceof JobError && error.kind !== 'storage') return null
  const { freeBytes, workBytes } = await measureSpace(fileStore, job)
  if (!(error instanceof JobError) && freeBytes >= FULL_DISK_BYTES) return null
  // The segments and the output that is muxed from them exist at the same time.
  const peakBytes = Math.max(getRequiredBytes(job.inputs), 2 * (projectedSizeBytes ?? 0))
  const neededBytes = Math.max(peakBytes - workBytes, workBytes, freeBytes + FULL_DISK_BYTES)
  const message = `Storage filled up. ${describeSpace(neededBytes, freeBytes)}`
  return new JobError('storage', message, { cause: error })
}
