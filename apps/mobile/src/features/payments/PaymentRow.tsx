import { router } from 'expo-router'
import { View } from 'react-native'

import type { Payment } from '@/api/generated'
import { Badge, ListItem, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { formatPaidDay, getPaymentBadge, METHODS } from './paymentText'

type Props = { payment: Payment }

export function PaymentRow({ payment }: Props) {
  const format = useFormatters()
  const { label, icon } = METHODS[payment.method]
  const badge = getPaymentBadge(payment)
  const isPartlyRefunded = payment.status === 'succeeded' && payment.refunded_cents > 0
  const details = [
    formatPaidDay(payment, format),
    payment.tip_cents > 0 && `${format.formatMoney(payment.tip_cents)} tip`,
    isPartlyRefunded && `${format.formatMoney(payment.refunded_cents)} refunded`,
  ]

  return (
    <ListItem
      icon={icon}
      title={label}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View className="ml-auto items-end gap-1">
          <Text variant="bodyStrong">{format.formatMoney(payment.amount_cents)}</Text>
          {badge && <Badge {...badge} />}
        </View>
      }
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  )
}
