import type { Payment } from '@/api/generated'
import type { IconName } from '@/components'
import { addMonthsToDate } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

export type PaymentMethod = Payment['method']

export const METHODS: Record<PaymentMethod, { label: string; icon: IconName }> = {
  cash: { label: 'Cash', icon: 'cash-outline' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal-outline' },
  card: { label: 'Card', icon: 'card-outline' },
  paypal: { label: 'PayPal', icon: 'logo-paypal' },
  check: { label: 'Check', icon: 'document-text-outline' },
  other: { label: 'Other', icon: 'wallet-outline' },
}

export const STRIPE_DASHBOARD_URL = 'https://dashboard.stripe.com'

type PaymentBadge = { label: string; tone: Tone }

const STATUS_BADGES: Partial<Record<Payment['status'], PaymentBadge>> = {
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  reversed: { label: 'Reversed', tone: 'neutral' },
}

/** Returns nothing for an ordinary received payment. */
export function getPaymentBadge(payment: Payment): PaymentBadge | undefined {
  if (payment.dispute_status === 'open') return { label: 'Disputed', tone: 'danger' }
  if (payment.dispute_status === 'lost') return { label: 'Dispute lost', tone: 'danger' }
  if (payment.flag) {
    return { label: payment.flag === 'overpaid' ? 'Overpaid' : 'Not booked', tone: 'warning' }
  }
  return STATUS_BADGES[payment.status]
}

export function isReceived({ status }: Payment): boolean {
  return status === 'succeeded' || status === 'refunded'
}

export function getGrossCents({ amount_cents, tip_cents }: Payment): number {
  return amount_cents + tip_cents
}

/** Omits the year for the last 11 months, in which the month alone is unambiguous. */
export function formatPaidDay({ paid_at }: Payment, format: Formatters): string {
  const isRecent = format.toWallClock(paid_at).date > addMonthsToDate(format.getToday(), -11)
  return format.formatDate(paid_at, isRecent ? 'short' : 'shortYear')
}
