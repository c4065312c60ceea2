import type { Payment } from '@/api/generated'
import type { IconName } from '@/components'

export type PaymentMethod = Payment['method']

export const METHODS: Record<PaymentMethod, { label: string; icon: IconName }> = {
  cash: { label: 'Cash', icon: 'cash-outline' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal-outline' },
  card: { label: 'Card', icon: 'card-outline' },
  paypal: { label: 'PayPal', icon: 'logo-paypal' },
  check: { label: 'Check', icon: 'document-text-outline' },
  other: { label: 'Other', icon: 'wallet-outline' },
}
