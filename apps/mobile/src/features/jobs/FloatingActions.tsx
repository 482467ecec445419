import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Combine from 'lucide-react-native/icons/combine'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { contentColumn, radii, spacing } from '@/theme/tokens'

/** Below this width the two pills fit side by side only without their icons. */
const MIN_WIDTH_WITH_ICONS = 350

/** Floats over the job list. `onHeightChange` lets the list scroll its last row clear of it. */
export function FloatingActions({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS
  return (
    <View
      style={styles.actions}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <Button
        variant="secondary"
        icon={hasIcons ? Combine : undefined}
        label="Join videos"
        onPress={() => router.navigate('/merge')}
        style={styles.pill}
      />
      <Button
        icon={hasIcons ? Captions : undefined}
        label="Burn subtitles"
        onPress={() => router.navigate('/burn')}
        style={styles.pill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    ...contentColumn,
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.screen,
    pointerEvents: 'box-none',
  },
  pill: {
    paddingHorizontal: spacing.screen,
    borderRadius: radii.pill,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.55)',
  },
})
