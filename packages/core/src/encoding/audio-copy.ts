import {
  getSelectedAudioTrack,
  SAMPLES_PER_AAC_PACKET,
  type AudioTrack,
  type MediaInput,
} from '../media/media-input'

/** How far a copied packet may play from its own timestamp: 11 ms at 48 kHz. */
const MAX_OFFSET_SAMPLES = SAMPLES_PER_AAC_PACKET / 2
/** Below this rate, half a packet is long enough to be seen as a sync error. */
const MIN_SAMPLE_RATE = 32_000
/** Encoder priming and padding take at most this much. Anything more is sound that was trimmed. */
const MAX_SURPLUS_SAMPLES = 3 * SAMPLES_PER_AAC_PACKET
const MAX_MISSING_END_SECONDS = 0.1
/** An encoder asked for 128 kbps averages slightly more. */
const BIT_RATE_TOLERANCE = 1.1

/** Whether encoding `track` at `audioKbps` would give nothing but a second generation of loss. */
export function meetsAudioSettings(track: AudioTrack, audioKbps: number): boolean {
  const maxBitRate = audioKbps * 1000 * BIT_RATE_TOLERANCE
  return track.channelCount <= 2 && track.bitRate !== null && track.bitRate <= maxBitRate
}

/**
 * Whether the clips' AAC packets stay in sync when played end to end. It simulates the filter of
 * `buildAacJoinFilter`, which can drop surplus packets but cannot fill a gap.
 */
export function canCopyAudio(inputs: readonly MediaInput[]): boolean {
  const firstTrack = inputs[0] && getSelectedAudioTrack(inputs[0])
  if (!firstTrack?.aacPackets || firstTrack.sampleRate < MIN_SAMPLE_RATE) return false
  const { formatSignature, sampleRate, streamIndex } = firstTrack
  let clipStart = 0
  let writtenEnd = Math.min(0, firstTrack.aacPackets.firstSampleIndex)

  for (const input of inputs) {
    const track = getSelectedAudioTrack(input)
    const isSameStream =
      track?.formatSignature === formatSignature && track.streamIndex === streamIndex
    if (!isSameStream || !track.aacPackets || input.video.startSeconds !== 0) return false

    const { firstSampleIndex, packetCount } = track.aacPackets
    const clipSampleCount = (input.durationMs * sampleRate) / 1000
    const endSampleIndex = firstSampleIndex + packetCount * SAMPLES_PER_AAC_PACKET
    const surplus = Math.max(-firstSampleIndex, endSampleIndex - clipSampleCount)
    const overlap = writtenEnd - (clipStart + firstSampleIndex)
    if (surplus > MAX_SURPLUS_SAMPLES || overlap < -MAX_OFFSET_SAMPLES) return false

    const droppedCount = Math.ceil((overlap - MAX_OFFSET_SAMPLES) / SAMPLES_PER_AAC_PACKET)
    writtenEnd += (packetCount - Math.max(0, droppedCount)) * SAMPLES_PER_AAC_PACKET
    clipStart += clipSampleCount
  }
  return clipStart - writtenEnd <= MAX_MISSING_END_SECONDS * sampleRate
}

/**
 * Builds the bitstream filter for AAC copied from several clips. Each clip brings priming and
 * padding, so a player that decodes the packets back to back falls 27 ms further behind at every
 * join. The filter drops each packet whose time has been filled, and renumbers the rest.
 */
export function buildAacJoinFilter(firstSampleIndex: number): string {
  // ld(0) counts the samples that were kept.
  const isSurplus = `lt(pts,ld(0)+(${firstSampleIndex - MAX_OFFSET_SAMPLES}))`
  const keepPacket = `0*st(0,ld(0)+${SAMPLES_PER_AAC_PACKET})`
  const dropExpression = `if(${isSurplus},1,${keepPacket})`.replaceAll(',', '\\,')
  const timestamp = `N*${SAMPLES_PER_AAC_PACKET}+(${firstSampleIndex})`
  return `noise=drop='${dropExpression}',setts=ts=${timestamp}:duration=${SAMPLES_PER_AAC_PACKET}`
}
