import { AccessDeniedError } from '@subweld/core/services'
import { act, screen, waitFor } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { createMediaInput } from '../support/media-input-factory'
import {
  createScriptedServices,
  listJobs,
  renderAppWithJobs,
  renderJobDetail,
  seedJobs,
  setAppState,
} from './support/job-setup'
import { renderApp } from './support/render-app'
import { writePickedFile } from './support/test-services'
import { pressButton } from './support/user-actions'

const expoVideo = jest.requireMock('expo-video')

const OUTPUT_URI = 'app://documents/holiday.mp4'
const MOVIES_DIRECTORY = { uri: 'file:///storage/Movies', name: 'Movies' }

function renderJobInChosenDirectory() {
  const { uri: outputUri } = writePickedFile('holiday.mp4', 'video')
  return renderJobDetail({ outputUri, outputDirectory: MOVIES_DIRECTORY })
}

test('Acceptance check 9: Open file location', async () => {
  const { openDirectory, shareFile } = (await renderJobDetail()).services.fileExporter

  await pressButton('Open file location')

  // Android has no file browser for app documents.
  await waitFor(() =>
    expect({ opened: openDirectory.mock.calls, shared: shareFile.mock.calls }).toEqual(
      Platform.OS === 'ios'
        ? { opened: [['app://documents']], shared: [] }
        : { opened: [], shared: [[OUTPUT_URI, 'holiday.mp4']] },
    ),
  )
})

test('Open file location opens a directory that the user chose', async () => {
  const { fileExporter } = (await renderJobInChosenDirectory()).services

  await pressButton('Open file location')

  expect(fileExporter.openDirectory).toHaveBeenCalledWith(MOVIES_DIRECTORY.uri)
})

test('Open file location shares the file when the directory cannot be shown', async () => {
  const { services, job } = await renderJobInChosenDirectory()
  services.fileExporter.openDirectory.mockResolvedValueOnce(false)

  await pressButton('Open file location')

  await waitFor(() =>
    expect(services.fileExporter.shareFile).toHaveBeenCalledWith(job.outputUri, 'holiday.mp4'),
  )
})

test('a done job shows its size, length and resolution', async () => {
  const clip = createMediaInput({ durationMs: 10_000, width: 1280, height: 720 })
  await renderJobDetail({ inputs: [clip, clip] })

  await screen.findByText('Saved as holiday.mp4 in App documents.')
  for (const label of ['Size: 2 MB', 'Length: 0:20', 'Video: 720p']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen()
  }
})

test('a job whose directory was gone says where the video is', async () => {
  await renderJobDetail({ outputDirectory: MOVIES_DIRECTORY, isOutputRedirected: true })

  expect(await screen.findByText(/“Movies” couldn’t be reached.*App documents/)).toBeOnTheScreen()
})

test('Share opens the share sheet', async () => {
  const { services } = await renderJobDetail()

  await pressButton('Share')

  expect(services.fileExporter.shareFile).toHaveBeenCalledWith(OUTPUT_URI, 'holiday.mp4')
})

test('Save to Photos saves the video and confirms it', async () => {
  const { services } = await renderJobDetail()

  await pressButton('Save to Photos')

  await screen.findByText('Saved to Photos')
  expect(services.fileExporter.saveToPhotos).toHaveBeenCalledWith(OUTPUT_URI, 'holiday.mp4')
})

test('Save to Photos without permission links to system settings', async () => {
  const { services } = await renderJobDetail()
  services.fileExporter.saveToPhotos.mockRejectedValueOnce(new AccessDeniedError('Denied'))
  await pressButton('Save to Photos')

  await pressButton('Open system settings')

  expect(services.device.openSystemSettings).toHaveBeenCalled()
})

test('Delete output deletes the file and keeps the job', async () => {
  const app = await renderJobDetail()
  await pressButton('Delete output')

  await pressButton('Delete output (2 MB)')

  await screen.findByText(/holiday.mp4 was deleted/)
  expect(await app.services.fileStore.getInfo(OUTPUT_URI)).toBeNull()
  expect(listJobs(app)).toHaveLength(1)
})

test('an output that was removed while the user was away shows as such', async () => {
  const { services } = await renderJobDetail()
  await screen.findByText('Videos joined')
  setAppState('background')
  await services.fileStore.delete(OUTPUT_URI)

  setAppState('active')

  await screen.findByText('Output moved or deleted')
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull()
})

test('a link to an old job waits for the history to load', async () => {
  const services = createScriptedServices()
  const newerJobs = Array.from({ length: 40 }, () => ({ status: 'cancelled' }))
  await seedJobs(services, [...newerJobs, { id: 'old', createdAt: '2020-01-01T00:00:00.000Z' }])
  const readItems = services.storage.multiGet
  let resumeLoading
  const pause = new Promise((resolve) => (resumeLoading = resolve))
  jest.spyOn(services.storage, 'multiGet').mockImplementation(async (keys) => {
    if (keys.some((key) => key.endsWith('/old'))) await pause
    return readItems(keys)
  })
  await renderApp({ services, initialUrl: '/jobs/old' })
  await screen.findByText('Loading this job…')

  resumeLoading()

  expect(await screen.findByText('Videos joined')).toBeOnTheScreen()
})

describe('the player', () => {
  async function renderLoadingPlayer() {
    const useMockPlayer = expoVideo.useVideoPlayer
    jest
      .spyOn(expoVideo, 'useVideoPlayer')
      .mockImplementation((source) =>
        useMockPlayer(source, (player) => (player.status = 'loading')),
      )
    const app = await renderAppWithJobs([{ id: 'job' }], { initialUrl: '/jobs/job/player' })
    const { player } = (await screen.findByTestId('video-view')).props
    const setStatus = (status) => act(() => player.emit('statusChange', { status }))
    return { ...app, player, setStatus }
  }

  afterEach(() => jest.mocked(expoVideo.useVideoPlayer).mockRestore?.())

  test('shows that it is loading', async () => {
    await renderLoadingPlayer()

    expect(await screen.findByText('Loading the video…')).toBeOnTheScreen()
  })

  test('starts once, so that a seek does not undo a pause', async () => {
    const { player, setStatus } = await renderLoadingPlayer()

    for (const status of ['readyToPlay', 'loading', 'readyToPlay']) setStatus(status)

    expect(player.play).toHaveBeenCalledTimes(1)
  })

  test('offers another app for a format that it cannot play', async () => {
    const { services, setStatus } = await renderLoadingPlayer()
    setStatus('error')

    await pressButton('Open in another app')

    expect(services.fileExporter.shareFile).toHaveBeenCalledWith(OUTPUT_URI, 'holiday.mp4')
  })

  test('says when the output is gone', async () => {
    await renderAppWithJobs([{ id: 'job', outputUri: null }], { initialUrl: '/jobs/job/player' })

    expect(await screen.findByText('There’s no video to play')).toBeOnTheScreen()
  })
})
