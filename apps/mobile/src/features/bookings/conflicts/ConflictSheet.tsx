import type { Booking, BookingUpdate } from '@/api/generated'
import { BottomSheet, Button } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeOverlap } from './conflictText'
import { ConflictTimeline } from './ConflictTimeline'
import { getMovePatch } from './freeTime'

/** The fields to add to a create or a patch so that the server accepts it. */
export type ConflictResolution = Pick<BookingUpdate, 'start_at' | 'end_at' | 'allow_conflict'>

type Props = {
  visible: boolean
  booking: Booking
  conflicts: Booking[]
  nextFreeStart: string | null
  /** Called with null when the sheet is dismissed. */
  onResolve: (resolution: ConflictResolution | null) => void
}

export function ConflictSheet({ visible, booking, conflicts, nextFreeStart, onResolve }: Props) {
  const format = useFormatters()

  function formatStart(startAt: string): string {
    const isSameDate =
      format.toWallClock(startAt).date === format.toWallClock(booking.start_at).date
    return isSameDate ? format.formatTime(startAt) : format.formatDateTime(startAt)
  }

  const suggestion = nextFreeStart ? ` The next free start is ${formatStart(nextFreeStart)}.` : ''

  return (
    <BottomSheet
      visible={visible}
      onClose={() => onResolve(null)}
      icon="alert-circle"
      tone="danger"
      title="This time is already booked"
      message={describeOverlap(booking, conflicts) + suggestion}
      footer={
        <>
          {nextFreeStart && (
            <Button
              label={`Move to ${formatStart(nextFreeStart)}`}
              onPress={() => onResolve(getMovePatch(booking, nextFreeStart))}
            />
          )}
          <Button
            variant="destructive"
            label="Save anyway"
            onPress={() => onResolve({ allow_conflict: true })}
          />
        </>
      }
    >
      <ConflictTimeline booking={booking} conflicts={conflicts} />
    </BottomSheet>
  )
}
