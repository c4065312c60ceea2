import { useFormikContext } from 'formik'

import type { Booking } from '@/api/generated'
import { TimeField } from '@/components'
import { addDaysToDate, formatDuration, getMinutesBetween } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import type { BookingFormValues } from './bookingFormValues'
import { StartFields } from './StartFields'

type Props = { draft: Booking }

export function TimeFields({ draft }: Props) {
  const format = useFormatters()
  const { values, setValues, setFieldValue } = useFormikContext<BookingFormValues>()
  const start = format.toWallClock(draft.start_at)
  const end = format.toWallClock(draft.end_at)
  const durationMin = getMinutesBetween(draft.start_at, draft.end_at)
  const hasOwnEnd = values.custom_duration_min !== null

  /** An end at or before the start's time of day is on the next day. */
  function setEnd(minuteOfDay: number) {
    const endDate = minuteOfDay > start.minuteOfDay ? start.date : addDaysToDate(start.date, 1)
    const endAt = format.toInstant(endDate, minuteOfDay)
    void setValues({
      ...values,
      date: start.date,
      start_min: start.minuteOfDay,
      custom_duration_min: getMinutesBetween(draft.start_at, endAt),
    })
  }

  function describeEnd(): string | undefined {
    if (durationMin === 0) return undefined
    const endDate = end.date === start.date ? '' : `, ending ${format.formatDate(end.date, 'long')}`
    const source = hasOwnEnd ? '' : '. Follows the services until you choose a time.'
    return `${formatDuration(durationMin)}${endDate}${source}`
  }

  return (
    <>
      <StartFields
        draft={draft}
        onChangeDate={(date) => void setFieldValue('date', date)}
        onChangeTime={(start_min) => void setValues({ ...values, date: start.date, start_min })}
      />
      {values.kind !== 'single' && (
        <TimeField
          label="End"
          value={durationMin > 0 ? end.minuteOfDay : null}
          hint={describeEnd()}
          onChange={setEnd}
          onClear={hasOwnEnd ? () => void setFieldValue('custom_duration_min', null) : undefined}
        />
      )}
    </>
  )
}
