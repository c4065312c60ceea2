import { splitDayPeriod } from './dayPeriod'

/** An ISO 8601 string with an offset, or a Date. Calendar dates are 'YYYY-MM-DD' strings. */
export type Instant = string | Date
export type WallClock = { date: string; minuteOfDay: number }
export type TimeFormat = { locale: string; timeZone: string; uses24HourClock: boolean }

const MINUTE_MS = 60_000
const DAY_MS = 86_400_000

const DATE_STYLES = {
  /** 19 Jun */
  short: { day: 'numeric', month: 'short' },
  /** 19 Jun 2027 */
  shortYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 June */
  medium: { day: 'numeric', month: 'long' },
  /** Sat 12 June */
  weekday: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Saturday 12 June */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 12 June 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

// Constructing a DateTimeFormat takes milliseconds on Hermes.
const dateTimeFormatCache = new Map<string, Intl.DateTimeFormat>()

function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const cacheKey = locale + JSON.stringify(options)
  const dateTimeFormat =
    dateTimeFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options)
  dateTimeFormatCache.set(cacheKey, dateTimeFormat)
  return dateTimeFormat
}

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime()
}

/** A phone with old time zone data can lack a zone that the server knows. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    getDateTimeFormat('en-US', { timeZone })
    return true
  } catch {
    return false
  }
}

// Reads numeric fields only, because Hermes does not format offset names such as 'GMT-05:00'.
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const text = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(epochMs)
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number)
  // With hour12 off, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute)
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const epochMs = toEpochMs(instant)
  const shifted = new Date(epochMs + getUtcOffsetMs(epochMs, timeZone))
  return {
    date: shifted.toISOString().slice(0, 10),
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  }
}

/**
 * Converts a wall-clock time to an ISO instant. `minuteOfDay` may be 1440 or more.
 * A time that DST repeats gives its first occurrence; one that DST skips moves forward by the gap.
 */
export function toInstant(date: string, minuteOfDay: number, timeZone: string): string {
  const wallClockMs = toEpochMs(date) + minuteOfDay * MINUTE_MS
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone)
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone)
  const offsetMs =
    [earlierOffsetMs, laterOffsetMs].find(
      (candidateMs) => getUtcOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
    ) ?? earlierOffsetMs
  return new Date(wallClockMs - offsetMs).toISOString()
}

export function getToday(timeZone: string): string {
  return toWallClock(new Date(), timeZone).date
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(toEpochMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

/** A day that the target month lacks becomes its last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number)
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day)
  const lastDayMs = Date.UTC(year, month + monthCount, 0)
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10)
}

export function addMinutesToInstant(instant: Instant, minuteCount: number): string {
  return new Date(toEpochMs(instant) + minuteCount * MINUTE_MS).toISOString()
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((toEpochMs(end) - toEpochMs(start)) / MINUTE_MS)
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay()
}

/** Formats a calendar date, or the date of an instant in the business's time zone. */
export function formatDate(value: Instant, style: DateStyle, format: TimeFormat): string {
  const isCalendarDate = typeof value === 'string' && !value.includes('T')
  const timeZone = isCalendarDate ? 'UTC' : format.timeZone
  return getDateTimeFormat(format.locale, { ...DATE_STYLES[style], timeZone }).format(
    toEpochMs(value),
  )
}

export function formatMinuteOfDay(minuteOfDay: number, format: TimeFormat): string {
  return getDateTimeFormat(format.locale, {
    timeZone: 'UTC',
    hour: format.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    // `hour12: true` writes noon as 0:00 in a locale whose default is the 24-hour clock.
    hourCycle: format.uses24HourClock ? 'h23' : 'h12',
  })
    .format(minuteOfDay * MINUTE_MS)
    .replace(/\s/g, ' ')
    .replace(/^24/, '00')
}

export function formatTime(instant: Instant, format: TimeFormat): string {
  return formatMinuteOfDay(toWallClock(instant, format.timeZone).minuteOfDay, format)
}

/** '8:00–11:30 AM' or '11:00 AM–1:00 PM': a day period that both ends share is written once. */
export function formatTimeRange(start: Instant, end: Instant, format: TimeFormat): string {
  const startText = formatTime(start, format)
  const endText = formatTime(end, format)
  const { clockText, dayPeriod } = splitDayPeriod(startText)
  return `${endText.endsWith(dayPeriod) ? clockText : startText}–${endText}`
}

export function formatDateTime(instant: Instant, format: TimeFormat): string {
  return `${formatDate(instant, 'short', format)}, ${formatTime(instant, format)}`
}

/** '45 min', '2 h' or '1 h 30 min'. */
export function formatDuration(minuteCount: number): string {
  const hours = String(Math.floor(minuteCount / 60))
  const minutes = String(minuteCount % 60)
  if (hours === '0') return `${minutes} min`
  return minutes === '0' ? `${hours} h` : `${hours} h ${minutes} min`
}

/** 'America/New_York' gives 'New York'. */
export function formatTimeZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')
}

/** Names `timeZone` if the phone's clock shows another time at `instant`; otherwise null. */
export function getZoneNote(timeZone: string, deviceTimeZone: string, instant: Instant) {
  const epochMs = toEpochMs(instant)
  if (getUtcOffsetMs(epochMs, timeZone) === getUtcOffsetMs(epochMs, deviceTimeZone)) return null
  return `${formatTimeZoneName(timeZone)} time`
}
