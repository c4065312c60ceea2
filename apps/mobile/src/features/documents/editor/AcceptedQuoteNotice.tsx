import { router } from 'expo-router'

import { useBookingDocumentsQuery } from '@/api/documents'
import type { Document } from '@/api/generated'
import { Alert } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { listStandingInvoices } from './bookingLines'

type Props = { document: Document }

/** A booking's first invoice starts from its services, so it can differ from the accepted quote. */
export function AcceptedQuoteNotice({ document }: Props) {
  const format = useFormatters()
  const isInvoice = document.type === 'invoice'
  const documents = useBookingDocumentsQuery(document.booking_ids[0]).data ?? []
  const quote = documents.find(({ status, invoice_id }) => status === 'accepted' && !invoice_id)
  if (!isInvoice || !quote || listStandingInvoices(documents).length > 0) return null
  if (quote.totals_cents.total === document.totals_cents.total) return null

  return (
    <Alert
      tone="warning"
      title={`They accepted ${format.formatMoney(quote.totals_cents.total)}.`}
      message="To charge that, make the invoice from the quote."
      action={{ label: 'Go to quote', onPress: () => router.replace(`/documents/${quote.id}`) }}
    />
  )
}
