import { formatFileSize } from '../formatting'
import type { MediaInput } from '../media/media-input'
import type { FileStore } from '../services'
import { EngineError } from './engine-command'
import { assertInputsUnchanged } from './input-checks'
import { JobError } from './job-error'

const ENGINE_FAILURE_MESSAGE = 'The video could not be encoded. The engine log has the details.'

const DISK_FULL_PATTERN = /No space left on device|ENOSPC|Disk quota exceeded/
/** With less than this free, a failed write is put down to the disk whatever its message. */
const DISK_FULL_FREE_BYTES = 1_000_000

interface FailureContext {
  fileStore: FileStore
  inputs: readonly MediaInput[]
  /** The working space that the job needs in all, or 0 if it is not known yet. */
  requiredBytes: number
}

/** Throws the `JobError` that explains `error` to the user. */
export async function throwDiagnosis(error: unknown, context: FailureContext): Promise<never> {
  if (error instanceof JobError) throw error
  const { fileStore, inputs, requiredBytes } = context
  await assertInputsUnchanged(fileStore, inputs)

  const evidence = [String(error), ...(error instanceof EngineError ? error.logLines : [])]
  const freeBytes = await fileStore.getFreeBytes()
  if (freeBytes < DISK_FULL_FREE_BYTES || evidence.some((line) => DISK_FULL_PATTERN.test(line))) {
    const need = requiredBytes ? `This job needs about ${formatFileSize(requiredBytes)}, and ` : ''
    const message = `Storage ran out. ${need}${formatFileSize(freeBytes)} is free. Free up space, then tap Retry.`
    throw new JobError('storage', message, { cause: error })
  }
  throw new JobError('engine', ENGINE_FAILURE_MESSAGE, { cause: error })
}
