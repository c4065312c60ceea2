import { useState } from 'react'

import { useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { useBlockedDatesQuery } from '@/api/blockedDates'
import { buildBooking } from '@/api/bookingChanges'
import { useRelatedRecords } from '@/api/bookings'
import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { useFormatters } from '@/formatting/useFormatters'

import { toBookingBody, type BookingFormValues } from './bookingFormValues'
import { suggestStart } from './suggestedStart'

/** Returns a function that gives the form's start: the chosen one, or else a suggestion. */
export function useStartResolver(): (values: BookingFormValues) => string {
  const { timeZone, toInstant } = useFormatters()
  const related = useRelatedRecords()
  // Fixed, so that the suggestion does not move while the form is open.
  const [now] = useState(() => new Date())
  const schedule = {
    windows: useAvailabilityWindowsQuery().data ?? [],
    blockedDates: useBlockedDatesQuery().data ?? [],
    bookings: usePrefetchedBookingsQuery().data ?? [],
    timeZone,
    now,
  }

  return (values) => {
    const { date, start_min } = values
    if (date !== null && start_min !== null) return toInstant(date, start_min)
    const draft = buildBooking(toBookingBody(values, now.toISOString()), related)
    return suggestStart(draft, date, schedule)
  }
}
