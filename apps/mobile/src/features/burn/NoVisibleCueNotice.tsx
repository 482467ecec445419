import { formatClockTime, formatCount } from '@subweld/core/formatting'
import {
  findTimelineStartHours,
  isInsideVideo,
  type Cue,
  type SubtitleDocument,
  type VideoTiming,
} from '@subweld/core/subtitles'
import Timer from 'lucide-react-native/icons/timer'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useStores } from '@/stores/stores-context'
import { useHasNoVisibleCue } from './use-has-no-visible-cue'

interface NoVisibleCueNoticeProps {
  document: SubtitleDocument
  onShiftTiming: () => void
}

/** Warns that the output would have no subtitles, and offers to move the cues into the video. */
export function NoVisibleCueNotice({ document: { cues }, onShiftTiming }: NoVisibleCueNoticeProps) {
  const { burnDraft } = useStores()
  const videoDurationMs = useStore(burnDraft, (state) => state.video?.durationMs ?? 0)
  const offsetMs = useStore(burnDraft, (state) => state.offsetMs)
  if (!useHasNoVisibleCue()) return null

  const timing = { videoDurationMs, offsetMs }
  const hours = findTimelineStartHours(cues, timing)
  return (
    <Notice tone="warning" title="No subtitles would show" message={describeCause(cues, timing)}>
      {hours === null ? (
        <Button
          isCompact
          variant="secondary"
          icon={Timer}
          label="Shift timing"
          onPress={onShiftTiming}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon={WandSparkles}
          label={`Move ${formatCount(hours, 'hour')} earlier`}
          onPress={() => void burnDraft.getState().subtractTimelineStart()}
        />
      )}
    </Notice>
  )
}

function describeCause(cues: readonly Cue[], timing: Required<VideoTiming>): string {
  if (cues.some((cue) => isInsideVideo(cue, timing))) {
    return 'Each cue inside the video has no text, or ends as soon as it starts.'
  }
  const startMs = (cues[0]?.startMs ?? 0) + timing.offsetMs
  if (startMs < timing.videoDurationMs) return 'The timing shift moves every cue out of the video.'
  return `The first cue starts at ${formatClockTime(startMs)}, but the video ends at ${formatClockTime(timing.videoDurationMs)}.`
}
