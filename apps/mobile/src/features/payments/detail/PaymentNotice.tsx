import { openBrowserAsync } from 'expo-web-browser'

import { getErrorMessage } from '@/api/errorMessages'
import type { Payment } from '@/api/generated'
import { useDismissPaymentFlag } from '@/api/payments'
import { Alert, Banner, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { STRIPE_DASHBOARD_URL } from '../paymentText'
import { useOverpaidCents } from './useOverpaidCents'

const FLAG_TEXTS = {
  overpaid: {
    title: 'More than was due.',
    message: 'The balance changed while they were paying. You can refund the difference.',
  },
  slot_taken: {
    title: 'They aren’t booked.',
    message: 'This arrived after their time had gone. Offer another time, or refund it.',
  },
  booking_cancelled: {
    title: 'The booking is cancelled.',
    message: 'This arrived afterwards. You can refund it.',
  },
}
const STATUS_MESSAGES: Partial<Record<Payment['status'], string>> = {
  pending: 'Their bank hasn’t confirmed this yet. It counts once it does.',
  failed: 'Their bank refused this payment, so no money moved.',
  reversed: 'Reversed: it counts towards nothing.',
}

type Props = { payment: Payment }

export function PaymentNotice({ payment }: Props) {
  const { formatMoney } = useFormatters()
  const overpaidCents = useOverpaidCents(payment)
  const showToast = useToast()
  const dismissal = useDismissPaymentFlag(payment.id)
  const { dispute_status, flag, status } = payment

  function dismissFlag() {
    dismissal.mutate(undefined, {
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    })
  }

  if (dispute_status === 'open') {
    return (
      <Banner
        tone="danger"
        title="The client disputes this payment"
        message="Answer in Stripe before the deadline. A signed contract and photos help."
        onPress={() => void openBrowserAsync(`${STRIPE_DASHBOARD_URL}/disputes`)}
      />
    )
  }
  if (dispute_status === 'lost') {
    return <Alert title="Dispute lost." message="Their bank returned the money to them." />
  }
  if (flag) {
    const action = { label: 'Dismiss', onPress: dismissFlag }
    const { title, message } = FLAG_TEXTS[flag]
    const amountTitle = overpaidCents > 0 ? `Overpaid by ${formatMoney(overpaidCents)}.` : title
    return <Alert tone="warning" title={amountTitle} message={message} action={action} />
  }
  if (dispute_status === 'won') {
    return <Alert tone="success" title="Dispute closed." message="You keep the money." />
  }
  const message = STATUS_MESSAGES[status]
  return message ? <Alert tone="neutral" message={message} /> : null
}
