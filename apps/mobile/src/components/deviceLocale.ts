import { getCalendars, getLocales } from 'expo-localization'

import type { TimeFormat } from '@/formatting/time'

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag
}

/** Formats wall-clock values, which belong to no time zone. */
export function getWallClockFormat(): TimeFormat {
  const uses24HourClock = getCalendars()[0].uses24hourClock ?? false
  return { locale: getDeviceLocale(), timeZone: 'UTC', uses24HourClock }
}

/** 0 is Sunday. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1
}
