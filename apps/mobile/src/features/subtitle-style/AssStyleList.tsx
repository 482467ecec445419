import type { AssStyle } from '@subweld/core/subtitles'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'

/** A typeset file can have hundreds of styles. */
const MAX_ROW_COUNT = 20

export function AssStyleList({ assStyles }: { assStyles: readonly AssStyle[] }) {
  const hiddenCount = assStyles.length - MAX_ROW_COUNT
  return (
    <>
      <Notice
        tone="secondary"
        title="Styles come from the file"
        message="An ASS file sets its own fonts, colours and positions."
      />
      <SectionLabel label="Styles" detail={String(assStyles.length)} />
      <RowGroup>
        {assStyles.slice(0, MAX_ROW_COUNT).map(({ fields }, index) => (
          <ListRow
            key={index}
            label={fields.name ?? ''}
            labelLineCount={2}
            value={[fields.fontname, fields.fontsize].filter(Boolean).join(' · ')}
          />
        ))}
        {hiddenCount > 0 && <ListRow label={`and ${hiddenCount} more`} labelColor="secondary" />}
      </RowGroup>
    </>
  )
}
