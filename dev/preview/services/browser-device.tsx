import type { Device } from '@subweld/core/services'
import { showSystemSheet } from '../sheets/system-sheet'

export function createBrowserDevice(): Device {
  return {
    playHaptic: () => {},
    copyText: (text) => navigator.clipboard.writeText(text),
    async openSystemSettings() {
      void showSystemSheet('System settings', () => (
        <p>
          A phone opens its settings for Subweld here. In the preview, use the switches beside the
          phone, or the browser’s site settings for notifications.
        </p>
      ))
    },
    // FFmpeg runs on the host, whether or not the screen is on.
    setKeepAwake: async () => {},
  }
}
