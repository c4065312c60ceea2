import { toEpochMs } from '@/formatting/time'
import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  createSentDocument,
  deleteSentDocument,
  getSentDocument,
  listSentDocuments,
  resendSentDocument,
  revokeSentDocumentLink,
  type Delivery,
  type SentDocument,
  type SentDocumentCreate,
} from './generated'

export type SentDocumentAction = keyof typeof REQUEST_BY_ACTION

const resourceType = 'sent_documents'

const REQUEST_BY_ACTION = {
  revokeLink: revokeSentDocumentLink,
  delete: deleteSentDocument,
}

export function isComplete({ status }: SentDocument): boolean {
  return status === 'signed' || status === 'submitted'
}

function compareNewestFirst(left: SentDocument, right: SentDocument): number {
  return toEpochMs(right.created_at) - toEpochMs(left.created_at)
}

export function useClientSentDocumentsQuery(client_id: string) {
  return useListQuery({
    resourceType,
    params: { client_id },
    fetchPage: (page) => listSentDocuments({ query: { client_id, ...page } }),
    filter: (document) => document.client_id === client_id,
    compare: compareNewestFirst,
  })
}

export function useBookingSentDocumentsQuery(booking_id: string) {
  return useListQuery({
    resourceType,
    params: { booking_id },
    fetchPage: (page) => listSentDocuments({ query: { booking_id, ...page } }),
    filter: (document) => document.booking_id === booking_id,
    compare: compareNewestFirst,
  })
}

/** The contracts and forms of the next 60 days' bookings. */
export function useUpcomingSentDocumentsQuery() {
  return useListQuery({
    resourceType,
    params: { upcoming: true },
    fetchPage: (page) => listSentDocuments({ query: { upcoming: true, ...page } }),
    invalidatedBy: ['bookings'],
  })
}

export function useSentDocumentQuery(id: string | undefined) {
  return useRecordQuery({
    resourceType,
    id,
    fetchRecord: (sent_document_id) => getSentDocument({ path: { sent_document_id } }),
  })
}

export function useSendTemplate() {
  return useOnlineAction({
    run: async (body: SentDocumentCreate, headers) =>
      (await createSentDocument({ body, headers })).data,
    invalidates: [resourceType],
    getRecordIds: ({ template_id, client_id }) => [template_id, client_id],
  })
}

export function useResendDocument(sent_document_id: string) {
  return useOnlineAction({
    run: async (body: Delivery, headers) =>
      (await resendSentDocument({ path: { sent_document_id }, body, headers })).data,
    invalidates: [resourceType],
  })
}

export function useSentDocumentAction(sent_document_id: string) {
  return useOnlineAction({
    run: async (action: SentDocumentAction, headers) => {
      await REQUEST_BY_ACTION[action]({ path: { sent_document_id }, headers })
    },
    invalidates: [resourceType, 'clients'],
  })
}

/** Returns a function that queues the review, which copies the chosen answers to the profile. */
export function useReviewForm() {
  const edits = useRecordEdits<SentDocument, never, never>(resourceType, '/sent-documents')
  return (form: SentDocument, fieldIds: string[]) =>
    edits.runAction({
      id: form.id,
      action: 'review',
      body: { applied_fields: fieldIds },
      fields: { reviewed_at: new Date().toISOString() },
      label: `Review ${form.title} of ${form.client_name}`,
    })
}
