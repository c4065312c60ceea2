import { View } from 'react-native'

import type { Booking } from '@/api/generated'
import { Alert, DateField, Field, TimeField } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeOverlap } from '../conflicts/conflictText'
import { useBookingConflicts } from '../conflicts/useBookingConflicts'

type Props = {
  draft: Booking
  onChangeDate: (date: string) => void
  onChangeTime: (minuteOfDay: number) => void
}

export function StartFields({ draft, onChangeDate, onChangeTime }: Props) {
  const format = useFormatters()
  const { conflicts } = useBookingConflicts(draft)
  const start = format.toWallClock(draft.start_at)
  const hints = [
    draft.kind === 'single' &&
      draft.items.length > 0 &&
      `Ends at ${format.formatTime(draft.end_at)}`,
    start.date < format.getToday() && 'This date is in the past',
    format.zoneNote,
  ]

  return (
    <>
      <Field hint={hints.filter(Boolean).join(' · ')}>
        <View className="flex-row gap-3">
          <DateField label="Date" value={start.date} onChange={onChangeDate} className="flex-1" />
          <TimeField
            label="Start"
            value={start.minuteOfDay}
            onChange={onChangeTime}
            className="flex-1"
          />
        </View>
      </Field>
      {conflicts.length > 0 && (
        <Alert
          icon="alert-circle"
          title="Time taken."
          message={describeOverlap(draft, conflicts)}
        />
      )}
    </>
  )
}
