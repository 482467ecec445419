import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { INPUTS_DIRECTORY_URI, THUMBNAILS_DIRECTORY_URI } from '@subweld/core/files'
import { createJobQueue, type JobQueueEvent, type JobRequest } from '@subweld/core/jobs'
import type { MediaInput } from '@subweld/core/media'
import type { BackgroundExpiration, KeyValueStorage } from '@subweld/core/services'
import { expect, onTestFinished, vi } from 'vitest'
import { resolveHostPath } from '../../dev/host/host-paths'
import { createHostServices } from '../../dev/host/host-services'
import { createJobRequest } from './job-factories'
import { createMediaInput } from './media-input-factory'
import { createScriptedPipeline } from './scripted-pipeline'
import { createSimulatedProcess } from './simulated-process'
import { createTemporaryDirectory } from './temporary-directory'

export function waitUntil<Result>(assertion: () => Result) {
  return vi.waitFor(assertion, { interval: 1, timeout: 20_000 })
}

function createMemoryStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  }
}

/** A phone's disk, storage, grants and clock, which outlast each `launch` of the queue. */
export function createTestPhone() {
  const rootDirectory = createTemporaryDirectory()
  const dataDirectory = path.join(rootDirectory, 'container')
  const hostServices = createHostServices(dataDirectory)
  const storedItems = new Map<string, string>()
  const grantedUris = new Set<string>()
  const draftInputs: MediaInput[] = []
  const retainedUris: string[] = []
  const clock = { timeMs: Date.parse('2027-01-10T12:00:00.000Z') }
  const storage = createMemoryStorage(storedItems)
  const fileStore = {
    ...hostServices.fileStore,
    listGrantedUris: async () => [...grantedUris],
    releaseGrant: async (uri: string) => void grantedUris.delete(uri),
  }
  const getPath = (uri: string) => resolveHostPath(dataDirectory, uri)

  function writeFile(uri: string, content = 'content') {
    fs.mkdirSync(path.dirname(getPath(uri)), { recursive: true })
    fs.writeFileSync(getPath(uri), content)
    fs.utimesSync(getPath(uri), new Date(clock.timeMs), new Date(clock.timeMs))
    return uri
  }

  /** Picks a 10 s, 1 MB video: a copy in the container, as on iOS, or a granted file, as on Android. */
  function pickInput(kind: 'copy' | 'granted' = 'copy', overrides: Partial<MediaInput> = {}) {
    const id = randomUUID()
    const externalUri = pathToFileURL(path.join(rootDirectory, 'camera', `${id}.mp4`)).href
    const uri = writeFile(kind === 'copy' ? `${INPUTS_DIRECTORY_URI}/${id}.mp4` : externalUri)
    if (kind === 'granted') grantedUris.add(uri)
    const thumbnailUri = writeFile(`${THUMBNAILS_DIRECTORY_URI}/${id}.jpg`)
    return createMediaInput({
      id,
      uri,
      thumbnailUri,
      durationMs: 10_000,
      sizeBytes: 1_000_000,
      ...overrides,
    })
  }

  function pickDirectory(name = 'Movies') {
    const uri = pathToFileURL(path.join(rootDirectory, name)).href
    fs.mkdirSync(getPath(uri))
    grantedUris.add(uri)
    return { uri, name }
  }

  function createRequest(overrides: Partial<JobRequest> = {}) {
    return createJobRequest({
      inputs: overrides.inputs ?? [pickInput(), pickInput()],
      ...overrides,
    })
  }

  /** Returns the paths of the files below a directory, relative to it and sorted. */
  function listFiles(directoryUri: string) {
    const directory = getPath(directoryUri)
    if (!fs.existsSync(directory)) return []
    const names = fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })
    return names.filter((name) => fs.statSync(path.join(directory, name)).isFile()).sort()
  }

  async function launch({ succeedsAtOnce = false } = {}) {
    clock.timeMs += 1000
    const appProcess = createSimulatedProcess()
    const pipeline = createScriptedPipeline({ succeedsAtOnce })
    const expirationListeners: ((expiration: BackgroundExpiration) => void)[] = []
    const backgroundExecution = {
      start: vi.fn(async () => ({ canContinueInBackground: true })),
      update: vi.fn(),
      stop: vi.fn(async () => {}),
      addExpirationListener(listener: (expiration: BackgroundExpiration) => void) {
        expirationListeners.push(listener)
        return () => {}
      },
    }
    const queue = createJobQueue(
      {
        ...hostServices,
        backgroundExecution,
        fileStore: appProcess.guard(fileStore),
        storage: appProcess.guard(storage),
        getCurrentDate: () => new Date(clock.timeMs),
      },
      {
        getDraftInputs: () => draftInputs,
        getRetainedUris: () => retainedUris,
        encodeVideo: pipeline.encodeVideo,
      },
    )
    const events: JobQueueEvent[] = []
    queue.addEventListener((event) => events.push(event))
    onTestFinished(appProcess.kill)
    await queue.initialize()

    const getJob = (jobId: string) => queue.store.getState().jobs.find(({ id }) => id === jobId)!
    const enqueue = (overrides: Partial<JobRequest> = {}) =>
      queue.enqueueJob(createRequest(overrides), { isPremium: false })
    const waitForRun = (jobId: string) =>
      waitUntil(() => {
        const run = pipeline.runs.find((run) => run.isActive && run.jobId === jobId)
        expect(run).toBeDefined()
        return run!
      })

    return {
      ...appProcess,
      queue,
      runs: pipeline.runs,
      events,
      backgroundExecution,
      getJob,
      enqueue,
      waitForRun,
      expireBackgroundTask: (expiration: BackgroundExpiration) =>
        expirationListeners.forEach((listener) => listener(expiration)),

      /** Queues a job and waits until its encode has begun. */
      async startJob(overrides: Partial<JobRequest> = {}) {
        const job = await enqueue(overrides)
        return { job, run: await waitForRun(job.id) }
      },

      /** Runs a job to its end: success, or failure with `error`. */
      async runJob(overrides: Partial<JobRequest> = {}, error?: Error) {
        const { id } = await enqueue(overrides)
        const run = await waitForRun(id)
        if (error) run.fail(error)
        else run.succeed()
        await queue.waitUntilIdle()
        return getJob(id)
      },
    }
  }

  return {
    clock,
    draftInputs,
    fileStore,
    grantedUris,
    retainedUris,
    storage,
    storedItems,
    createRequest,
    getPath,
    hasFile: (uri: string | null) => uri !== null && fs.existsSync(getPath(uri)),
    launch,
    listFiles,
    pickDirectory,
    pickInput,
    readFile: (uri: string) => fs.readFileSync(getPath(uri), 'utf8'),
    writeFile,
  }
}
