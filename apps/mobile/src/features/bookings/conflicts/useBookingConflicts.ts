import { findConflicts, type BookingClaim } from '@/api/bookingRules'
import { useBookingsInRangeQuery } from '@/api/bookings'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import { findFreeStart } from './freeTime'

const SEARCH_DAY_COUNT = 7

/** `nextFreeStart` is null when no start is free in the week after the booking. */
export function useBookingConflicts(booking: BookingClaim) {
  const { toWallClock } = useFormatters()
  const lastDate = addDaysToDate(toWallClock(booking.end_at).date, SEARCH_DAY_COUNT)
  // Travel time can begin on the day before.
  const firstDate = addDaysToDate(toWallClock(booking.start_at).date, -1)
  const nearbyBookings = useBookingsInRangeQuery(firstDate, lastDate).data ?? []
  const freeStart = findFreeStart(booking, nearbyBookings)

  return {
    conflicts: findConflicts(booking, nearbyBookings),
    nextFreeStart: toWallClock(freeStart).date < lastDate ? freeStart : null,
  }
}
