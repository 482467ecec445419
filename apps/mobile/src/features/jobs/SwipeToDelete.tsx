import Trash from 'lucide-react-native/icons/trash'
import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { AppText } from '@/components/AppText'
import { useServices } from '@/stores/stores-context'
import { colors, getTint, radii, spacing } from '@/theme/tokens'

interface SwipeToDeleteProps {
  /** Called when a swipe to the left completes. The row then slides back. */
  onSwipe: () => void
  onSwipingChange: (isSwiping: boolean) => void
  children: ReactNode
}

function renderDeleteAction() {
  return (
    <View aria-hidden style={styles.action}>
      <Trash size={20} color={colors.danger} />
      <AppText variant="label" color="danger">
        Delete
      </AppText>
    </View>
  )
}

export function SwipeToDelete({ onSwipe, onSwipingChange, children }: SwipeToDeleteProps) {
  const { device } = useServices()
  const swipeableRef = useRef<SwipeableMethods>(null)
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={6}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={() => {
        device.playHaptic('selection')
        swipeableRef.current?.close()
        onSwipe()
      }}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  )
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.gap },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: getTint('danger'),
  },
})
