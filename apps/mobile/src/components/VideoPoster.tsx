import type { FrameSize } from '@subweld/core/media'
import type { ComponentProps } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Thumbnail } from './Thumbnail'

const MAX_WINDOW_HEIGHT_RATIO = 0.36

type VideoPosterProps = ComponentProps<typeof Thumbnail> & { frameSize: FrameSize }

/** A full-width `Thumbnail` in the video's shape, no taller than about a third of the window. */
export function VideoPoster({ frameSize, style, ...thumbnailProps }: VideoPosterProps) {
  const { height: windowHeight } = useWindowDimensions()
  const shape = {
    aspectRatio: frameSize.width / frameSize.height,
    maxHeight: windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  }
  return <Thumbnail style={[styles.poster, shape, style]} {...thumbnailProps} />
}

// Yoga narrows a view to keep its aspect ratio under maxHeight, unless minWidth holds it.
const styles = StyleSheet.create({ poster: { width: '100%', minWidth: '100%' } })
