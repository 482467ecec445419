import { getRequiredBytes } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import { useExternalValue } from '@/hooks/use-external-value'
import { useServices } from '@/stores/stores-context'

export interface StorageSpace {
  requiredBytes: number
  /** Null until it is measured. */
  freeBytes: number | null
}

export function useStorageSpace(inputs: readonly MediaInput[]): StorageSpace {
  const { fileStore } = useServices()
  const { value: freeBytes = null } = useExternalValue(() => fileStore.getFreeBytes())
  return { requiredBytes: getRequiredBytes(inputs), freeBytes }
}
