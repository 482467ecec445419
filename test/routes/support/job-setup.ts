import { isJobActive } from '@subweld/core/jobs'
import { importVideo } from '@subweld/core/media'
import { DEFAULT_SUBTITLE_STYLE } from '@subweld/core/subtitle-rendering'
import { loadSubtitle } from '@subweld/core/subtitles'
import { act, waitFor } from 'expo-router/testing-library'
import path from 'node:path'
import { AppState } from 'react-native'
import { createFakeEngine, createProgressStep } from '../../encoder.fake'
import { createJob, createJobRequest, storeJobs } from '../../support/job-factories'
import { runFfmpeg } from '../../support/media-analysis'
import { createPickedFile, getFixturePath } from '../../support/media-fixtures'
import { renderApp } from './render-app'
import { createTemporaryDirectory, createTestServices, getPickedFixture } from './test-services'

/** Test services with a scriptable engine, and a clock that moves only through `advanceClock`. */
export function createScriptedServices() {
  const services = createTestServices()
  const engine = createFakeEngine(services.createEncoder)
  let timeMs = Date.now()
  return {
    ...services,
    engine,
    createEncoder: engine.createEncoder,
    getCurrentDate: () => new Date(timeMs),
    advanceClock: (durationMs) => (timeMs += durationMs),
  }
}

/** Stores jobs as an earlier launch would have, with a file for each output. */
export async function seedJobs(services, overridesList) {
  const jobs = overridesList.map(({ name = 'holiday', status = 'succeeded', ...overrides }) => {
    const hasOutput = status === 'succeeded'
    return createJob({
      name,
      status,
      outputUri: hasOutput ? `app://documents/${name}.mp4` : null,
      outputFileName: hasOutput ? `${name}.mp4` : null,
      progress: hasOutput ? 1 : 0,
      ...overrides,
    })
  })
  await storeJobs(services.storage, jobs)
  for (const { outputUri, outputBytes } of jobs) {
    if (outputUri?.startsWith('app://')) {
      await services.fileStore.write(outputUri, new Uint8Array(outputBytes))
    }
  }
  return jobs
}

export async function renderAppWithJobs(overridesList, { initialUrl = '/' } = {}) {
  const services = createScriptedServices()
  const jobs = await seedJobs(services, overridesList)
  return { ...(await renderApp({ services, initialUrl })), services, jobs }
}

/** Launches the app on Job detail of one stored job. */
export async function renderJobDetail(overrides = {}) {
  const app = await renderAppWithJobs([{ id: 'job', ...overrides }], { initialUrl: '/jobs/job' })
  return { ...app, job: app.jobs[0] }
}

/** Writes `holiday.mp4`: the baseline fixture, repeated to `durationSeconds`. */
export async function createLoopedVideo(durationSeconds) {
  const videoPath = path.join(createTemporaryDirectory(), 'holiday.mp4')
  await runFfmpeg([
    ...['-stream_loop', '-1', '-i', getFixturePath('baseline.mp4')],
    ...['-t', String(durationSeconds), '-preset', 'ultrafast', videoPath],
  ])
  return createPickedFile(videoPath)
}

/** Queues a burn of a 2 s clip, named `name`. */
export async function enqueueBurn(
  { services, stores },
  { name = 'holiday', video = getPickedFixture('baseline.mp4'), offsetMs = 0 } = {},
) {
  const document = await loadSubtitle(services, getPickedFixture('cue_300ms_to_800ms.srt'), {})
  const request = createJobRequest({
    type: 'burn',
    name,
    inputs: [await importVideo(services, video)],
    subtitle: { document, style: DEFAULT_SUBTITLE_STYLE, offsetMs, importedFonts: [] },
  })
  services.advanceClock(1)
  return stores.jobQueue.enqueueJob(request, { isPremium: false })
}

/**
 * Scripts the next video command to wait. Each `reportNextProgress` sends one of `progressSteps`,
 * which are `[processedMs, sizeBytes]`, and `finish` lets the command end as `ending`.
 */
export function holdEncoder(services, { progressSteps = [], ending = 'delegate' } = {}) {
  const resolvers = []
  const createPause = () => ({ waitFor: new Promise((resolve) => resolvers.push(resolve)) })
  const steps = progressSteps.flatMap((step) => [createPause(), createProgressStep(...step)])
  services.engine.addScript({ steps: [...steps, createPause()], ending })
  return {
    reportNextProgress({ afterMs }) {
      services.advanceClock(afterMs)
      resolvers.shift()()
    },
    finish: () => resolvers.splice(0).forEach((resolve) => resolve()),
  }
}

export function listJobs({ stores }) {
  return stores.jobQueue.store.getState().jobs
}

export async function waitUntilEncoding({ stores }) {
  await waitFor(() => expect(stores.jobQueue.store.getState().runProgress?.stage).toBe('encoding'))
}

export async function waitUntilJobsEnd(app) {
  await waitFor(() => expect(listJobs(app).some(isJobActive)).toBe(false))
}

afterEach(() => {
  AppState.currentState = 'active'
  jest.mocked(AppState.addEventListener).mockClear()
})

export function setAppState(status) {
  AppState.currentState = status
  const listenerCalls = jest.mocked(AppState.addEventListener).mock.calls
  act(() => listenerCalls.forEach(([type, listener]) => type === 'change' && listener(status)))
}
