import { formatFileSize } from '@subweld/core/formatting'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import type { StorageSpace } from './use-storage-space'

/** Where the output goes, and the space that the job needs against what is free. */
export function StorageCard({
  directoryName,
  space,
}: {
  directoryName: string
  space: StorageSpace
}) {
  return (
    <RowGroup>
      <ListRow
        icon={HardDrive}
        label={directoryName}
        labelLineCount={1}
        description={`Needs ${formatFileSize(space.requiredBytes)}`}
        value={space.freeBytes === null ? undefined : `${formatFileSize(space.freeBytes)} free`}
      />
    </RowGroup>
  )
}

export function LowStorageNotice({ space: { requiredBytes, freeBytes } }: { space: StorageSpace }) {
  if (freeBytes === null || freeBytes >= requiredBytes) return null
  return (
    <Notice
      tone="danger"
      title="Not enough storage"
      message={`Free up ${formatFileSize(requiredBytes - freeBytes)} first, or this job will fail.`}
    />
  )
}
