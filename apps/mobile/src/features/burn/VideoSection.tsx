import { formatClockTime, formatFileSize, formatFrameSize } from '@subweld/core/formatting'
import type { MediaInput } from '@subweld/core/media'
import Film from 'lucide-react-native/icons/film'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import { AccessDeniedNotice } from '@/components/AccessDeniedNotice'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { TextButton } from '@/components/TextButton'
import { Thumbnail } from '@/components/Thumbnail'
import { VideoPoster } from '@/components/VideoPoster'
import { VideoSourceSheet } from '@/components/VideoSourceSheet'
import type { VideoPickResult } from '@/stores/pick-videos'
import { useStores } from '@/stores/stores-context'
import { FilePickerCard } from './FilePickerCard'
import { FileSummary } from './FileSummary'

const MIN_WIDTH_FOR_THUMBNAIL = 350

/** `isCompact` shrinks the video to a row, to leave room for the subtitles' problems. */
export function VideoSection({ isCompact }: { isCompact: boolean }) {
  const { burnDraft } = useStores()
  const video = useStore(burnDraft, (state) => state.video)
  const isPicking = useStore(burnDraft, (state) => state.isPickingVideo)
  const pickResult = useStore(burnDraft, (state) => state.lastVideoPickResult)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <SectionLabel label="Video" />
      {pickResult && <PickFailureNotice result={pickResult} />}
      {video && !isPicking ? (
        <VideoCard video={video} isCompact={isCompact} onChange={() => setIsSheetOpen(true)} />
      ) : (
        <FilePickerCard
          icon={Film}
          label={isPicking ? 'Getting your video…' : 'Pick video'}
          description={
            isPicking ? 'Long or cloud videos can take a while' : 'From your photo library or files'
          }
          isBusy={isPicking}
          onPress={() => setIsSheetOpen(true)}
          style={!isCompact && styles.slot}
        />
      )}
      {isSheetOpen && (
        <VideoSourceSheet
          title="Pick a video"
          onSelect={(source) => void burnDraft.getState().pickVideo(source)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

function PickFailureNotice({ result }: { result: VideoPickResult }) {
  if (result.status === 'denied') return <AccessDeniedNotice />
  if (result.status === 'failed') {
    return <Notice tone="danger" title="No video was added" message={result.message} />
  }
  const [file] = result.rejectedFiles
  return file && <Notice tone="danger" title={`Can’t use ${file.name}`} message={file.message} />
}

interface VideoCardProps {
  video: MediaInput
  isCompact: boolean
  onChange: () => void
}

function VideoCard({ video, isCompact, onChange }: VideoCardProps) {
  const { width, fontScale } = useWindowDimensions()
  const hasRoomForThumbnail = width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL
  const picture = { uri: video.thumbnailUri, durationMs: video.durationMs }
  const facts = [formatFrameSize(video), formatFileSize(video.sizeBytes)]
  return (
    <Card isFlush>
      {!isCompact && <VideoPoster {...picture} frameSize={video} />}
      <FileSummary
        name={video.name}
        facts={
          isCompact && hasRoomForThumbnail ? facts : [formatClockTime(video.durationMs), ...facts]
        }
        leading={isCompact && hasRoomForThumbnail && <Thumbnail {...picture} />}
        accessory={
          <TextButton label="Change" accessibilityLabel="Change video" onPress={onChange} />
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({ slot: { flexGrow: 2, maxHeight: 340 } })
