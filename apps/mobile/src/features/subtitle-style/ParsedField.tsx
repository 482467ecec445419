import { useState, type ComponentProps } from 'react'
import { TextField } from '@/components/TextField'

type ParsedFieldProps<Value> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChange' | 'errorMessage'
> & {
  value: Value
  /** Returns null for text that is not a valid value. */
  parseText: (text: string) => Value | null
  onChange: (value: Value) => void
  /** Shown when the user leaves the field with invalid text in it. */
  errorMessage: string
}

/** A text field that reports each valid value as it is typed. */
export function ParsedField<Value extends string | number>({
  value,
  parseText,
  onChange,
  errorMessage,
  ...fieldProps
}: ParsedFieldProps<Value>) {
  const [draft, setDraft] = useState<{ text: string; value: Value; hasError: boolean } | null>(null)
  // A slider or swatch has replaced the typed value.
  if (draft && draft.value !== value) setDraft(null)

  function changeText(text: string) {
    const parsedValue = parseText(text)
    setDraft({ text, value: parsedValue ?? value, hasError: false })
    if (parsedValue !== null) onChange(parsedValue)
  }

  function endEditing() {
    setDraft(draft && parseText(draft.text) === null ? { ...draft, hasError: true } : null)
  }

  return (
    <TextField
      value={draft?.text ?? String(value)}
      errorMessage={draft?.hasError ? errorMessage : null}
      onChangeText={changeText}
      onBlur={endEditing}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  )
}
