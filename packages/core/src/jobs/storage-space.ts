import { JobError } from '../encoding'
import { formatFileSize } from '../formatting'
import type { MediaInput } from '../media'
import type { FileStore } from '../services'
import type { Job } from './job'
import { getJobUris } from './job-files'

const REQUIRED_SPACE_FACTOR = 1.5

/** The free space that a job needs before it starts. */
export function getRequiredBytes(inputs: readonly Pick<MediaInput, 'sizeBytes'>[]): number {
  const totalBytes = inputs.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
  return Math.ceil(totalBytes * REQUIRED_SPACE_FACTOR)
}

/** Returns a storage error unless the job has room. The files of its earlier run count as room. */
export async function findStorageShortage(
  fileStore: FileStore,
  job: Job,
): Promise<JobError | null> {
  const [freeBytes, workBytes] = await Promise.all([
    fileStore.getFreeBytes(),
    fileStore.getDirectorySize(getJobUris(job.id).workDirectoryUri),
  ])
  const neededBytes = getRequiredBytes(job.inputs) - workBytes
  if (freeBytes >= neededBytes) return null
  const amounts = `${formatFileSize(neededBytes)}, and ${formatFileSize(freeBytes)} is free`
  return new JobError('storage', `Not enough storage. This job needs ${amounts}.`)
}
