import type { SourceLine, SubtitleCorrection } from '@subweld/core/subtitles'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useStores } from '@/stores/stores-context'
import { CardHeading } from './CardHeading'
import { LineExcerpt, type ExcerptLine } from './LineExcerpt'

const MAX_LINE_COUNT = 6

function markLines(lines: readonly SourceLine[], change: ExcerptLine['change']): ExcerptLine[] {
  return lines
    .filter(({ text }) => text.trim() !== '')
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ ...line, change }))
}

/** A fix or edit: the original lines, the lines that replace them, and Undo. */
export function CorrectionCard({ correction }: { correction: SubtitleCorrection }) {
  const { burnDraft } = useStores()
  const { lineNumber, originalLines, correctedLines } = correction
  return (
    <Card>
      <CardHeading
        title={`Line ${lineNumber}`}
        badgeLabel={correctedLines.length > 0 ? 'Corrected' : 'Removed'}
        badgeTone="success"
      />
      <LineExcerpt
        lines={[...markLines(originalLines, 'removed'), ...markLines(correctedLines, 'added')]}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Undo2}
        label="Undo"
        accessibilityLabel={`Undo the change to line ${lineNumber}`}
        onPress={() => void burnDraft.getState().undoCorrection(correction)}
      />
    </Card>
  )
}
