import {
  applyDocumentPatch,
  buildDocument,
  DOCUMENT_CHILD_KEYS,
  isLocked,
  isUnpaidInvoice,
  updateDerivedFields,
} from '@/api/documentChanges'
import type {
  Business,
  Document,
  DocumentCreate,
  InvoiceSettings,
  Payment,
  PaymentCreate,
} from '@/api/generated'
import { zDocumentCreate, zDocumentUpdate, zPaymentCreate } from '@/api/generated/zod.gen'
import { createRecordFields } from '@/api/records'
import { addDaysToDate, toWallClock } from '@/formatting/time'

import { checkChildRows, paginate, selectLatestPatch, validateBody } from '../collection'
import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'

function getBusiness(api: FakeApi): Business {
  return api.list('businesses')[0] as Business
}

function getToday(api: FakeApi): string {
  return toWallClock(new Date(api.getNowMs()), getBusiness(api).timezone).date
}

function getSettings(api: FakeApi): InvoiceSettings {
  const { id } = getBusiness(api)
  return (
    api.find('invoice_settings', id) ??
    api.insert('invoice_settings', {
      ...createRecordFields(id),
      address: '',
      tax_number: '',
      payment_instructions: '',
      default_net_days: 14,
      default_notes: '',
      next_invoice_number: 1,
      next_quote_number: 1,
      last_invoice_number: 0,
      last_quote_number: 0,
    })
  )
}

function assignNumber(type: Document['type'], api: FakeApi): string {
  const settings = getSettings(api)
  const number = settings[`next_${type}_number`]
  api.update('invoice_settings', settings.id, {
    [`next_${type}_number`]: number + 1,
    [`last_${type}_number`]: number,
  })
  return `${type === 'invoice' ? 'INV' : 'QUO'}-${String(number).padStart(4, '0')}`
}

function listDocumentPayments(document: Document, api: FakeApi): Payment[] {
  const isPreview = document.status === 'draft' || document.type === 'quote'
  return api.list('payments').filter(({ document_id, booking_id }) => {
    if (document_id !== null) return document_id === document.id
    return isPreview && document.booking_ids.some((id) => id === booking_id)
  })
}

function getInvoiceStatus({ totals_cents, due_date }: Document, today: string): Document['status'] {
  if (totals_cents.balance <= 0) return 'paid'
  if (due_date !== null && due_date < today) return 'overdue'
  return totals_cents.paid > 0 ? 'partially_paid' : 'sent'
}

/** Derives the balance and the status from the stored payments and today's date. */
function resolveDocument(stored: Document, api: FakeApi): Document {
  const payments = listDocumentPayments(stored, api)
  const paid = payments.reduce((sum, payment) => sum + payment.applied_cents, 0)
  const document = updateDerivedFields({
    ...stored,
    client: api.find('clients', stored.client_id) ?? stored.client,
    totals_cents: { ...stored.totals_cents, paid },
  })
  if (document.type === 'quote' || ['draft', 'void'].includes(document.status)) return document
  return { ...document, status: getInvoiceStatus(document, getToday(api)) }
}

function getDocument(id: string, api: FakeApi): Document {
  return resolveDocument(api.get('documents', id), api)
}

function getEditableDocument(id: string, api: FakeApi): Document {
  const document = getDocument(id, api)
  if (isLocked(document)) throw new HttpError(409, 'document_locked')
  return document
}

function listDocuments(api: FakeApi): Document[] {
  return api.list('documents').map((document) => resolveDocument(document, api))
}

function saveDocument(id: string, fields: Partial<Document>, api: FakeApi): Document {
  return resolveDocument(api.update('documents', id, fields), api)
}

function validateDocument({ line_items, totals_cents, deposit_cents }: Document): void {
  checkChildRows(line_items, 'description')
  if (totals_cents.discount > totals_cents.subtotal) {
    throw new HttpError(422, 'discount_exceeds_subtotal')
  }
  if (deposit_cents > totals_cents.total) throw new HttpError(422, 'deposit_exceeds_total')
}

function createDocument(body: DocumentCreate, api: FakeApi): Document {
  const context = {
    client: api.get('clients', body.client_id),
    currency: getBusiness(api).currency,
  }
  const document = buildDocument(body, context)
  validateDocument(document)
  const number = assignNumber(document.type, api)
  return resolveDocument(api.insert('documents', { ...document, number }), api)
}

function issueDocument(id: string, api: FakeApi): Document {
  const document = getDocument(id, api)
  if (document.status !== 'draft') return document
  if (document.line_items.length === 0) throw new HttpError(422, 'document_empty')
  if (document.type === 'invoice') {
    for (const payment of listDocumentPayments(document, api)) {
      api.update('payments', payment.id, { document_id: id, document_number: document.number })
    }
  }
  const issue_date = document.issue_date ?? getToday(api)
  const due_date = document.due_date ?? addDaysToDate(issue_date, document.net_days ?? 0)
  const public_url = `https://brushbook.example/pay/${id}`
  const fields = { issue_date, due_date, public_url, deposit_percent: null }
  return saveDocument(id, { ...document, ...fields, status: 'sent' }, api)
}

