import type { Booking, Rates } from '@/api/generated'
import type { Option } from '@/components'
import type { Line } from '@/features/documents/editor/bookingLines'
import { formatBasisPoints, formatMultiplier } from '@/features/rateCards/rateText'
import { formatDuration } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

import type { DayPrice, DayType } from './dayPrice'
import { toHoursQty } from './overtime'

export const DAY_TYPE_OPTIONS: Option<DayType>[] = [
  { value: 'shoot', label: 'Shoot' },
  { value: 'half', label: 'Half' },
  { value: 'prep', label: 'Prep' },
  { value: 'travel', label: 'Travel' },
]

const RATE_LABELS: Record<Booking['day_type'], string> = {
  shoot: 'Day rate',
  half: 'Half-day rate',
  prep: 'Prep day',
  travel: 'Travel day',
}

export type Charge = Pick<Line, 'qty' | 'unit_cents'> & { label: string; detail?: string }

/** The day's rate first. The day screen and the invoice both list these. */
export function listDayCharges(price: DayPrice, rates: Rates, format: Formatters): Charge[] {
  const { billedType, rateCents, includedMin, overtime, agencyCents, kitCents } = price
  const agencyLabel = `Agency fee ${formatBasisPoints(rates.agency_rate_bp, format)}`
  const fees = [
    { label: agencyLabel, qty: '1', unit_cents: agencyCents },
    { label: 'Kit fee', detail: '1 day', qty: '1', unit_cents: kitCents },
  ]
  return [
    {
      label: RATE_LABELS[billedType],
      detail: includedMin === null ? undefined : formatDuration(includedMin),
      qty: '1',
      unit_cents: rateCents,
    },
    ...overtime.map(({ durationMin, ratePercent, hourlyCents }) => ({
      label: `Overtime ${formatMultiplier(ratePercent, format)}`,
      detail: `${formatDuration(durationMin)} × ${format.formatMoney(hourlyCents)}`,
      qty: toHoursQty(durationMin),
      unit_cents: hourlyCents,
    })),
    ...fees.filter(({ unit_cents }) => unit_cents > 0),
  ]
}
