import { router } from 'expo-router'

import type { Booking } from '@/api/generated'
import { Button } from '@/components'
import { openPhotoCapture } from '@/features/photos/photoNavigation'
import { TimeClockButton } from '@/features/productions/day/TimeClockButton'

import { useBookingTransitions } from './useBookingTransitions'

type Props = { booking: Booking }

/**
 * Checks a booking in and opens the camera, or checks it out and opens the check-out. On a
 * production day it records the call or the wrap instead. It fills its row.
 */
export function CheckInButton({ booking }: Props) {
  const { checkIn, checkOut } = useBookingTransitions()
  const isCheckedIn = booking.status === 'checked_in'

  function advanceBooking() {
    if (isCheckedIn) {
      checkOut(booking)
      router.push(`/bookings/${booking.id}/check-out`)
    } else {
      checkIn(booking)
      openPhotoCapture(booking.id, 'check_in')
    }
  }

  if (booking.kind === 'production') return <TimeClockButton booking={booking} className="flex-1" />
  return (
    <Button
      className="flex-1"
      label={isCheckedIn ? 'Check out' : 'Check in'}
      icon="camera-outline"
      onPress={advanceBooking}
    />
  )
}
