import { formatClockTime } from '@subweld/core/formatting'
import { Image } from 'expo-image'
import Film from 'lucide-react-native/icons/film'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useServices } from '@/stores/stores-context'
import { colors, radii, spacing } from '@/theme/tokens'
import { AppText } from './AppText'

interface ThumbnailProps {
  /** A film icon shows when it is null or the image cannot be loaded. */
  uri: string | null
  durationMs?: number
  /** Sets the size. The default is the 88 x 50 of a list row. */
  style?: StyleProp<ViewStyle>
  /** Drawn over the image. */
  children?: ReactNode
}

/** A still frame, shown whole. A blurred copy fills the space that its shape leaves. */
export function Thumbnail({ uri, durationMs, style, children }: ThumbnailProps) {
  const { fileStore } = useServices()
  const source = uri === null ? null : { uri: fileStore.getViewUri(uri) }
  return (
    <View style={[styles.frame, style ?? styles.rowSize]}>
      <Film size={22} color={colors.secondary} />
      {source && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={source} contentFit="cover" blurRadius={16} style={styles.background} />
          <View style={styles.dimmer} />
          <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
        </View>
      )}
      {durationMs !== undefined && (
        <View style={styles.duration}>
          <AppText variant="label" color="white" isTabular maxFontSizeMultiplier={1.3}>
            {formatClockTime(durationMs)}
          </AppText>
        </View>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  rowSize: { width: 88, height: 50, borderRadius: radii.thumbnail },
  background: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.3 }] },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: colors.black, opacity: 0.35 },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.scrim,
  },
})
