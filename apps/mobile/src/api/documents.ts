import { useQuery } from '@tanstack/react-query'

import { addDaysToDate, toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'
import { useInfiniteListQuery, useListQuery, useRecordQuery } from '@/offline/queries'
import { useOnlineAction, type ActionHeaders } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  applyDocumentPatch,
  buildDocument,
  DOCUMENT_CHILD_KEYS,
  isUnpaidInvoice,
  type DocumentContext,
} from './documentChanges'
import {
  acceptQuote,
  convertQuote,
  duplicateDocument,
  getClientFigures,
  getDocument,
  getDocumentPreview,
  getUnpaidSummary,
  listDocuments,
  renewDocumentLink,
  revokeDocumentLink,
  sendDocument,
  voidDocument,
  type Document,
  type DocumentCreate,
  type DocumentSend,
  type DocumentUpdate,
} from './generated'

export type DocumentType = Document['type']
export type DocumentStatus = Document['status']
export type DocumentFilter = DocumentStatus | 'all' | 'unpaid'
export type DocumentAction = keyof typeof REQUEST_BY_ACTION

const DOCUMENT_RESOURCE = { resourceType: 'documents', embeds: { client: 'clients' } }

const REQUEST_BY_ACTION = {
  accept: acceptQuote,
  convert: convertQuote,
  duplicate: duplicateDocument,
  void: voidDocument,
  revokeLink: revokeDocumentLink,
  renewLink: renewDocumentLink,
}

function compareNewestFirst(left: Document, right: Document): number {
  return toEpochMs(right.created_at) - toEpochMs(left.created_at)
}

function compareDueDates(left: Document, right: Document): number {
  return (left.due_date ?? '').localeCompare(right.due_date ?? '')
}

/** Newest first, except `unpaid`, which starts with the earliest due date. */
export function useDocumentsQuery(type: DocumentType, filter: DocumentFilter) {
  const unpaid = filter === 'unpaid'
  const status = filter === 'all' || unpaid ? undefined : [filter]
  return useInfiniteListQuery({
    ...DOCUMENT_RESOURCE,
    params: { type, filter },
    fetchPage: (page) => listDocuments({ query: { type, status, unpaid, ...page } }),
    filter: (document) =>
      document.type === type &&
      (unpaid ? isUnpaidInvoice(document) : (status?.includes(document.status) ?? true)),
    compare: unpaid ? compareDueDates : compareNewestFirst,
  })
}

export function useBookingDocumentsQuery(bookingId: string | undefined) {
  return useListQuery({
    ...DOCUMENT_RESOURCE,
    params: { booking_id: bookingId },
    fetchPage: (page) => listDocuments({ query: { booking_id: bookingId, ...page } }),
    filter: (document) => document.booking_ids.some((id) => id === bookingId),
    compare: compareNewestFirst,
    enabled: Boolean(bookingId),
  })
}

/** The documents of the project's bookings, which `bookingIds` lists. */
export function useProjectDocumentsQuery(projectId: string, bookingIds: string[]) {
  return useListQuery({
    ...DOCUMENT_RESOURCE,
    params: { project_id: projectId, bookingIds },
    fetchPage: (page) => listDocuments({ query: { project_id: projectId, ...page } }),
    filter: (document) => document.booking_ids.some((id) => bookingIds.includes(id)),
    compare: compareNewestFirst,
  })
}

export function useClientDocumentsQuery(clientId: string) {
  return useListQuery({
    ...DOCUMENT_RESOURCE,
    params: { client_id: clientId },
    fetchPage: (page) => listDocuments({ query: { client_id: clientId, ...page } }),
    filter: (document) => document.client_id === clientId,
    compare: compareNewestFirst,
  })
}

/** The documents of the bookings that start on the business's dates, both inclusive. */
export function useDocumentsOfBookingsQuery(startDate: string, endDate: string) {
  const format = useFormatters()
  const params = {
    bookings_start_at: format.toInstant(startDate, 0),
    bookings_end_at: format.toInstant(addDaysToDate(endDate, 1), 0),
  }
  return useListQuery({
    ...DOCUMENT_RESOURCE,
    params,
    fetchPage: (page) => listDocuments({ query: { ...params, ...page } }),
  })
}

export function useDocumentQuery(id: string | undefined) {
  return useRecordQuery({
    ...DOCUMENT_RESOURCE,
    id,
    fetchRecord: (document_id) => getDocument({ path: { document_id } }),
  })
}

export function useUnpaidSummaryQuery() {
  return useQuery({
    queryKey: ['unpaid-summary'],
    queryFn: async () => (await getUnpaidSummary()).data,
    meta: { invalidatedBy: ['documents', 'clients'] },
  })
}

export function useClientFiguresQuery(clientId: string) {
  return useQuery({
    queryKey: ['client-figures', clientId],
    queryFn: async () => (await getClientFigures({ path: { client_id: clientId } })).data,
    meta: { invalidatedBy: ['documents', 'payments', 'clients'] },
  })
}

export function useDocumentEdits() {
  const edits = useRecordEdits<Document, DocumentCreate, DocumentUpdate>(
    'documents',
    '/documents',
    DOCUMENT_CHILD_KEYS,
  )

  return {
    createDocument(body: DocumentCreate, context: DocumentContext): string {
      const record = buildDocument(body, context)
      edits.create({ body, record, label: `Draft ${record.type} for ${record.client.name}` })
      return record.id
    },

    updateDocument(document: Document, patch: DocumentUpdate, client = document.client) {
      const edited = { ...applyDocumentPatch(document, patch), client }
      edits.update({
        id: document.id,
        baseRecord: document,
        patch,
        fields: diffValues(document, edited, DOCUMENT_CHILD_KEYS),
        label: `Edit ${document.type} for ${client.name}`,
      })
    },

    deleteDraft({ id, type, client }: Document) {
      edits.remove({ id, label: `Delete draft ${type} for ${client.name}` })
    },
  }
}

function useDocumentRequest<Variables = void, Result = unknown>(
  documentId: string,
  run: (variables: Variables, headers: ActionHeaders) => Promise<Result>,
  invalidates: string[] = [],
) {
  return useOnlineAction({ run, invalidates, getRecordIds: () => [documentId] })
}

export function useSendDocument(document_id: string) {
  return useDocumentRequest(
    document_id,
    async (body: DocumentSend, headers) =>
      (await sendDocument({ path: { document_id }, body, headers })).data,
    ['documents', 'payments'],
  )
}

/** Resolves to the changed document, or to the new one for `convert` and `duplicate`. */
export function useDocumentAction(document_id: string) {
  return useDocumentRequest(
    document_id,
    async (action: DocumentAction, headers) =>
      (await REQUEST_BY_ACTION[action]({ path: { document_id }, headers })).data,
    ['documents', 'payments'],
  )
}

/** Resolves to a short-lived address of the page that the client sees. */
export function useRequestPreviewUrl(document_id: string) {
  return useDocumentRequest(
    document_id,
    async () => (await getDocumentPreview({ path: { document_id } })).data.url,
  )
}
