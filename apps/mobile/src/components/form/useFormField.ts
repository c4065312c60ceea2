import { useField, useFormikContext, type FieldValidator } from 'formik'

/** Binds a control to a formik field. Its error shows after a blur or a submit attempt. */
export function useFormField<Value>(name: string, validate?: FieldValidator) {
  const { submitCount } = useFormikContext()
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>({
    name,
    validate,
  })

  return {
    value,
    error: (touched || submitCount > 0) && typeof error === 'string' ? error : undefined,
    setValue: (nextValue: Value) => void setValue(nextValue),
    markTouched: () => void setTouched(true),
  }
}
