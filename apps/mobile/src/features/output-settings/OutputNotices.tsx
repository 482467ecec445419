import { describeOutput, type OutputRequest } from '@subweld/core/encoding'
import Zap from 'lucide-react-native/icons/zap'
import { Notice } from '@/components/Notice'
import { describeChange } from './output-changes'

/** Says before Start whether the picture is copied, and what will change. */
export function OutputNotices({ request }: { request: OutputRequest }) {
  const output = describeOutput(request)
  return (
    <>
      {output.videoMode === 'copy' && (
        <Notice
          tone="success"
          icon={Zap}
          title="Copied without re-encoding"
          message="The picture keeps its original size and quality."
        />
      )}
      {output.changes.length > 0 && (
        <Notice
          tone="secondary"
          title="What will change"
          message={output.changes
            .map((change) => describeChange(change, request, output))
            .join('\n')}
        />
      )}
    </>
  )
}
