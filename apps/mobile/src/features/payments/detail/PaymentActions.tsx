import { useState } from 'react'

import { getErrorMessage } from '@/api/errorMessages'
import type { Payment } from '@/api/generated'
import { useReversePayment } from '@/api/payments'
import { Button, useConfirm, useToast } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

import { isReceived } from '../paymentText'
import { RefundSheet } from './RefundSheet'
import { useOverpaidCents } from './useOverpaidCents'

type Props = { payment: Payment }

export function PaymentActions({ payment }: Props) {
  const isOnline = useIsOnline()
  const confirm = useConfirm()
  const showToast = useToast()
  const reversal = useReversePayment(payment.id)
  const overpaidCents = useOverpaidCents(payment)
  const [isRefunding, setIsRefunding] = useState(false)
  const isStripe = payment.provider === 'stripe'
  const isDisputed = payment.dispute_status === 'open' || payment.dispute_status === 'lost'

  async function confirmReversal() {
    const isConfirmed = await confirm({
      title: 'Reverse this payment?',
      message: 'Use this when it was entered by mistake. The amount will be owed again.',
      confirmLabel: 'Reverse payment',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    try {
      await reversal.mutateAsync()
      showToast({ message: 'Payment reversed' })
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    }
  }

  return (
    <>
      {payment.status === 'succeeded' && !isDisputed && (
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={isStripe ? 'Refund to their card' : 'Record a refund'}
          disabled={!isOnline}
          onPress={() => setIsRefunding(true)}
        />
      )}
      {isReceived(payment) && !isStripe && (
        <Button
          variant="ghost"
          label="Reverse: entered by mistake"
          disabled={!isOnline}
          loading={reversal.isPending}
          onPress={() => void confirmReversal()}
        />
      )}
      {isRefunding && (
        <RefundSheet
          payment={payment}
          overpaidCents={overpaidCents}
          onClose={() => setIsRefunding(false)}
        />
      )}
    </>
  )
}
