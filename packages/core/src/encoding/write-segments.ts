import type { EncoderProgress } from '../services'
import { assertInputDecoded } from './damage-detection'
import type { Segment } from './encode-plan'
import type { EncodeRun } from './encode-run'
import { EngineError, runCommand } from './engine-command'
import { assertContinuousTimestamps } from './input-checks'
import { buildSegmentArguments } from './segment-arguments'
import { prepareToneMapping } from './tone-mapping'
import { readSegmentHeader } from './verification'

interface SegmentSettings {
  encoderName: string
  assFilter: string | null
  inspectLog?: (logLines: string[]) => Promise<void>
}

/** Segments that one MP4 sample description cannot decode. */
export class ParameterSetError extends EngineError {}

interface CompleteSegment {
  parameterSetHash: string
  sizeBytes: number
}

/** Resolves to null unless the file at `uri` has all the frames of `segment`. */
async function verifySegment(
  { encoder, services }: EncodeRun,
  segment: Segment,
  uri: string,
): Promise<CompleteSegment | null> {
  const header = await readSegmentHeader(encoder, uri)
  if (!header || header.frameCount !== (segment.frameCount ?? header.frameCount)) return null
  const sizeBytes = (await services.fileStore.getInfo(uri))?.sizeBytes ?? 0
  return { parameterSetHash: header.parameterSetHash, sizeBytes }
}

function writeSegment(
  run: EncodeRun,
  segment: Segment,
  { encoderName, assFilter, inspectLog }: SegmentSettings,
  onProgress: (progress: EncoderProgress) => void,
): Promise<CompleteSegment> {
  const { directory, encoder, plan, services } = run
  const { fileName, input } = segment
  return directory.createFile(fileName, async (partialUri) => {
    await assertContinuousTimestamps(run, input)
    const args = buildSegmentArguments(plan, segment, {
      encoderName,
      assFilter,
      toneMapping: await prepareToneMapping(services, encoder, input.video),
      inputPath: await encoder.resolvePath(input.uri),
    })
    const { status, logLines } = await runCommand(run, args, partialUri, onProgress)
    await inspectLog?.(logLines)
    assertInputDecoded(input, logLines)
    const result = status === 'succeeded' ? await verifySegment(run, segment, partialUri) : null
    if (result) return result
    throw new EngineError(`${fileName} lacks its ${segment.frameCount} frames.`, logLines)
  })
}

function getDurationMs({ startSeconds, endSeconds }: Segment): number {
  return (endSeconds - startSeconds) * 1000
}

/** Writes, one at a time, the segments that no earlier run completed. */
export async function writeSegments(run: EncodeRun, settings: SegmentSettings): Promise<void> {
  const { directory, plan, progress } = run
  const parameterSetHashes = new Set<string>()
  let completeMs = 0
  let completeBytes = 0

  function addCompleteSegment(segment: Segment, result: CompleteSegment): void {
    completeMs += getDurationMs(segment)
    completeBytes += result.sizeBytes
    if (parameterSetHashes.add(result.parameterSetHash).size > 1) {
      throw new ParameterSetError(`${segment.fileName} has other parameter sets than the rest.`)
    }
  }

  const pendingSegments: Segment[] = []
  for (const segment of plan.segments) {
    // A power loss can leave a renamed file without its data, so a kept file is checked again.
    const result =
      directory.hasFile(segment.fileName) &&
      (await verifySegment(run, segment, directory.getUri(segment.fileName)))
    if (result) addCompleteSegment(segment, result)
    else pendingSegments.push(segment)
  }
  progress.report('segments', 'resumed', completeMs, completeBytes)

  for (const segment of pendingSegments) {
    const result = await writeSegment(run, segment, settings, (current) => {
      // With -copyts, FFmpeg counts time from its first report, so the frame count can be ahead.
      const frameMs = (current.frameCount * 1000) / plan.output.fps
      const segmentMs = Math.min(getDurationMs(segment), Math.max(current.processedMs, frameMs))
      progress.report(
        'segments',
        'pending',
        completeMs + segmentMs,
        completeBytes + current.sizeBytes,
      )
    })
    addCompleteSegment(segment, result)
    progress.report('segments', 'retained', completeMs, completeBytes)
  }
}
