import { format, isValid, parse } from 'date-fns'

import type { DateTimePickerProps } from '@/adapters'
import { colors, radii, typeScale } from '@/theme'

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

const inputStyle = {
  ...typeScale.input,
  height: 52,
  padding: '0 16px',
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.md,
}

export function InputPicker(props: DateTimePickerProps) {
  const { mode, label, value, minimumDate, maximumDate, onChange } = props
  const inputFormat = INPUT_FORMATS[mode]

  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-time-input"
      style={inputStyle}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={({ target }) => {
        const parsedValue = parse(target.value, inputFormat, value)
        if (target.validity.valid && isValid(parsedValue)) onChange(parsedValue)
      }}
    />
  )
}
