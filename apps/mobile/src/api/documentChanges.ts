// What a document looks like after an edit, until the server answers.
import { addDaysToDate } from '@/formatting/time'
import { createId } from '@/offline/ids'
import { applyPatch } from '@/offline/patches'

import { calculateDeposit, calculateTotals } from './documentTotals'
import type { ClientSummary, Document, DocumentCreate, DocumentUpdate } from './generated'
import { createRecordFields, omitUndefined } from './records'

export const DOCUMENT_CHILD_KEYS = ['line_items'] as const

/** The `number` of a document that the server has not seen yet. */
export const PENDING_NUMBER = ''

export type DocumentContext = { client: ClientSummary; currency: string; paidCents?: number }

export function updateDerivedFields(document: Document): Document {
  const { issue_date, net_days, credit_cents } = document
  const totals = calculateTotals(document)
  const { paid } = document.totals_cents
  const hasNetTerms = document.type === 'invoice' && net_days !== null
  return {
    ...document,
    discount_cents: totals.discount,
    deposit_cents: calculateDeposit(totals.total, document),
    due_date: hasNetTerms ? issue_date && addDaysToDate(issue_date, net_days) : document.due_date,
    totals_cents: { ...totals, paid, balance: totals.total - paid - credit_cents },
  }
}

export function buildDocument(body: DocumentCreate, context: DocumentContext): Document {
  const { id, line_items = [], booking_id, booking_ids, ...fields } = omitUndefined(body)
  const bookingIds = booking_ids ?? (booking_id ? [booking_id] : [])
  const paid = context.paidCents ?? 0
  return updateDerivedFields({
    ...createRecordFields(id),
    type: 'invoice',
    number: PENDING_NUMBER,
    status: 'draft',
    currency: context.currency,
    client: context.client,
    booking_id: bookingIds[0] ?? null,
    booking_ids: bookingIds,
    po_number: '',
    bill_to_name: '',
    bill_to_address: '',
    notes: '',
    discount_cents: 0,
    discount_rate_bp: null,
    tax_rate_bp: 0,
    deposit_cents: 0,
    deposit_percent: null,
    deposit_due_date: null,
    issue_date: null,
    due_date: null,
    net_days: null,
    expiry_date: null,
    credit_cents: 0,
    totals_cents: { subtotal: 0, discount: 0, tax: 0, total: 0, paid, balance: 0 },
    public_token: null,
    public_url: null,
    quote_id: null,
    invoice_id: null,
    sent_at: null,
    viewed_at: null,
    answered_at: null,
    voided_at: null,
    ...fields,
    line_items: line_items.map((line, index) => ({
      id: line.id ?? createId(),
      sort: line.sort ?? index,
      description: line.description ?? '',
      qty: line.qty ?? '1',
      unit_cents: line.unit_cents ?? 0,
      source_type: line.source_type ?? null,
      source_id: line.source_id ?? null,
    })),
  })
}

export function applyDocumentPatch(document: Document, patch: DocumentUpdate): Document {
  return updateDerivedFields(applyPatch(document, patch, DOCUMENT_CHILD_KEYS))
}

export function isLocked({ status }: Document): boolean {
  return status === 'paid' || status === 'void' || status === 'accepted'
}

export function isUnpaidInvoice({ type, status }: Document): boolean {
  return type === 'invoice' && ['sent', 'partially_paid', 'overdue'].includes(status)
}

export function getDepositDue({ deposit_cents, totals_cents, credit_cents }: Document): number {
  return Math.max(0, deposit_cents - totals_cents.paid - credit_cents)
}
