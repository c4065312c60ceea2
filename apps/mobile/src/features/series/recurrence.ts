// Series are computed on calendar dates, so a booking keeps its wall-clock time across DST.
import type { Series } from '@/api/generated'
import { addDaysToDate, addMonthsToDate, getMinutesBetween, getWeekday } from '@/formatting/time'

export type Rule = Pick<Series, 'frequency' | 'interval'>

const DAYS_PER_WEEK = 7
const MINUTES_PER_DAY = 1440
const WEEK_NAMES = ['first', 'second', 'third', 'fourth', 'last']

function getWeekIndex(date: string): number {
  return Math.floor((Number(date.slice(8)) - 1) / DAYS_PER_WEEK)
}

/** 'second' for the second Saturday of its month. A fifth one repeats as the last. */
export function getWeekName(date: string): string {
  return WEEK_NAMES[getWeekIndex(date)] ?? 'last'
}

function addMonthsByWeekday(date: string, monthCount: number): string {
  const firstDate = addMonthsToDate(`${date.slice(0, 7)}-01`, monthCount)
  const weekdayOffset = (getWeekday(date) - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK
  const result = addDaysToDate(firstDate, weekdayOffset + getWeekIndex(date) * DAYS_PER_WEEK)
  return result.slice(0, 7) === firstDate.slice(0, 7)
    ? result
    : addDaysToDate(result, -DAYS_PER_WEEK)
}

/** `periodCount` is in weeks or months, as `frequency` says. */
function addPeriods(date: string, frequency: Rule['frequency'], periodCount: number): string {
  switch (frequency) {
    case 'weekly':
      return addDaysToDate(date, periodCount * DAYS_PER_WEEK)
    case 'monthly_by_date':
      return addMonthsToDate(date, periodCount)
    case 'monthly_by_weekday':
      return addMonthsByWeekday(date, periodCount)
  }
}

/** The repetitions after `anchorDate` that fall from `firstDate` to `lastDate`, both inclusive. */
export function listRepeatDates(
  anchorDate: string,
  rule: Rule,
  firstDate: string,
  lastDate: string,
) {
  const dates: string[] = []
  for (let periodCount = rule.interval; ; periodCount += rule.interval) {
    const date = addPeriods(anchorDate, rule.frequency, periodCount)
    if (date > lastDate) return dates
    if (date >= firstDate) dates.push(date)
  }
}

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))
}

/** Where a later booking on `date` goes when an earlier one moves from `oldDate` to `newDate`. */
export function shiftDate(
  date: string,
  frequency: Rule['frequency'],
  oldDate: string,
  newDate: string,
): string {
  if (oldDate === newDate) return date
  if (frequency === 'weekly') {
    return addDaysToDate(date, getMinutesBetween(oldDate, newDate) / MINUTES_PER_DAY)
  }
  return addPeriods(newDate, frequency, getMonthIndex(date) - getMonthIndex(oldDate))
}

/** `weekCount` weeks on, on the same weekday. An old booking counts from the past week. */
export function getRebookDate(bookingDate: string, weekCount: number, today: string): string {
  const elapsedDayCount = Math.max(0, getMinutesBetween(bookingDate, today) / MINUTES_PER_DAY)
  return addPeriods(bookingDate, 'weekly', Math.floor(elapsedDayCount / DAYS_PER_WEEK) + weekCount)
}

/** 'Every 2 weeks' or 'Every month'. */
export function describeRule({ frequency, interval }: Rule): string {
  const period = frequency === 'weekly' ? 'week' : 'month'
  return interval === 1 ? `Every ${period}` : `Every ${interval} ${period}s`
}
