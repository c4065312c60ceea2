import { scaleCents } from '@/api/documentTotals'
import type { Rates } from '@/api/generated'

export type OvertimePeriod = { durationMin: number; ratePercent: number; hourlyCents: number }

export function calculateHourlyRate(
  { day_rate_cents, day_min }: Pick<Rates, 'day_rate_cents' | 'day_min'>,
  ratePercent: number,
): number {
  return scaleCents(day_rate_cents, ratePercent * 60, day_min * 100)
}

/** Rounds `extraMin` up to the rates' step, and splits it among their tiers. */
export function listOvertimePeriods(extraMin: number, rates: Rates): OvertimePeriod[] {
  const { overtime_tiers: tiers, overtime_step_min: stepMin } = rates
  const overtimeMin = Math.ceil(extraMin / stepMin) * stepMin
  return tiers
    .map(({ after_min, rate_percent }, index) => ({
      durationMin: Math.min(overtimeMin, tiers[index + 1]?.after_min ?? Infinity) - after_min,
      ratePercent: rate_percent,
      hourlyCents: calculateHourlyRate(rates, rate_percent),
    }))
    .filter(({ durationMin }) => durationMin > 0)
}

/** The quantity of an invoice line. */
export function toHoursQty(minuteCount: number): string {
  return String(Number((minuteCount / 60).toFixed(3)))
}
