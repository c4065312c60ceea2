import { useMemo } from 'react'

import { useBlockedDatesQuery } from '@/api/blockedDates'
import { useBookingsInRangeQuery } from '@/api/bookings'
import { useAllergyCheck } from '@/features/bookings/useAllergyCheck'
import { addDaysToDate } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import type { QueryResult } from '@/offline/queries'

import { layOutDay, type DayLayout } from './dayLayout'

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index))
}

export function useCalendarDays(startDate: string, dayCount: number): QueryResult<DayLayout[]> {
  const { timeZone } = useFormatters()
  const bookingsQuery = useBookingsInRangeQuery(startDate, addDaysToDate(startDate, dayCount - 1))
  const bookings = bookingsQuery.data
  const blockedDates = useBlockedDatesQuery().data
  const checkAllergy = useAllergyCheck()

  const days = useMemo(
    () =>
      bookings &&
      listDates(startDate, dayCount).map((date) =>
        layOutDay(date, bookings, blockedDates ?? [], timeZone, checkAllergy),
      ),
    [startDate, dayCount, bookings, blockedDates, timeZone, checkAllergy],
  )
  return { ...bookingsQuery, data: days }
}
