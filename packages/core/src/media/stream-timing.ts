import type { MediaInput } from './media-input'
import type { ProbedStream, ProbeReport } from './probe-report'

const MAX_MISSING_SECONDS = 0.2

interface Packet {
  timeSeconds: number
  endSeconds: number
  isKeyframe: boolean
  isHidden: boolean
}

export function getDemuxer(report: ProbeReport): MediaInput['demuxer'] {
  // The format whitelist admits no other demuxer.
  return report.format.format_name.split(',')[0] as MediaInput['demuxer']
}

/** Returns the probed packets of `stream` that have a timestamp, in decoding order. */
export function getPackets(report: ProbeReport, stream: ProbedStream): Packet[] {
  return report.packets.flatMap((packet) => {
    // AVI stores decoding times only.
    const timeSeconds = packet.pts_time ?? packet.dts_time
    if (packet.stream_index !== stream.index || timeSeconds === undefined) return []
    return {
      timeSeconds,
      endSeconds: timeSeconds + (packet.duration_time ?? 0),
      isKeyframe: packet.flags.includes('K'),
      isHidden: packet.flags.includes('D'),
    }
  })
}

function getLastPacketEndSeconds(report: ProbeReport, stream: ProbedStream): number {
  return getPackets(report, stream).reduce((end, packet) => Math.max(end, packet.endSeconds), 0)
}

function getHeaderEndSeconds(stream: ProbedStream): number {
  return stream.duration ? (stream.start_time ?? 0) + stream.duration : 0
}

/** Returns the timestamp at which `stream` stops being shown or heard. */
export function getEndSeconds(report: ProbeReport, stream: ProbedStream): number {
  const headerEndSeconds = getHeaderEndSeconds(stream)
  const packetEndSeconds = getLastPacketEndSeconds(report, stream)
  switch (getDemuxer(report)) {
    case 'mov':
      // The header applies the edit list, which can hide the last packets. But in a file that was
      // cut among B-frames, it ends where the last frame starts.
      return getPackets(report, stream)
        .filter((packet) => !packet.isHidden && packet.timeSeconds >= headerEndSeconds - 0.001)
        .reduce((end, packet) => Math.max(end, packet.endSeconds), headerEndSeconds)
    // Both are estimates, and each can miss the last few packets.
    case 'mpegts':
    case 'mpeg':
      return Math.max(headerEndSeconds, packetEndSeconds)
    case 'matroska':
    case 'avi':
      return packetEndSeconds
  }
}

/** Parses Matroska's "00:00:02.021000000". */
function parseDurationTag(text: string): number {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0)
}

function getDeclaredEndSeconds(report: ProbeReport, streams: readonly ProbedStream[]): number {
  switch (getDemuxer(report)) {
    case 'mov':
    case 'avi':
      return Math.max(...streams.map(getHeaderEndSeconds))
    case 'matroska': {
      // The container's duration also covers subtitles, which can outlast the picture.
      const taggedEnds = streams.map(
        ({ tags }) => parseDurationTag(tags.DURATION ?? '') || Infinity,
      )
      return Math.min(report.format.duration ?? 0, Math.max(...taggedEnds))
    }
    // These declare no length, and are valid wherever they are cut.
    case 'mpegts':
    case 'mpeg':
      return 0
  }
}

/** Whether the packets of `streams` stop before the end that the container declares for them. */
export function isTruncated(report: ProbeReport, streams: readonly ProbedStream[]): boolean {
  const packetEnds = streams.map((stream) => getLastPacketEndSeconds(report, stream))
  return getDeclaredEndSeconds(report, streams) - Math.max(...packetEnds) > MAX_MISSING_SECONDS
}
