import { formatFrameSize } from '@subweld/core/formatting'
import { isSameShape, suggestFrameSize, type FrameSize } from '@subweld/core/media'
import { Image } from 'expo-image'
import Proportions from 'lucide-react-native/icons/proportions'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useServices, useStores } from '@/stores/stores-context'
import { colors, spacing } from '@/theme/tokens'

const DIAGRAM_HEIGHT = 56

/** Offers the size of most clips when the first clip's shape would give them bars. */
export function FrameSizeNotice() {
  const { fileStore } = useServices()
  const { clips, frameSize, setFrameSize } = useStore(useStores().mergeDraft)
  const [firstClip] = clips
  const suggestedSize = suggestFrameSize(clips)
  if (!firstClip || !suggestedSize) return null

  const outputSize: FrameSize = frameSize ?? firstClip
  const paddedClips = clips.filter((clip) => !isSameShape(clip, outputSize))
  const thumbnailUri = paddedClips[0]?.thumbnailUri

  return (
    <Notice
      tone="secondary"
      icon={Proportions}
      title={`${paddedClips.length} of ${clips.length} clips will get black bars`}
      message={
        frameSize
          ? 'The video has the shape of most clips.'
          : 'The video takes the first clip’s shape, and most clips have another.'
      }
    >
      <View style={styles.row}>
        <View style={[styles.diagram, { aspectRatio: outputSize.width / outputSize.height }]}>
          {thumbnailUri && (
            <Image
              source={{ uri: fileStore.getViewUri(thumbnailUri) }}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Button
          variant="tinted"
          isCompact
          label={`Use ${formatFrameSize(frameSize ? firstClip : suggestedSize)} instead`}
          onPress={() => setFrameSize(frameSize ? null : suggestedSize)}
          style={styles.button}
        />
      </View>
    </Notice>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  diagram: {
    height: DIAGRAM_HEIGHT,
    maxWidth: '40%',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.black,
  },
  button: { flex: 1 },
})
