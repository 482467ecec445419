import type { ClipDifference, MediaInput } from '@subweld/core/media'

const CLIP_DIFFERENCE_LABELS: Record<ClipDifference, string> = {
  size: 'Different size',
  rotation: 'Rotated',
  hdr: 'HDR',
  frame_rate: 'Different frame rate',
  video_codec: 'Different codec',
  video_format: 'Recorded differently',
  uncopyable_format: 'Needs converting',
  trimmed: 'Trimmed',
  no_audio: 'No sound',
  audio_format: 'Different sound format',
}

/** Says in the user's words how `clip` differs from the first clip. */
export function getDifferenceLabel(difference: ClipDifference, clip: MediaInput): string {
  if (difference === 'hdr' && clip.video.hdrTransfer === null) return 'Not HDR'
  return CLIP_DIFFERENCE_LABELS[difference]
}
