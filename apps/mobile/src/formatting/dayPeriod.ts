// `\D` would match the digits of Arabic, Bengali and other scripts.
const LEADING_DAY_PERIOD = /^\P{Nd}+/u
const TRAILING_DAY_PERIOD = /\P{Nd}+$/u

/** Splits '8:00 AM' into '8:00' and ' AM'. A time without a trailing day period gives ''. */
export function splitDayPeriod(timeText: string): { clockText: string; dayPeriod: string } {
  const dayPeriod = TRAILING_DAY_PERIOD.exec(timeText)?.[0] ?? ''
  return { clockText: timeText.replace(dayPeriod, ''), dayPeriod }
}

/** For a narrow label: both '8:00 AM' and '午前8:00' give '8:00'. */
export function removeDayPeriod(timeText: string): string {
  return splitDayPeriod(timeText).clockText.replace(LEADING_DAY_PERIOD, '')
}
