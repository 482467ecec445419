import type { Device, HapticFeedback } from '@subweld/core/services'
import { setStringAsync } from 'expo-clipboard'
import * as Haptics from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings } from 'expo-linking'

const KEEP_AWAKE_TAG = 'running-job'

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export const device: Device = {
  // A phone without a vibration motor needs no report.
  playHaptic: (feedback) => void HAPTICS[feedback]().catch(() => {}),

  async copyText(text) {
    await setStringAsync(text)
  },

  openSystemSettings: openSettings,

  // Android rejects while the app has no activity, when there is no screen to keep on.
  setKeepAwake: (isEnabled) =>
    (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(() => {}),
}
