import { useState } from 'react'

import { useBookingDocumentsQuery, useDocumentAction, useDocumentEdits } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { Booking, Client, Document } from '@/api/generated'
import {
  Alert,
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  ListCard,
  QueryBoundary,
  SectionHeader,
} from '@/components'
import { DocumentRow } from '@/features/documents/DocumentRow'
import { toDocumentBody, toFormValues } from '@/features/documents/editor/documentFormValues'
import { useNewDraftQuery } from '@/features/documents/editor/useNewDraftQuery'
import { LineItemRow } from '@/features/documents/LineItemRow'
import { openNewDocument } from '@/features/documents/openNewDocument'
import { TotalsCard } from '@/features/documents/TotalsCard'
import { getDocumentTarget } from '@/features/payments/paymentTargets'
import { PayNowSheet } from '@/features/payments/PayNowSheet'
import { RecordPaymentSheet } from '@/features/payments/RecordPaymentSheet'
import { useIsOnline } from '@/offline/useIsOnline'
import { useFindRecord } from '@/offline/useRecordEdits'

import { PaymentButtons, type PaymentMode } from './PaymentButtons'

type Props = { booking: Booking }
type OpenPayment = (mode: PaymentMode, invoice: Document) => void

/** Takes what is owed: on the open invoice, the open quote, or a new invoice of what is unbilled. */
export function BalanceStep({ booking }: Props) {
  const documentsQuery = useBookingDocumentsQuery(booking.id)
  const [payment, setPayment] = useState<{ mode: PaymentMode; invoice: Document }>()
  const openPayment: OpenPayment = (mode, invoice) => setPayment({ mode, invoice })
  const closePayment = () => setPayment(undefined)

  function renderBalance(documents: Document[]) {
    const invoices = documents.filter(({ type, status }) => type === 'invoice' && status !== 'void')
    const openInvoice = invoices.find(({ totals_cents }) => totals_cents.balance > 0)
    const openQuote = documents.find(
      ({ type, status, invoice_id }) =>
        type === 'quote' && !invoice_id && (status === 'sent' || status === 'accepted'),
    )

    if (openInvoice) {
      return (
        <>
          <DocumentList documents={invoices} />
          <TotalsCard document={openInvoice} />
          <PaymentButtons onPress={(mode) => openPayment(mode, openInvoice)} />
        </>
      )
    }
    if (openQuote && invoices.length === 0) return <QuoteBalance quote={openQuote} />
    return <UnbilledBalance booking={booking} invoices={invoices} onPay={openPayment} />
  }

  return (
    <>
      <SectionHeader title="Balance" />
      <QueryBoundary compact query={documentsQuery} skeleton={<CardSkeleton />}>
        {renderBalance}
      </QueryBoundary>
      {payment?.mode === 'card' && (
        <PayNowSheet ids={{ document_id: payment.invoice.id }} onClose={closePayment} />
      )}
      {payment?.mode === 'manual' && (
        <RecordPaymentSheet
          target={{ ...getDocumentTarget(payment.invoice), depositDueCents: 0 }}
          onClose={closePayment}
        />
      )}
    </>
  )
}

function DocumentList({ documents }: { documents: Document[] }) {
  if (documents.length === 0) return null
  return (
    <ListCard>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} hideClient />
      ))}
    </ListCard>
  )
}

function QuoteBalance({ quote }: { quote: Document }) {
  const isOnline = useIsOnline()
  const action = useDocumentAction(quote.id)

  return (
    <>
      <DocumentList documents={[quote]} />
      <TotalsCard document={quote} />
      {action.error && <Alert message={getErrorMessage(action.error)} />}
      <Button
        icon="receipt-outline"
        label={isOnline ? 'Turn into an invoice' : 'Invoicing needs a connection'}
        disabled={!isOnline}
        loading={action.isPending}
        onPress={() => action.mutate('convert')}
      />
    </>
  )
}

type UnbilledProps = Props & { invoices: Document[]; onPay: OpenPayment }

function UnbilledBalance({ booking, invoices, onPay }: UnbilledProps) {
  const { createDocument } = useDocumentEdits()
  const findClient = useFindRecord<Client>('clients')
  const draftQuery = useNewDraftQuery({ type: 'invoice', bookingId: booking.id })
  const openEditor = () => openNewDocument('invoice', { booking_id: booking.id })

  function saveDraft(draft: Document): Document {
    const { id, type, booking_ids, currency, totals_cents } = draft
    const client = findClient(draft.client_id) ?? booking.client
    const body = { ...toDocumentBody(toFormValues(draft)), id, type, booking_ids }
    createDocument(body, { client, currency, paidCents: totals_cents.paid })
    return { ...draft, client }
  }

  function renderDraft(draft: Document) {
    if (draft.totals_cents.balance <= 0) {
      const isPaid = invoices.length > 0 || draft.totals_cents.paid > 0
      return (
        <>
          <Card>
            <EmptyState
              compact
              motif={isPaid ? 'done' : 'money'}
              title={isPaid ? 'Paid in full' : 'Nothing to pay'}
              message={isPaid ? undefined : 'This booking has no priced service.'}
              action={{
                variant: 'tonal',
                label: invoices.length > 0 ? 'Invoice an extra' : 'Create an invoice',
                onPress: openEditor,
              }}
            />
          </Card>
          <DocumentList documents={invoices} />
        </>
      )
    }
    return (
      <>
        <ListCard>
          {draft.line_items.map((line, index) => (
            <LineItemRow key={index} line={line} />
          ))}
        </ListCard>
        <TotalsCard document={draft} />
        <PaymentButtons onPress={(mode) => onPay(mode, saveDraft(draft))} />
        <Button
          variant="ghost"
          size="small"
          label="Edit or send the invoice"
          onPress={openEditor}
        />
      </>
    )
  }

  return (
    <QueryBoundary compact query={draftQuery} skeleton={<CardSkeleton />}>
      {renderDraft}
    </QueryBoundary>
  )
}
