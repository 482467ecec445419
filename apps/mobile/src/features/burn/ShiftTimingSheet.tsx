import { formatCount } from '@subweld/core/formatting'
import { isInsideVideo, type SubtitleDocument } from '@subweld/core/subtitles'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AnnouncedText } from '@/components/AnnouncedText'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Chip } from '@/components/Chip'
import { TextField } from '@/components/TextField'
import { useServices, useStores } from '@/stores/stores-context'
import { spacing, typography } from '@/theme/tokens'
import { formatCueTime } from './cue-time'
import { formatOffset, formatSeconds, MAX_OFFSET_MS, parseSeconds } from './timing-shift'

const STEPS_MS = [-1000, -100, 100, 1000]

interface ShiftTimingSheetProps {
  document: SubtitleDocument
  onClose: () => void
}

export function ShiftTimingSheet({ document, onClose }: ShiftTimingSheetProps) {
  const { device } = useServices()
  const { burnDraft } = useStores()
  const savedOffsetMs = useStore(burnDraft, (state) => state.offsetMs)
  const videoDurationMs = useStore(burnDraft, (state) => state.video?.durationMs)
  const [isEarlier, setIsEarlier] = useState(savedOffsetMs < 0)
  const [secondsText, setSecondsText] = useState(formatSeconds(savedOffsetMs))

  const distanceMs = parseSeconds(secondsText)
  const offsetMs = isEarlier && distanceMs ? -distanceMs : (distanceMs ?? 0)
  const [firstCue] = document.cues
  const hiddenCueCount = document.cues.filter(
    (cue) => !isInsideVideo(cue, { videoDurationMs, offsetMs }),
  ).length

  function changeOffset(newOffsetMs: number) {
    device.playHaptic('selection')
    if (newOffsetMs !== 0) setIsEarlier(newOffsetMs < 0)
    setSecondsText(formatSeconds(Math.min(MAX_OFFSET_MS, Math.abs(newOffsetMs))))
  }

  function applyOffset() {
    onClose()
    void burnDraft.getState().setOffset(offsetMs)
  }

  return (
    <BottomSheet
      title="Shift timing"
      message="Move every cue, when the subtitles come before or after the speech."
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Reset" onPress={() => changeOffset(0)} />
          <Button label="Apply" isDisabled={distanceMs === null} onPress={applyOffset} />
        </ButtonRow>
      }
    >
      <View role="radiogroup" aria-label="Direction" style={styles.row}>
        <Chip label="Earlier" isSelected={isEarlier} onPress={() => setIsEarlier(true)} />
        <Chip label="Later" isSelected={!isEarlier} onPress={() => setIsEarlier(false)} />
      </View>
      <TextField
        aria-label="Seconds"
        inputMode="decimal"
        selectTextOnFocus
        value={secondsText}
        accessory={<AppText color="secondary">seconds {isEarlier ? 'earlier' : 'later'}</AppText>}
        errorMessage={distanceMs === null ? 'Enter up to 600 seconds, in steps of 0.1.' : null}
        onChangeText={setSecondsText}
        style={styles.secondsInput}
      />
      <View style={styles.row}>
        {STEPS_MS.map((stepMs) => (
          <Button
            key={stepMs}
            isCompact
            variant="secondary"
            label={formatOffset(stepMs).replace(/(?:\.0)? s$/, '')}
            accessibilityLabel={`${formatSeconds(stepMs)} seconds ${stepMs < 0 ? 'earlier' : 'later'}`}
            onPress={() => changeOffset(offsetMs + stepMs)}
            style={styles.step}
          />
        ))}
      </View>
      <AnnouncedText
        variant="detail"
        color={hiddenCueCount > 0 ? 'warning' : 'secondary'}
        isTabular
        style={styles.outcome}
      >
        {hiddenCueCount > 0 || !firstCue
          ? `${formatCount(hiddenCueCount, 'cue')} will fall outside the video.`
          : `The first cue will show at ${formatCueTime(Math.max(0, firstCue.startMs + offsetMs))}.`}
      </AnnouncedText>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondsInput: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  step: { flex: 1 },
  outcome: { marginTop: spacing.xs },
})
