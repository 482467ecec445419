import { EventEmitter } from 'expo'
import { useState } from 'react'
import { View } from 'react-native'

/** A test reaches the player through the `player` prop of the view, and can `emit` its events. */
export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = Object.assign(new EventEmitter(), {
      source,
      status: 'readyToPlay',
      play: jest.fn(),
      pause: jest.fn(),
    })
    configurePlayer?.(newPlayer)
    return newPlayer
  })
  return player
}

export function VideoView(props) {
  return <View testID="video-view" {...props} />
}
