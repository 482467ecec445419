import type { NotificationPermission, Notifier } from '@subweld/core/services'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const CHANNEL_ID = 'job-results'

/** Android 13 reports "denied" before it has ever asked, so `canAskAgain` decides. */
function getPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Finished jobs',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is visible.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await createAndroidChannel()
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      })
      return granted ? 'granted' : 'denied'
    },

    async showNotification({ jobId, title, body }) {
      await createAndroidChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: jobId,
        content: { title, body, data: { jobId }, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      })
    },

    dismissNotification: (jobId) => Notifications.dismissNotificationAsync(jobId),

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const jobId = response?.notification.request.content.data?.jobId
        if (typeof jobId !== 'string') return
        // A listener that is added later must not open the same job again.
        Notifications.clearLastNotificationResponse()
        listener(jobId)
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      handleResponse(Notifications.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}
