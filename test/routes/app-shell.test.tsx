import { screen } from 'expo-router/testing-library'
import { getAppSession } from '@/stores/app-session'
import { renderApp } from './support/render-app'
import { createTestServices, getPickedFixture } from './support/test-services'
import { pressButton, startMergeDraft } from './support/user-actions'

test('leads from an unknown route to Home', async () => {
  await renderApp({ initialUrl: '/no-such-route' })

  await pressButton('Go to Jobs')

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen()
})

test('offers a way out of a render error', async () => {
  const { services } = await renderApp()
  jest.mocked(console.error).mockImplementation(() => {})
  const getViewUri = jest.spyOn(services.fileStore, 'getViewUri').mockImplementation(() => {
    throw new Error('Render failure')
  })
  await startMergeDraft(services, [getPickedFixture('baseline.mp4')])
  await screen.findByText('Something went wrong')
  getViewUri.mockRestore()
  jest.mocked(console.error).mockClear()

  await pressButton('Reload Subweld')

  expect(await screen.findByText('Join videos')).toBeOnTheScreen()
})

test('launches on the second try after storage fails once', async () => {
  const services = createTestServices()
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Disk I/O error'))
  const launch = renderApp({ services })

  await pressButton('Try again')
  await launch

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen()
})

test('keeps one job queue when the app is mounted again with the same services', () => {
  const services = createTestServices()

  expect(getAppSession(services).stores.jobQueue).toBe(getAppSession(services).stores.jobQueue)
})
