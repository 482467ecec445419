import { INTERRUPTED_MESSAGE } from '@subweld/core/encoding'
import { subDays } from 'date-fns'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { createMediaInput } from '../support/media-input-factory'
import {
  enqueueBurn,
  holdEncoder,
  listJobs,
  renderAppWithJobs,
  waitUntilEncoding,
} from './support/job-setup'
import { renderApp } from './support/render-app'
import { createTestServices } from './support/test-services'
import { pressButton } from './support/user-actions'

const findRow = (name) => screen.findByRole('button', { name: new RegExp(`^${name},`) })

function listRowNames() {
  const rows = screen.queryAllByRole('button', {
    name: /, (Queued|Running|Done|Failed|Cancelled),/,
  })
  return rows.map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0])
}

test('Acceptance check 1: Empty app', async () => {
  await renderApp()

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Burn subtitles' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Join videos' })).toBeOnTheScreen()
})

test.each([
  ['Burn subtitles', '/burn'],
  ['Join videos', '/merge'],
])('the floating %s button opens %s', async (label, expectedPathname) => {
  const app = await renderAppWithJobs([{}])

  await pressButton(label)

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname))
})

test('jobs are listed newest first, under their day', async () => {
  await renderAppWithJobs([
    { name: 'older', createdAt: subDays(new Date(), 1).toISOString() },
    { name: 'newer', createdAt: new Date().toISOString() },
  ])
  await findRow('older')

  const texts = screen.getAllByText(/^(Today|Yesterday|older|newer)$/)

  expect(texts.map((text) => text.props.children)).toEqual(['Today', 'newer', 'Yesterday', 'older'])
})

test('a done row shows its inputs, length, size and run time', async () => {
  await renderAppWithJobs([
    {
      inputs: ['harbour.mp4', 'ferry.mp4', 'island.mov'].map((name) => createMediaInput({ name })),
      startedAt: '2027-01-05T09:00:00.000Z',
      finishedAt: '2027-01-05T09:00:21.000Z',
    },
  ])

  const row = await findRow('holiday')

  expect(row).toHaveAccessibleName('holiday, Done, harbour.mp4 + 2 more, 2 MB · took 21 s')
  expect(row).toHaveTextContent(/1:30/)
})

test('a running row shows its percent and time left', async () => {
  const app = await renderAppWithJobs([])
  const encoder = holdEncoder(app.services, { progressSteps: [[500]] })
  await enqueueBurn(app)
  await waitUntilEncoding(app)

  encoder.reportNextProgress({ afterMs: 10_000 })

  expect(await screen.findByText('25% · 0:30 left')).toBeOnTheScreen()
})

test('queued rows show their position in the queue', async () => {
  const app = await renderAppWithJobs([])
  holdEncoder(app.services)

  for (const name of ['first', 'second', 'third']) await enqueueBurn(app, { name })

  expect(await findRow('second')).toHaveTextContent(/Next in line/)
  expect(await findRow('third')).toHaveTextContent(/1 job ahead in line/)
})

test('tapping a row opens Job detail', async () => {
  const app = await renderAppWithJobs([{ id: 'job' }])

  fireEvent.press(await findRow('holiday'))

  await waitFor(() => expect(app.getPathname()).toBe('/jobs/job'))
})

test('only an interrupted row has a Retry button', async () => {
  await renderAppWithJobs([
    { name: 'stopped', status: 'failed', errorKind: 'engine', errorMessage: INTERRUPTED_MESSAGE },
    { name: 'damaged', status: 'failed', errorKind: 'media', errorMessage: 'It is damaged.' },
  ])

  expect(await screen.findByRole('button', { name: 'Retry stopped' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Retry damaged' })).toBeNull()
})

test('Retry on an interrupted row finishes the job', async () => {
  const app = await renderAppWithJobs([])
  app.services.engine.addScript({ ending: 'interrupted' })
  await enqueueBurn(app)

  await pressButton('Retry holiday')

  expect(await screen.findByRole('button', { name: /^holiday, Done/ })).toBeOnTheScreen()
})

test('the search finds a job by an input name', async () => {
  await renderAppWithJobs([
    { name: 'trip', inputs: [createMediaInput({ name: 'Harbour.mp4' }), createMediaInput()] },
    { name: 'party' },
  ])

  fireEvent.changeText(await screen.findByLabelText('Search jobs'), 'harb')

  await waitFor(() => expect(listRowNames()).toEqual(['trip']))
})

test.each([
  ['Active 1', 'holiday'],
  ['Done', 'finished'],
  ['Failed', 'broken'],
])('the %s filter shows only "%s"', async (filterLabel, expectedName) => {
  const app = await renderAppWithJobs([
    { name: 'finished' },
    { name: 'broken', status: 'failed' },
    { name: 'abandoned', status: 'cancelled' },
  ])
  holdEncoder(app.services)
  await enqueueBurn(app)

  fireEvent.press(await screen.findByRole('radio', { name: filterLabel }))

  await waitFor(() => expect(listRowNames()).toEqual([expectedName]))
})

test('a search without results leads back to all jobs', async () => {
  await renderAppWithJobs([{}])
  fireEvent.changeText(await screen.findByLabelText('Search jobs'), 'wedding')
  await screen.findByText('No matching jobs')

  await pressButton('Show all jobs')

  expect(await findRow('holiday')).toBeOnTheScreen()
})

test('swiping a row asks before it deletes the job', async () => {
  const app = await renderAppWithJobs([{}])
  await findRow('holiday')

  act(() => screen.UNSAFE_getByType(ReanimatedSwipeable).props.onSwipeableWillOpen('left'))

  expect(await screen.findByText('Delete holiday?')).toBeOnTheScreen()
  expect(listJobs(app)).toHaveLength(1)
})

test('an unreadable stored record is reported', async () => {
  const services = createTestServices()
  await services.storage.setItem('subweld:job:2027-01-05T09:00:00.000Z/corrupt', '{')

  await renderApp({ services })

  expect(await screen.findByText('1 saved job can’t be opened')).toBeOnTheScreen()
})
