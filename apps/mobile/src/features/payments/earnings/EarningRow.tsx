import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import type { Payment } from '@/api/generated'
import { Badge, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { formatPaidDay, getGrossCents, getPaymentBadge, isReceived, METHODS } from '../paymentText'

type Props = { payment: Payment }

export function EarningRow({ payment }: Props) {
  const format = useFormatters()
  const { fee_cents, status, refunded_cents } = payment
  const isPartlyRefunded = status === 'succeeded' && refunded_cents > 0
  const badge =
    getPaymentBadge(payment) ??
    (isPartlyRefunded && ({ label: 'Part refunded', tone: 'neutral' } as const))
  const feeText = fee_cents === null ? 'Fee pending' : `Fee ${format.formatMoney(fee_cents)}`

  return (
    <Pressable
      role="button"
      className="min-h-[60px] justify-center gap-0.5 py-2.5 active:opacity-60"
      onPress={() => router.push(`/payments/${payment.id}`)}
    >
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" numberOfLines={2} className="shrink">
          {payment.client_name}
        </Text>
        <Text variant="bodyStrong" className="ml-auto">
          {format.formatMoney(payment.net_cents)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="regular" color="textSecondary">
          {formatPaidDay(payment, format)} · {METHODS[payment.method].label}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          Gross {format.formatMoney(getGrossCents(payment))}
          {isReceived(payment) && ` · ${feeText}`}
        </Text>
      </View>
      {badge && (
        <View className="mt-1 flex-row">
          <Badge {...badge} />
        </View>
      )}
    </Pressable>
  )
}
