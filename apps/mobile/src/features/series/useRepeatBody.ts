import type { Booking, BookingCreate } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import { copyRepeatFields } from '@/features/bookings/editor/useRepeatBookingPrefill'
import { useFormatters } from '@/formatting/useFormatters'

/** Returns a function that copies `booking` to a date, at the same wall-clock time. */
export function useRepeatBody(booking: Booking) {
  const format = useFormatters()
  const services = useServicesQuery().data ?? []
  const { minuteOfDay } = format.toWallClock(booking.start_at)

  return (date: string) =>
    ({
      ...copyRepeatFields(booking, services),
      client_id: booking.client_id,
      travel_fee_cents: booking.travel_fee_cents,
      start_at: format.toInstant(date, minuteOfDay),
    }) satisfies BookingCreate
}
