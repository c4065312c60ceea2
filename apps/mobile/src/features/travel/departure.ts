import type { Booking } from '@/api/generated'
import { addMinutesToInstant, toEpochMs } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

/** Null unless the artist still has a trip to make. */
export function getDepartureTime({ status, start_at, travel_before_min }: Booking): string | null {
  if (status !== 'confirmed' || travel_before_min === 0) return null
  return addMinutesToInstant(start_at, -travel_before_min)
}

/** The arrival is the booked start, or later when the trip begins late. */
export function buildOnMyWayText(booking: Booking, now: Date, format: Formatters): string {
  const earliestArrival = addMinutesToInstant(now, booking.travel_before_min)
  const arrivalMs = Math.max(toEpochMs(earliestArrival), toEpochMs(booking.start_at))
  const [firstName] = booking.client.name.split(' ')
  return `Hi ${firstName}, I’m on my way and should be with you by about ${format.formatTime(new Date(arrivalMs))}.`
}
