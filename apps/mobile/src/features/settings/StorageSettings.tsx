import { DOCUMENTS_DIRECTORY_URI, PRIVATE_DIRECTORY_URI } from '@subweld/core/files'
import { formatFileSize } from '@subweld/core/formatting'
import { isJobActive } from '@subweld/core/jobs'
import type { FileStore } from '@subweld/core/services'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useExternalValue } from '@/hooks/use-external-value'
import { useServices, useStores } from '@/stores/stores-context'
import { ClearJobsSheet } from './ClearJobsSheet'

async function measureUsage(fileStore: FileStore) {
  const [videoBytes, otherBytes] = await Promise.all([
    fileStore.getDirectorySize(DOCUMENTS_DIRECTORY_URI),
    fileStore.getDirectorySize(PRIVATE_DIRECTORY_URI),
  ])
  return {
    value: formatFileSize(videoBytes + otherBytes),
    description: `Videos ${formatFileSize(videoBytes)} · other files ${formatFileSize(otherBytes)}`,
  }
}

export function StorageSettings() {
  const { fileStore } = useServices()
  const { store } = useStores().jobQueue
  const jobs = useStore(store, (state) => state.jobs)
  const isLoaded = useStore(store, (state) => state.loadStatus === 'complete')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { value: usage, reload: reloadUsage } = useExternalValue(() => measureUsage(fileStore))
  const finishedJobs = jobs.filter((job) => !isJobActive(job))
  const canClear = isLoaded && finishedJobs.length > 0

  return (
    <>
      <RowGroup>
        <ListRow
          icon={HardDrive}
          label="Space used"
          value={usage?.value}
          description={
            usage === null ? 'Couldn’t be measured' : (usage?.description ?? 'Measuring…')
          }
        />
        <ListRow
          icon={Trash}
          label="Clear finished jobs"
          labelColor={canClear ? 'primary' : 'secondary'}
          value={isLoaded ? String(finishedJobs.length || 'None') : 'Counting…'}
          onPress={canClear ? () => setIsSheetOpen(true) : undefined}
        />
      </RowGroup>
      {isSheetOpen && (
        <ClearJobsSheet
          finishedJobs={finishedJobs}
          onClose={() => {
            setIsSheetOpen(false)
            reloadUsage()
          }}
        />
      )}
    </>
  )
}
