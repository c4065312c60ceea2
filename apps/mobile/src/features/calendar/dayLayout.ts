import { findConflicts, getBusyInterval, isHold } from '@/api/bookingRules'
import type { BlockedDate, Booking } from '@/api/generated'
import type { AllergyCheck } from '@/features/bookings/useAllergyCheck'
import { compareRanks } from '@/features/holds/holdRules'
import { addMinutesToInstant, toWallClock, type Instant } from '@/formatting/time'

export const MINUTES_PER_DAY = 1440
/** A shorter booking is drawn this long, so that its name fits and it can be tapped. */
export const MIN_DRAWN_MIN = 30

/** A booking's part of one date, in wall-clock minutes after midnight. */
export type DayEntry = {
  booking: Booking
  hasConflict: boolean
  hasAllergy: boolean
  busyStartMin: number
  startMin: number
  endMin: number
  bufferEndMin: number
  busyEndMin: number
  columnIndex: number
  columnCount: number
}

export type TimeOff = { id: string; reason: string; startMin: number; endMin: number }
export type DayLayout = { date: string; entries: DayEntry[]; timeOff: TimeOff[] }

export function layOutDay(
  date: string,
  bookings: Booking[],
  blockedDates: BlockedDate[],
  timeZone: string,
  checkAllergy: AllergyCheck,
): DayLayout {
  const entries = bookings
    .filter((booking) => booking.status !== 'cancelled')
    .map((booking) => buildEntry(booking, date, timeZone))
    .filter((entry) => entry.busyStartMin < entry.busyEndMin)
    .map((entry) => ({
      ...entry,
      hasConflict: findConflicts(entry.booking, bookings).length > 0,
      hasAllergy: checkAllergy(entry.booking),
    }))
    .sort((left, right) => left.busyStartMin - right.busyStartMin)
  return { date, entries: assignColumns(entries), timeOff: listTimeOff(date, blockedDates) }
}

/** Leaves out the entries of which only travel or buffer falls on the date. */
export function listAppointments(day: DayLayout): DayEntry[] {
  return day.entries.filter((entry) => entry.startMin < entry.endMin)
}

/** Counts pairs of conflicting bookings. */
export function countConflicts(days: DayLayout[]): number {
  const bookings = [...new Set(days.flatMap((day) => day.entries.map((entry) => entry.booking)))]
  return bookings.flatMap((booking) => findConflicts(booking, bookings)).length / 2
}

/** The first minute of `hour` that no booking occupies, or the full hour if there is none. */
export function findStartInHour(day: DayLayout, hour: number): number {
  const hourStartMin = hour * 60
  const freeMin = day.entries.reduce(
    (minute, entry) =>
      entry.busyStartMin <= minute && minute < entry.busyEndMin ? entry.busyEndMin : minute,
    hourStartMin,
  )
  return freeMin < hourStartMin + 60 ? freeMin : hourStartMin
}

function buildEntry(booking: Booking, date: string, timeZone: string): DayEntry {
  function toMinute(instant: Instant): number {
    const wallClock = toWallClock(instant, timeZone)
    if (wallClock.date === date) return wallClock.minuteOfDay
    return wallClock.date < date ? 0 : MINUTES_PER_DAY
  }

  const busyInterval = getBusyInterval(booking)
  return {
    booking,
    hasConflict: false,
    hasAllergy: false,
    busyStartMin: toMinute(new Date(busyInterval.startMs)),
    startMin: toMinute(booking.start_at),
    endMin: toMinute(booking.end_at),
    bufferEndMin: toMinute(addMinutesToInstant(booking.end_at, booking.buffer_min)),
    busyEndMin: toMinute(new Date(busyInterval.endMs)),
    columnIndex: 0,
    columnCount: 1,
  }
}

/** Entries that overlap, directly or through others, share the width. `entries` is sorted. */
function assignColumns(entries: DayEntry[]): DayEntry[] {
  const groups: { entries: DayEntry[]; columnEndMins: number[] }[] = []
  for (const entry of entries) {
    let group = groups.at(-1)
    if (!group || Math.max(...group.columnEndMins) <= entry.busyStartMin) {
      group = { entries: [], columnEndMins: [] }
      groups.push(group)
    }
    const freeIndex = group.columnEndMins.findIndex((endMin) => endMin <= entry.busyStartMin)
    const columnIndex = freeIndex === -1 ? group.columnEndMins.length : freeIndex
    group.columnEndMins[columnIndex] = Math.max(entry.busyEndMin, entry.startMin + MIN_DRAWN_MIN)
    group.entries.push({ ...entry, columnIndex })
  }
  return groups.flatMap((group) =>
    orderHoldsByRank(group.entries).map((entry) => ({
      ...entry,
      columnCount: group.columnEndMins.length,
    })),
  )
}

/** When each entry of a group is a hold with a column of its own, the first hold is leftmost. */
function orderHoldsByRank(entries: DayEntry[]): DayEntry[] {
  const areRanked = entries.every(
    (entry, index) => isHold(entry.booking) && entry.columnIndex === index,
  )
  if (!areRanked) return entries
  return [...entries]
    .sort((left, right) => compareRanks(left.booking, right.booking))
    .map((entry, columnIndex) => ({ ...entry, columnIndex }))
}

function listTimeOff(date: string, blockedDates: BlockedDate[]): TimeOff[] {
  return blockedDates
    .filter((blocked) => blocked.date <= date && date <= (blocked.end_date ?? blocked.date))
    .map((blocked) => ({
      id: blocked.id,
      reason: blocked.reason,
      startMin: blocked.start_min ?? 0,
      endMin: blocked.end_min ?? MINUTES_PER_DAY,
    }))
}
