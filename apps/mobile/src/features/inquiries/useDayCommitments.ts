import { useBlockedDatesQuery } from '@/api/blockedDates'
import { getBusyInterval, isBlockingStatus, isOverlapping } from '@/api/bookingRules'
import type { Booking, Inquiry } from '@/api/generated'
import { useOpenInquiriesQuery } from '@/api/inquiries'
import { addDaysToDate, toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { mapQueryResult, type QueryResult } from '@/offline/queries'

/** What else is on the day that `inquiry` asks about. `bookingsQuery` covers that day. */
export function useDayCommitments(
  { id, date, booking_id }: Inquiry,
  bookingsQuery: QueryResult<Booking[]>,
) {
  const format = useFormatters()
  const blockedDates = useBlockedDatesQuery().data ?? []
  const inquiries = useOpenInquiriesQuery().data ?? []
  const day = {
    startMs: toEpochMs(format.toInstant(date, 0)),
    endMs: toEpochMs(format.toInstant(addDaysToDate(date, 1), 0)),
  }

  return mapQueryResult(bookingsQuery, (bookings) => ({
    bookings: bookings.filter(
      (booking) =>
        booking.id !== booking_id &&
        isBlockingStatus(booking.status) &&
        isOverlapping(getBusyInterval(booking), day),
    ),
    blockedDates: blockedDates.filter(
      (blocked) => blocked.date <= date && date <= (blocked.end_date ?? blocked.date),
    ),
    inquiries: inquiries.filter((other) => other.id !== id && other.date === date),
  }))
}
