/** Splits '8:00 AM' into '8:00' and ' AM'. A time without a trailing day period gives ''. */
export function splitDayPeriod(timeText: string): { clockText: string; dayPeriod: string } {
  const dayPeriod = /\D+$/.exec(timeText)?.[0] ?? ''
  return { clockText: timeText.replace(dayPeriod, ''), dayPeriod }
}
