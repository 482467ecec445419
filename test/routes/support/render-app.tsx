import { isJobActive } from '@subweld/core/jobs'
import { configure, renderRouter, waitFor } from 'expo-router/testing-library'
import path from 'node:path'
import { useEffect } from 'react'
import { AppProviders } from '@/AppProviders'
import { useStores } from '@/stores/stores-context'
import { createTestServices } from './test-services'

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src/app')

configure({ asyncUtilTimeout: 30_000 })

const jobQueues = []

// FFmpeg must not outlive the test that started it.
afterEach(async () => {
  for (const jobQueue of jobQueues.splice(0)) {
    const activeJobs = jobQueue.store.getState().jobs.filter(isJobActive)
    for (const job of activeJobs) await jobQueue.cancelJob(job.id)
  }
})

function StoresObserver({ onMount }) {
  const stores = useStores()
  useEffect(() => onMount(stores), [onMount, stores])
  return null
}

/**
 * Launches the real routes. To relaunch, call `unmount` and pass the same `services` again.
 * The result has `getPathname`, `services` and `stores`.
 */
export async function renderApp({ services = createTestServices(), initialUrl = '/' } = {}) {
  const onMount = jest.fn()
  // The app keeps one set of stores for each services object, so each launch gets its own.
  const launchServices = { ...services }
  const app = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={launchServices}>
        {children}
        <StoresObserver onMount={onMount} />
      </AppProviders>
    ),
  })
  jest.useRealTimers()
  // FFmpeg and the disk update the stores at times that a test cannot wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false

  await waitFor(() => expect(onMount).toHaveBeenCalled())
  const [stores] = onMount.mock.lastCall
  jobQueues.push(stores.jobQueue)
  return { getPathname: app.getPathname, unmount: app.unmount, services, stores }
}
