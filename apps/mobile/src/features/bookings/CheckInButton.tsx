import type { Booking } from '@/api/generated'
import { Button } from '@/components'

import { useBookingTransitions } from './useBookingTransitions'

type Props = { booking: Booking }

/** Checks a confirmed booking in, and a checked-in booking out. It fills its row. */
export function CheckInButton({ booking }: Props) {
  const { checkIn, checkOut } = useBookingTransitions()
  const isCheckedIn = booking.status === 'checked_in'

  return (
    <Button
      className="flex-1"
      label={isCheckedIn ? 'Check out' : 'Check in'}
      icon={isCheckedIn ? 'checkmark-done-outline' : 'log-in-outline'}
      onPress={() => (isCheckedIn ? checkOut(booking) : checkIn(booking))}
    />
  )
}
