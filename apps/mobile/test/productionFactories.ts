import type { Booking, Project, Rates } from '@/api/generated'
import { buildProject } from '@/api/projects'
import { getMinutesBetween } from '@/formatting/time'

import { makeBooking, makeInstant } from './factories'

/** 800.00 for 10 h, 2 h over at 1.5× and then 2×, agency 20% and a kit fee of 50.00. */
export function makeRates(overrides: Partial<Rates> = {}): Rates {
  return {
    day_rate_cents: 80000,
    half_day_rate_cents: 50000,
    prep_day_rate_cents: 40000,
    travel_day_rate_cents: 40000,
    day_min: 600,
    half_day_min: 300,
    overtime_tiers: [
      { after_min: 0, rate_percent: 150 },
      { after_min: 120, rate_percent: 200 },
    ],
    overtime_step_min: 30,
    meal_break_min: 0,
    kit_fee_cents: 5000,
    agency_rate_bp: 2000,
    cancellation_fee_percent: 50,
    cancellation_notice_h: 48,
    ...overrides,
  }
}

export function makeProduction(clientId: string, overrides: Partial<Project> = {}): Project {
  const values = { client_id: clientId, title: 'The Salt Orchard', rates: makeRates() }
  return { ...buildProject({ kind: 'production', ...values }), ...overrides }
}

type DayOverrides = NonNullable<Parameters<typeof makeBooking>[0]>

/** A confirmed shoot day, tomorrow from 07:00 to 17:00. */
export function makeDay(overrides: DayOverrides = {}): Booking {
  const { start_at = makeInstant('07:00', 1), end_at = makeInstant('17:00', 1) } = overrides
  const schedule = { start_at, end_at, custom_duration_min: getMinutesBetween(start_at, end_at) }
  return makeBooking({ kind: 'production', items: [], ...overrides, ...schedule })
}

export function makeHold(rank: number, overrides: DayOverrides = {}): Booking {
  return makeDay({ status: 'requested', hold_rank: rank, ...overrides })
}
