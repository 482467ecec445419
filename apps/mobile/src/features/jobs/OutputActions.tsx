import type { Job } from '@subweld/core/jobs'
import Download from 'lucide-react-native/icons/download'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { PhotosDeniedSheet } from '@/components/PhotosDeniedSheet'
import { usePhotosSave } from '@/hooks/use-photos-save'
import { saveOutputToPhotos } from '@/stores/job-outputs'
import { useServices } from '@/stores/stores-context'
import { spacing } from '@/theme/tokens'
import { useOutputCommands } from './use-output-commands'

export function OutputActions({ job }: { job: Job }) {
  const { fileExporter } = useServices()
  const { openLocation, playOutput, shareOutput } = useOutputCommands(job)
  const photosSave = usePhotosSave()

  return (
    <>
      <Button icon={FolderOpen} label="Open file location" onPress={() => void openLocation()} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Play}
          label="Play"
          onPress={playOutput}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Share}
          label="Share"
          onPress={shareOutput}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Download}
          label="Photos"
          accessibilityLabel="Save to Photos"
          isBusy={photosSave.status === 'saving'}
          onPress={() => void photosSave.runSave(() => saveOutputToPhotos(fileExporter, job))}
          style={styles.button}
        />
      </View>
      {photosSave.status === 'denied' && <PhotosDeniedSheet onClose={photosSave.reset} />}
    </>
  )
}

// Each button takes the width of its label, so three fit a 320-point screen and wrap at large text.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
})
