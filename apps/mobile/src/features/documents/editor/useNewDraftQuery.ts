import { useBookingQuery } from '@/api/bookings'
import { useBusiness } from '@/api/business'
import { useBookingDocumentsQuery, type DocumentType } from '@/api/documents'
import { useBookingExpensesQuery } from '@/api/expenses'
import type { Document } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { useBookingPaymentsQuery } from '@/api/payments'
import { useJobTerms } from '@/features/party/jobTerms'
import { useFormatters } from '@/formatting/useFormatters'
import type { QueryResult } from '@/offline/queries'

import { buildNewDraft } from './newDraft'

type Origin = { type: DocumentType; bookingId?: string; clientId?: string }

function isLoading(query: QueryResult<unknown>): boolean {
  return query.isPending && query.isFetching
}

/** The unsaved document for a booking or a client. Every render builds it again, with new ids. */
export function useNewDraftQuery({
  type,
  bookingId,
  clientId = '',
}: Origin): QueryResult<Document> {
  const business = useBusiness()
  const today = useFormatters().getToday()
  const settingsQuery = useInvoiceSettingsQuery()
  const bookingQuery = useBookingQuery(bookingId)
  const documentsQuery = useBookingDocumentsQuery(bookingId)
  const paymentsQuery = useBookingPaymentsQuery(bookingId)
  const expensesQuery = useBookingExpensesQuery(bookingId)
  const terms = useJobTerms(bookingQuery.data)

  const { data: settings } = settingsQuery
  const { data: booking } = bookingQuery
  const isBookingReady = terms && ![documentsQuery, paymentsQuery, expensesQuery].some(isLoading)
  if (!settings) return { ...settingsQuery, data: undefined }
  if (bookingId && !isBookingReady) return { ...bookingQuery, data: undefined }

  const bookingRecords = booking && {
    booking,
    terms,
    documents: documentsQuery.data ?? [],
    payments: paymentsQuery.data ?? [],
    expenses: expensesQuery.data ?? [],
  }
  const draft = buildNewDraft({ type, business, settings, today, clientId, bookingRecords })
  return { ...settingsQuery, data: draft }
}
