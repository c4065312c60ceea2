import { useCallback, useRef, useState } from 'react'

import { TextField, type TextFieldProps } from '../TextField'
import { useFormField } from './useFormField'

export type FormInputProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> & {
  name: string
}

type Props<Value> = FormInputProps & {
  parse: (text: string) => Value | null
  format: (value: Value) => string
  invalidMessage: string
}

/**
 * A text input whose form value is the parsed text. Empty text is null. Unparsable text is null
 * too, stays in the input, and fails validation.
 */
export function FormParsedField<Value>({
  name,
  parse,
  format,
  invalidMessage,
  error,
  ...props
}: Props<Value>) {
  const [draft, setDraft] = useState<{ text: string; value: Value | null } | null>(null)
  // Formik validates inside setValue, before the next render, so the validator reads a ref.
  const isTextInvalid = useRef(false)
  const validate = useCallback(
    (value: unknown) => (value === null && isTextInvalid.current ? invalidMessage : undefined),
    [invalidMessage],
  )
  const field = useFormField<Value | null>(name, validate)
  const value = field.value ?? null
  const formattedText = value === null ? '' : format(value)
  // A value that was set from outside this input replaces the draft.
  const text = draft?.value === value ? draft.text : formattedText

  function handleChangeText(nextText: string) {
    const nextValue = parse(nextText)
    isTextInvalid.current = nextValue === null && nextText.trim() !== ''
    setDraft({ text: nextText, value: nextValue })
    field.setValue(nextValue)
  }

  function handleBlur() {
    if (!isTextInvalid.current) setDraft(null)
    field.markTouched()
  }

  const fieldError = field.error && value === null && text.trim() ? invalidMessage : field.error
  return (
    <TextField
      selectTextOnFocus
      {...props}
      value={text}
      error={fieldError ?? error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  )
}
