import { formatClockTime, formatCount } from '@subweld/core/formatting'
import { getTotalDurationMs, MAX_CLIP_COUNT } from '@subweld/core/media'
import { router } from 'expo-router'
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { DashedButton } from '@/components/DashedButton'
import { DiscardGuard } from '@/components/DiscardGuard'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { VideoSourceSheet } from '@/components/VideoSourceSheet'
import { useMergeJobRequest } from '@/hooks/use-job-request'
import { useStores } from '@/stores/stores-context'
import { spacing } from '@/theme/tokens'
import { ClipList } from './ClipList'
import { ClipStrip } from './ClipStrip'
import { FrameSizeNotice } from './FrameSizeNotice'
import { MergeModeNotice } from './MergeModeNotice'
import { PickResultNotices } from './PickResultNotices'

export function MergeScreen() {
  const { clips, isPicking, lastPickResult, addClips, reset } = useStore(useStores().mergeDraft)
  const request = useMergeJobRequest()
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const openSourceSheet = () => setIsSourceSheetOpen(true)
  const pickResultNotices = lastPickResult && <PickResultNotices result={lastPickResult} />

  const footer = (
    <>
      {clips.length === 1 && !isPicking && (
        <AppText variant="detail" color="secondary" isCentered>
          Add at least one more clip to continue
        </AppText>
      )}
      <Button
        label="Next: Output"
        isDisabled={!request || isPicking}
        onPress={() => router.navigate('/merge/output')}
      />
    </>
  )

  return (
    <>
      <Screen
        header={<ScreenHeader title="Join videos" step="1 of 2" />}
        isScrollable={clips.length === 0}
        footer={
          clips.length > 0 ? (
            footer
          ) : (
            <Button
              icon={Plus}
              label={isPicking ? 'Getting your clips…' : 'Add clips'}
              isBusy={isPicking}
              onPress={openSourceSheet}
            />
          )
        }
      >
        {clips.length > 0 ? (
          <ClipList
            header={
              <View style={styles.listHeader}>
                {pickResultNotices}
                {request && <MergeModeNotice request={request} />}
                <FrameSizeNotice />
                <SectionLabel
                  label={formatCount(clips.length, 'clip')}
                  detail={`${formatClockTime(getTotalDurationMs(clips))} total`}
                />
              </View>
            }
            footer={<ClipListActions onAddClips={openSourceSheet} />}
          />
        ) : (
          <>
            {pickResultNotices}
            <EmptyState
              illustration={<ClipStrip />}
              title="Pick the clips to join"
              message={`Add 2 to ${MAX_CLIP_COUNT} clips, then drag them into order. Matching clips join in seconds, with no loss of quality.`}
            />
          </>
        )}
      </Screen>
      {isSourceSheetOpen && (
        <VideoSourceSheet
          title="Add clips from"
          onSelect={(source) => void addClips(source)}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      <DiscardGuard hasChanges={clips.length > 0} onLeave={reset} />
    </>
  )
}

function ClipListActions({ onAddClips }: { onAddClips: () => void }) {
  const { clips, isPicking, sortClipsByDate } = useStore(useStores().mergeDraft)
  const datedClipCount = clips.filter((clip) => clip.recordedAt !== null).length
  return (
    <View style={styles.listActions}>
      {clips.length < MAX_CLIP_COUNT ? (
        <DashedButton
          icon={Plus}
          label={isPicking ? 'Getting your clips…' : 'Add clips'}
          isBusy={isPicking}
          onPress={onAddClips}
        />
      ) : (
        <AppText variant="detail" color="secondary" isCentered>
          {`You can join up to ${MAX_CLIP_COUNT} clips. Remove one to add another.`}
        </AppText>
      )}
      {datedClipCount >= 2 && (
        <Button
          variant="plain"
          icon={CalendarArrowDown}
          label="Sort by date recorded"
          onPress={sortClipsByDate}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.gap, paddingBottom: spacing.gap },
  listActions: { gap: spacing.xs },
})
