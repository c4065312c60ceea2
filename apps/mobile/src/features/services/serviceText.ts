import type { Service } from '@/api/generated'
import { formatMoney, type MoneyFormat } from '@/formatting/money'
import { formatDuration } from '@/formatting/time'

type Terms = Pick<Service, 'duration_min' | 'deposit_type' | 'deposit_value'>

/** '1 h 30 min · 30% deposit'. */
export function describeServiceTerms(service: Terms, moneyFormat: MoneyFormat): string {
  const depositText = {
    none: null,
    percent: `${service.deposit_value}% deposit`,
    fixed: `${formatMoney(service.deposit_value, moneyFormat)} deposit`,
    full: 'Paid in full',
  }[service.deposit_type]
  return [formatDuration(service.duration_min), depositText].filter(Boolean).join(' · ')
}
