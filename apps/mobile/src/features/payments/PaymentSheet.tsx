import { useState } from 'react'
import { View } from 'react-native'

import { getErrorMessage } from '@/api/errorMessages'
import type { Payment } from '@/api/generated'
import { useReversePayment } from '@/api/payments'
import { Alert, BottomSheet, Button, SummaryRow, useConfirm, useToast } from '@/components'
import { useFormatters, type Formatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { METHODS } from './paymentText'
import { RefundSheet } from './RefundSheet'

function listFacts(payment: Payment, format: Formatters): [string, string][] {
  const formatNonZero = (cents: number | null) => (cents ? format.formatMoney(cents) : null)
  const facts: [string, string | null][] = [
    ['From', payment.client_name],
    ['Date', format.formatDate(payment.paid_at, 'full')],
    ['Paid by', METHODS[payment.method].label],
    ['Reference', payment.provider_ref],
    ['Invoice', payment.document_number ?? 'Goes on the next invoice'],
    ['Tip', formatNonZero(payment.tip_cents)],
    ['Fee', formatNonZero(payment.fee_cents)],
    ['Refunded', formatNonZero(payment.refunded_cents)],
  ]
  return facts.filter((fact): fact is [string, string] => Boolean(fact[1]))
}

type Props = { payment: Payment; onClose: () => void }

export function PaymentSheet({ payment, onClose }: Props) {
  const format = useFormatters()
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const reversal = useReversePayment(payment.id)
  const [isRefunding, setIsRefunding] = useState(false)
  const isReceived = payment.status === 'succeeded' || payment.status === 'refunded'

  async function confirmReversal() {
    const isConfirmed = await confirm({
      title: 'Reverse this payment?',
      message: 'Use this when it was entered by mistake. The amount will be owed again.',
      confirmLabel: 'Reverse payment',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    reversal.mutate(undefined, {
      onSuccess: () => {
        onClose()
        showToast({ message: 'Payment reversed' })
      },
    })
  }

  if (isRefunding) return <RefundSheet payment={payment} onClose={onClose} />
  return (
    <BottomSheet
      visible
      onClose={onClose}
      icon={METHODS[payment.method].icon}
      title={`${format.formatMoney(payment.amount_cents)} payment`}
      message={payment.status === 'reversed' ? 'Reversed: it counts towards nothing.' : undefined}
      footer={
        isReceived &&
        payment.provider !== 'stripe' && (
          <>
            {reversal.error && <Alert message={getErrorMessage(reversal.error)} />}
            {payment.status === 'succeeded' && (
              <Button
                variant="outline"
                label="Record a refund"
                disabled={!isOnline}
                onPress={() => setIsRefunding(true)}
              />
            )}
            <Button
              variant="ghost"
              label="Reverse: entered by mistake"
              disabled={!isOnline}
              loading={reversal.isPending}
              onPress={() => void confirmReversal()}
            />
          </>
        )
      }
    >
      <View className="gap-2">
        {listFacts(payment, format).map(([label, value]) => (
          <SummaryRow key={label} variant="muted" label={label} value={value} />
        ))}
      </View>
    </BottomSheet>
  )
}
