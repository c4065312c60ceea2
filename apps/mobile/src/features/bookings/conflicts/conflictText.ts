import type { BookingClaim } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { formatDuration } from '@/formatting/time'

import { getOverlapMinutes } from './freeTime'

/** 'It overlaps Imani Cole’s booking and buffer by 45 min.' */
export function describeOverlap(booking: BookingClaim, conflicts: Booking[]): string {
  const [other] = conflicts
  if (!other || conflicts.length > 1) return `It overlaps ${conflicts.length} other bookings.`

  let subject = 'booking'
  if (other.buffer_min > 0) subject = 'booking and buffer'
  if (other.travel_before_min + other.travel_after_min > 0) subject = 'booking and travel'
  const duration = formatDuration(getOverlapMinutes(booking, other))
  return `It overlaps ${other.client.name}’s ${subject} by ${duration}.`
}
