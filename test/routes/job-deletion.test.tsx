import { AccessDeniedError } from '@subweld/core/services'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import {
  createScriptedServices,
  enqueueBurn,
  holdEncoder,
  listJobs,
  renderAppWithJobs,
  renderJobDetail,
  seedJobs,
  waitUntilEncoding,
} from './support/job-setup'
import { renderApp } from './support/render-app'
import { pressButton } from './support/user-actions'

const OUTPUT_URI = 'app://documents/holiday.mp4'

async function renderWithJobs({ canBrowseAppDocuments, jobs = [{}], initialUrl = '/' }) {
  const services = createScriptedServices()
  services.fileExporter.canBrowseAppDocuments = canBrowseAppDocuments
  await seedJobs(services, jobs)
  return renderApp({ services, initialUrl })
}

async function requestRowDeletion() {
  const row = await screen.findByRole('button', { name: /^holiday,/ })
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
}

const hasOutputFile = async ({ services }) =>
  (await services.fileStore.getInfo(OUTPUT_URI)) !== null
const waitUntilNoJobs = (app) => waitFor(() => expect(listJobs(app)).toEqual([]))

describe('deleting a job', () => {
  test('can keep the output file', async () => {
    const app = await renderWithJobs({ canBrowseAppDocuments: true })
    await requestRowDeletion()

    await pressButton('Delete job, keep output file')

    await screen.findByText('No jobs yet')
    expect(await hasOutputFile(app)).toBe(true)
  })

  test('can delete the output file too', async () => {
    const app = await renderAppWithJobs([{}])
    await requestRowDeletion()

    await pressButton('Delete job and output (2 MB)')

    await screen.findByText('No jobs yet')
    expect(await hasOutputFile(app)).toBe(false)
  })

  test('stops it first if it is running', async () => {
    const app = await renderAppWithJobs([])
    holdEncoder(app.services)
    await enqueueBurn(app)
    await waitUntilEncoding(app)
    await requestRowDeletion()

    await pressButton('Delete job')

    await screen.findByText('No jobs yet')
    expect(app.stores.jobQueue.store.getState().runProgress).toBeNull()
  })

  test('from Job detail returns to Home', async () => {
    const app = await renderJobDetail()
    await pressButton('Delete job')

    await pressButton(/^Delete job and output/)

    await screen.findByText('No jobs yet')
    expect(app.getPathname()).toBe('/')
  })
})

describe('deleting a job whose video no file browser can reach', () => {
  test('does not offer to keep the file', async () => {
    await renderWithJobs({ canBrowseAppDocuments: false })

    await requestRowDeletion()

    await screen.findByRole('button', { name: 'Save to Photos, then delete job' })
    expect(screen.queryByRole('button', { name: 'Delete job, keep output file' })).toBeNull()
  })

  test('can save the video first', async () => {
    const app = await renderWithJobs({ canBrowseAppDocuments: false })
    await requestRowDeletion()

    await pressButton('Save to Photos, then delete job')

    await waitUntilNoJobs(app)
    expect(app.services.fileExporter.saveToPhotos).toHaveBeenCalledWith(OUTPUT_URI, 'holiday.mp4')
  })

  test.each([
    [new AccessDeniedError('Denied'), /can’t add to Photos/],
    [new Error('Disk full'), /couldn’t be saved to Photos/],
  ])('keeps the job and the video when saving rejects with %s', async (error, expectedText) => {
    const app = await renderWithJobs({ canBrowseAppDocuments: false })
    app.services.fileExporter.saveToPhotos.mockRejectedValueOnce(error)
    await requestRowDeletion()

    await pressButton('Save to Photos, then delete job')

    await screen.findByText(expectedText)
    expect(listJobs(app)).toHaveLength(1)
    expect(await hasOutputFile(app)).toBe(true)
  })
})

describe('Clear finished jobs', () => {
  const jobs = [{}, { name: 'broken', status: 'failed' }]

  async function openClearSheet(canBrowseAppDocuments) {
    const app = await renderWithJobs({ canBrowseAppDocuments, jobs, initialUrl: '/settings' })
    await pressButton('Clear finished jobs, 2')
    return app
  }

  test('keeps the videos', async () => {
    const app = await openClearSheet(true)

    await pressButton('Clear 2 jobs')

    await waitUntilNoJobs(app)
    expect(await hasOutputFile(app)).toBe(true)
  })

  test('keeps a running job', async () => {
    const app = await renderWithJobs({ canBrowseAppDocuments: true, jobs, initialUrl: '/settings' })
    holdEncoder(app.services)
    await enqueueBurn(app, { name: 'current' })
    await pressButton('Clear finished jobs, 2')

    await pressButton('Clear 2 jobs')

    await screen.findByText('Cleared 2 jobs')
    expect(listJobs(app)).toMatchObject([{ name: 'current', status: 'running' }])
  })

  test('keeps a job that is the only way to its video', async () => {
    const app = await openClearSheet(false)

    await pressButton('Clear 1 other job')

    await screen.findByText('Cleared 1 job')
    expect(listJobs(app)).toMatchObject([{ name: 'holiday' }])
  })

  test('can save unreachable videos and clear every job', async () => {
    const app = await openClearSheet(false)

    await pressButton('Save to Photos, then clear all')

    await waitUntilNoJobs(app)
    expect(app.services.fileExporter.saveToPhotos).toHaveBeenCalledWith(OUTPUT_URI, 'holiday.mp4')
  })

  test('keeps the video that could not be saved', async () => {
    const app = await openClearSheet(false)
    app.services.fileExporter.saveToPhotos.mockRejectedValueOnce(new Error('Disk full'))

    await pressButton('Save to Photos, then clear all')

    await screen.findByText(/its job was kept/)
    expect(await hasOutputFile(app)).toBe(true)
  })
})
