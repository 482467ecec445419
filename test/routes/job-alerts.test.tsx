import { act, screen, waitFor } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import {
  createScriptedServices,
  enqueueBurn,
  holdEncoder,
  renderAppWithJobs,
  renderJobDetail,
  seedJobs,
  setAppState,
  waitUntilEncoding,
  waitUntilJobsEnd,
} from './support/job-setup'
import { renderApp } from './support/render-app'
import { getPickedFixture } from './support/test-services'
import { pressButton, startBurnDraft } from './support/user-actions'

function tapNotification({ notifier }, jobId) {
  const [listener] = notifier.addTapListener.mock.lastCall
  act(() => listener(jobId))
}

async function waitForNotification({ notifier }) {
  await waitFor(() => expect(notifier.showNotification).toHaveBeenCalled())
  return notifier.showNotification.mock.lastCall[0]
}

async function renderRunningJob({ permission = 'granted', ending = 'delegate' } = {}) {
  const app = await renderAppWithJobs([])
  app.services.notifier.getPermission.mockResolvedValue(permission)
  const encoder = holdEncoder(app.services, { ending })
  const job = await enqueueBurn(app)
  await waitUntilEncoding(app)
  await screen.findByText('Running')
  return { ...app, encoder, job }
}

test('Acceptance check 8: Completion alert', async () => {
  const app = await renderAppWithJobs([])
  const encoder = holdEncoder(app.services)
  await startBurnDraft(app.services, {
    video: getPickedFixture('baseline.mp4'),
    subtitle: getPickedFixture('cue_300ms_to_800ms.srt'),
  })
  await pressButton('Start')
  await screen.findByRole('button', { name: 'Cancel' })
  await pressButton('Back')
  setAppState('background')

  encoder.finish()
  const notification = await waitForNotification(app.services)
  setAppState('active')
  tapNotification(app.services, notification.jobId)

  expect(notification.title).toBe('baseline_sub is done')
  expect(await screen.findByText('Subtitles burned in')).toBeOnTheScreen()
  expect(app.getPathname()).toBe(`/jobs/${notification.jobId}`)
})

test('a failure sends a notification with its cause', async () => {
  const app = await renderRunningJob({ ending: 'interrupted' })

  app.encoder.finish()

  expect(await waitForNotification(app.services)).toEqual({
    jobId: app.job.id,
    title: 'holiday failed',
    body: 'Interrupted; tap Retry',
  })
})

test('a burn with no cue inside the video is not announced as burned in', async () => {
  const app = await renderAppWithJobs([])
  app.services.notifier.getPermission.mockResolvedValue('granted')
  await enqueueBurn(app, { offsetMs: 60_000 })

  const notification = await waitForNotification(app.services)
  tapNotification(app.services, notification.jobId)

  expect(notification).toMatchObject({
    title: 'holiday has no subtitles',
    body: expect.stringContaining('No subtitles are visible'),
  })
  expect(await screen.findByText('Saved without subtitles')).toBeOnTheScreen()
})

test('the notification is sent with the UI unmounted and timers stopped', async () => {
  const app = await renderRunningJob()
  const notification = new Promise((resolve) =>
    app.services.notifier.showNotification.mockImplementation(async (value) => resolve(value)),
  )
  app.unmount()
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })

  app.encoder.finish()

  await expect(notification.finally(jest.useRealTimers)).resolves.toMatchObject({
    title: 'holiday is done',
  })
})

test('a notification that launches the app opens Job detail above Home', async () => {
  const services = createScriptedServices()
  await seedJobs(services, [{ id: 'job' }])
  services.notifier.addTapListener.mockImplementation((listener) => {
    listener('job')
    return () => {}
  })

  const app = await renderApp({ services })

  await screen.findByText('Videos joined')
  await pressButton('Back')
  await waitFor(() => expect(app.getPathname()).toBe('/'))
})

test('a notification for another job replaces what Job detail shows', async () => {
  const app = await renderAppWithJobs([{ id: 'first' }, { id: 'second', name: 'party' }], {
    initialUrl: '/jobs/first',
  })
  await screen.findByText('Saved as holiday.mp4 in App documents.')

  tapNotification(app.services, 'second')

  expect(await screen.findByText('Saved as party.mp4 in App documents.')).toBeOnTheScreen()
})

test('the notification of a deleted job leads back to Home', async () => {
  const app = await renderAppWithJobs([])
  tapNotification(app.services, 'deleted')
  await screen.findByText('This job was deleted')

  await pressButton('Go to Jobs')

  await waitFor(() => expect(app.getPathname()).toBe('/'))
})

test('opening Job detail removes its notification', async () => {
  const { services } = await renderJobDetail()

  await waitFor(() => expect(services.notifier.dismissNotification).toHaveBeenCalledWith('job'))
})

test('with permission denied, a banner opens Job detail', async () => {
  const app = await renderRunningJob({ permission: 'denied' })
  app.encoder.finish()

  await pressButton(/^holiday is done/)

  await waitFor(() => expect(app.getPathname()).toBe(`/jobs/${app.job.id}`))
  expect(app.services.notifier.showNotification).not.toHaveBeenCalled()
})

test('a banner waits until the user returns', async () => {
  const app = await renderRunningJob({ permission: 'denied' })
  setAppState('background')
  app.encoder.finish()
  await screen.findByRole('button', { name: /^holiday, Done/ })
  expect(screen.queryByText('holiday is done')).toBeNull()

  setAppState('active')

  expect(await screen.findByText('holiday is done')).toBeOnTheScreen()
})

test('a banner replaces a notification that the OS rejects', async () => {
  const app = await renderRunningJob()
  app.services.notifier.showNotification.mockRejectedValueOnce(new Error('Rejected'))

  app.encoder.finish()

  expect(await screen.findByText('holiday is done')).toBeOnTheScreen()
})

test('with the setting off, no alert is sent', async () => {
  const app = await renderRunningJob()
  await app.stores.settings.getState().update({ notificationsEnabled: false })

  app.encoder.finish()

  await app.stores.jobQueue.waitUntilIdle()
  expect(app.services.notifier.showNotification).not.toHaveBeenCalled()
  expect(screen.queryByText('holiday is done')).toBeNull()
})

describe('when the OS suspends a job', () => {
  async function renderSuspendedJob() {
    const app = await renderRunningJob()
    setAppState('background')
    app.services.backgroundExecution.addExpirationListener.mock.lastCall[0]('suspending')
    return { ...app, notification: await waitForNotification(app.services) }
  }

  test('a notification says that it is paused', async () => {
    const { notification } = await renderSuspendedJob()

    expect(notification.title).toBe('holiday is paused')
  })

  test('returning removes that notification', async () => {
    const { services, job } = await renderSuspendedJob()
    services.notifier.dismissNotification.mockClear()

    setAppState('active')

    await waitFor(() => expect(services.notifier.dismissNotification).toHaveBeenCalledWith(job.id))
  })
})

test('the screen stays on only while a job runs', async () => {
  const app = await renderRunningJob()

  app.encoder.finish()

  await waitFor(() =>
    expect(app.services.device.setKeepAwake.mock.calls).toEqual([[true], [false]]),
  )
})

test('a finished job is announced, with a haptic', async () => {
  const app = await renderRunningJob()
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  app.encoder.finish()

  await waitUntilJobsEnd(app)
  expect(app.services.device.playHaptic).toHaveBeenCalledWith('success')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('holiday is done')
})
