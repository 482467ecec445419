import { importVideo } from '@subweld/core/media'
import { router } from 'expo-router'
import { act, screen, waitFor } from 'expo-router/testing-library'
import fs from 'node:fs'
import { Platform } from 'react-native'
import { createProgressStep } from '../encoder.fake'
import { createJobRequest } from '../support/job-factories'
import { findColor, readFrame } from '../support/media-analysis'
import {
  createLoopedVideo,
  createScriptedServices,
  enqueueBurn,
  holdEncoder,
  listJobs,
  renderAppWithJobs,
  waitUntilEncoding,
} from './support/job-setup'
import { renderApp } from './support/render-app'
import { getPickedFixture, writePickedFile } from './support/test-services'
import { pressButton, startBurnDraft } from './support/user-actions'

const WHITE = [255, 255, 255]

const openJobDetail = (job) => act(() => router.push(`/jobs/${job.id}`))

/** Opens Job detail of a 2 s burn that waits inside its video command. */
async function renderRunningJob(progressSteps = []) {
  const app = await renderAppWithJobs([])
  const encoder = holdEncoder(app.services, { progressSteps })
  const job = await enqueueBurn(app)
  await waitUntilEncoding(app)
  openJobDetail(job)
  await screen.findByRole('button', { name: 'Cancel' })
  return { ...app, encoder, job }
}

function listVideoFiles({ services }) {
  const fileNames = fs.readdirSync(services.dataDirectory, { recursive: true })
  return fileNames.filter((fileName) => /\/work\/|\.(mp4|m4a)|partial/.test(fileName))
}

test('Acceptance check 2: Successful burn', async () => {
  const app = await renderApp()
  const percents = []
  app.stores.jobQueue.store.subscribe(({ runProgress }) => {
    if (runProgress) percents.push(Math.floor(runProgress.progress * 100))
  })
  await startBurnDraft(app.services, {
    video: await createLoopedVideo(30),
    subtitle: writePickedFile('english.srt', '1\n00:00:04,000 --> 00:00:05,000\nHELLO WORLD\n'),
  })

  await pressButton('Start')
  await screen.findByText('Subtitles burned in')
  await pressButton('Play')

  expect(percents).toEqual([...percents].sort((first, second) => first - second))
  expect([percents[0], percents.at(-1)]).toEqual([0, 100])
  const [job] = listJobs(app)
  expect(job.status).toBe('succeeded')
  const { player } = (await screen.findByTestId('video-view')).props
  expect(player.source).toBe(app.services.fileStore.getViewUri(job.outputUri))
  expect(player.play).toHaveBeenCalled()
  const outputPath = await app.services.createEncoder().resolvePath(job.outputUri)
  expect(findColor(await readFrame(outputPath, 4.5), WHITE, 60).count).toBeGreaterThan(20)
  expect(findColor(await readFrame(outputPath, 6.5), WHITE, 60).count).toBe(0)
})

test('Acceptance check 12: Cancel', async () => {
  const services = createScriptedServices()
  const app = await renderApp({ services })
  const clips = ['baseline.mp4', 'landscape_640x360.mp4'].map(getPickedFixture)
  const inputs = await Promise.all(clips.map((clip) => importVideo(services, clip)))
  // The first clip is really encoded, so there is a partial result to remove.
  services.engine.addScript({})
  holdEncoder(services)
  openJobDetail(await app.stores.jobQueue.enqueueJob(createJobRequest({ inputs }), {}))
  await waitFor(() => expect(listVideoFiles(app)).not.toEqual([]))

  await pressButton('Cancel')

  await screen.findByText('You cancelled this job')
  expect(listJobs(app)[0].status).toBe('cancelled')
  expect(listVideoFiles(app)).toEqual([])
})

test('a running job shows its percent, elapsed time, time left, speed and projected size', async () => {
  const { encoder } = await renderRunningJob([[1000, 500_000]])

  encoder.reportNextProgress({ afterMs: 5000 })

  expect(await screen.findByText('50%')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
    now: 50,
  })
  for (const label of ['Elapsed: 0:05', 'Time left: 0:05', 'Speed: 0.2×', 'Size, about: 1 MB']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  }
})

test('time left is not shown at 2% or less', async () => {
  const { encoder } = await renderRunningJob([[40]])

  encoder.reportNextProgress({ afterMs: 5000 })

  await screen.findByLabelText('Elapsed: 0:05')
  expect(screen.getByLabelText('Time left: not known yet')).toBeOnTheScreen()
})

test('the advice to keep the app open shows only where the OS would pause the job', async () => {
  await renderRunningJob()

  expect(screen.queryAllByText('Keep Subweld open')).toHaveLength(Platform.OS === 'ios' ? 1 : 0)
})

test('a job that is being published says that it is saving', async () => {
  const app = await renderRunningJob()
  const { fileStore } = app.services
  const moveFile = fileStore.move
  let resumeMove
  const pause = new Promise((resolve) => (resumeMove = resolve))
  jest.spyOn(fileStore, 'move').mockImplementation(async (sourceUri, destinationUri) => {
    if (destinationUri.startsWith('app://documents')) await pause
    return moveFile(sourceUri, destinationUri)
  })

  app.encoder.finish()

  await expect(screen.findByText('Saving the video…').finally(resumeMove)).resolves.toBeTruthy()
})

test('a queued job shows its position, and Cancel removes it from the queue', async () => {
  const app = await renderRunningJob()
  openJobDetail(await enqueueBurn(app, { name: 'second' }))
  await screen.findByText(/Jobs run one at a time/)

  await pressButton('Cancel')

  await screen.findByText('You cancelled this job')
  expect(listJobs(app).map((job) => job.status)).toEqual(['cancelled', 'running'])
})

test('Retry after an interruption says where it resumes', async () => {
  const app = await renderAppWithJobs([])
  const clips = ['baseline.mp4', 'landscape_640x360.mp4'].map(getPickedFixture)
  const inputs = await Promise.all(clips.map((clip) => importVideo(app.services, clip)))
  app.services.engine.addScript({})
  app.services.engine.addScript({ ending: 'interrupted' })
  app.services.engine.addScript({ steps: [createProgressStep(0)], ending: 'waitUntilCancelled' })
  openJobDetail(await app.stores.jobQueue.enqueueJob(createJobRequest({ inputs }), {}))
  await screen.findByText(/Retry continues from 50%/)

  await pressButton('Retry')

  expect(await screen.findByText('Resuming from 50%')).toBeOnTheScreen()
})

describe('Cancel after more than a minute of work', () => {
  async function requestCancel() {
    const app = await renderRunningJob([[1000]])
    app.encoder.reportNextProgress({ afterMs: 180_000 })
    await screen.findByText('50%')
    await pressButton('Cancel')
    await screen.findByText(/About 3 minutes of work will be lost/)
    return app
  }

  test('can be declined', async () => {
    const app = await requestCancel()

    await pressButton('Keep going')

    expect(listJobs(app)[0].status).toBe('running')
  })

  test('can be confirmed', async () => {
    await requestCancel()

    await pressButton('Cancel job')

    expect(await screen.findByText('You cancelled this job')).toBeOnTheScreen()
  })
})
