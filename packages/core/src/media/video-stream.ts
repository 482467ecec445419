import { getNominalFrameRate } from './frame-rate'
import type { FrameSize } from './frame-size'
import type { VideoStream } from './media-input'
import {
  parseRatio,
  type ProbedSideData,
  type ProbedStream,
  type ProbeReport,
} from './probe-report'
import { getDemuxer, getEndSeconds, getPackets } from './stream-timing'

const HDR_TRANSFERS: Record<string, VideoStream['hdrTransfer']> = {
  'arib-std-b67': 'hlg',
  smpte2084: 'pq',
}
const COLOR_MATRICES: Record<string, VideoStream['colorMatrix']> = {
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  bt709: 'bt709',
  bt2020nc: 'bt2020',
  bt2020c: 'bt2020',
}
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt']
const IDENTITY_ORIENTATION = '1,0,0,1'

export function getSideData(stream: ProbedStream): ProbedSideData {
  return Object.assign({}, ...stream.side_data_list)
}

function getPixelAspectRatio(stream: ProbedStream): number {
  return parseRatio(stream.sample_aspect_ratio) || 1
}

function getCroppedSize(stream: ProbedStream): FrameSize {
  const { crop_left = 0, crop_right = 0, crop_top = 0, crop_bottom = 0 } = getSideData(stream)
  return {
    width: stream.width - crop_left - crop_right,
    height: stream.height - crop_top - crop_bottom,
  }
}

/** Returns the size that a player shows: cropped, with square pixels, and rotated. */
export function getDisplaySize(stream: ProbedStream): FrameSize {
  const { width: croppedWidth, height } = getCroppedSize(stream)
  const width = Math.max(1, Math.round(croppedWidth * getPixelAspectRatio(stream)))
  const isSideways = Math.abs(getSideData(stream).rotation ?? 0) % 180 === 90
  return isSideways ? { width: height, height: width } : { width, height }
}

function getOrientation(stream: ProbedStream): string | null {
  // ffprobe prints three rows such as "00000000: 0 65536 0".
  const terms = getSideData(stream).displaymatrix?.replace(/\d+:/g, '').match(/-?\d+/g)
  if (!terms) return null
  const orientation = [0, 1, 3, 4].map((index) => Math.sign(Number(terms[index]))).join()
  return orientation === IDENTITY_ORIENTATION ? null : orientation
}

function getColorMatrix(stream: ProbedStream): VideoStream['colorMatrix'] {
  const { width, height } = stream
  // Players read untagged standard-definition video as BT.601, and anything larger as BT.709.
  const isStandardDefinition = Math.max(width, height) < 1280 && Math.min(width, height) <= 576
  return COLOR_MATRICES[stream.color_space ?? ''] ?? (isStandardDefinition ? 'bt601' : 'bt709')
}

/** The header of a fragmented MP4 counts only the frames that precede its fragments, if any. */
function getFrameCount(stream: ProbedStream): number | null {
  const { nb_frames: frameCount, duration = 0 } = stream
  const impliedFrameCount = Math.round(duration * parseRatio(stream.avg_frame_rate))
  return frameCount && frameCount >= impliedFrameCount ? frameCount : null
}

export function readVideoStream(report: ProbeReport, stream: ProbedStream): VideoStream {
  const packets = getPackets(report, stream)
  const [firstPacket] = packets
  const startSeconds = stream.start_time ?? firstPacket?.timeSeconds ?? 0
  const isInterlaced = INTERLACED_FIELD_ORDERS.includes(stream.field_order ?? '')
  const frameRate = getNominalFrameRate({
    frameTimesSeconds: packets.map((packet) => packet.timeSeconds),
    // Other containers only guess it: a browser's WebM recording reports 1000.
    averageFps: getDemuxer(report) === 'mov' ? parseRatio(stream.avg_frame_rate) : 0,
    baseFps: parseRatio(stream.r_frame_rate),
  })
  return {
    streamIndex: stream.index,
    startSeconds,
    durationMs: Math.round((getEndSeconds(report, stream) - startSeconds) * 1000),
    frameRate,
    frameCount: getFrameCount(stream),
    timeBase: stream.time_base,
    pixelFormat: stream.pix_fmt ?? 'unknown',
    hasSquarePixels: getPixelAspectRatio(stream) === 1,
    isInterlaced,
    isFullRange: stream.color_range === 'pc',
    colorMatrix: getColorMatrix(stream),
    hdrTransfer: HDR_TRANSFERS[stream.color_transfer ?? ''] ?? null,
    orientation: getOrientation(stream),
    formatSignature: [
      stream.extradata_hash,
      ...Object.values(getCroppedSize(stream)),
      getPixelAspectRatio(stream),
      stream.pix_fmt,
      isInterlaced && stream.field_order,
      stream.color_range,
      stream.color_space,
      stream.color_transfer,
      stream.color_primaries,
    ].join(),
    isTrimmed:
      !firstPacket?.isKeyframe ||
      // A frame before the first keyframe refers to a group of pictures that was cut off.
      packets.some((packet) => packet.isHidden || packet.timeSeconds < firstPacket.timeSeconds),
  }
}
