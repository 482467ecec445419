import type { NotificationPermission, Notifier } from '@subweld/core/services'
import { readSwitches } from '../switches'

export function createBrowserNotifier(): Notifier {
  const notificationsByJobId = new Map<string, Notification>()
  const tapListeners = new Set<(jobId: string) => void>()

  async function getPermission(): Promise<NotificationPermission> {
    if (readSwitches().deniesNotifications) return 'denied'
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await Notification.requestPermission()
      return getPermission()
    },
    async showNotification({ jobId, title, body }) {
      const notification = new Notification(title, { body, tag: jobId })
      notification.addEventListener('click', () => {
        window.focus()
        notification.close()
        tapListeners.forEach((listener) => listener(jobId))
      })
      notificationsByJobId.set(jobId, notification)
    },
    async dismissNotification(jobId) {
      notificationsByJobId.get(jobId)?.close()
      notificationsByJobId.delete(jobId)
    },
    addTapListener(listener) {
      tapListeners.add(listener)
      return () => tapListeners.delete(listener)
    },
  }
}
