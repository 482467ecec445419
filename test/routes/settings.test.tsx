import { BUNDLED_FONTS } from '@subweld/core/fonts'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import fs from 'node:fs'
import { pathToFileURL } from 'node:url'
import { renderAppWithJobs, setAppState } from './support/job-setup'
import { renderApp } from './support/render-app'
import { createTemporaryDirectory, createTestServices } from './support/test-services'
import { pressButton } from './support/user-actions'

function renderSettings({ permission = 'granted' } = {}) {
  const services = createTestServices()
  services.notifier.getPermission.mockResolvedValue(permission)
  return renderApp({ services, initialUrl: '/settings' })
}

const findSwitch = (checked) => screen.findByRole('switch', { name: /^Notify/, checked })

async function chooseDirectory({ filePicker }) {
  const directoryPath = createTemporaryDirectory()
  const uri = pathToFileURL(directoryPath).href
  filePicker.pickDirectory.mockResolvedValueOnce({ uri, name: 'Movies' })
  await pressButton(/^Output folder/)
  await pressButton('Choose a folder')
  await screen.findByRole('button', { name: 'Output folder, Movies' })
  return directoryPath
}

test.each([
  ['Subweld Premium, Unlock', '/premium'],
  ['Default style, Inter, 36 pt', '/settings/default-style'],
  ['Fonts, None imported', '/settings/fonts'],
  ['Licences', '/settings/licences'],
])('"%s" opens %s', async (label, expectedPathname) => {
  const app = await renderSettings()

  await pressButton(label)

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname))
})

test('the notification switch stays off after a relaunch', async () => {
  const { services, unmount } = await renderSettings()
  fireEvent.press(await findSwitch(true))
  await waitFor(async () => expect(await services.storage.getItem('subweld:settings')).toBeTruthy())
  unmount()

  await renderApp({ services, initialUrl: '/settings' })

  expect(await findSwitch(false)).toBeOnTheScreen()
})

test('turning notifications on asks for a permission that was never requested', async () => {
  const { services } = await renderSettings({ permission: 'undetermined' })
  await screen.findByText('Not allowed yet')
  fireEvent.press(await findSwitch(true))

  fireEvent.press(await findSwitch(false))

  await waitFor(() => expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1))
})

test('Allow notifications shows the permission that the user then grants', async () => {
  const { services } = await renderSettings({ permission: 'undetermined' })
  await screen.findByText('Not allowed yet')
  services.notifier.getPermission.mockResolvedValue('granted')

  await pressButton('Allow notifications')

  expect(await screen.findByText('Allowed in system settings')).toBeOnTheScreen()
})

test('a denied permission links to system settings', async () => {
  const { services } = await renderSettings({ permission: 'denied' })

  await pressButton(/^Open system settings/)

  expect(services.device.openSystemSettings).toHaveBeenCalled()
})

test('the permission status refreshes on return from system settings', async () => {
  const { services } = await renderSettings({ permission: 'denied' })
  await screen.findByText('Blocked in system settings')
  setAppState('background')
  services.notifier.getPermission.mockResolvedValue('granted')

  setAppState('active')

  expect(await screen.findByText('Allowed in system settings')).toBeOnTheScreen()
})

test('a chosen directory becomes the output directory', async () => {
  const { services, stores } = await renderSettings()

  await chooseDirectory(services)

  expect(stores.settings.getState().outputDirectory).toMatchObject({ name: 'Movies' })
})

test('the output directory can go back to app documents', async () => {
  const { services, stores } = await renderSettings()
  await chooseDirectory(services)
  await pressButton('Output folder, Movies')

  fireEvent.press(await screen.findByRole('radio', { name: /^App documents/ }))

  expect(stores.settings.getState().outputDirectory).toBeNull()
})

test('an output directory that is gone is reported', async () => {
  const { services } = await renderSettings()
  const directoryPath = await chooseDirectory(services)
  setAppState('background')
  fs.rmSync(directoryPath, { recursive: true })

  setAppState('active')

  expect(await screen.findByText('That folder can’t be reached')).toBeOnTheScreen()
})

test('the space used counts the finished videos', async () => {
  await renderAppWithJobs([{}, { name: 'party' }], { initialUrl: '/settings' })

  expect(await screen.findByText(/^Videos 4 MB/)).toBeOnTheScreen()
})

test('About shows the version', async () => {
  await renderApp({
    services: createTestServices({ appVersion: '1.2.3' }),
    initialUrl: '/settings',
  })

  expect(await screen.findByText('1.2.3')).toBeOnTheScreen()
})

test('Licences lists the engine and every bundled font', async () => {
  await renderApp({ initialUrl: '/settings/licences' })

  await screen.findByRole('button', { name: /^FFmpeg, GPL-3.0/ })
  for (const name of ['x264', 'x265', 'libass', ...BUNDLED_FONTS.map((font) => font.family)]) {
    expect(screen.getByText(name)).toBeOnTheScreen()
  }
})
