// What a production day costs under its project's rates. Durations are elapsed time.
import { calculateLineAmount, scaleCents } from '@/api/documentTotals'
import type { Booking, Rates } from '@/api/generated'
import { getMinutesBetween } from '@/formatting/time'

import type { DayTimes } from './dayTimes'
import { listOvertimePeriods, toHoursQty, type OvertimePeriod } from './overtime'

export type DayType = Booking['day_type']

type Labor = {
  billedType: DayType
  rateCents: number
  /** The working time that the rate covers; null for a travel day, whose rate is flat. */
  includedMin: number | null
  overtime: OvertimePeriod[]
  laborCents: number
}

export type DayPrice = Labor & {
  mealBreakMin: number
  agencyCents: number
  kitCents: number
  totalCents: number
}

const RATE_NAMES = {
  shoot: 'day_rate_cents',
  half: 'half_day_rate_cents',
  prep: 'prep_day_rate_cents',
  travel: 'travel_day_rate_cents',
} as const

export function getIncludedMin(dayType: DayType, rates: Rates): number | null {
  if (dayType === 'travel') return null
  return dayType === 'half' ? rates.half_day_min : rates.day_min
}

export function getMealBreakMin(day: Booking, rates: Rates): number {
  const isFullDay = day.day_type === 'shoot' || day.day_type === 'prep'
  return day.meal_break_min ?? (isFullDay ? rates.meal_break_min : 0)
}

function calculateLabor(billedType: DayType, workedMin: number, rates: Rates): Labor {
  const rateCents = rates[RATE_NAMES[billedType]]
  const includedMin = getIncludedMin(billedType, rates)
  const overtime = includedMin === null ? [] : listOvertimePeriods(workedMin - includedMin, rates)
  const laborCents = overtime.reduce(
    (sum, { durationMin, hourlyCents }) =>
      sum + calculateLineAmount({ qty: toHoursQty(durationMin), unit_cents: hourlyCents }),
    rateCents,
  )
  return { billedType, rateCents, includedMin, overtime, laborCents }
}

/** A half day that runs over never costs more than a full day of the same length. */
function chooseLabor(dayType: DayType, workedMin: number, rates: Rates): Labor {
  const labor = calculateLabor(dayType, workedMin, rates)
  if (dayType !== 'half' || labor.overtime.length === 0) return labor
  const fullDayLabor = calculateLabor('shoot', workedMin, rates)
  return fullDayLabor.laborCents <= labor.laborCents ? fullDayLabor : labor
}

export function calculateDayPrice(day: Booking, rates: Rates, times: DayTimes): DayPrice {
  const mealBreakMin = getMealBreakMin(day, rates)
  const workedMin = getMinutesBetween(times.callAt, times.wrapAt) - mealBreakMin
  const labor = chooseLabor(day.day_type, workedMin, rates)
  const agencyCents = scaleCents(labor.laborCents, rates.agency_rate_bp, 10_000)
  const kitCents = day.day_type === 'travel' ? 0 : rates.kit_fee_cents
  const totalCents = labor.laborCents + agencyCents + kitCents
  return { ...labor, mealBreakMin, agencyCents, kitCents, totalCents }
}

export function sumOvertimeMin({ overtime }: DayPrice): number {
  return overtime.reduce((sum, { durationMin }) => sum + durationMin, 0)
}

export function isCalledOff({ status }: Booking): boolean {
  return status === 'cancelled' || status === 'no_show'
}

/** 0 unless a confirmed day was called off with less than the rates' notice. */
export function calculateCancellationFee(day: Booking, rates: Rates): number {
  if (!isCalledOff(day) || day.previous_status !== 'confirmed') return 0
  const noticeMin = day.cancelled_at ? getMinutesBetween(day.cancelled_at, day.start_at) : -1
  if (noticeMin >= rates.cancellation_notice_h * 60) return 0
  return scaleCents(rates[RATE_NAMES[day.day_type]], rates.cancellation_fee_percent, 100)
}
