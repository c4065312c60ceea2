import { useState } from 'react'

import type { Payment } from '@/api/generated'
import { Badge, ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import type { Tone } from '@/theme'

import { PaymentSheet } from './PaymentSheet'
import { METHODS } from './paymentText'

const BADGES: Partial<Record<Payment['status'], { label: string; tone: Tone }>> = {
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  reversed: { label: 'Reversed', tone: 'neutral' },
}

type Props = { payment: Payment }

export function PaymentRow({ payment }: Props) {
  const format = useFormatters()
  const [isOpen, setIsOpen] = useState(false)
  const { label, icon } = METHODS[payment.method]
  const badge = BADGES[payment.status]
  const isPartlyRefunded = payment.status === 'succeeded' && payment.refunded_cents > 0
  const details = [
    format.formatDate(payment.paid_at),
    payment.tip_cents > 0 && `${format.formatMoney(payment.tip_cents)} tip`,
    isPartlyRefunded && `${format.formatMoney(payment.refunded_cents)} refunded`,
  ]

  return (
    <>
      <ListItem
        icon={icon}
        title={label}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={badge && <Badge {...badge} />}
        value={format.formatMoney(payment.amount_cents)}
        showChevron={!badge}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PaymentSheet payment={payment} onClose={() => setIsOpen(false)} />}
    </>
  )
}
