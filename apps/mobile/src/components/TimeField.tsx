import { formatMinuteOfDay } from '@/formatting/time'

import { DateTimeField } from './DateTimeField'
import { getWallClockFormat } from './deviceLocale'
import type { PickerFieldProps } from './PickerField'

const DEFAULT_MINUTE_OF_DAY = 9 * 60

/** Times are wall-clock minutes after midnight. */
export type TimeFieldProps = PickerFieldProps & {
  value: number | null | undefined
  onChange: (minuteOfDay: number) => void
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  // On this reference date no zone changes its offset, so every wall-clock time exists.
  const pickerValue = new Date(2001, 0, 15, 0, value ?? DEFAULT_MINUTE_OF_DAY)

  return (
    <DateTimeField
      {...field}
      mode="time"
      value={pickerValue}
      valueText={
        typeof value === 'number' ? formatMinuteOfDay(value, getWallClockFormat()) : undefined
      }
      onChange={(time) => onChange(time.getHours() * 60 + time.getMinutes())}
    />
  )
}
