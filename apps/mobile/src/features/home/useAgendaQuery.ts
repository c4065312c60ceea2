import { usePrefetchedBookingsQuery } from '@/api/prefetch'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'
import { mapQueryResult } from '@/offline/queries'

import { buildAgenda } from './agenda'

const MINUTES_PER_DAY = 1440

export function useAgendaQuery() {
  const format = useFormatters()
  const now = useNow()
  const { date } = format.toWallClock(now)
  const today = {
    startMs: toEpochMs(format.toInstant(date, 0)),
    endMs: toEpochMs(format.toInstant(date, MINUTES_PER_DAY)),
  }
  return mapQueryResult(usePrefetchedBookingsQuery(), (bookings) =>
    buildAgenda(bookings, today, now),
  )
}
