import { formatFileSize } from '@subweld/core/formatting'
import { getRequiredBytes, type JobRequest } from '@subweld/core/jobs'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { useServices } from '@/stores/stores-context'

/** Measures again when the user returns to the app, perhaps after deleting something. */
function useFreeBytes(): number | null {
  const { fileStore } = useServices()
  const [freeBytes, setFreeBytes] = useState<number | null>(null)
  useEffect(() => {
    const measure = () => void fileStore.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null))
    measure()
    const subscription = AppState.addEventListener('change', measure)
    return () => subscription.remove()
  }, [fileStore])
  return freeBytes
}

/** Where the output goes, and the space that the job needs against what is free. */
export function StorageCard({ request }: { request: JobRequest }) {
  const freeBytes = useFreeBytes()
  const requiredBytes = getRequiredBytes(request.inputs)
  return (
    <>
      <RowGroup>
        <ListRow
          icon={HardDrive}
          label={request.outputDirectory?.name ?? 'App documents'}
          labelLineCount={1}
          description={`Needs ${formatFileSize(requiredBytes)}`}
          value={freeBytes === null ? undefined : `${formatFileSize(freeBytes)} free`}
        />
      </RowGroup>
      {freeBytes !== null && freeBytes < requiredBytes && (
        <Notice
          tone="danger"
          title="Not enough storage"
          message={`Free up ${formatFileSize(requiredBytes - freeBytes)} first, or this job will fail.`}
        />
      )}
    </>
  )
}
