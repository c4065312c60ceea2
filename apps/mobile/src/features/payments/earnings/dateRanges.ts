import type { DateRange } from '@/api/earnings'
import { addDaysToDate, addMonthsToDate } from '@/formatting/time'

export function getRange(startDate: string, monthCount: number): DateRange {
  const end_date = addDaysToDate(addMonthsToDate(startDate, monthCount), -1)
  return { start_date: startDate, end_date }
}

export function listPresetRanges(today: string): { label: string; range: DateRange }[] {
  const monthStart = `${today.slice(0, 7)}-01`
  const yearStart = `${today.slice(0, 4)}-01-01`
  const quarterStart = addMonthsToDate(monthStart, -((Number(today.slice(5, 7)) - 1) % 3))
  return [
    { label: 'This month', range: getRange(monthStart, 1) },
    { label: 'Last month', range: getRange(addMonthsToDate(monthStart, -1), 1) },
    { label: 'Last quarter', range: getRange(addMonthsToDate(quarterStart, -3), 3) },
    { label: 'This year', range: getRange(yearStart, 12) },
    { label: 'Last year', range: getRange(addMonthsToDate(yearStart, -12), 12) },
  ]
}
