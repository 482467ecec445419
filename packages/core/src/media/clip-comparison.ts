import { isSameFrameSize, isSameShape, type FrameSize } from './frame-size'
import { getSelectedAudioTrack, type MediaInput } from './media-input'

/** Why a clip's picture cannot be copied into a merge. */
type VideoDifference =
  /** Another displayed size, other than by rotation. */
  | 'size'
  | 'rotation'
  /** HDR where the first clip is not, the reverse, or another kind of HDR. */
  | 'hdr'
  | 'frame_rate'
  | 'video_codec'
  /** Other codec parameters, pixel shape, color tags or interlacing. */
  | 'video_format'
  /** The clip itself is not 4:2:0 H.264 or HEVC in MP4 or MOV. */
  | 'uncopyable_format'
  /** The clip itself holds footage that was trimmed off, which a copy would show again. */
  | 'trimmed'

/** Why the sound of a merge is encoded. The picture can still be copied. */
type AudioDifference =
  /** The clip has no sound while another has. */
  | 'no_audio'
  /** Another codec, sample rate or channel count than the first clip with sound. */
  | 'audio_format'

export type ClipDifference = VideoDifference | AudioDifference

const COPYABLE_PIXEL_FORMATS: Record<string, string[]> = {
  h264: ['yuv420p', 'yuvj420p'],
  hevc: ['yuv420p', 'yuvj420p', 'yuv420p10le'],
}

function findVideoDifferences(clip: MediaInput, firstClip: MediaInput): VideoDifference[] {
  const { video } = clip
  const differences: VideoDifference[] = []
  const isRotated = video.orientation !== firstClip.video.orientation
  const isTransposed = isSameFrameSize({ width: clip.height, height: clip.width }, firstClip)
  if (!isSameFrameSize(clip, firstClip) && !(isRotated && isTransposed)) differences.push('size')
  if (isRotated) differences.push('rotation')
  if (video.hdrTransfer !== firstClip.video.hdrTransfer) differences.push('hdr')
  if (Math.round(clip.fps) !== Math.round(firstClip.fps)) differences.push('frame_rate')
  if (clip.videoCodec !== firstClip.videoCodec) differences.push('video_codec')
  if (video.isTrimmed) differences.push('trimmed')
  // The remaining reasons mean little to a user, so they are given only when there is no other.
  if (differences.length > 0) return differences

  const isCopyable =
    clip.demuxer === 'mov' && COPYABLE_PIXEL_FORMATS[clip.videoCodec]?.includes(video.pixelFormat)
  if (!isCopyable) return ['uncopyable_format']
  return video.formatSignature === firstClip.video.formatSignature ? [] : ['video_format']
}

function findAudioDifferences(clip: MediaInput, clips: readonly MediaInput[]): AudioDifference[] {
  const firstTrack = clips.map(getSelectedAudioTrack).find((track) => track !== null)
  const track = getSelectedAudioTrack(clip)
  if (!firstTrack) return []
  if (!track) return ['no_audio']
  return track.formatSignature === firstTrack.formatSignature ? [] : ['audio_format']
}

/** Returns, for each clip, how it differs from the first one or why it cannot be copied. */
export function compareClips(clips: readonly MediaInput[]): ClipDifference[][] {
  return clips.map((clip) => [
    ...findVideoDifferences(clip, clips[0] ?? clip),
    ...findAudioDifferences(clip, clips),
  ])
}

/** Whether the clips' video packets form one valid stream when placed end to end. */
export function haveMatchingVideo(clips: readonly MediaInput[]): boolean {
  return clips.every((clip) => findVideoDifferences(clip, clips[0] ?? clip).length === 0)
}

/** Returns the most common size of the majority, when most clips differ from the first in shape. */
export function suggestFrameSize(clips: readonly MediaInput[]): FrameSize | null {
  const countClips = (isMatch: (clip: MediaInput) => boolean) => clips.filter(isMatch).length
  const countSameSize = (size: FrameSize) => countClips((clip) => isSameFrameSize(clip, size))
  const [commonClip] = clips
    .filter((candidate) => !isSameShape(candidate, clips[0] ?? candidate))
    .filter((candidate) => countClips((clip) => isSameShape(clip, candidate)) > clips.length / 2)
    .sort((a, b) => countSameSize(b) - countSameSize(a))
  return commonClip ? { width: commonClip.width, height: commonClip.height } : null
}
