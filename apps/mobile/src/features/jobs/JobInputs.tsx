import { MISSING_INPUT_MESSAGE } from '@subweld/core/encoding'
import { formatCount, formatFileSize } from '@subweld/core/formatting'
import type { Job } from '@subweld/core/jobs'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import { useState } from 'react'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'

const COLLAPSED_INPUT_COUNT = 3

export function JobInputs({ job }: { job: Job }) {
  const { inputs, subtitle, faultyInputId } = job
  const faultLabel = job.errorMessage === MISSING_INPUT_MESSAGE ? 'Missing' : 'Damaged'
  // A button that hides one row would take as much space as the row.
  const [isExpanded, setIsExpanded] = useState(inputs.length <= COLLAPSED_INPUT_COUNT + 1)
  const visibleInputs = isExpanded ? inputs : inputs.slice(0, COLLAPSED_INPUT_COUNT)

  return (
    <RowGroup>
      {visibleInputs.map((input, index) => (
        <ListRow
          key={index}
          icon={Film}
          iconColor={input.id === faultyInputId ? 'danger' : 'secondary'}
          label={input.name}
          labelLineCount={1}
          value={input.id === faultyInputId ? faultLabel : formatFileSize(input.sizeBytes)}
        />
      ))}
      {!isExpanded && (
        <ListRow
          label={`Show all ${inputs.length} clips`}
          labelColor="accent"
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {subtitle && (
        <ListRow
          icon={FileText}
          label={subtitle.name}
          labelLineCount={1}
          value={formatCount(subtitle.cueCount, 'cue')}
        />
      )}
    </RowGroup>
  )
}
