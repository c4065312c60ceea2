import { DateField, type DateFieldProps } from '../DateField'
import type { OptionValue } from '../Option'
import { RadioGroup, type RadioGroupProps } from '../RadioGroup'
import { Select, type SelectProps } from '../Select'
import { Stepper, type StepperProps } from '../Stepper'
import { Switch, type SwitchProps } from '../Switch'
import { TimeField, type TimeFieldProps } from '../TimeField'
import { useFormField } from './useFormField'

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error' | 'onClear'> & { name: string }

/** With `clearable`, a clear button sets the field to null. */
type Clearable = { clearable?: boolean }

export function FormSelect<Value extends OptionValue>({
  name,
  clearable,
  ...props
}: Bound<SelectProps<Value>> & Clearable) {
  const { value, error, setValue } = useFormField<Value | null>(name)
  const onClear = clearable ? () => setValue(null) : undefined
  return <Select {...props} value={value} error={error} onChange={setValue} onClear={onClear} />
}

export function FormDateField({ name, clearable, ...props }: Bound<DateFieldProps> & Clearable) {
  const { value, error, setValue } = useFormField<string | null>(name)
  const onClear = clearable ? () => setValue(null) : undefined
  return <DateField {...props} value={value} error={error} onChange={setValue} onClear={onClear} />
}

export function FormTimeField({ name, clearable, ...props }: Bound<TimeFieldProps> & Clearable) {
  const { value, error, setValue } = useFormField<number | null>(name)
  const onClear = clearable ? () => setValue(null) : undefined
  return <TimeField {...props} value={value} error={error} onChange={setValue} onClear={onClear} />
}

export function FormRadioGroup<Value extends OptionValue>({
  name,
  ...props
}: Bound<RadioGroupProps<Value>>) {
  const { value, error, setValue } = useFormField<Value | null>(name)
  return <RadioGroup {...props} value={value} error={error} onChange={setValue} />
}

export function FormSwitch({ name, ...props }: Bound<SwitchProps>) {
  const { value, setValue } = useFormField<boolean>(name)
  return <Switch {...props} value={value} onChange={setValue} />
}

export function FormStepper({ name, ...props }: Bound<StepperProps>) {
  const { value, setValue } = useFormField<number>(name)
  return <Stepper {...props} value={value} onChange={setValue} />
}
