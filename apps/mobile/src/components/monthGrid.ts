import { addDaysToDate, addMonthsToDate, getWeekday } from '@/formatting/time'

/** Months are 'yyyy-MM' strings. */
export function addMonths(month: string, monthCount: number): string {
  return addMonthsToDate(`${month}-01`, monthCount).slice(0, 7)
}

/** Lists the full weeks that cover `month`, including dates of the adjacent months. */
export function listMonthWeeks(month: string, firstWeekday: number): string[][] {
  const firstDate = `${month}-01`
  const weeks: string[][] = []
  let weekStart = addDaysToDate(firstDate, -((getWeekday(firstDate) - firstWeekday + 7) % 7))
  while (weekStart.slice(0, 7) <= month) {
    weeks.push([0, 1, 2, 3, 4, 5, 6].map((dayCount) => addDaysToDate(weekStart, dayCount)))
    weekStart = addDaysToDate(weekStart, 7)
  }
  return weeks
}
