// Prefills a document's lines from a booking.
import type { Booking, Document, LineItem } from '@/api/generated'

export type Line = Pick<LineItem, 'description' | 'qty' | 'unit_cents'> &
  Partial<Pick<LineItem, 'source_type' | 'source_id'>>

function isSameCharge(left: Line, right: Line): boolean {
  return left.description === right.description && left.unit_cents === right.unit_cents
}

function sumQuantities(lines: Line[], charge: Line): number {
  return lines
    .filter((line) => isSameCharge(line, charge))
    .reduce((sum, line) => sum + Number(line.qty), 0)
}

function toQty(quantity: number): string {
  return String(Number(quantity.toFixed(3)))
}

/** Equal services share a line. A quote-only service starts at 0, for the artist to price. */
export function listServiceLines(booking: Booking): Line[] {
  const lines = booking.items.map((item) => ({
    description: item.name,
    qty: '1',
    unit_cents: item.price_cents ?? 0,
  }))
  return lines
    .filter((line, index) => lines.findIndex((other) => isSameCharge(other, line)) === index)
    .map((line) => ({ ...line, qty: toQty(sumQuantities(lines, line)) }))
}

function listTravelLines({ travel_fee_cents }: Booking): Line[] {
  if (travel_fee_cents === 0) return []
  return [{ description: 'Travel fee', qty: '1', unit_cents: travel_fee_cents }]
}

const LINE_SOURCES: ((booking: Booking) => Line[])[] = [listServiceLines, listTravelLines]

export function listBookingLines(booking: Booking): Line[] {
  return LINE_SOURCES.flatMap((listLines) => listLines(booking))
}

/** The invoices that already bill some of a booking. */
export function listStandingInvoices(documents: Document[]): Document[] {
  return documents.filter(
    ({ type, status }) => type === 'invoice' && status !== 'void' && status !== 'draft',
  )
}

/** Leaves what `invoices` have not billed yet, so that a second invoice holds only the extras. */
export function subtractInvoicedLines(lines: Line[], invoices: Document[]): Line[] {
  const invoicedLines = invoices.flatMap((invoice) => invoice.line_items)
  return lines
    .map((line) => ({ ...line, qty: toQty(Number(line.qty) - sumQuantities(invoicedLines, line)) }))
    .filter((line) => Number(line.qty) > 0)
}
