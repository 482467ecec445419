import { haveMatchingVideo } from '../media/clip-comparison'
import { getFps, type FrameRate } from '../media/frame-rate'
import { capFrameSize, isSameShape, type FrameSize } from '../media/frame-size'
import { getSelectedAudioTrack, getTotalDurationMs, type MediaInput } from '../media/media-input'
import { canCopyAudio, meetsAudioSettings } from './audio-copy'
import type { OutputRequest } from './encode-request'

/** A difference between the inputs and the output that the user could see or hear. */
export type OutputChange =
  /** HDR becomes standard color. */
  | 'tone_mapped'
  /** A clip has more pixels than the output gives it. */
  | 'downscaled'
  /** A clip of another shape gets black bars. */
  | 'padded'
  | 'deinterlaced'
  /** A clip's frame rate is above the output's. */
  | 'frame_rate_reduced'
  /** Surround sound becomes stereo. */
  | 'downmixed'
  /** A clip without sound gets silence. */
  | 'silence_added'

export interface OutputDescription extends FrameSize {
  videoMode: 'copy' | 'encode'
  audioMode: 'copy' | 'encode' | 'none'
  frameRate: FrameRate
  fps: number
  videoCodec: string
  audioCodec: 'aac' | null
  durationMs: number
  changes: OutputChange[]
}

const MAX_MERGE_FRAME_RATE: FrameRate = { numerator: 60, denominator: 1 }

function canCopyVideo({ type, inputs, settings, forcesReencode }: OutputRequest): boolean {
  // Most players, and FFmpeg 5.1, ignore or drop a rotation in Matroska.
  const losesRotation =
    settings.container === 'mkv' && inputs.some(({ video }) => video.orientation)
  return type === 'merge' && !forcesReencode && !losesRotation && haveMatchingVideo(inputs)
}

/** The concat demuxer applies the first file's stream order and time base to every file. */
export function haveSameVideoLayout(inputs: readonly MediaInput[]): boolean {
  return new Set(inputs.map(({ video }) => `${video.streamIndex} ${video.timeBase}`)).size === 1
}

function chooseAudioMode(
  { type, inputs, settings }: OutputRequest,
  isVideoCopied: boolean,
): OutputDescription['audioMode'] {
  const tracks = inputs.flatMap((input) => getSelectedAudioTrack(input) ?? [])
  if (tracks.length === 0) return 'none'
  // In Matroska, each clip's end padding would be cut from the middle of the joined track.
  const canJoinPackets =
    isVideoCopied && haveSameVideoLayout(inputs) && settings.container !== 'mkv'
  const isCopyAllowed =
    type === 'burn'
      ? tracks.every((track) => meetsAudioSettings(track, settings.audioKbps))
      : canJoinPackets
  return isCopyAllowed && canCopyAudio(inputs) ? 'copy' : 'encode'
}

function chooseFrameRate({ type, inputs }: OutputRequest): FrameRate {
  const highestRate = inputs
    .map(({ video }) => video.frameRate)
    .reduce((highest, rate) => (getFps(rate) > getFps(highest) ? rate : highest))
  const isAboveLimit = type === 'merge' && getFps(highestRate) > getFps(MAX_MERGE_FRAME_RATE)
  return isAboveLimit ? MAX_MERGE_FRAME_RATE : highestRate
}

function findChanges(
  input: MediaInput,
  output: Omit<OutputDescription, 'changes'>,
): OutputChange[] {
  const track = getSelectedAudioTrack(input)
  const changes: OutputChange[] = []
  if (output.videoMode === 'encode') {
    if (input.video.hdrTransfer) changes.push('tone_mapped')
    // One pixel is lost when an odd length is made even.
    if (input.width > output.width + 1 || input.height > output.height + 1) {
      changes.push('downscaled')
    }
    if (!isSameShape(input, output)) changes.push('padded')
    if (input.video.isInterlaced) changes.push('deinterlaced')
    if (input.fps > output.fps) changes.push('frame_rate_reduced')
  }
  if (output.audioMode === 'encode') {
    if (!track) changes.push('silence_added')
    else if (track.channelCount > 2) changes.push('downmixed')
  }
  return changes
}

/** Decides what the output will be. Screens show the result, and the encode plan follows it. */
export function describeOutput(request: OutputRequest): OutputDescription {
  const { inputs, settings } = request
  const [firstInput] = inputs
  if (!firstInput) throw new Error('request.inputs must hold at least one input.')

  const isVideoCopied = canCopyVideo(request)
  const audioMode = chooseAudioMode(request, isVideoCopied)
  const { width, height } = isVideoCopied
    ? firstInput
    : capFrameSize(request.frameSize ?? firstInput, settings.maxHeight)
  const frameRate = isVideoCopied ? firstInput.video.frameRate : chooseFrameRate(request)
  const output: Omit<OutputDescription, 'changes'> = {
    videoMode: isVideoCopied ? 'copy' : 'encode',
    audioMode,
    width,
    height,
    frameRate,
    fps: getFps(frameRate),
    videoCodec: isVideoCopied ? firstInput.videoCodec : settings.videoCodec,
    audioCodec: audioMode === 'none' ? null : 'aac',
    durationMs: getTotalDurationMs(inputs),
  }
  return { ...output, changes: [...new Set(inputs.flatMap((input) => findChanges(input, output)))] }
}
