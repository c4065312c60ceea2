import { isBlockingStatus } from '@/api/bookingRules'
import { useClientBookingsQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'

/** The other production days of the booking's project that are going ahead, earliest first. */
export function useOtherDays(booking: Booking): Booking[] {
  const bookings = useClientBookingsQuery(booking.client_id).data ?? []
  return bookings
    .filter(({ id, project_id }) => id !== booking.id && project_id === booking.project_id)
    .filter(
      ({ kind, status }) =>
        kind === 'production' && (isBlockingStatus(status) || status === 'completed'),
    )
    .sort((left, right) => Date.parse(left.start_at) - Date.parse(right.start_at))
}
