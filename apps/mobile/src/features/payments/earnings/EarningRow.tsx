import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import type { Payment } from '@/api/generated'
import { Badge, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { getGrossCents, getPaymentBadge, isReceived, METHODS } from '../paymentText'

type Props = { payment: Payment }

export function EarningRow({ payment }: Props) {
  const format = useFormatters()
  const { paid_at, fee_cents, status, refunded_cents } = payment
  const isPartlyRefunded = status === 'succeeded' && refunded_cents > 0
  const badge =
    getPaymentBadge(payment) ??
    (isPartlyRefunded && ({ label: 'Part refunded', tone: 'neutral' } as const))
  const isThisYear = format.toWallClock(paid_at).date.startsWith(format.getToday().slice(0, 4))
  const feeText = fee_cents === null ? 'Fee pending' : `Fee ${format.formatMoney(fee_cents)}`

  return (
    <Pressable
      role="button"
      className="min-h-[60px] justify-center gap-0.5 py-2.5 active:opacity-60"
      onPress={() => router.push(`/payments/${payment.id}`)}
    >
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {payment.client_name}
        </Text>
        {badge && <Badge {...badge} />}
        <Text variant="bodyStrong" className="ml-auto">
          {format.formatMoney(payment.net_cents)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="regular" color="textSecondary">
          {format.formatDate(paid_at, isThisYear ? 'short' : 'full')} ·{' '}
          {METHODS[payment.method].label}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          Gross {format.formatMoney(getGrossCents(payment))}
          {isReceived(payment) && ` · ${feeText}`}
        </Text>
      </View>
    </Pressable>
  )
}
