import { TZDate } from '@date-fns/tz'
import { addDays, format } from 'date-fns'

/** The time zone of the browser, the demo business and every business that a fixture creates. */
export const TIME_ZONE = 'America/New_York'

/** The date `dayOffset` days from today in TIME_ZONE, as YYYY-MM-DD. */
export function getLocalDate(dayOffset: number): string {
  return format(addDays(TZDate.tz(TIME_ZONE), dayOffset), 'yyyy-MM-dd')
}

/** The ISO 8601 instant of `timeOfDay` (HH:MM), `dayOffset` days from today in TIME_ZONE. */
export function getLocalInstant(dayOffset: number, timeOfDay: string): string {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number)
  const date = addDays(TZDate.tz(TIME_ZONE), dayOffset)
  date.setHours(hours, minutes, 0, 0)
  return date.toISOString()
}
