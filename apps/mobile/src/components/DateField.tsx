import { isThisYear } from 'date-fns/isThisYear'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

import { formatDate } from '@/formatting/time'

import { DateTimeField } from './DateTimeField'
import { getWallClockFormat } from './deviceLocale'
import type { PickerFieldProps } from './PickerField'

/** Dates are wall-clock 'yyyy-MM-dd' strings. */
export type DateFieldProps = PickerFieldProps & {
  value: string | null | undefined
  onChange: (date: string) => void
  minDate?: string
  maxDate?: string
}

function formatFieldDate(date: string): string {
  const wallClockFormat = getWallClockFormat()
  const dayText = formatDate(date, 'short', wallClockFormat)
  if (!isThisYear(parseISO(date))) return formatDate(date, 'full', wallClockFormat)
  return `${formatDate(date, 'weekdayShort', wallClockFormat)} ${dayText}`
}

export function DateField({ value, onChange, minDate, maxDate, ...field }: DateFieldProps) {
  const minimumDate = minDate ? parseISO(minDate) : undefined
  const maximumDate = maxDate ? parseISO(maxDate) : undefined
  let date = value ? parseISO(value) : new Date()
  if (minimumDate && date < minimumDate) date = minimumDate
  if (maximumDate && date > maximumDate) date = maximumDate

  return (
    <DateTimeField
      {...field}
      mode="date"
      value={date}
      valueText={value ? formatFieldDate(value) : undefined}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onChange={(selectedDate) => onChange(lightFormat(selectedDate, 'yyyy-MM-dd'))}
    />
  )
}
