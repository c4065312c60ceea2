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

function getBookingFields({ booking, terms = {}, expenses, documents }: BookingRecords) {
  const invoices = listStandingInvoices(documents)
  const lines = [...listBookingLines(booking), ...(terms.feeLines ?? [])]
  const hasDeposit = invoices.length > 0 || booking.deposit_cents > 0
  return {
    client_id: terms.payerId ?? booking.client_id,
    booking_ids: [booking.id],
    line_items: [
      ...subtractInvoicedLines(lines, invoices),
      ...listUnbilledLines(expenses, documents),
    ],
    deposit_cents: invoices.length > 0 ? 0 : booking.deposit_cents,
    deposit_percent: hasDeposit ? null : terms.depositPercent || null,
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
      expiry_date: type === 'quote' ? addDaysToDate(today, QUOTE_VALIDITY_DAYS) : null,
      ...(bookingRecords && getBookingFields(bookingRecords)),
    },
    { client: NO_CLIENT, currency: business.currency, paidCents },
  )
}
