import { z } from 'zod'

import { scaleCents } from '@/api/documentTotals'
import type { Rates } from '@/api/generated'

const MAX_CENTS = 1e12

/** The rates that follow the day rate while their fields are empty. */
const DAY_RATE_PERCENTS = {
  half_day_rate_cents: 60,
  prep_day_rate_cents: 50,
  travel_day_rate_cents: 50,
}

export type DerivedRateName = keyof typeof DAY_RATE_PERCENTS

export function calculateDefaultRate(name: DerivedRateName, dayRateCents: number): number {
  return scaleCents(dayRateCents, DAY_RATE_PERCENTS[name], 100)
}

const optionalCents = z.number().max(MAX_CENTS, 'That is too large').nullable()
const optionalPercent = z.number().max(100, 'Enter 100 or less').nullable()

export const ratesFormSchema = z.object({
  day_rate_cents: z.number('Enter your day rate').max(MAX_CENTS, 'That is too large'),
  half_day_rate_cents: optionalCents,
  prep_day_rate_cents: optionalCents,
  travel_day_rate_cents: optionalCents,
  day_min: z.number(),
  half_day_min: z.number(),
  overtime_tiers: z.array(z.object({ after_min: z.number(), rate_percent: z.number() })),
  overtime_step_min: z.number(),
  meal_break_min: z.number(),
  kit_fee_cents: optionalCents,
  agency_percent: optionalPercent,
  cancellation_fee_percent: optionalPercent,
  cancellation_notice_h: z.number(),
})

export type RatesFormValues = Omit<z.infer<typeof ratesFormSchema>, 'day_rate_cents'> & {
  day_rate_cents: number | null
}

export const DEFAULT_RATES_FORM_VALUES: RatesFormValues = {
  day_rate_cents: null,
  half_day_rate_cents: null,
  prep_day_rate_cents: null,
  travel_day_rate_cents: null,
  day_min: 600,
  half_day_min: 300,
  overtime_tiers: [
    { after_min: 0, rate_percent: 150 },
    { after_min: 120, rate_percent: 200 },
  ],
  overtime_step_min: 30,
  meal_break_min: 0,
  kit_fee_cents: null,
  agency_percent: null,
  cancellation_fee_percent: 100,
  cancellation_notice_h: 48,
}

export function toRatesFormValues(rates: Rates | null): RatesFormValues {
  if (!rates) return DEFAULT_RATES_FORM_VALUES
  const { agency_rate_bp, ...values } = rates
  return { ...values, agency_percent: agency_rate_bp / 100 }
}

/** `values` have passed `ratesFormSchema`. */
export function toRates(values: RatesFormValues): Rates {
  const { agency_percent, ...rates } = ratesFormSchema.parse(values)
  const getRate = (name: DerivedRateName) =>
    rates[name] ?? calculateDefaultRate(name, rates.day_rate_cents)
  return {
    ...rates,
    half_day_rate_cents: getRate('half_day_rate_cents'),
    prep_day_rate_cents: getRate('prep_day_rate_cents'),
    travel_day_rate_cents: getRate('travel_day_rate_cents'),
    kit_fee_cents: rates.kit_fee_cents ?? 0,
    agency_rate_bp: Math.round((agency_percent ?? 0) * 100),
    cancellation_fee_percent: rates.cancellation_fee_percent ?? 0,
  }
}
