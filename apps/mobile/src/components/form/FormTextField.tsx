import { TextField, type TextFieldProps } from '../TextField'
import { useFormField } from './useFormField'

type Props = Omit<TextFieldProps, 'value'> & { name: string }

export function FormTextField({ name, error, onChangeText, onBlur, ...props }: Props) {
  const field = useFormField<string | null>(name)

  return (
    <TextField
      {...props}
      value={field.value ?? ''}
      error={field.error ?? error}
      onChangeText={(text) => {
        field.setValue(text)
        onChangeText?.(text)
      }}
      onBlur={(event) => {
        field.markTouched()
        onBlur?.(event)
      }}
    />
  )
}
