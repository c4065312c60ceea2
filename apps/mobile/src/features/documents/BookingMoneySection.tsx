import { useState } from 'react'

import { isUnpaidInvoice } from '@/api/documentChanges'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking } from '@/api/generated'
import { useCanTakeCards } from '@/api/paymentAccount'
import { useBookingPaymentsQuery } from '@/api/payments'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { PaymentRow } from '@/features/payments/PaymentRow'
import { getBookingTarget, getDocumentTarget } from '@/features/payments/paymentTargets'
import { PayNowRow } from '@/features/payments/PayNowRow'
import { PayNowSheet } from '@/features/payments/PayNowSheet'
import { RecordPaymentSheet } from '@/features/payments/RecordPaymentSheet'
import { useIsOnline } from '@/offline/useIsOnline'

import { DocumentRow } from './DocumentRow'
import { NewDocumentButtons } from './NewDocumentButtons'

type Props = { booking: Booking }

export function BookingMoneySection({ booking }: Props) {
  const isOnline = useIsOnline()
  const documents = useBookingDocumentsQuery(booking.id).data ?? []
  const payments = useBookingPaymentsQuery(booking.id).data ?? []
  const [isRecording, setIsRecording] = useState(false)
  const [isShowingCode, setIsShowingCode] = useState(false)
  const canTakeCards = useCanTakeCards()
  const paidCents = payments.reduce((sum, payment) => sum + payment.applied_cents, 0)
  const openDocument =
    documents.findLast(isUnpaidInvoice) ??
    documents.find(
      ({ type, status, invoice_id }) =>
        type === 'quote' && !invoice_id && (status === 'sent' || status === 'accepted'),
    )

  return (
    <>
      <SectionHeader title="Quotes and invoices" />
      <ListCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} hideClient />
        ))}
        {payments
          .filter(({ document_id, status }) => document_id === null && status !== 'failed')
          .map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        <ListItem
          icon="cash-outline"
          title="Record a payment"
          subtitle={isOnline ? null : 'Needs a connection'}
          disabled={!isOnline}
          onPress={() => setIsRecording(true)}
        />
        {canTakeCards && <PayNowRow onPress={() => setIsShowingCode(true)} />}
      </ListCard>
      <NewDocumentButtons origin={{ booking_id: booking.id }} />
      {isShowingCode && (
        <PayNowSheet ids={{ booking_id: booking.id }} onClose={() => setIsShowingCode(false)} />
      )}
      {isRecording && (
        <RecordPaymentSheet
          target={
            openDocument ? getDocumentTarget(openDocument) : getBookingTarget(booking, paidCents)
          }
          onClose={() => setIsRecording(false)}
        />
      )}
    </>
  )
}
