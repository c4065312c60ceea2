import { useBlockedDatesQuery } from '@/api/blockedDates'
import { findConflicts } from '@/api/bookingRules'
import { useBookingsInRangeQuery } from '@/api/bookings'
import type { BlockedDate, Booking } from '@/api/generated'
import { addDaysToDate, getMinutesBetween } from '@/formatting/time'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'

/** How far ahead a series reaches. */
export const HORIZON_DAY_COUNT = 730

function isInTimeOff(booking: Booking, timeOff: BlockedDate, format: Formatters): boolean {
  const { date, minuteOfDay } = format.toWallClock(booking.start_at)
  const endMin = minuteOfDay + getMinutesBetween(booking.start_at, booking.end_at)
  return (
    timeOff.date <= date &&
    date <= (timeOff.end_date ?? timeOff.date) &&
    (timeOff.start_min ?? 0) < endMin &&
    minuteOfDay < (timeOff.end_min ?? Infinity)
  )
}

/** Compares planned bookings with the calendar up to the horizon. */
export function useConflictFinder({ enabled = true } = {}) {
  const format = useFormatters()
  const today = format.getToday()
  const lastDate = addDaysToDate(today, HORIZON_DAY_COUNT)
  const bookingsQuery = useBookingsInRangeQuery(today, lastDate, { enabled })
  const bookings = bookingsQuery.data ?? []
  const blockedDates = useBlockedDatesQuery().data ?? []

  return {
    hasOverlap: (booking: Booking) => findConflicts(booking, bookings).length > 0,
    /** Null when the time is free. `ignoredIds` are bookings that move together with this one. */
    describeConflict(booking: Booking, ignoredIds: string[] = []): string | null {
      const other = findConflicts(booking, bookings).find(({ id }) => !ignoredIds.includes(id))
      if (other) return `Overlaps ${other.client.name} at ${format.formatTime(other.start_at)}`
      const isTimeOff = blockedDates.some((timeOff) => isInTimeOff(booking, timeOff, format))
      return isTimeOff ? 'During your time off' : null
    },
  }
}
