import { toEpochMs } from '@/formatting/time'

import type { Booking } from './generated'

export type BookingStatus = Booking['status']
export type BookingAction = 'confirm' | 'cancel' | 'check-in' | 'check-out' | 'no-show'

/** Half-open: it contains `startMs` and not `endMs`. */
export type Interval = { startMs: number; endMs: number }

export type BookingSchedule = Pick<
  Booking,
  'start_at' | 'end_at' | 'buffer_min' | 'travel_before_min' | 'travel_after_min'
>
export type BookingClaim = BookingSchedule & Pick<Booking, 'id' | 'status' | 'hold_rank'>

const MINUTE_MS = 60_000

export const STATUS_BY_ACTION: Record<BookingAction, BookingStatus> = {
  confirm: 'confirmed',
  cancel: 'cancelled',
  'check-in': 'checked_in',
  'check-out': 'completed',
  'no-show': 'no_show',
}

const NEXT_STATUSES: Partial<Record<BookingStatus, BookingStatus[]>> = {
  requested: ['confirmed', 'cancelled'],
  confirmed: ['checked_in', 'cancelled', 'no_show'],
  checked_in: ['completed'],
}

export function isTransitionAllowed(status: BookingStatus, nextStatus: BookingStatus): boolean {
  return NEXT_STATUSES[status]?.includes(nextStatus) ?? false
}

/** Whether a booking with `status` occupies its time. */
export function isBlockingStatus(status: BookingStatus): boolean {
  return status === 'requested' || status === 'confirmed' || status === 'checked_in'
}

/** The fields that a transition at the instant `now` sets. */
export function getTransitionFields(booking: Booking, status: BookingStatus, now: string) {
  return {
    status,
    previous_status: booking.status,
    ...(status === 'checked_in' && { checked_in_at: now }),
    ...(status === 'completed' && { checked_out_at: now }),
    ...(status === 'cancelled' && { cancelled_at: now }),
  } satisfies Partial<Booking>
}

/** The fields that undoing the last transition sets. */
export function getUndoFields(booking: Booking) {
  return {
    status: booking.previous_status ?? booking.status,
    previous_status: null,
    ...(booking.status === 'checked_in' && { checked_in_at: null, actual_call_at: null }),
    ...(booking.status === 'completed' && { checked_out_at: null, actual_wrap_at: null }),
    ...(booking.status === 'cancelled' && { cancelled_at: null }),
  } satisfies Partial<Booking>
}

/** The booked time with its buffer and travel. */
export function getBusyInterval(booking: BookingSchedule): Interval {
  return {
    startMs: toEpochMs(booking.start_at) - booking.travel_before_min * MINUTE_MS,
    endMs: toEpochMs(booking.end_at) + (booking.buffer_min + booking.travel_after_min) * MINUTE_MS,
  }
}

export function isOverlapping(left: Interval, right: Interval): boolean {
  return left.startMs < right.endMs && right.startMs < left.endMs
}

export function isHold({ status, hold_rank }: Pick<Booking, 'status' | 'hold_rank'>): boolean {
  return status === 'requested' && hold_rank !== null
}

export function isReleasedHold({ status, previous_status, hold_rank }: Booking): boolean {
  return status === 'cancelled' && previous_status === 'requested' && hold_rank !== null
}

function areRankedHolds(left: BookingClaim, right: BookingClaim): boolean {
  return isHold(left) && isHold(right) && left.hold_rank !== right.hold_rank
}

/** Lists the bookings of `others` that `booking` conflicts with. */
export function findConflicts<Other extends BookingClaim>(booking: BookingClaim, others: Other[]) {
  if (!isBlockingStatus(booking.status)) return []
  const interval = getBusyInterval(booking)
  return others.filter(
    (other) =>
      other.id !== booking.id &&
      isBlockingStatus(other.status) &&
      isOverlapping(interval, getBusyInterval(other)) &&
      !areRankedHolds(booking, other),
  )
}
