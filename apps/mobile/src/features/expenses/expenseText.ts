import type { Expense } from '@/api/generated'
import type { IconName } from '@/components'
import { formatDecimal } from '@/formatting/money'
import type { Formatters } from '@/formatting/useFormatters'

export const EXPENSE_KINDS: Record<Expense['kind'], { label: string; icon: IconName }> = {
  mileage: { label: 'Mileage', icon: 'speedometer-outline' },
  parking: { label: 'Parking', icon: 'car-outline' },
  travel: { label: 'Travel', icon: 'train-outline' },
  materials: { label: 'Materials', icon: 'color-palette-outline' },
  prosthetic: { label: 'Prosthetic', icon: 'bandage-outline' },
  other: { label: 'Other', icon: 'receipt-outline' },
}

export const DISTANCE_UNIT_NAMES: Record<Expense['distance_unit'], string> = {
  mi: 'mile',
  km: 'kilometre',
}

export function getExpenseTitle({ kind, description }: Expense): string {
  return description || (kind === 'other' ? 'Expense' : EXPENSE_KINDS[kind].label)
}

/** '24 mi × $0.70', '3 × $12.00', or null for a single item. */
export function describeQuantity(expense: Expense, format: Formatters): string | null {
  const isMileage = expense.kind === 'mileage'
  if (!isMileage && expense.qty === '1') return null
  const unit = isMileage ? ` ${expense.distance_unit}` : ''
  const quantity = formatDecimal(expense.qty, format.locale) + unit
  return `${quantity} × ${format.formatMoney(expense.unit_cost_cents)}`
}
