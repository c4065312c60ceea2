import type { Rates } from '@/api/generated'
import { formatDecimal } from '@/formatting/money'
import { formatDuration } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'

/** 150 gives '1.5×'. */
export function formatMultiplier(ratePercent: number, { locale }: Formatters): string {
  return `${formatDecimal(String(ratePercent / 100), locale)}×`
}

/** 1250 gives '12.5%'. */
export function formatBasisPoints(rateBp: number, { locale }: Formatters): string {
  return `${formatDecimal(String(rateBp / 100), locale)}%`
}

export function describeDayRate(rates: Rates, format: Formatters): string {
  return `${format.formatMoney(rates.day_rate_cents)} for ${formatDuration(rates.day_min)}`
}

export function describeExtras(rates: Rates, format: Formatters): string {
  const multipliers = rates.overtime_tiers.map((tier) =>
    formatMultiplier(tier.rate_percent, format),
  )
  return [
    multipliers.length > 0 ? `Overtime ${multipliers.join(', ')}` : 'No overtime',
    rates.kit_fee_cents > 0 && `kit ${format.formatMoney(rates.kit_fee_cents)}`,
    rates.agency_rate_bp > 0 && `agency ${formatBasisPoints(rates.agency_rate_bp, format)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}
