import type { JobRequest } from '@subweld/core/jobs'
import { router } from 'expo-router'
import { useState } from 'react'
import { useServices, useStores } from '@/stores/stores-context'
import { useIsPremium } from './use-is-premium'

/** Queues a job, then replaces its flow with Job detail, so that Back goes to Home. */
export function useStartJob() {
  const { notifier } = useServices()
  const { jobQueue, settings, toast } = useStores()
  const isPremium = useIsPremium()
  const [isStarting, setIsStarting] = useState(false)

  async function requestNotificationPermission() {
    if (!settings.getState().notificationsEnabled) return
    if ((await notifier.getPermission()) === 'undetermined') await notifier.requestPermission()
  }

  async function startJob(request: JobRequest) {
    setIsStarting(true)
    try {
      await jobQueue.enqueueJob(request, { isPremium })
    } catch (error) {
      toast.getState().showError(error, 'The job couldn’t be started. Your phone may be full.')
      setIsStarting(false)
      return
    }
    router.dismissAll()
    router.push({ pathname: '/jobs/[jobId]', params: { jobId: request.id } })
    await requestNotificationPermission()
  }

  return { startJob, isStarting }
}
