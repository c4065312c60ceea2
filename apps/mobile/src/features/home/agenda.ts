import { isOverlapping, type Interval } from '@/api/bookingRules'
import type { Booking } from '@/api/generated'
import { formatDuration, getMinutesBetween, toEpochMs } from '@/formatting/time'

// A job that runs past midnight stays the current job for this long after its planned end.
const OVERRUN_MS = 12 * 60 * 60_000

export type Agenda = {
  /** The job that is under way, or else today's next confirmed one. */
  nextJob: Booking | undefined
  todayBookings: Booking[]
  upcomingBookings: Booking[]
}

function getBookedInterval({ start_at, end_at }: Booking): Interval {
  return { startMs: toEpochMs(start_at), endMs: toEpochMs(end_at) }
}

/** `bookings` are ordered by start. Requests and cancelled bookings are not on the agenda. */
export function buildAgenda(bookings: Booking[], today: Interval, now: Date): Agenda {
  const nowMs = now.getTime()
  const jobs = bookings.filter(({ status }) => status !== 'requested' && status !== 'cancelled')
  const todayBookings = jobs.filter((job) => isOverlapping(getBookedInterval(job), today))
  const currentJob = jobs.findLast(
    ({ status, start_at, end_at }) =>
      status === 'checked_in' &&
      toEpochMs(start_at) < today.endMs &&
      toEpochMs(end_at) + OVERRUN_MS > nowMs,
  )

  return {
    nextJob:
      currentJob ??
      todayBookings.find(
        ({ status, end_at }) => status === 'confirmed' && toEpochMs(end_at) > nowMs,
      ),
    todayBookings,
    upcomingBookings: jobs.filter(({ start_at }) => toEpochMs(start_at) >= today.endMs),
  }
}

export function describeCountdown(job: Booking, now: Date): string {
  if (job.status === 'checked_in') return 'In your chair'
  const minuteCount = getMinutesBetween(now, job.start_at)
  if (minuteCount > 0) return `Next job · in ${formatDuration(minuteCount)}`
  return minuteCount === 0 ? 'Next job · now' : `Next job · due ${formatDuration(-minuteCount)} ago`
}

export function getGreeting(minuteOfDay: number): string {
  if (minuteOfDay < 12 * 60) return 'Good morning'
  return minuteOfDay < 18 * 60 ? 'Good afternoon' : 'Good evening'
}
