import { formatCount } from '@subweld/core/formatting'
import { MAX_CLIP_COUNT } from '@subweld/core/media'
import { AccessDeniedNotice } from '@/components/AccessDeniedNotice'
import { Notice } from '@/components/Notice'
import type { VideoPickResult } from '@/stores/pick-videos'

/** Names each picked file that was not added, and says why. */
export function PickResultNotices({ result }: { result: VideoPickResult }) {
  if (result.status === 'denied') return <AccessDeniedNotice />
  if (result.status === 'failed') {
    return <Notice tone="danger" title="No clips were added" message={result.message} />
  }
  return (
    <>
      {result.rejectedFiles.map(({ name, message }, index) => (
        <Notice key={index} tone="danger" title={`${name} wasn’t added`} message={message} />
      ))}
      {result.excessCount > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(result.excessCount, 'clip')} didn’t fit`}
          message={`You can join up to ${MAX_CLIP_COUNT} clips at a time. Join these first, then add the rest to the result.`}
        />
      )}
    </>
  )
}
