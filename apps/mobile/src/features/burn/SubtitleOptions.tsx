import { formatCount } from '@subweld/core/formatting'
import { canChooseEncoding, formatEncoding, type SubtitleDocument } from '@subweld/core/subtitles'
import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Languages from 'lucide-react-native/icons/languages'
import Palette from 'lucide-react-native/icons/palette'
import Timer from 'lucide-react-native/icons/timer'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useStores } from '@/stores/stores-context'
import { FirstCueRow } from './FirstCueRow'
import type { SubtitleSheet } from './SubtitleSheetHost'
import { formatOffset } from './timing-shift'

interface SubtitleOptionsProps {
  document: SubtitleDocument
  correctionCount: number
  onOpenSheet: (sheet: SubtitleSheet) => void
}

/** The rows under a valid subtitle file. */
export function SubtitleOptions({ document, correctionCount, onOpenSheet }: SubtitleOptionsProps) {
  const { burnDraft } = useStores()
  const offsetMs = useStore(burnDraft, (state) => state.offsetMs)
  const hasVideo = useStore(burnDraft, (state) => state.video !== null)
  const warningCount = document.problems.length

  return (
    <RowGroup>
      <FirstCueRow document={document} />
      {warningCount > 0 && (
        <ListRow
          icon={TriangleAlert}
          iconColor="warning"
          label={formatCount(warningCount, 'warning')}
          value="View"
          onPress={() => router.push('/burn/errors')}
        />
      )}
      {correctionCount > 0 && (
        <ListRow
          icon={CircleCheck}
          iconColor="success"
          label={formatCount(correctionCount, 'correction')}
          value="Review"
          onPress={() => router.push({ pathname: '/burn/errors', params: { tab: 'corrections' } })}
        />
      )}
      {document.format === 'ass' && (
        <ListRow
          icon={Palette}
          label="Styles come from the file"
          value={hasVideo ? 'Preview' : undefined}
          onPress={hasVideo ? () => router.push('/burn/style') : undefined}
        />
      )}
      <ListRow
        icon={Timer}
        label="Shift timing"
        value={formatOffset(offsetMs)}
        onPress={() => onOpenSheet({ type: 'shift' })}
      />
      {canChooseEncoding(document) && (
        <ListRow
          icon={Languages}
          label="Choose encoding"
          value={formatEncoding(document.encoding)}
          onPress={() => onOpenSheet({ type: 'encoding' })}
        />
      )}
    </RowGroup>
  )
}
