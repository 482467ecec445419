import { SAMPLES_PER_AAC_PACKET, type AudioTrack } from './media-input'
import type { ProbedStream, ProbeReport } from './probe-report'
import { getDemuxer, getEndSeconds, getPackets } from './stream-timing'

/** Without a decoder, such as for Apple's spatial audio, ffprobe reports no sample format. */
export function isDecodableAudio(stream: ProbedStream): boolean {
  return stream.codec_type === 'audio' && stream.sample_fmt !== undefined && stream.channels > 0
}

function readAacPackets(
  report: ProbeReport,
  stream: ProbedStream,
  clipStartSeconds: number,
): AudioTrack['aacPackets'] {
  const { sample_rate: sampleRate, nb_frames: packetCount } = stream
  const packets = getPackets(report, stream)
  const [firstPacket, lastPacket] = [packets[0], packets.at(-1)]
  const isAacLc = stream.codec_name === 'aac' && stream.profile === 'LC'
  const isTimedInSamples = getDemuxer(report) === 'mov' && stream.time_base === `1/${sampleRate}`
  if (!isAacLc || !isTimedInSamples || !packetCount || !firstPacket || !lastPacket) return null

  // A gap anywhere in the track makes it span more time than its packets fill.
  const spannedSampleCount = (lastPacket.timeSeconds - firstPacket.timeSeconds) * sampleRate
  if (Math.round(spannedSampleCount / SAMPLES_PER_AAC_PACKET) !== packetCount - 1) return null
  const firstSampleIndex = Math.round((firstPacket.timeSeconds - clipStartSeconds) * sampleRate)
  return { firstSampleIndex, packetCount }
}

export function readAudioTrack(
  report: ProbeReport,
  stream: ProbedStream,
  clipStartSeconds: number,
): AudioTrack {
  const { language, title, name } = stream.tags
  return {
    streamIndex: stream.index,
    codec: stream.codec_name,
    channelCount: stream.channels,
    sampleRate: stream.sample_rate,
    bitRate: stream.bit_rate ?? null,
    language: language && language !== 'und' ? language : null,
    // Matroska calls it the title, and MP4 the name.
    title: title ?? name ?? null,
    endMs: Math.max(0, Math.round((getEndSeconds(report, stream) - clipStartSeconds) * 1000)),
    formatSignature: [
      stream.codec_name,
      stream.extradata_hash,
      stream.sample_rate,
      stream.channels,
    ].join(),
    aacPackets: readAacPackets(report, stream, clipStartSeconds),
  }
}
