import { JobError } from '../encoding/job-error'
import { isDecodableAudio, readAudioTrack } from './audio-track'
import { getFps } from './frame-rate'
import { selectAudioTrack, type MediaInput } from './media-input'
import type { ProbedStream, ProbeReport } from './probe-report'
import { getDemuxer, isTruncated } from './stream-timing'
import { getDisplaySize, getSideData, readVideoStream } from './video-stream'

/** The part of a `MediaInput` that comes from the file's content. */
export type MediaProperties = Omit<
  MediaInput,
  'id' | 'uri' | 'name' | 'sizeBytes' | 'modifiedAtMs' | 'order' | 'thumbnailUri'
>

const UNREADABLE_MESSAGE = 'This file is not a video, or it is damaged. Pick another file.'
const NO_PICTURE_MESSAGE = 'This file has no picture. Pick a video.'
const UNSUPPORTED_MESSAGE =
  'This video is in a format that Subweld cannot read. Export it as H.264 or HEVC and pick it again.'
const UNSUPPORTED_SOUND_MESSAGE =
  'This video’s sound is in a format that Subweld cannot read. Export it with AAC sound and pick it again.'
const TRUNCATED_MESSAGE =
  'This video is incomplete: it stops before its end. Copy or download it again.'

/** This profile has no HDR10 or HLG base layer, and decodes in green and purple. */
const INCOMPATIBLE_DOLBY_VISION_PROFILE = 5

function isVideo(stream: ProbedStream): boolean {
  return stream.codec_type === 'video' && !stream.disposition.attached_pic
}

function isDecodableVideo(stream: ProbedStream): boolean {
  return (
    stream.pix_fmt !== undefined &&
    stream.width * stream.height > 0 &&
    getSideData(stream).dv_profile !== INCOMPATIBLE_DOLBY_VISION_PROFILE
  )
}

/** A recorder can declare an audio stream and write nothing to it, which leaves no channels. */
function hasSound(stream: ProbedStream): boolean {
  return stream.codec_type === 'audio' && stream.channels > 0
}

function isFont({ codec_type, tags }: ProbedStream): boolean {
  return (
    codec_type === 'attachment' &&
    (/font|opentype/i.test(tags.mimetype ?? '') || /\.(ttf|otf|ttc)$/i.test(tags.filename ?? ''))
  )
}

function readRecordedAt({ format: { tags } }: ProbeReport): string | null {
  // An export from Apple's Photos renews creation_time, and keeps the recording time in this tag.
  const appleDate = tags['com.apple.quicktime.creationdate']?.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  const date = new Date(appleDate ?? tags.creation_time ?? NaN)
  // A camera without a clock writes 1904 or 1970.
  const year = date.getUTCFullYear()
  return year > 1970 && year <= 9999 ? date.toISOString() : null
}

/** Interprets a report of scope `edges`. Throws a `JobError` unless it is of a complete video. */
export function readMediaProperties(report: ProbeReport | null): MediaProperties {
  if (!report) throw new JobError('media', UNREADABLE_MESSAGE)
  const videoStream = report.streams.find(isVideo)
  if (!videoStream) throw new JobError('media', NO_PICTURE_MESSAGE)
  const audioStreams = report.streams.filter(isDecodableAudio)
  if (isTruncated(report, [videoStream, ...audioStreams])) {
    throw new JobError('media', TRUNCATED_MESSAGE)
  }
  if (!isDecodableVideo(videoStream)) throw new JobError('media', UNSUPPORTED_MESSAGE)
  if (audioStreams.length === 0 && report.streams.some(hasSound)) {
    throw new JobError('media', UNSUPPORTED_SOUND_MESSAGE)
  }
  const video = readVideoStream(report, videoStream)
  if (video.durationMs <= 0) throw new JobError('media', UNREADABLE_MESSAGE)

  const properties = {
    ...getDisplaySize(videoStream),
    fps: getFps(video.frameRate),
    videoCodec: videoStream.codec_name,
    recordedAt: readRecordedAt(report),
    demuxer: getDemuxer(report),
    video,
    audioTracks: audioStreams.map((stream) => readAudioTrack(report, stream, video.startSeconds)),
    fontStreamIndexes: report.streams.filter(isFont).map((stream) => stream.index),
  }
  const defaultAudio = audioStreams.find((stream) => stream.disposition.default) ?? audioStreams[0]
  return selectAudioTrack(properties, defaultAudio?.index ?? null)
}
