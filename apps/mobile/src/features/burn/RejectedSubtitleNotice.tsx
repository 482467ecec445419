import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useStores } from '@/stores/stores-context'

export function RejectedSubtitleNotice() {
  const file = useStore(useStores().burnDraft, (state) => state.rejectedSubtitle)
  return file && <Notice tone="danger" title={`Can’t use ${file.name}`} message={file.message} />
}
