import type { Job } from '@subweld/core/jobs'
import { Fragment, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { NotFoundScreen } from '@/components/NotFoundScreen'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useStores } from '@/stores/stores-context'
import { LoadingState } from './LoadingState'

interface JobLoaderProps {
  jobId: string
  children: (job: Job) => ReactNode
}

/** Renders a job's screen, or a loading or not-found screen while there is no such job. */
export function JobLoader({ jobId, children }: JobLoaderProps) {
  const { store } = useStores().jobQueue
  const job = useStore(store, (state) => state.jobs.find(({ id }) => id === jobId))
  const isLoaded = useStore(store, (state) => state.loadStatus === 'complete')

  if (job) return <Fragment key={job.id}>{children(job)}</Fragment>
  if (isLoaded) {
    return <NotFoundScreen title="This job was deleted" message="It’s no longer in your list." />
  }
  return (
    <Screen header={<ScreenHeader title="Subweld" />}>
      <LoadingState label="Loading this job…" />
    </Screen>
  )
}
