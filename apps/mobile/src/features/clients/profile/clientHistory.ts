import type { Booking } from '@/api/generated'
import { toEpochMs } from '@/formatting/time'

export type ClientHistory = {
  /** Soonest first. */
  upcoming: Booking[]
  /** Newest first. */
  past: Booking[]
  visitCount: number
  noShowCount: number
}

const OPEN_STATUSES: Booking['status'][] = ['requested', 'confirmed', 'checked_in']
// A past booking that is still confirmed took place without a check-in.
const VISIT_STATUSES: Booking['status'][] = ['confirmed', 'checked_in', 'completed']

export function summarizeHistory(newestFirst: Booking[], now: Date): ClientHistory {
  const isUpcoming = ({ status, end_at }: Booking) =>
    OPEN_STATUSES.includes(status) && toEpochMs(end_at) > now.getTime()
  const past = newestFirst.filter((booking) => !isUpcoming(booking))
  return {
    upcoming: newestFirst.filter(isUpcoming).reverse(),
    past,
    visitCount: past.filter(({ status }) => VISIT_STATUSES.includes(status)).length,
    noShowCount: past.filter(({ status }) => status === 'no_show').length,
  }
}
