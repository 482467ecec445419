import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { UserFacingError } from '@subweld/core/errors'
import { isJobActive, type JobRequest } from '@subweld/core/jobs'
import { probeVideo } from '@subweld/core/media'
import type { HostServices } from '../host/host-services'
import { describeFile } from './describe-file'
import { printRefusal } from './job-report'
import { loadSubtitleRequest, prepareOutputTarget } from './job-requests'
import type { OutputOptions, QueueOptions, SubtitleOptions } from './options'
import { runQueueSession } from './queue-session'

type NewJobOptions = OutputOptions & QueueOptions & { reencode?: boolean }

async function runNewJob(
  type: JobRequest['type'],
  options: NewJobOptions,
  loadInputs: (services: HostServices) => Promise<Pick<JobRequest, 'inputs' | 'subtitle'>>,
) {
  const request = {
    ...prepareOutputTarget(options),
    id: randomUUID(),
    type,
    frameSize: null,
    forcesReencode: options.reencode ?? false,
  }
  try {
    await runQueueSession(options, async (services, queue) => {
      await queue.enqueueJob({ ...request, ...(await loadInputs(services)) }, { isPremium: true })
      return request.id
    })
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error
    printRefusal(request, error)
  }
}

export function runBurnCommand(
  videoPath: string,
  subtitlePath: string,
  options: NewJobOptions & SubtitleOptions,
) {
  return runNewJob('burn', options, async (services) => {
    const video = await probeVideo(services, describeFile(videoPath))
    const subtitle = await loadSubtitleRequest(services, subtitlePath, video, options)
    return { inputs: [video], subtitle }
  })
}

export function runMergeCommand(clipPaths: string[], options: NewJobOptions) {
  return runNewJob('merge', options, async (services) => {
    const probes = clipPaths.map((clipPath) => probeVideo(services, describeFile(clipPath)))
    return { inputs: await Promise.all(probes), subtitle: null }
  })
}

export async function runRetryCommand(options: QueueOptions & { dataDirectory: string }) {
  const { dataDirectory } = options
  if (!fs.existsSync(dataDirectory)) throw new Error(`"${dataDirectory}" does not exist.`)
  await runQueueSession(options, async (_services, queue) => {
    // A job that was killed before it started is still queued, and has just started by itself.
    const activeJob = queue.store.getState().jobs.find(isJobActive)
    if (activeJob) return activeJob.id
    await queue.waitUntilIdle()
    const failedJob = queue.store.getState().jobs.find(({ status }) => status === 'failed')
    if (!failedJob) throw new Error(`"${dataDirectory}" has no failed or interrupted job.`)
    await queue.retryJob(failedJob.id)
    return failedJob.id
  })
}
