import { addDaysToDate, getToday, toInstant } from '@/formatting/time'

/** The time zone of the browser, the demo business and every business that a fixture creates. */
export const TIME_ZONE = 'America/New_York'

/** The date `dayOffset` days from today in TIME_ZONE, as YYYY-MM-DD. */
export function getLocalDate(dayOffset: number): string {
  return addDaysToDate(getToday(TIME_ZONE), dayOffset)
}

/** The ISO 8601 instant of `timeOfDay` (HH:MM), `dayOffset` days from today in TIME_ZONE. */
export function getLocalInstant(dayOffset: number, timeOfDay: string): string {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number)
  return toInstant(getLocalDate(dayOffset), hours * 60 + minutes, TIME_ZONE)
}
