import { INTERRUPTED_MESSAGE, JobError } from '../encoding'
import { storeFinishedJob } from './finish-job'
import type { Job } from './job'
import type { JobContext } from './job-context'
import type { JobIndexEntry } from './job-repository'
import { markFailed, markSucceeded } from './job-transitions'
import { deletePartialCopies, findPublishedOutput } from './publish-output'

/** More than one screen of rows. Parsing a page does not stall the UI. */
const PAGE_SIZE = 20

/** Ends a job that was running when the process died. */
async function endAbandonedRun({ services }: JobContext, job: Job): Promise<Job> {
  const date = services.getCurrentDate()
  const output = await findPublishedOutput(services.fileStore, job).catch(() => null)
  if (output) return markSucceeded(job, output, date)
  await deletePartialCopies(services.fileStore, job)
  return markFailed(job, new JobError('engine', INTERRUPTED_MESSAGE), date)
}

async function recoverJob(context: JobContext, storedJob: Job, isUnfinished: boolean) {
  if (storedJob.status === 'queued') return storedJob
  const job = storedJob.status === 'running' ? await endAbandonedRun(context, storedJob) : storedJob
  if (isUnfinished || job !== storedJob) await storeFinishedJob(context, job)
  return job
}

async function loadPage(context: JobContext, entries: readonly JobIndexEntry[]): Promise<Job[]> {
  const unfinishedIds = entries.filter((entry) => entry.isUnfinished).map(({ jobId }) => jobId)
  const jobs = await context.repository.readJobs(entries)
  return Promise.all(jobs.map((job) => recoverJob(context, job, unfinishedIds.includes(job.id))))
}

function listUnreadableIds(entries: readonly JobIndexEntry[], jobs: readonly Job[]): string[] {
  const loadedIds = new Set(jobs.map(({ id }) => id))
  return entries.map(({ jobId }) => jobId).filter((jobId) => !loadedIds.has(jobId))
}

/**
 * Loads the newest page and the unfinished jobs, which takes the same time however long the history
 * is. Resolves to a function that loads the rest and then sweeps unused files.
 */
export async function loadRecentJobs(context: JobContext): Promise<() => Promise<void>> {
  const { repository, jobStore, fileCleaner } = context
  const [entries, finishSweep] = await Promise.all([
    repository.readIndex(),
    fileCleaner.beginSweep(),
  ])
  const isRecent = (entry: JobIndexEntry, index: number) => index < PAGE_SIZE || entry.isUnfinished
  const recentJobs = await loadPage(context, entries.filter(isRecent))
  jobStore.putJobs(recentJobs, { loadStatus: 'partial' })

  return async function loadOlderJobs() {
    const olderEntries = entries.filter((entry, index) => !isRecent(entry, index))
    const olderJobs: Job[] = []
    for (let index = 0; index < olderEntries.length; index += PAGE_SIZE) {
      const pageEntries = olderEntries.slice(index, index + PAGE_SIZE)
      olderJobs.push(...(await loadPage(context, pageEntries)))
    }
    const unreadableIds = listUnreadableIds(entries, [...recentJobs, ...olderJobs])
    jobStore.putJobs(olderJobs, {
      loadStatus: 'complete',
      unreadableRecordCount: unreadableIds.length,
    })
    await finishSweep(unreadableIds)
  }
}
