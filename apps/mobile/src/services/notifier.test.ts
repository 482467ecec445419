import * as Notifications from 'expo-notifications'
import { createNotifier } from './notifier'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const notifier = createNotifier()
const createResponse = (data) => ({ notification: { request: { content: { data } } } })

function setLaunchResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response)
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLaunchResponse(null))
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response)

  expect(await notifier.getPermission()).toBe(expectedPermission)
})

test('identifies a notification by its job, so that a later one replaces it', async () => {
  await notifier.showNotification({ jobId: 'job-1', title: 'Done', body: 'harbour_sub' })

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'job-1',
    content: { title: 'Done', body: 'harbour_sub', data: { jobId: 'job-1' } },
  })
})

test('reports a tap while the app runs', () => {
  const listener = jest.fn()
  notifier.addTapListener(listener)

  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  handleResponse(createResponse({ jobId: 'job-1' }))

  expect(listener.mock.calls).toEqual([['job-1']])
})

test('reports the tap that launched the app only once', () => {
  const listener = jest.fn()
  setLaunchResponse(createResponse({ jobId: 'job-1' }))

  notifier.addTapListener(listener)
  notifier.addTapListener(listener)

  expect(listener.mock.calls).toEqual([['job-1']])
})
