import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { ProgressBar } from '@/components/ProgressBar'
import { useStores } from '@/stores/stores-context'
import { spacing } from '@/theme/tokens'

/** Shows only once a validation has yielded, so a short one does not flash. */
export function ValidationProgress() {
  const progress = useStore(useStores().burnDraft, (state) => state.validationProgress)
  if (!progress) return null
  return (
    <View style={styles.container}>
      <AppText variant="detail" color="secondary" isCentered isTabular>
        Checking subtitles… {Math.floor(progress * 100)}%
      </AppText>
      <ProgressBar progress={progress} accessibilityLabel="Checking subtitles" />
    </View>
  )
}

const styles = StyleSheet.create({ container: { gap: spacing.sm, paddingBottom: spacing.xs } })
