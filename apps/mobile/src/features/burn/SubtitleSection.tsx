import { formatCount } from '@subweld/core/formatting'
import { formatEncoding, listCorrections, type SubtitleDocument } from '@subweld/core/subtitles'
import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import ListX from 'lucide-react-native/icons/list-x'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { TextButton } from '@/components/TextButton'
import { useStores } from '@/stores/stores-context'
import { colors, radii } from '@/theme/tokens'
import { CorrectionCard } from './CorrectionCard'
import { DraftProblemCard } from './DraftProblemCard'
import { FilePickerCard } from './FilePickerCard'
import { FileSummary } from './FileSummary'
import { FirstCueRow } from './FirstCueRow'
import { MissingFontsNotice } from './MissingFontsNotice'
import { NoVisibleCueNotice } from './NoVisibleCueNotice'
import { formatProblemCounts, splitBySeverity } from './problem-labels'
import { RejectedSubtitleNotice } from './RejectedSubtitleNotice'
import { SubtitleOptions } from './SubtitleOptions'
import { SubtitleSheetHost, useSubtitleSheets } from './SubtitleSheetHost'

export function SubtitleSection() {
  const { burnDraft } = useStores()
  const document = useStore(burnDraft, (state) => state.document)
  const isValidating = useStore(burnDraft, (state) => state.validationProgress !== null)
  const { sheet, openSheet, dismissSheet, replaceSubtitle } = useSubtitleSheets()

  if (!document) {
    return (
      <>
        <SectionLabel label="Subtitles" />
        <RejectedSubtitleNotice />
        <FilePickerCard
          icon={FileText}
          label={isValidating ? 'Checking your subtitles…' : 'Pick subtitles'}
          description="SRT or ASS, checked line by line"
          isBusy={isValidating}
          onPress={replaceSubtitle}
          style={styles.slot}
        />
      </>
    )
  }

  const { errors } = splitBySeverity(document.problems)
  const [firstError] = errors
  const corrections = listCorrections(document)
  const onlyCorrection = corrections.length === 1 ? corrections[0] : undefined
  return (
    <>
      <SectionLabel label="Subtitles" />
      <RejectedSubtitleNotice />
      <SubtitleCard document={document} errorCount={errors.length} onChange={replaceSubtitle} />
      <NoVisibleCueNotice document={document} onShiftTiming={() => openSheet({ type: 'shift' })} />
      <MissingFontsNotice problems={document.problems} />
      {firstError ? (
        <>
          <DraftProblemCard
            problem={firstError}
            document={document}
            onOpenSheet={openSheet}
            onReplace={replaceSubtitle}
          />
          {document.cueCount > 0 && (
            <RowGroup>
              <ListRow
                icon={ListX}
                label={formatProblemCounts(document.problems)}
                value="View all"
                onPress={() => router.push('/burn/errors')}
              />
              {document.cues.length > 0 && <FirstCueRow document={document} />}
            </RowGroup>
          )}
        </>
      ) : (
        onlyCorrection && <CorrectionCard correction={onlyCorrection} />
      )}
      {document.valid && (
        <SubtitleOptions
          document={document}
          correctionCount={corrections.length}
          onOpenSheet={openSheet}
        />
      )}
      <SubtitleSheetHost sheet={sheet} onClose={dismissSheet} />
    </>
  )
}

interface SubtitleCardProps {
  document: SubtitleDocument
  errorCount: number
  onChange: () => void
}

function SubtitleCard({ document, errorCount, onChange }: SubtitleCardProps) {
  const { name, format, cueCount, encoding } = document
  const facts =
    cueCount > 0
      ? [format.toUpperCase(), formatCount(cueCount, 'cue'), formatEncoding(encoding)]
      : ['No cues read']
  return (
    <Card isFlush>
      <FileSummary
        name={name}
        facts={facts}
        leading={
          <View style={styles.iconTile}>
            <FileText size={20} color={colors.primary} />
          </View>
        }
        accessory={
          errorCount > 0 ? (
            <Badge tone="danger" label={formatCount(errorCount, 'error')} />
          ) : (
            <TextButton label="Change" accessibilityLabel="Change subtitles" onPress={onChange} />
          )
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, maxHeight: 260 },
  iconTile: { padding: 10, borderRadius: radii.control, backgroundColor: colors.raised },
})
