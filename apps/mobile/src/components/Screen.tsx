import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, contentColumn, screenContent, spacing } from '@/theme/tokens'

interface ScreenProps {
  /** A `ScreenHeader` or `TabHeader`, and anything else that stays above the scrolling content. */
  header?: ReactNode
  /** The screen's actions. They stay above the keyboard and the home bar. */
  footer?: ReactNode
  /** False when `children` is a list that scrolls by itself; give it the `screenContent` style. */
  isScrollable?: boolean
  /** True for a tab, whose tab bar already clears the home bar. */
  isTab?: boolean
  children: ReactNode
}

/** The frame of every screen: safe areas, keyboard handling and a readable content width. */
export function Screen({ header, footer, isScrollable = true, isTab, children }: ScreenProps) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  }

  return (
    <View style={[styles.screen, safeArea]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          <View
            style={styles.actions}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

/** Leaves room for an error message under the focused field. */
const FOCUSED_FIELD_CLEARANCE = 48

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  content: { ...screenContent, flexGrow: 1, gap: spacing.gap },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.canvas },
  actions: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 12,
  },
})
