import { useBlockedDatesQuery } from '@/api/blockedDates'
import { isBlockingStatus } from '@/api/bookingRules'
import { useBookingsInRangeQuery } from '@/api/bookings'
import type { Inquiry } from '@/api/generated'
import { useOpenInquiriesQuery } from '@/api/inquiries'
import { mapQueryResult } from '@/offline/queries'

/** What else is on the day that `inquiry` asks about. */
export function useDayCommitments({ id, date, booking_id }: Inquiry) {
  const blockedDates = useBlockedDatesQuery().data ?? []
  const inquiries = useOpenInquiriesQuery().data ?? []

  return mapQueryResult(useBookingsInRangeQuery(date, date), (bookings) => ({
    bookings: bookings.filter(
      (booking) => booking.id !== booking_id && isBlockingStatus(booking.status),
    ),
    blockedDates: blockedDates.filter(
      (blocked) => blocked.date <= date && date <= (blocked.end_date ?? blocked.date),
    ),
    inquiries: inquiries.filter((other) => other.id !== id && other.date === date),
  }))
}
