import { router } from 'expo-router'
import { useState } from 'react'
import { z } from 'zod'

import { useDocumentEdits } from '@/api/documents'
import type { Document } from '@/api/generated'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'

import { DocumentEditor } from './DocumentEditor'
import { toDocumentBody } from './documentFormValues'
import { useNewDraftQuery } from './useNewDraftQuery'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  type: z.enum(['invoice', 'quote']).catch('invoice'),
  booking_id: z.guid().optional().catch(undefined),
  client_id: z.guid().catch(''),
})

type Props = { params: object }

export function NewDocumentScreen({ params }: Props) {
  const { type, booking_id, client_id } = paramsSchema.parse(params)
  const draftQuery = useNewDraftQuery({ type, bookingId: booking_id, clientId: client_id })
  // Set once, so that a refetch cannot replace the form.
  const [draft, setDraft] = useState<Document | null>(null)
  if (!draft && draftQuery.data) setDraft(draftQuery.data)

  if (draft) return <DraftEditor draft={draft} />
  return (
    <ScreenLayout navigation="close" navigationTitle={`New ${type}`}>
      <QueryBoundary query={draftQuery} skeleton={<FormSkeleton />}>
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
