import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { Button, useToast } from '@/components'
import { useBookingTransitions } from '@/features/bookings/useBookingTransitions'
import { useFormatters } from '@/formatting/useFormatters'

type Props = { booking: Booking; className?: string }

/** Records the actual call or wrap. Unlike an appointment's button, it opens no camera. */
export function TimeClockButton({ booking, className }: Props) {
  const format = useFormatters()
  const showToast = useToast()
  const { transitionBooking } = useBookingEdits()
  const { undoLastTransition } = useBookingTransitions()
  const isCheckedIn = booking.status === 'checked_in'

  function recordTime() {
    transitionBooking(booking, isCheckedIn ? 'check-out' : 'check-in')
    showToast({
      message: `${isCheckedIn ? 'Wrapped' : 'Checked in'} at ${format.formatTime(new Date())}`,
      action: { label: 'Undo', onPress: () => void undoLastTransition(booking) },
    })
  }

  return (
    <Button
      className={className}
      icon={isCheckedIn ? 'flag-outline' : 'time-outline'}
      label={isCheckedIn ? 'Wrap' : 'Check in'}
      onPress={recordTime}
    />
  )
}
