import pLimit from 'p-limit'
import { JobError, MISSING_INPUT_MESSAGE } from '../encoding/job-error'
import { formatFrameSize } from '../formatting'
import type { PickedFile, Services } from '../services'
import type { MediaInput } from './media-input'
import { readMediaProperties, type MediaProperties } from './media-properties'
import { readProbeReport } from './probe-report'

const MAX_SIDE_PIXELS = 8192
const MAX_DURATION_HOURS = 12

/** Each probe decodes a frame, so 20 at once would take more memory than an encode. */
const limitProbes = pLimit(4)

function assertWithinLimits(properties: MediaProperties): void {
  if (Math.max(properties.width, properties.height) > MAX_SIDE_PIXELS) {
    throw new JobError(
      'media',
      `This video is ${formatFrameSize(properties)}. The limit is ${MAX_SIDE_PIXELS} pixels a side.`,
    )
  }
  if (properties.durationMs > MAX_DURATION_HOURS * 3_600_000) {
    throw new JobError('media', `This video is too long. The limit is ${MAX_DURATION_HOURS} hours.`)
  }
}

/** Reads a picked video's properties. Rejects with a `JobError` when it cannot be an input. */
export async function probeVideo(
  services: Pick<Services, 'createEncoder' | 'createId' | 'fileStore'>,
  { uri, name }: PickedFile,
): Promise<MediaInput> {
  const fileInfo = await services.fileStore.getInfo(uri)
  if (!fileInfo) throw new JobError('media', MISSING_INPUT_MESSAGE)
  const report = await limitProbes(() => readProbeReport(services.createEncoder(), uri, 'edges'))
  const properties = readMediaProperties(report)
  assertWithinLimits(properties)
  return {
    id: services.createId(),
    uri,
    name,
    sizeBytes: fileInfo.sizeBytes,
    modifiedAtMs: fileInfo.modifiedAtMs,
    order: 0,
    thumbnailUri: null,
    ...properties,
  }
}
