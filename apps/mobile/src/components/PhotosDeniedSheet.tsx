import { useServices } from '@/stores/stores-context'
import { BottomSheet } from './BottomSheet'
import { Button } from './Button'

/** Explains that saving to the photo library was refused, and links to system settings. */
export function PhotosDeniedSheet({ onClose }: { onClose: () => void }) {
  const { device } = useServices()
  return (
    <BottomSheet
      title="Subweld can’t add to Photos"
      message="It needs permission to add videos to your photo library. Allow it in system settings, then try again. Your video is still in Subweld."
      onClose={onClose}
    >
      <Button
        label="Open system settings"
        onPress={() => {
          onClose()
          void device.openSystemSettings()
        }}
      />
      <Button variant="plain" label="Not now" onPress={onClose} />
    </BottomSheet>
  )
}
