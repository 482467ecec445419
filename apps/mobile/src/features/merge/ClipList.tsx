import { compareClips, type MediaInput } from '@subweld/core/media'
import { useEffect, useRef, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import type { FlatList } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import type { VideoPickResult } from '@/stores/pick-videos'
import { useServices, useStores } from '@/stores/stores-context'
import { screenContent } from '@/theme/tokens'
import { ClipCard } from './ClipCard'

/** Leaves shorter movements to the scroll view and to iOS's swipe-back gesture. */
const DRAG_ACTIVATION_DISTANCE = 12

function hasPickProblem(result: VideoPickResult): boolean {
  return result.status !== 'picked' || result.rejectedFiles.length + result.excessCount > 0
}

/** The draft's clips, which the user drags into order. */
export function ClipList({ header, footer }: { header: ReactElement; footer: ReactElement }) {
  const { device } = useServices()
  const { clips, lastPickResult, moveClip, removeClip } = useStore(useStores().mergeDraft)
  const differences = compareClips(clips)
  const listRef = useRef<FlatList<MediaInput>>(null)

  // Add clips is under the list, and a refused file is named above it.
  useEffect(() => {
    if (lastPickResult && hasPickProblem(lastPickResult))
      listRef.current?.scrollToOffset({ offset: 0 })
  }, [lastPickResult])

  return (
    <DraggableFlatList
      ref={listRef}
      data={[...clips]}
      keyExtractor={(clip) => clip.id}
      initialNumToRender={clips.length}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={styles.list}
      contentContainerStyle={screenContent}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onDragBegin={() => device.playHaptic('impact')}
      onPlaceholderIndexChange={() => device.playHaptic('selection')}
      onDragEnd={({ from, to }) => moveClip(from, to)}
      renderItem={({ item: clip, drag, isActive }) => (
        <ClipCard
          clip={clip}
          clipCount={clips.length}
          differences={differences[clip.order] ?? []}
          isDragging={isActive}
          onDragStart={drag}
          onMove={(toIndex) => {
            moveClip(clip.order, toIndex)
            AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`)
          }}
          onRemove={() => {
            device.playHaptic('impact')
            removeClip(clip.id)
          }}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
