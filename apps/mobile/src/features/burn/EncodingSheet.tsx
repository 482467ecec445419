import { formatEncoding, listEncodingChoices, type SubtitleDocument } from '@subweld/core/subtitles'
import { useState } from 'react'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { OptionRow } from '@/components/OptionRow'
import { RowGroup } from '@/components/RowGroup'
import { useStores } from '@/stores/stores-context'

interface EncodingSheetProps {
  document: SubtitleDocument
  onClose: () => void
}

/** Shows one cue in each common encoding, so that the user can pick the one that reads right. */
export function EncodingSheet({ document, onClose }: EncodingSheetProps) {
  const { burnDraft } = useStores()
  const [choices] = useState(() => listEncodingChoices(document))
  const [selectedEncoding, setSelectedEncoding] = useState(choices[0]?.encoding ?? 'utf-8')

  function applyEncoding() {
    onClose()
    void burnDraft.getState().setEncoding(selectedEncoding)
  }

  return (
    <BottomSheet
      title="Choose encoding"
      message={`Pick the line that reads correctly.${document.edits.size > 0 ? ' A line that changes with the encoding loses your correction.' : ''}`}
      footer={<Button label={`Use ${formatEncoding(selectedEncoding)}`} onPress={applyEncoding} />}
      onClose={onClose}
    >
      <View role="radiogroup">
        <RowGroup>
          {choices.map(({ encoding, description, sampleText }) => (
            <OptionRow
              key={encoding}
              label={sampleText}
              description={`${description} · ${formatEncoding(encoding)}`}
              isSelected={encoding === selectedEncoding}
              onPress={() => setSelectedEncoding(encoding)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  )
}
