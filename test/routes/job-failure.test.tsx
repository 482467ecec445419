import { AccessDeniedError } from '@subweld/core/services'
import { screen, waitFor } from 'expo-router/testing-library'
import fs from 'node:fs'
import { fileURLToPath } from 'node:url'
import { createSubtitleFailureScript } from '../encoder.fake'
import { getFixturePath } from '../support/media-fixtures'
import { createMediaInput } from '../support/media-input-factory'
import {
  createLoopedVideo,
  enqueueBurn,
  holdEncoder,
  listJobs,
  renderAppWithJobs,
  renderJobDetail,
} from './support/job-setup'
import { getPickedFixture, writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

async function renderFailedBurn(script) {
  const app = await renderAppWithJobs([])
  app.services.engine.addScript(script)
  const job = await enqueueBurn(app)
  await pressButton(/^holiday, Failed/)
  return { ...app, job }
}

function createLoggingFailure(lineCount) {
  const steps = Array.from({ length: lineCount }, (_, index) => ({ log: `line ${index + 1}` }))
  return { steps, ending: 'failed' }
}

test.each([
  ['media', 'A video stopped the job'],
  ['storage', 'The video couldn’t be saved'],
  ['engine', 'The job stopped'],
])('a %s failure shows its summary and Retry', async (errorKind, expectedTitle) => {
  await renderJobDetail({ status: 'failed', errorKind, errorMessage: 'The cause.' })

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  expect(screen.getByText(/^The cause\./)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Show subtitle problem' })).toBeNull()
})

test('a damaged video can be picked again', async () => {
  await renderJobDetail({ status: 'failed', errorKind: 'media', inputs: [createMediaInput()] })

  expect(await screen.findByRole('button', { name: 'Pick the video again' })).toBeOnTheScreen()
})

test('the damaged clip of a merge can be picked again', async () => {
  const inputs = [createMediaInput({ id: 'a' }), createMediaInput({ id: 'b', name: 'ferry.mp4' })]
  await renderJobDetail({ status: 'failed', errorKind: 'media', inputs, faultyInputId: 'b' })

  await pressButton('Pick the video again')

  expect(screen.getByText('Find ferry.mp4')).toBeOnTheScreen()
})

test('a subtitle failure leads to the subtitle problem', async () => {
  const app = await renderFailedBurn(createSubtitleFailureScript(2))

  await pressButton('Show subtitle problem')

  await waitFor(() => expect(app.getPathname()).toBe(`/jobs/${app.job.id}/subtitle-problem`))
})

test('Retry runs a failed job again', async () => {
  await renderFailedBurn({ ending: 'failed' })

  await pressButton('Retry')

  expect(await screen.findByText('Subtitles burned in')).toBeOnTheScreen()
})

test('the engine log shows the last 200 lines', async () => {
  await renderFailedBurn(createLoggingFailure(250))

  await pressButton('Engine log')

  await screen.findByText('Last 200 lines')
  expect(screen.getByText('line 250')).toBeOnTheScreen()
  expect(screen.queryByText('line 50')).toBeNull()
})

test('Copy puts the engine log on the clipboard', async () => {
  const { services } = await renderFailedBurn(createLoggingFailure(2))
  await pressButton('Engine log')

  await pressButton('Copy log')

  expect(services.device.copyText).toHaveBeenCalledWith(expect.stringContaining('line 1\nline 2'))
})

describe('a job whose video was moved', () => {
  async function renderJobWithMissingInput() {
    const app = await renderAppWithJobs([])
    const encoder = holdEncoder(app.services, { ending: 'failed' })
    const video = writePickedFile('moved.mp4', fs.readFileSync(getFixturePath('baseline.mp4')))
    await enqueueBurn(app, { name: 'first' })
    await enqueueBurn(app, { video })
    fs.rmSync(fileURLToPath(video.uri))
    encoder.finish()
    await pressButton(/^holiday, Failed.*File moved or deleted/)
    return app
  }

  async function repickVideo() {
    await pressButton('Pick the video again')
    await pressButton('Files')
  }

  test('finishes with its name and subtitles after a re-pick', async () => {
    const app = await renderJobWithMissingInput()
    app.services.filePicker.pickVideos.mockResolvedValueOnce([getPickedFixture('baseline.mp4')])

    await repickVideo()

    await screen.findByText('Saved as holiday.mp4 in App documents.')
    expect(listJobs(app)[0].subtitle.name).toBe('cue_300ms_to_800ms.srt')
  })

  test('asks before it uses a video of another length', async () => {
    const app = await renderJobWithMissingInput()
    app.services.filePicker.pickVideos.mockResolvedValueOnce([await createLoopedVideo(5)])

    await repickVideo()

    await screen.findByText('holiday.mp4 is 0:05 long, and moved.mp4 was 0:02.')
    expect(listJobs(app)[0].status).toBe('failed')
  })

  test('refuses a file that is not a video', async () => {
    const app = await renderJobWithMissingInput()
    app.services.filePicker.pickVideos.mockResolvedValueOnce([writePickedFile('a.mp4', 'text')])

    await repickVideo()

    expect(await screen.findByText('That file can’t be used')).toBeOnTheScreen()
  })

  test('links to system settings when access is denied', async () => {
    const app = await renderJobWithMissingInput()
    app.services.filePicker.pickVideos.mockRejectedValueOnce(new AccessDeniedError('Denied'))

    await repickVideo()

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen()
  })
})
