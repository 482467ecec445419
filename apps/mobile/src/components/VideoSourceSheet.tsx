import type { VideoSource } from '@subweld/core/services'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Images from 'lucide-react-native/icons/images'
import { BottomSheet } from './BottomSheet'
import { Button } from './Button'

interface VideoSourceSheetProps {
  title: string
  onSelect: (source: VideoSource) => void
  onClose: () => void
}

/** Asks where to pick videos from. It calls `onClose` before `onSelect`. */
export function VideoSourceSheet({ title, onSelect, onClose }: VideoSourceSheetProps) {
  function selectVideoSource(source: VideoSource) {
    onClose()
    onSelect(source)
  }
  return (
    <BottomSheet title={title} message="Your videos never leave your phone." onClose={onClose}>
      <Button
        variant="secondary"
        icon={Images}
        label="Photo library"
        onPress={() => selectVideoSource('library')}
      />
      <Button
        variant="secondary"
        icon={FolderOpen}
        label="Files"
        onPress={() => selectVideoSource('files')}
      />
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </BottomSheet>
  )
}
