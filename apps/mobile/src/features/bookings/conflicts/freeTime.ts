import { findConflicts, getBusyInterval, type BookingClaim } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { addMinutesToInstant, getMinutesBetween } from '@/formatting/time'

const MINUTE_MS = 60_000
const START_STEP_MS = 5 * MINUTE_MS

export function moveBooking<Claim extends BookingClaim>(booking: Claim, startAt: string): Claim {
  const durationMin = getMinutesBetween(booking.start_at, booking.end_at)
  return { ...booking, start_at: startAt, end_at: addMinutesToInstant(startAt, durationMin) }
}

/** An end time that the artist set moves with the start. */
export function getMovePatch(booking: Booking, startAt: string) {
  const { start_at, end_at } = moveBooking(booking, startAt)
  return booking.custom_duration_min === null ? { start_at } : { start_at, end_at }
}

/** The earliest start, from the booking's own, at which it conflicts with none of `others`. */
export function findFreeStart(booking: BookingClaim, others: BookingClaim[]): string {
  const conflicts = findConflicts(booking, others)
  if (conflicts.length === 0) return booking.start_at

  const busyEndMs = Math.max(...conflicts.map((other) => getBusyInterval(other).endMs))
  const earliestStartMs = busyEndMs + booking.travel_before_min * MINUTE_MS
  const startMs = Math.ceil(earliestStartMs / START_STEP_MS) * START_STEP_MS
  return findFreeStart(moveBooking(booking, new Date(startMs).toISOString()), others)
}

export function getOverlapMinutes(booking: BookingClaim, other: BookingClaim): number {
  const left = getBusyInterval(booking)
  const right = getBusyInterval(other)
  const overlapMs = Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs)
  return Math.ceil(overlapMs / MINUTE_MS)
}
