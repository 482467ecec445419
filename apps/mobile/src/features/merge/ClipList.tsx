import { compareClips, type MediaInput } from '@subweld/core/media'
import { useEffect, useRef, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import type { FlatList } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import type { VideoPickResult } from '@/stores/pick-videos'
import { useServices, useStores } from '@/stores/stores-context'
import { contentColumn, screenContent, sizes, spacing } from '@/theme/tokens'
import { ClipCard } from './ClipCard'

/** Limits the drag gesture to the handles' column, so that it never takes iOS's swipe-back. */
const DRAG_AREA = { right: 0, width: spacing.screen + sizes.touchTarget }
/** Below the scroll view's threshold, so that a drag in that column wins over scrolling. */
const DRAG_ACTIVATION_DISTANCE = 2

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
      dragHitSlop={DRAG_AREA}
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

const styles = StyleSheet.create({ list: { ...contentColumn, flex: 1 } })
