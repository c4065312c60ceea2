import { getBusyInterval, isBlockingStatus, isOverlapping, type Interval } from '@/api/bookingRules'
import { getWeekday, toEpochMs, toInstant } from '@/formatting/time'

import type { FakeApi } from './FakeApi'
import { getBusiness } from './handlers/business'

const MINUTE_MS = 60_000

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = []
  for (const interval of intervals.sort((left, right) => left.startMs - right.startMs)) {
    const last = merged.at(-1)
    if (last && interval.startMs <= last.endMs) last.endMs = Math.max(last.endMs, interval.endMs)
    else merged.push({ ...interval })
  }
  return merged
}

/** The open starts on `date`. `bookedMin` is the sum of the durations plus the last buffer. */
export function listOpenSlots(api: FakeApi, date: string, bookedMin: number): string[] {
  const business = getBusiness(api)
  const toInterval = (period: { start_min: number | null; end_min: number | null }) => ({
    startMs: toEpochMs(toInstant(date, period.start_min ?? 0, business.timezone)),
    endMs: toEpochMs(toInstant(date, period.end_min ?? 1440, business.timezone)),
  })
  const windows = [
    ...api.list('availability_windows').filter(({ weekday }) => weekday === getWeekday(date)),
    ...api.list('extra_hours').filter((extraHours) => extraHours.date === date),
  ]
  const bookings = api.list('bookings').filter(({ status }) => isBlockingStatus(status))
  const blocks = api
    .list('blocked_dates')
    .filter((block) => block.date <= date && date <= (block.end_date ?? block.date))
  const busyIntervals = [...bookings.map(getBusyInterval), ...blocks.map(toInterval)]
  const earliestMs = api.getNowMs() + business.min_notice_h * 60 * MINUTE_MS
  const latestMs = api.getNowMs() + business.max_ahead_days * 1440 * MINUTE_MS
  const stepMs = business.slot_interval_min * MINUTE_MS
  const bookedMs = bookedMin * MINUTE_MS

  const slots: string[] = []
  for (const window of mergeIntervals(windows.map(toInterval))) {
    for (let startMs = window.startMs; startMs + bookedMs <= window.endMs; startMs += stepMs) {
      const candidate = { startMs, endMs: startMs + bookedMs }
      const isFree = !busyIntervals.some((busy) => isOverlapping(busy, candidate))
      if (isFree && earliestMs <= startMs && startMs <= latestMs) {
        slots.push(new Date(startMs).toISOString())
      }
    }
  }
  return slots
}
