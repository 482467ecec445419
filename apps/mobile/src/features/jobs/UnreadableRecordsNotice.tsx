import { formatCount } from '@subweld/core/formatting'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useStores } from '@/stores/stores-context'

export function UnreadableRecordsNotice() {
  const recordCount = useStore(useStores().jobQueue.store, (state) => state.unreadableRecordCount)
  if (recordCount === 0) return null
  return (
    <Notice
      tone="warning"
      title={`${formatCount(recordCount, 'saved job')} can’t be opened`}
      message="Nothing was deleted, and your other jobs aren’t affected. Updating Subweld may help."
    />
  )
}
