import type { Booking, BookingUpdate } from '@/api/generated'
import { getMinutesBetween } from '@/formatting/time'

import type { ApplicationSchedule } from './applicationSchedule'

export function isUpcomingDay({ status }: Booking): boolean {
  return status === 'requested' || status === 'confirmed'
}

/** Makes a day that has not started run from the call to the end of removal. Null if it does. */
export function buildDayPatch(
  day: Booking,
  { callAt, finishAt }: ApplicationSchedule,
): BookingUpdate | null {
  const isMatching =
    getMinutesBetween(day.start_at, callAt) === 0 && getMinutesBetween(day.end_at, finishAt) === 0
  if (isMatching || !isUpcomingDay(day)) return null
  return { start_at: callAt, end_at: finishAt, notify_client: false }
}
