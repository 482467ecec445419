import { useServices } from '@/stores/stores-context'
import { Button } from './Button'
import { Notice } from './Notice'

/** Explains a denied permission, and links to system settings. */
export function AccessDeniedNotice({
  title = 'Subweld can’t reach your videos',
  message = 'It needs access to read the videos that you pick. Allow access in system settings, then try again.',
}: {
  title?: string
  message?: string
}) {
  const { device } = useServices()
  return (
    <Notice tone="danger" title={title} message={message}>
      <Button
        variant="secondary"
        isCompact
        label="Open system settings"
        onPress={() => void device.openSystemSettings()}
      />
    </Notice>
  )
}
