import { getFirstWeekday, getWallClockFormat } from '@/components/deviceLocale'
import { formatMinuteOfDay } from '@/formatting/time'

export const MINUTES_PER_DAY = 1440

export type Period = { start_min: number; end_min: number }
export type WeeklyWindow = Period & { weekday: number }

export const DEFAULT_PERIOD: Period = { start_min: 9 * 60, end_min: 17 * 60 }

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

export type Weekday = { weekday: number; name: string }

/** The seven days, starting with the phone's first day of the week. */
export function listWeekdays(): Weekday[] {
  const weekdays = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }))
  const firstWeekday = getFirstWeekday()
  return [...weekdays.slice(firstWeekday), ...weekdays.slice(0, firstWeekday)]
}

/** Sorts `periods`, and merges those that touch or overlap. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const merged: Period[] = []
  for (const { start_min, end_min } of [...periods].sort((a, b) => a.start_min - b.start_min)) {
    const previous = merged.at(-1)
    if (previous && start_min <= previous.end_min) {
      previous.end_min = Math.max(previous.end_min, end_min)
    } else {
      merged.push({ start_min, end_min })
    }
  }
  return merged
}

export function listDayPeriods(windows: readonly WeeklyWindow[], weekday: number): Period[] {
  return mergePeriods(windows.filter((window) => window.weekday === weekday))
}

export function buildWindows(weekdays: readonly number[], periods: readonly Period[]) {
  return weekdays.flatMap((weekday) => periods.map((period) => ({ weekday, ...period })))
}

export function isSameWindow(left: WeeklyWindow, right: WeeklyWindow): boolean {
  return (
    left.weekday === right.weekday &&
    left.start_min === right.start_min &&
    left.end_min === right.end_min
  )
}

/** Two hours that start an hour after the last period, kept within the day. */
export function suggestNextPeriod(periods: readonly Period[]): Period {
  const lastPeriod = periods.at(-1)
  if (!lastPeriod) return DEFAULT_PERIOD
  const startMin = Math.min(lastPeriod.end_min + 60, MINUTES_PER_DAY - 60)
  return { start_min: startMin, end_min: Math.min(startMin + 120, MINUTES_PER_DAY) }
}

export function formatPeriod({ start_min, end_min }: Period): string {
  const format = getWallClockFormat()
  return `${formatMinuteOfDay(start_min, format)} – ${formatMinuteOfDay(end_min, format)}`
}
