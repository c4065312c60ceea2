import { router } from 'expo-router'
import { useState } from 'react'
import { z } from 'zod'

import { useBookingQuery } from '@/api/bookings'
import { useBusiness } from '@/api/business'
import { useBookingDocumentsQuery, useDocumentEdits } from '@/api/documents'
import { useBookingExpensesQuery } from '@/api/expenses'
import type { Document } from '@/api/generated'
import { useInvoiceSettingsQuery } from '@/api/invoiceSettings'
import { useBookingPaymentsQuery } from '@/api/payments'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'
import { useJobTerms } from '@/features/party/jobTerms'
import { useFormatters } from '@/formatting/useFormatters'
import type { QueryResult } from '@/offline/queries'

import { DocumentEditor } from './DocumentEditor'
import { toDocumentBody } from './documentFormValues'
import { buildNewDraft } from './newDraft'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  type: z.enum(['invoice', 'quote']).catch('invoice'),
  booking_id: z.guid().optional().catch(undefined),
  client_id: z.guid().catch(''),
})

function isLoading(query: QueryResult<unknown>): boolean {
  return query.isPending && query.isFetching
}

type Props = { params: object }

export function NewDocumentScreen({ params }: Props) {
  const { type, booking_id, client_id } = paramsSchema.parse(params)
  const business = useBusiness()
  const format = useFormatters()
  const settingsQuery = useInvoiceSettingsQuery()
  const bookingQuery = useBookingQuery(booking_id)
  const documentsQuery = useBookingDocumentsQuery(booking_id)
  const paymentsQuery = useBookingPaymentsQuery(booking_id)
  const expensesQuery = useBookingExpensesQuery(booking_id)
  const terms = useJobTerms(bookingQuery.data)
  // Set once, so that a refetch cannot replace the form.
  const [draft, setDraft] = useState<Document | null>(null)

  const { data: settings } = settingsQuery
  const { data: booking } = bookingQuery
  const isBookingReady = terms && ![documentsQuery, paymentsQuery, expensesQuery].some(isLoading)
  if (!draft && settings && (!booking_id || isBookingReady)) {
    const bookingRecords = booking && {
      booking,
      terms,
      documents: documentsQuery.data ?? [],
      payments: paymentsQuery.data ?? [],
      expenses: expensesQuery.data ?? [],
    }
    const today = format.getToday()
    setDraft(
      buildNewDraft({ type, business, settings, today, clientId: client_id, bookingRecords }),
    )
  }

  if (draft) return <DraftEditor draft={draft} />
  return (
    <ScreenLayout navigation="close" navigationTitle={`New ${type}`}>
      <QueryBoundary<unknown>
        query={settings ? bookingQuery : settingsQuery}
        skeleton={<FormSkeleton />}
      >
        {() => <FormSkeleton />}
      </QueryBoundary>
    </ScreenLayout>
  )
}

/** Edits `draft`, an unsaved document, and creates it on save. */
export function DraftEditor({ draft }: { draft: Document }) {
  const { createDocument } = useDocumentEdits()
  const { id, type, booking_ids, currency } = draft

  return (
    <DocumentEditor
      document={draft}
      title={`New ${type}`}
      onSave={(values, client) =>
        createDocument(
          { ...toDocumentBody(values), id, type, booking_ids },
          { client, currency, paidCents: draft.totals_cents.paid },
        )
      }
      navigateAfterSave={() => router.replace(`/documents/${id}`)}
    />
  )
}
