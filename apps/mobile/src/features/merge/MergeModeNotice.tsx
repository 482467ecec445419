import { describeOutput, type OutputRequest } from '@subweld/core/encoding'
import { formatFrameSize } from '@subweld/core/formatting'
import { haveMatchingVideo } from '@subweld/core/media'
import Zap from 'lucide-react-native/icons/zap'
import { Notice } from '@/components/Notice'

/** Says whether the clips will be copied or re-encoded. */
export function MergeModeNotice({ request }: { request: OutputRequest }) {
  const output = describeOutput(request)
  const size = formatFrameSize(output)

  if (output.videoMode === 'copy' && output.audioMode === 'encode') {
    return (
      <Notice
        tone="success"
        icon={Zap}
        title="The pictures match"
        message="The picture is copied without re-encoding, so it loses no quality. Only the sound is re-encoded."
      />
    )
  }
  if (output.videoMode === 'copy') {
    return (
      <Notice
        tone="success"
        icon={Zap}
        title="These clips match"
        message="They are copied without re-encoding, which is fast and loses no quality."
      />
    )
  }
  if (haveMatchingVideo(request.inputs)) {
    return (
      <Notice
        tone="secondary"
        title="These clips will be re-encoded"
        message={`They match, but your output settings need them re-encoded (slower), at ${size}.`}
      />
    )
  }
  const allClips = request.inputs.length === 2 ? 'both' : `all ${request.inputs.length}`
  return (
    <Notice
      tone="warning"
      title="These clips don’t match"
      message={`Mismatched clips are re-encoded (slower), so ${allClips} will be, at ${size}. When clips match, they are copied without re-encoding.`}
    />
  )
}
