import type { Booking } from '@/api/generated'
import { addDaysToDate, getMinutesBetween, toInstant, toWallClock } from '@/formatting/time'

export type DayTimes = { callAt: string; wrapAt: string }

/** The artist's correction, or else the check-in or check-out. Null until there is either. */
export function getActualTimes(day: Booking) {
  return {
    callAt: day.actual_call_at ?? day.checked_in_at,
    wrapAt: day.actual_wrap_at ?? day.checked_out_at,
  }
}

/** The actual times where they are known, and otherwise the planned ones. */
export function getDayTimes(day: Booking): DayTimes {
  const { callAt, wrapAt } = getActualTimes(day)
  return { callAt: callAt ?? day.start_at, wrapAt: wrapAt ?? day.end_at }
}

export function isUnderWay(day: Booking): boolean {
  return day.status === 'checked_in' && getActualTimes(day).wrapAt === null
}

/** Like `getDayTimes`, but a day that is under way has run until `now`. */
export function getTimesSoFar(day: Booking, now: Date): DayTimes {
  const times = getDayTimes(day)
  return isUnderWay(day) ? { ...times, wrapAt: now.toISOString() } : times
}

/** A wrap at or before the call's time of day is on the next date. */
export function resolveWrap(callAt: string, wrapMin: number, timeZone: string): string {
  const { date, minuteOfDay } = toWallClock(callAt, timeZone)
  return toInstant(wrapMin > minuteOfDay ? date : addDaysToDate(date, 1), wrapMin, timeZone)
}

/** The occurrence of `callMin` nearest to the planned call, which may be on an adjacent date. */
export function resolveCall(plannedCallAt: string, callMin: number, timeZone: string): string {
  const { date } = toWallClock(plannedCallAt, timeZone)
  const getDistance = (instant: string) => Math.abs(getMinutesBetween(plannedCallAt, instant))
  return [-1, 0, 1]
    .map((dayOffset) => toInstant(addDaysToDate(date, dayOffset), callMin, timeZone))
    .reduce((nearest, instant) => (getDistance(instant) < getDistance(nearest) ? instant : nearest))
}
