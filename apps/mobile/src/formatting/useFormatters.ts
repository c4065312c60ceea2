import { getCalendars, getLocales } from 'expo-localization'
import { useMemo } from 'react'

import { useBusiness } from '@/api/business'

import * as money from './money'
import * as time from './time'

function createFormatters(businessTimeZone: string, currency: string, exponent: number) {
  const locale = getLocales()[0].languageTag
  const calendar = getCalendars()[0]
  const deviceTimeZone = calendar.timeZone ?? 'UTC'
  const isZoneSupported = time.isTimeZoneSupported(businessTimeZone)
  const timeZone = isZoneSupported ? businessTimeZone : deviceTimeZone
  const moneyFormat = { locale, currency, exponent }
  const timeFormat = { locale, timeZone, uses24HourClock: calendar.uses24hourClock ?? false }

  return {
    locale,
    timeZone,
    moneyFormat,
    timeFormat,
    /** Names the zone of the formatted times, or is null when that needs no mention. */
    zoneNote: isZoneSupported
      ? time.getZoneNote(timeZone, deviceTimeZone, new Date())
      : `${time.formatTimeZoneName(deviceTimeZone)} time`,
    formatMoney: (cents: number) => money.formatMoney(cents, moneyFormat),
    formatMoneyInput: (cents: number) => money.formatMoneyInput(cents, moneyFormat),
    parseMoney: (text: string) => money.parseMoney(text, moneyFormat),
    formatDate: (value: time.Instant, style: time.DateStyle = 'medium') =>
      time.formatDate(value, style, timeFormat),
    formatTime: (instant: time.Instant) => time.formatTime(instant, timeFormat),
    formatTimeRange: (start: time.Instant, end: time.Instant) =>
      time.formatTimeRange(start, end, timeFormat),
    formatMinuteOfDay: (minuteOfDay: number) => time.formatMinuteOfDay(minuteOfDay, timeFormat),
    formatDateTime: (instant: time.Instant) => time.formatDateTime(instant, timeFormat),
    getToday: () => time.getToday(timeZone),
    toWallClock: (instant: time.Instant) => time.toWallClock(instant, timeZone),
    toInstant: (date: string, minuteOfDay: number) => time.toInstant(date, minuteOfDay, timeZone),
  }
}

export type Formatters = ReturnType<typeof createFormatters>

/** Time and money functions bound to the business's zone and currency and the phone's locale. */
export function useFormatters(): Formatters {
  const { timezone, currency, currency_exponent } = useBusiness()
  return useMemo(
    () => createFormatters(timezone, currency, currency_exponent),
    [timezone, currency, currency_exponent],
  )
}
