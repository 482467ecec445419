import type { FrameSize } from '@subweld/core/media'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { AnnouncedText } from '@/components/AnnouncedText'
import { Card } from '@/components/Card'
import { TextButton } from '@/components/TextButton'
import { useServices } from '@/stores/stores-context'
import { colors, contentColumn, radii, sizes, spacing } from '@/theme/tokens'
import type { PreviewState } from './use-subtitle-preview'

const MAX_WINDOW_FRACTION = 0.37
/** Leaves room for the focused field between the preview and the keyboard. */
const MAX_WINDOW_FRACTION_WITH_KEYBOARD = 0.17
const CARD_BORDER_WIDTH = 1
const MIN_PICTURE_HEIGHT = 96

interface PreviewCardProps {
  preview: PreviewState
  frameSize: FrameSize
  /** The words in the picture, for screen readers. */
  cueText: string
  /** A bar of touch-target height under the picture. It is hidden while the keyboard is open. */
  toolbar?: ReactNode
}

/** The picture that libass drew, shown whole, with nothing over the subtitle. */
export function PreviewCard({ preview, frameSize, cueText, toolbar }: PreviewCardProps) {
  const { fileStore } = useServices()
  const window = useWindowDimensions()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)

  const width =
    Math.min(window.width, sizes.maxContentWidth) - 2 * (spacing.screen + CARD_BORDER_WIDTH)
  const maxHeight = isKeyboardVisible
    ? window.height * MAX_WINDOW_FRACTION_WITH_KEYBOARD
    : window.height * MAX_WINDOW_FRACTION - (toolbar ? sizes.touchTarget : 0)
  const fullHeight = (width * frameSize.height) / frameSize.width
  const height = Math.max(MIN_PICTURE_HEIGHT, Math.min(fullHeight, maxHeight))
  // A picture that is narrower than the card gets a margin and corners of its own.
  const insetHeight = height - 2 * spacing.sm
  const insetSize = {
    width: (insetHeight * frameSize.width) / frameSize.height,
    height: insetHeight,
  }

  return (
    <View style={styles.column}>
      <Card isFlush>
        <View style={[styles.picture, { height }]}>
          {preview.imageUri && (
            <Image
              accessible
              accessibilityLabel={`Preview: ${cueText}`}
              source={{ uri: fileStore.getViewUri(preview.imageUri) }}
              cachePolicy="none"
              contentFit="contain"
              style={[
                height < fullHeight ? { ...styles.inset, ...insetSize } : StyleSheet.absoluteFill,
                preview.isLoading && styles.outdated,
              ]}
            />
          )}
          {preview.isLoading && (
            <ActivityIndicator aria-label="Drawing the preview" color={colors.primary} />
          )}
          {preview.hasFailed && !preview.isLoading && (
            <>
              <AnnouncedText role="alert" variant="detail" color="secondary" isCentered>
                The preview couldn’t be drawn.
              </AnnouncedText>
              <TextButton label="Try again" onPress={preview.retry} />
            </>
          )}
        </View>
        {!isKeyboardVisible && toolbar}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  picture: { alignItems: 'center', justifyContent: 'center' },
  inset: { position: 'absolute', borderRadius: radii.thumbnail },
  outdated: { opacity: 0.6 },
})
