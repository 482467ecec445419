import { createJobQueue, type JobRequest } from '@subweld/core/jobs'
import { resolveHostPath } from '../../dev/host/host-paths'
import { createHostServices } from '../../dev/host/host-services'
import { createFakeEngine } from '../encoder.fake'
import { SEGMENT_DURATION_SECONDS } from './media-job-requests'

/** Launches the queue over real FFmpeg, behind the fake engine's scripts and command record. */
export async function launchMediaQueue(dataDirectory: string) {
  const hostServices = createHostServices(dataDirectory)
  const engine = createFakeEngine(hostServices.createEncoder)
  const services = { ...hostServices, createEncoder: engine.createEncoder }
  const queue = createJobQueue(services, {
    getDraftInputs: () => [],
    getRetainedUris: () => [],
    segmentDurationSeconds: SEGMENT_DURATION_SECONDS,
  })
  await queue.initialize()

  async function waitForJob(jobId: string) {
    await queue.waitUntilIdle()
    return queue.store.getState().jobs.find(({ id }) => id === jobId)!
  }

  return {
    engine,
    queue,
    services,
    getPath: (uri: string | null) => resolveHostPath(dataDirectory, uri!),
    /** Counts the segment encodes that have started since launch. */
    countSegmentCommands: () =>
      engine.commands.filter((args) => /segment-\d+\.mp4$/.test(args.at(-1)!)).length,
    async runJob(request: JobRequest) {
      await queue.enqueueJob(request, { isPremium: false })
      return waitForJob(request.id)
    },
    async retryJob(jobId: string) {
      await queue.retryJob(jobId)
      return waitForJob(jobId)
    },
  }
}
