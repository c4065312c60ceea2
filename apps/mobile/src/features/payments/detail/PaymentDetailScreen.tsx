import type { Payment } from '@/api/generated'
import { usePaymentQuery } from '@/api/payments'
import {
  Badge,
  Card,
  CardSkeleton,
  Divider,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  SummaryRow,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { getGrossCents, getPaymentBadge, isReceived, METHODS } from '../paymentText'
import { PaymentActions } from './PaymentActions'
import { PaymentLinks } from './PaymentLinks'
import { PaymentNotice } from './PaymentNotice'

type Props = { paymentId: string }

export function PaymentDetailScreen({ paymentId }: Props) {
  const format = useFormatters()
  const query = usePaymentQuery(paymentId)
  const payment = query.data

  if (!payment) {
    return (
      <ScreenLayout navigation="back" navigationTitle="Payment">
        <QueryBoundary query={query} skeleton={<CardSkeleton />}>
          {() => null}
        </QueryBoundary>
      </ScreenLayout>
    )
  }
  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Payment"
      overline={`${METHODS[payment.method].label} · ${format.formatDate(payment.paid_at, 'shortYear')}`}
      title={format.formatMoney(getGrossCents(payment))}
      titleTrailing={
        <Badge {...(getPaymentBadge(payment) ?? { label: 'Received', tone: 'success' })} />
      }
      onRefresh={query.refetch}
    >
      <PaymentNotice payment={payment} />
      <AmountsCard payment={payment} />
      <SectionHeader title="For" />
      <PaymentLinks payment={payment} />
      <PaymentActions payment={payment} />
    </ScreenLayout>
  )
}

function AmountsCard({ payment }: { payment: Payment }) {
  const { formatMoney } = useFormatters()
  const { tip_cents, fee_cents, refunded_cents, chargeback_cents } = payment

  return (
    <Card className="gap-1">
      {tip_cents > 0 && (
        <>
          <SummaryRow variant="muted" label="Amount" value={formatMoney(payment.amount_cents)} />
          <SummaryRow variant="muted" label="Tip" value={formatMoney(tip_cents)} />
          <Divider className="my-1" />
        </>
      )}
      <SummaryRow variant="strong" label="Gross" value={formatMoney(getGrossCents(payment))} />
      {isReceived(payment) && (
        <SummaryRow
          variant="muted"
          label={payment.provider === 'stripe' ? 'Stripe fee' : 'Fee'}
          value={fee_cents === null ? 'Fee pending' : formatMoney(0 - fee_cents)}
        />
      )}
      {refunded_cents > 0 && (
        <SummaryRow variant="muted" label="Refunded" value={formatMoney(-refunded_cents)} />
      )}
      {chargeback_cents > 0 && (
        <SummaryRow
          variant="muted"
          label="Lost in dispute"
          value={formatMoney(-chargeback_cents)}
        />
      )}
      <SummaryRow
        variant="balance"
        label={isReceived(payment) && fee_cents === null ? 'Net, before the fee' : 'Net'}
        value={formatMoney(payment.net_cents)}
      />
    </Card>
  )
}
