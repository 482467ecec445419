import type { SubtitleDocument } from '@subweld/core/subtitles'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { useServices, useStores } from '@/stores/stores-context'
import { spacing } from '@/theme/tokens'
import { shareSubtitle } from './share-subtitle'

/** A header button that shares the file once it differs from the one that the user picked. */
export function ShareSubtitleButton({ document }: { document: SubtitleDocument }) {
  const services = useServices()
  const { toast } = useStores()
  const isReencoded = document.cueCount > 0 && document.encoding !== 'utf-8'
  if (document.edits.size === 0 && !isReencoded) return null

  const showError = (error: unknown) =>
    toast.getState().showError(error, 'The file couldn’t be shared. Your phone may be full.')
  return (
    <IconButton
      icon={Share}
      iconSize={22}
      color="accent"
      accessibilityLabel="Share the corrected file"
      onPress={() => void shareSubtitle(services, document).catch(showError)}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.gap } })
