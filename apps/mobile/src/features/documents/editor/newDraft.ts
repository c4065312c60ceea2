import { buildDocument } from '@/api/documentChanges'
import type { DocumentType } from '@/api/documents'
import type {
  Booking,
  Business,
  Document,
  Expense,
  InvoiceSettings,
  Payment,
} from '@/api/generated'
import { listUnbilledLines } from '@/features/expenses/expenseAmounts'
import type { JobTerms } from '@/features/party/jobTerms'
import { findBookingInvoice, omitCoveredLines } from '@/features/productions/billing/dayLines'
import { addDaysToDate } from '@/formatting/time'

import { listBookingLines, listStandingInvoices, subtractInvoicedLines } from './bookingLines'

const QUOTE_VALIDITY_DAYS = 30
const NO_CLIENT = { id: '', name: '', email: null, phone: null, allergies: '' }

export type BookingRecords = {
  booking: Booking
  terms?: JobTerms
  documents: Document[]
  payments: Payment[]
  expenses: Expense[]
}

type DraftSource = {
  type: DocumentType
  business: Business
  settings: Pick<InvoiceSettings, 'default_net_days' | 'default_notes'>
  today: string
  clientId: string
  bookingRecords?: BookingRecords
}

export function getQuoteExpiryDate(today: string): string {
  return addDaysToDate(today, QUOTE_VALIDITY_DAYS)
}

function getBookingFields({ booking, terms = {}, expenses, documents }: BookingRecords) {
  const invoices = listStandingInvoices(documents)
  const { rateLines = [] } = terms
  const lines = [
    ...omitCoveredLines(listBookingLines(booking), rateLines),
    ...(terms.feeLines ?? []),
  ]
  const hasDeposit = invoices.length > 0 || booking.deposit_cents > 0
  return {
    client_id: terms.payerId ?? booking.client_id,
    booking_ids: [booking.id],
    po_number: terms.poNumber,
    line_items: [
      ...(findBookingInvoice(booking, documents) ? [] : rateLines),
      ...subtractInvoicedLines(lines, invoices),
      ...listUnbilledLines(expenses, documents),
    ],
    deposit_cents: invoices.length > 0 ? 0 : booking.deposit_cents,
    deposit_percent: hasDeposit ? null : terms.depositPercent || null,
    ...(terms.netDays !== undefined && { net_days: terms.netDays }),
    ...(terms.dueDate && { due_date: terms.dueDate, net_days: null }),
  }
}

/** The unsaved document that the editor starts from. */
export function buildNewDraft(source: DraftSource): Document {
  const { type, business, settings, today, clientId, bookingRecords } = source
  const paidCents = (bookingRecords?.payments ?? [])
    .filter((payment) => payment.document_id === null)
    .reduce((sum, payment) => sum + payment.applied_cents, 0)

  return buildDocument(
    {
      type,
      client_id: clientId,
      tax_rate_bp: business.tax_rate_bp,
      net_days: settings.default_net_days,
      notes: settings.default_notes,
      expiry_date: type === 'quote' ? getQuoteExpiryDate(today) : null,
      ...(bookingRecords && getBookingFields(bookingRecords)),
    },
    { client: NO_CLIENT, currency: business.currency, paidCents },
  )
}
