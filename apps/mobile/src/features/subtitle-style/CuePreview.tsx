import { formatClockTime } from '@subweld/core/formatting'
import type { MediaInput } from '@subweld/core/media'
import { listPreviewCues, SAMPLE_CUE, type SubtitleStyle } from '@subweld/core/subtitle-rendering'
import { getCuePlainText, type SubtitleDocument } from '@subweld/core/subtitles'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AnnouncedText } from '@/components/AnnouncedText'
import { IconButton } from '@/components/IconButton'
import { PreviewCard } from './PreviewCard'
import { useSubtitlePreview } from './use-subtitle-preview'

interface CuePreviewProps {
  video: MediaInput
  document: SubtitleDocument
  offsetMs: number
  /** Null for ASS. */
  style: SubtitleStyle | null
}

/** One of the file's cues on a frame of the video, with buttons that step through the others. */
export function CuePreview({ video, document, offsetMs, style }: CuePreviewProps) {
  const { cues, initialIndex, getFrameTime } = listPreviewCues(document.cues, {
    durationMs: video.durationMs,
    offsetMs,
  })
  const [steppedIndex, setSteppedIndex] = useState<number | null>(null)
  const index = steppedIndex ?? initialIndex
  const cue = cues[index] ?? SAMPLE_CUE
  const frameTimeMs = getFrameTime(index)
  const preview = useSubtitlePreview({ document, video }, { cue, frameTimeMs, style })

  return (
    <PreviewCard
      preview={preview}
      frameSize={video}
      cueText={getCuePlainText(document, cue)}
      toolbar={
        <View style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            color="primary"
            accessibilityLabel="Previous cue"
            isDisabled={index <= 0}
            onPress={() => setSteppedIndex(index - 1)}
          />
          <AnnouncedText
            variant="detail"
            color="secondary"
            isTabular
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.position}
          >
            {`Cue ${cue.cueIndex.toLocaleString('en')} of ${document.cueCount.toLocaleString('en')} · ${formatClockTime(frameTimeMs)}`}
          </AnnouncedText>
          <IconButton
            icon={ChevronRight}
            color="primary"
            accessibilityLabel="Next cue"
            isDisabled={index >= cues.length - 1}
            onPress={() => setSteppedIndex(index + 1)}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
})
