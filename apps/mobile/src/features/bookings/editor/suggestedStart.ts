import type { BookingClaim } from '@/api/bookingRules'
import type { AvailabilityWindow, BlockedDate } from '@/api/generated'
import { addDaysToDate, getWeekday, toEpochMs, toInstant, toWallClock } from '@/formatting/time'

import { findFreeStart, moveBooking } from '../conflicts/freeTime'

type Hours = Pick<AvailabilityWindow, 'start_min' | 'end_min'>

const DEFAULT_HOURS: Hours = { start_min: 9 * 60, end_min: 18 * 60 }
const SEARCH_DAY_COUNT = 30
const LEAD_TIME_MIN = 60
const START_STEP_MIN = 30

export type Schedule = {
  windows: AvailabilityWindow[]
  blockedDates: BlockedDate[]
  bookings: BookingClaim[]
  timeZone: string
  now: Date
}

function listHours(date: string, { windows, blockedDates }: Schedule): Hours[] {
  const isBlocked = blockedDates.some(
    (blocked) => blocked.date <= date && date <= (blocked.end_date ?? blocked.date),
  )
  if (isBlocked) return []
  if (windows.length === 0) return [DEFAULT_HOURS]
  return windows.filter(({ weekday }) => weekday === getWeekday(date))
}

function findStartInHours(draft: BookingClaim, date: string, hours: Hours, schedule: Schedule) {
  const { timeZone, now, bookings } = schedule
  const clock = toWallClock(now, timeZone)
  const soonestMin =
    Math.ceil((clock.minuteOfDay + LEAD_TIME_MIN) / START_STEP_MIN) * START_STEP_MIN
  const firstMin = date === clock.date ? Math.max(hours.start_min, soonestMin) : hours.start_min
  const startAt = findFreeStart(moveBooking(draft, toInstant(date, firstMin, timeZone)), bookings)
  const closingMs = toEpochMs(toInstant(date, hours.end_min, timeZone))
  const isWithinHours =
    toEpochMs(startAt) < closingMs && toEpochMs(moveBooking(draft, startAt).end_at) <= closingMs
  return isWithinHours ? startAt : null
}

/**
 * A default start for a new booking: the first free one in the artist's usual hours, on `date` if
 * one is chosen. Unlike the server's slots it limits nothing, so it ignores notice and horizon.
 */
export function suggestStart(draft: BookingClaim, date: string | null, schedule: Schedule): string {
  const today = toWallClock(schedule.now, schedule.timeZone).date
  const dates = date
    ? [date]
    : Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDaysToDate(today, index))

  for (const candidateDate of dates) {
    for (const hours of listHours(candidateDate, schedule)) {
      const startAt = findStartInHours(draft, candidateDate, hours, schedule)
      if (startAt) return startAt
    }
  }
  const fallbackDate = date ?? addDaysToDate(today, 1)
  return (
    findStartInHours(draft, fallbackDate, DEFAULT_HOURS, schedule) ??
    toInstant(fallbackDate, DEFAULT_HOURS.start_min, schedule.timeZone)
  )
}
