import { router } from 'expo-router'
import { act, screen, waitFor } from 'expo-router/testing-library'
import { enqueueBurn, holdEncoder, renderAppWithJobs, waitUntilEncoding } from './support/job-setup'

/** The name of the job for each commit of a row. */
const mockRowRenders = []
/** The text of each render of any text in the app. */
const mockTextRenders = []

jest.mock('@/features/jobs/JobRow', () => {
  const { Profiler } = jest.requireActual('react')
  const { JobRow } = jest.requireActual('@/features/jobs/JobRow')
  return {
    JobRow: (props) => (
      <Profiler id={props.job.name} onRender={(name) => mockRowRenders.push(name)}>
        <JobRow {...props} />
      </Profiler>
    ),
  }
})

jest.mock('@/components/AppText', () => {
  const { AppText } = jest.requireActual('@/components/AppText')
  return {
    AppText(props) {
      mockTextRenders.push(props.children)
      return <AppText {...props} />
    },
  }
})

function clearRenders() {
  mockRowRenders.length = 0
  mockTextRenders.length = 0
}

function createHistory(jobCount) {
  return Array.from({ length: jobCount }, (_, index) => ({
    name: `old ${index}`,
    status: 'cancelled',
  }))
}

/** Runs a job, and returns once its first progress update and any list batch have rendered. */
async function renderRunningJob(history) {
  const app = await renderAppWithJobs(history)
  const encoder = holdEncoder(app.services, { progressSteps: [[500], [1000]] })
  const job = await enqueueBurn(app, { name: 'current' })
  await waitUntilEncoding(app)
  encoder.reportNextProgress({ afterMs: 1000 })
  await screen.findByText(/^25%/)
  return { encoder, job }
}

beforeEach(clearRenders)

test('with 1,000 jobs, only the first screen of rows renders', async () => {
  const { stores } = await renderAppWithJobs(createHistory(1000))

  await waitFor(() => expect(stores.jobQueue.store.getState().jobs).toHaveLength(1000))
  await screen.findByText('1000')

  expect(new Set(mockRowRenders).size).toBeGreaterThan(5)
  expect(new Set(mockRowRenders).size).toBeLessThan(30)
})

test('a progress update renders only the running row', async () => {
  const { encoder } = await renderRunningJob(createHistory(5))
  clearRenders()

  encoder.reportNextProgress({ afterMs: 1000 })

  await screen.findByText(/^50%/)
  expect(new Set(mockRowRenders)).toEqual(new Set(['current']))
  expect(mockTextRenders).not.toContain('Subweld')
})

test('a progress update renders only the progress card of Job detail', async () => {
  const { encoder, job } = await renderRunningJob([])
  act(() => router.push(`/jobs/${job.id}`))
  await screen.findByText('Engine log')
  clearRenders()

  encoder.reportNextProgress({ afterMs: 1000 })

  await screen.findByText('50%')
  expect(mockTextRenders).toContain('Elapsed')
  expect(mockTextRenders).not.toContain('Engine log')
  expect(mockTextRenders).not.toContain('Cancel')
})
