import { useEffect, type ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, contentColumn, radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens'
import { AppText } from './AppText'
import { SheetWindow } from './SheetWindow'

const DISMISS_DRAG_DISTANCE = 80
const TRANSITION = { duration: TRANSITION_DURATION_MS }

interface BottomSheetProps {
  title: string
  message?: string
  /** Called when the user taps the backdrop, drags the sheet down or presses Android's back. */
  onClose: () => void
  /** Actions that stay visible while `children` scroll. */
  footer?: ReactNode
  children?: ReactNode
}

/** Open while it is mounted. Unmount it before opening a system picker or the share sheet. */
export function BottomSheet({ title, message, onClose, footer, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const offset = useSharedValue(windowHeight / 2)
  useEffect(() => offset.set(withTiming(0, TRANSITION)), [offset])

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, TRANSITION))
      if (event.translationY > DISMISS_DRAG_DISTANCE) onClose()
    })
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }))

  return (
    <SheetWindow onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View style={[styles.backdrop, backdropStyle]}>
            <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.fill} />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.heading}>
                <View style={styles.handle} />
                <AppText role="heading" variant="header" numberOfLines={2}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {message !== undefined && (
                <AppText variant="detail" color="secondary" style={styles.message}>
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetWindow>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.screen,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  message: { marginBottom: 6 },
  footer: { paddingTop: spacing.md },
})
