import { router } from 'expo-router'
import { useEffect } from 'react'
import { AccessibilityInfo, AppState } from 'react-native'
import { useStore } from 'zustand'
import { useIsAppActive } from '@/hooks/use-is-app-active'
import { createFinishedAlert } from '@/stores/job-alert-store'
import { useServices, useStores } from '@/stores/stores-context'
import { JobBanner } from './JobBanner'

function openJobDetail(jobId: string) {
  router.navigate({ pathname: '/jobs/[jobId]', params: { jobId } })
}

/** Holds the screen on while a job runs, and removes its paused notification on return. */
function useRunningJobEffects(isAppActive: boolean) {
  const { device } = useServices()
  const { jobQueue, jobAlerts } = useStores()
  const runningJobId = useStore(
    jobQueue.store,
    (state) => state.jobs.find((job) => job.status === 'running')?.id,
  )

  useEffect(() => {
    if (runningJobId === undefined || !isAppActive) return
    // Android rejects while it has no activity, and then there is no screen to hold.
    const setKeepAwake = (isEnabled: boolean) => void device.setKeepAwake(isEnabled).catch(() => {})
    jobAlerts.getState().dismissAlerts(runningJobId)
    setKeepAwake(true)
    return () => setKeepAwake(false)
  }, [device, jobAlerts, runningJobId, isAppActive])
}

function useFinishedJobFeedback() {
  const { device } = useServices()
  const { jobQueue } = useStores()
  useEffect(
    () =>
      jobQueue.addEventListener(({ type, job }) => {
        if (type !== 'finished' || AppState.currentState === 'background') return
        device.playHaptic(job.status === 'succeeded' ? 'success' : 'error')
        AccessibilityInfo.announceForAccessibility(createFinishedAlert(job).title)
      }),
    [device, jobQueue],
  )
}

/** The foreground half of job alerts. The alert store sends the notifications. */
export function JobAlerts() {
  const { notifier } = useServices()
  const { banners, dismissBanner } = useStore(useStores().jobAlerts)
  const isAppActive = useIsAppActive()
  useRunningJobEffects(isAppActive)
  useFinishedJobFeedback()
  useEffect(() => notifier.addTapListener(openJobDetail), [notifier])

  // A banner's timeout starts when it mounts, so it waits for the user to return.
  const [alert] = banners
  if (!alert || !isAppActive) return null
  return (
    <JobBanner key={alert.jobId} alert={alert} onOpen={openJobDetail} onDismiss={dismissBanner} />
  )
}
