import { createReplacements, type SubtitleDocument } from '@subweld/core/subtitles'
import { Fragment, useState } from 'react'
import { StyleSheet } from 'react-native'
import { AnnouncedText } from '@/components/AnnouncedText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { SectionLabel } from '@/components/SectionLabel'
import { TextField } from '@/components/TextField'
import { useStores } from '@/stores/stores-context'
import { findEditError, type EditorTarget } from './editor-target'

interface LineEditorSheetProps {
  document: SubtitleDocument
  target: EditorTarget
  onClose: () => void
}

/** Edits a line or a cue. Save validates the file again, and keeps only an edit that passes. */
export function LineEditorSheet({ document, target, onClose }: LineEditorSheetProps) {
  const { burnDraft } = useStores()
  const [values, setValues] = useState(target.fields.map((field) => field.initialValue))
  const [error, setError] = useState<{ fieldIndex: number; message: string } | null>(null)
  const [status, setStatus] = useState<'editing' | 'saving' | 'confirmingDiscard'>('editing')
  const hasChanges = target.fields.some((field, index) => field.initialValue !== values[index])

  function changeValue(fieldIndex: number, newValue: string) {
    setValues(values.map((value, index) => (index === fieldIndex ? newValue : value)))
    setError(null)
    setStatus('editing')
  }

  async function saveEdit() {
    setStatus('saving')
    const replacements = createReplacements(target.lines, target.joinValues(values))
    const problem = await burnDraft
      .getState()
      .editLines(replacements, (result) => findEditError(target, document, result))
    if (!problem) return onClose()
    const isTextFault = problem.code === 'empty_text' || problem.code === 'bad_encoding'
    setError({ fieldIndex: isTextFault ? values.length - 1 : 0, message: problem.explanation })
    setStatus('editing')
  }

  const footer =
    status === 'confirmingDiscard' ? (
      <>
        <AnnouncedText role="alert" variant="detail" color="secondary" isCentered>
          Discard what you typed?
        </AnnouncedText>
        <ButtonRow>
          <Button variant="secondary" label="Keep editing" onPress={() => setStatus('editing')} />
          <Button variant="danger" label="Discard" onPress={onClose} />
        </ButtonRow>
      </>
    ) : (
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          label="Save"
          isDisabled={!hasChanges}
          isBusy={status === 'saving'}
          onPress={() => void saveEdit()}
        />
      </ButtonRow>
    )

  return (
    <BottomSheet
      title={target.title}
      message={target.problem?.explanation ?? 'Edits change Subweld’s copy, not your file.'}
      footer={footer}
      onClose={hasChanges ? () => setStatus('confirmingDiscard') : onClose}
    >
      {target.fields.map(({ label, isSyntax }, index) => (
        <Fragment key={label}>
          <SectionLabel label={label} />
          <TextField
            aria-label={label}
            multiline
            autoFocus={index === target.fields.length - 1}
            isMonospaced={isSyntax}
            // On iOS this keyboard has no smart punctuation, which would turn "--" into a dash.
            keyboardType={
              isSyntax && /^[ -~]*$/.test(values[index] ?? '') ? 'ascii-capable' : 'default'
            }
            value={values[index]}
            errorMessage={error?.fieldIndex === index ? error.message : null}
            onChangeText={(value) => changeValue(index, value)}
            style={[styles.input, !isSyntax && styles.textInput]}
          />
        </Fragment>
      ))}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, textAlignVertical: 'top' },
  textInput: { minHeight: 84 },
})
