import { getNoSubtitlesWarning, type Job, type JobQueue } from '@subweld/core/jobs'
import type { JobNotification, Notifier } from '@subweld/core/services'
import { createStore } from 'zustand/vanilla'
import { getSuccessTitle } from './job-outputs'

export interface JobAlert extends JobNotification {
  tone: 'success' | 'warning' | 'danger'
}

interface JobAlertState {
  /** Alerts that could not be sent as notifications, oldest first. At most one for each job. */
  banners: readonly JobAlert[]
  dismissBanner(jobId: string): void
  /** Removes the job's banner and notification. */
  dismissAlerts(jobId: string): void
}

export function createFinishedAlert(job: Job): JobAlert {
  const { id: jobId, name } = job
  if (job.status !== 'succeeded') {
    const body = job.errorMessage ?? 'Tap to see what went wrong.'
    return { jobId, tone: 'danger', title: `${name} failed`, body }
  }
  const warning = getNoSubtitlesWarning(job)
  if (warning) return { jobId, tone: 'warning', title: `${name} has no subtitles`, body: warning }
  const body = `${getSuccessTitle(job)}. Tap to open.`
  return { jobId, tone: 'success', title: `${name} is done`, body }
}

/**
 * Sends a notification when a job ends or pauses. It listens for the life of the queue, because
 * timers and rendering stop in the background, and Android can unmount the UI while a job runs.
 */
export function createJobAlertStore(
  notifier: Notifier,
  { jobQueue, isEnabled }: { jobQueue: JobQueue; isEnabled: () => boolean },
) {
  const store = createStore<JobAlertState>()((set, get) => ({
    banners: [],
    dismissBanner(jobId) {
      const banners = get().banners.filter((banner) => banner.jobId !== jobId)
      if (banners.length < get().banners.length) set({ banners })
    },
    dismissAlerts(jobId) {
      get().dismissBanner(jobId)
      // A notification that stays still opens its job, so the failure needs no message.
      notifier.dismissNotification(jobId).catch(() => {})
    },
  }))

  /** Resolves to whether the notification was shown. */
  async function sendNotification({ jobId, title, body }: JobNotification): Promise<boolean> {
    try {
      if ((await notifier.getPermission()) !== 'granted') return false
      await notifier.showNotification({ jobId, title, body })
      return true
    } catch {
      return false
    }
  }

  async function sendFinishedAlert(job: Job): Promise<void> {
    const alert = createFinishedAlert(job)
    if (await sendNotification(alert)) return
    store.getState().dismissBanner(job.id)
    store.setState(({ banners }) => ({ banners: [...banners, alert] }))
  }

  jobQueue.addEventListener(({ type, job }) => {
    if (!isEnabled()) return
    if (type === 'finished') {
      void sendFinishedAlert(job)
    } else {
      const body = 'Open Subweld to continue from where it stopped.'
      void sendNotification({ jobId: job.id, title: `${job.name} is paused`, body })
    }
  })

  return store
}
