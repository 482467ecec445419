import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createJobQueue, type JobQueue } from '@subweld/core/jobs'
import type { BackgroundExecution } from '@subweld/core/services'
import { resolveHostPath } from '../host/host-paths'
import { createHostServices, type HostServices } from '../host/host-services'
import { printJob, printProgress } from './job-report'
import { lockDataDirectory } from './lock-data-directory'
import type { QueueOptions } from './options'

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

/**
 * Treats a termination signal as the OS ending the background task, so that `retry` can resume.
 * Before a job starts, the signal ends the process through its `exit` listeners.
 */
function createSignalBackgroundExecution(): BackgroundExecution {
  let stopJob = () => {}
  let hasStarted = false
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => (hasStarted ? stopJob() : process.exit(1)))
  }
  return {
    async start() {
      hasStarted = true
      return { canContinueInBackground: true }
    },
    update: () => {},
    // `hasStarted` stays set: npm forwards a Ctrl-C that this process has already received.
    stop: async () => {},
    addExpirationListener(listener) {
      stopJob = () => listener('stopped')
      return () => (stopJob = () => {})
    },
  }
}

/**
 * Opens the queue in the data directory, runs the job whose id `selectJob` returns, and prints it.
 * A temporary data directory is removed afterwards, unless the output ended up in it.
 */
export async function runQueueSession(
  options: QueueOptions,
  selectJob: (services: HostServices, queue: JobQueue) => Promise<string>,
): Promise<void> {
  const backgroundExecution = createSignalBackgroundExecution()
  const dataDirectory = path.resolve(
    options.dataDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'subweld-cli-')),
  )
  let keepsDataDirectory = options.dataDirectory !== undefined
  process.on('exit', () => {
    if (!keepsDataDirectory) fs.rmSync(dataDirectory, { recursive: true, force: true })
  })
  lockDataDirectory(dataDirectory)

  const services = { ...createHostServices(dataDirectory), backgroundExecution }
  const queue = createJobQueue(services, {
    getDraftInputs: () => [],
    getRetainedUris: () => [],
    segmentDurationSeconds: options.segmentDuration,
  })
  queue.store.subscribe(({ runProgress }, previousState) => {
    if (runProgress !== previousState.runProgress) printProgress(runProgress)
  })

  await queue.initialize()
  const jobId = await selectJob(services, queue)
  await queue.waitUntilIdle()
  const job = queue.store.getState().jobs.find(({ id }) => id === jobId)
  if (!job) throw new Error(`Job ${jobId} is not in "${dataDirectory}".`)
  keepsDataDirectory ||= job.isOutputRedirected
  if (job.outputUri) console.error(`saved ${resolveHostPath(dataDirectory, job.outputUri)}`)
  printJob(job, await queue.readLog(jobId))
}