function createPayment(body: PaymentCreate, api: FakeApi): Payment {
  const { document_id, booking_id, send_receipt: _sendReceipt, ...fields } = body
  const invoice = document_id ? issueDocument(getEditableDocument(document_id, api).id, api) : null
  const { client } = invoice ?? api.get('bookings', booking_id ?? '')
  return api.insert<Payment>('payments', {
    ...createRecordFields(),
    client_id: client.id,
    client_name: client.name,
    booking_id: booking_id ?? invoice?.booking_id ?? null,
    document_id: invoice?.id ?? null,
    document_number: invoice?.number ?? null,
    quote_id: null,
    provider: 'manual',
    provider_ref: '',
    method: 'other',
    status: 'succeeded',
    paid_at: new Date(api.getNowMs()).toISOString(),
    currency: getBusiness(api).currency,
    tip_cents: 0,
    fee_cents: 0,
    refunded_cents: 0,
    chargeback_cents: 0,
    net_cents: body.amount_cents + (body.tip_cents ?? 0) - (body.fee_cents ?? 0),
    dispute_status: null,
    flag: null,
    applied_cents: body.amount_cents,
    ...fields,
  })
}

function matchesQuery(document: Document, query: URLSearchParams, api: FakeApi): boolean {
  const projectIds = api
    .list('bookings')
    .filter(({ id }) => document.booking_ids.includes(id))
    .map(({ project_id }) => project_id ?? '')
  const isAccepted = (name: string, values: string[]) =>
    !query.has(name) || query.getAll(name).some((value) => values.includes(value))
  return (
    isAccepted('type', [document.type]) &&
    isAccepted('status', [document.status]) &&
    isAccepted('client_id', [document.client_id]) &&
    isAccepted('booking_id', document.booking_ids) &&
    isAccepted('project_id', projectIds) &&
    (query.get('unpaid') !== 'true' || isUnpaidInvoice(document))
  )
}

function sumBalances(invoices: Document[]): number {
  return invoices.reduce((sum, invoice) => sum + invoice.totals_cents.balance, 0)
}

export const documentRoutes: Routes = {
  'GET /invoice-settings': (_request, api) => getSettings(api),
  'PATCH /invoice-settings': ({ body }, api) =>
    api.update('invoice_settings', getSettings(api).id, body),

  'GET /documents': ({ query }, api) =>
    paginate(
      listDocuments(api).filter((document) => matchesQuery(document, query, api)),
      query,
    ),
  'GET /documents/unpaid-summary': (_request, api) => {
    const unpaid = listDocuments(api).filter(isUnpaidInvoice)
    const overdue = unpaid.filter(({ status }) => status === 'overdue')
    return {
      unpaid_count: unpaid.length,
      unpaid_cents: sumBalances(unpaid),
      overdue_count: overdue.length,
      overdue_cents: sumBalances(overdue),
    }
  },
  'GET /documents/:id': ({ id }, api) => getDocument(id, api),
  'POST /documents': ({ body }, api) => {
    validateBody(zDocumentCreate, body)
    return createDocument(body as DocumentCreate, api)
  },
  'PATCH /documents/:id': (request, api) => {
    validateBody(zDocumentUpdate, request.body)
    const patch = selectLatestPatch(request, api, DOCUMENT_CHILD_KEYS)
    const document = applyDocumentPatch(getEditableDocument(request.id, api), patch)
    validateDocument(document)
    return saveDocument(request.id, document, api)
  },
  'DELETE /documents/:id': ({ id }, api) => {
    if (getDocument(id, api).status !== 'draft') throw new HttpError(409, 'document_not_draft')
    api.remove('documents', id)
  },
  'POST /documents/:id/send': ({ id }, api) => issueDocument(id, api),
  'POST /documents/:id/void': ({ id }, api) => {
    for (const payment of listDocumentPayments(getEditableDocument(id, api), api)) {
      api.update('payments', payment.id, { document_id: null, document_number: null })
    }
    return saveDocument(id, { status: 'void' }, api)
  },
  'POST /documents/:id/duplicate': ({ id }, api) => {
    const { type, client_id, line_items } = getDocument(id, api)
    return createDocument({ type, client_id, line_items }, api)
  },
  'POST /documents/:id/revoke-link': ({ id }, api) => saveDocument(id, { public_url: null }, api),
  'POST /documents/:id/convert': ({ id }, api) => {
    const quote = issueDocument(id, api)
    if (quote.invoice_id) throw new HttpError(409, 'already_converted')
    const { client_id, booking_ids, line_items, discount_cents, tax_rate_bp, deposit_cents } = quote
    const body = { client_id, booking_ids, line_items, discount_cents, tax_rate_bp, deposit_cents }
    const invoice = createDocument(body, api)
    saveDocument(id, { status: 'accepted', invoice_id: invoice.id }, api)
    return saveDocument(invoice.id, { quote_id: id }, api)
  },

  'GET /payments': ({ query }, api) => {
    const [documentId, bookingId] = [query.get('document_id'), query.get('booking_id')]
    const payments = documentId
      ? listDocumentPayments(api.get('documents', documentId), api)
      : api.list('payments').filter((payment) => !bookingId || payment.booking_id === bookingId)
    return paginate(payments, query)
  },
  'POST /payments': ({ body }, api) => {
    validateBody(zPaymentCreate, body)
    return createPayment(body as PaymentCreate, api)
  },
  'POST /payments/:id/reverse': ({ id }, api) =>
    api.update('payments', id, { status: 'reversed', applied_cents: 0 }),

  'GET /clients/:id/figures': ({ id }, api) => ({
    spend_cents: api
      .list('payments')
      .filter(({ client_id, status }) => client_id === id && status === 'succeeded')
      .reduce((sum, payment) => sum + payment.applied_cents + payment.tip_cents, 0),
    balance_cents: sumBalances(
      listDocuments(api).filter(
        (document) => document.client_id === id && isUnpaidInvoice(document),
      ),
    ),
  }),
}
