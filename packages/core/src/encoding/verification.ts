import { formatFrameSize } from '../formatting'
import { getSelectedAudioTrack, SAMPLES_PER_AAC_PACKET } from '../media/media-input'
import { readMediaProperties } from '../media/media-properties'
import { readProbeReport, type ProbeReport } from '../media/probe-report'
import type { Encoder } from '../services'
import { getPlannedFrameCount, getPlannedVideoEndSeconds, type EncodePlan } from './encode-plan'

const DURATION_TOLERANCE_MS = 200

interface SegmentHeader {
  frameCount: number
  parameterSetHash: string
}

/** Resolves to null when the file has no readable header, as when the disk filled. */
export async function readSegmentHeader(
  encoder: Encoder,
  uri: string,
): Promise<SegmentHeader | null> {
  const [stream] = (await readProbeReport(encoder, uri, 'header'))?.streams ?? []
  if (!stream?.nb_frames) return null
  return { frameCount: stream.nb_frames, parameterSetHash: stream.extradata_hash ?? '' }
}

function findValueFault(name: string, actual: unknown, expected: unknown): string | null {
  return actual === expected ? null : `${name} is ${actual}, expected ${expected}`
}

function findDurationFault(name: string, actualMs: number, expectedMs: number): string | null {
  const isClose = Math.abs(actualMs - expectedMs) <= DURATION_TOLERANCE_MS
  return isClose ? null : `${name} is ${actualMs} ms, expected ${Math.round(expectedMs)} ms`
}

/** Resolves to a description of what is wrong with the encoded sound, or null if nothing is. */
export async function findAudioFault(
  encoder: Encoder,
  uri: string,
  { clips }: EncodePlan,
): Promise<string | null> {
  const [stream] = (await readProbeReport(encoder, uri, 'header'))?.streams ?? []
  if (!stream?.nb_frames) return 'the file has no sound'
  // Timestamps can look right around surplus or missing packets, so the packets are counted.
  const actualMs = Math.round(
    (1000 * stream.nb_frames * SAMPLES_PER_AAC_PACKET) / stream.sample_rate,
  )
  return findDurationFault('audio duration', actualMs, (clips.at(-1)?.endSeconds ?? 0) * 1000)
}

function compareWithPlan(report: ProbeReport | null, plan: EncodePlan): (string | null)[] {
  const { clips, output } = plan
  const actual = readMediaProperties(report)
  const durationMs = (clips.at(-1)?.endSeconds ?? 0) * 1000
  const videoDurationMs = getPlannedVideoEndSeconds(plan) * 1000
  const audioTrack = getSelectedAudioTrack(actual)
  const { frameCount } = actual.video
  return [
    findValueFault('stream count', report?.streams.length, output.audioCodec ? 2 : 1),
    findValueFault('video codec', actual.videoCodec, output.videoCodec),
    findValueFault('audio codec', actual.audioCodec, output.audioCodec),
    findValueFault('frame size', formatFrameSize(actual), formatFrameSize(output)),
    findDurationFault('video duration', actual.video.durationMs, videoDurationMs),
    audioTrack && findDurationFault('audio duration', audioTrack.endMs, durationMs),
    frameCount === null
      ? null
      : findValueFault('frame count', frameCount, getPlannedFrameCount(plan) ?? frameCount),
  ]
}

/**
 * Resolves to a description of how the file differs from the plan, or null if it does not.
 * FFmpeg's exit code cannot tell: it is 0 after a skipped clip or a failed write.
 */
export async function findOutputFault(
  encoder: Encoder,
  uri: string,
  plan: EncodePlan,
): Promise<string | null> {
  const report = await readProbeReport(encoder, uri, 'edges')
  try {
    return compareWithPlan(report, plan).filter(Boolean).join('; ') || null
  } catch {
    // readMediaProperties rejected the file, in words that are meant for an input.
    return 'the file is not a complete video'
  }
}
