import type { PaymentFilter } from '@/api/payments'

import { METHODS, type PaymentMethod } from '../paymentText'

type NamedFilter = { value: string; label: string; filter: PaymentFilter }

const ALL_PAYMENTS: NamedFilter = { value: 'all', label: 'All', filter: {} }

function createMethodFilter(method: PaymentMethod): NamedFilter {
  return { value: method, label: METHODS[method].label, filter: { method } }
}

export const PAYMENT_FILTERS: NamedFilter[] = [
  ALL_PAYMENTS,
  ...(['card', 'cash', 'transfer', 'paypal'] as const).map(createMethodFilter),
  { value: 'refunded', label: 'Refunded', filter: { refunded: true } },
  { value: 'flagged', label: 'Needs a look', filter: { flagged: true } },
  ...(['check', 'other'] as const).map(createMethodFilter),
]

/** An unknown name shows all. */
export function getPaymentFilter(name: string | undefined): NamedFilter {
  return PAYMENT_FILTERS.find(({ value }) => value === name) ?? ALL_PAYMENTS
}
