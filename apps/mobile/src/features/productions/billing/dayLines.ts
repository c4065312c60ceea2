// Prefills a document's lines from a project's days and sessions.
import { calculateLineAmount } from '@/api/documentTotals'
import type { Booking, Document, Project } from '@/api/generated'
import { findSourceInvoice } from '@/api/lineSources'
import {
  listBookingLines,
  listStandingInvoices,
  subtractInvoicedLines,
  type Line,
} from '@/features/documents/editor/bookingLines'
import type { Formatters } from '@/formatting/useFormatters'

import { calculateCancellationFee, calculateDayPrice, isCalledOff } from '../dayPrice'
import { listDayCharges } from '../dayText'
import { getDayTimes } from '../dayTimes'

// Leaves room for the rest of a description, which holds 200 characters.
const MAX_TITLE_LENGTH = 100

export function sumLines(lines: Pick<Line, 'qty' | 'unit_cents'>[]): number {
  return lines.reduce((sum, line) => sum + calculateLineAmount(line), 0)
}

/** The invoice that bills `booking`, or its cancellation fee. */
export function findBookingInvoice(booking: Booking, documents: Document[]) {
  return (
    findSourceInvoice(documents, 'booking', booking.id) ??
    findSourceInvoice(documents, 'cancellation_fee', booking.id)
  )
}

/** What the project's rates charge for `day`: its hours, or the fee for calling it off. */
export function listRateLines(day: Booking, project: Project, format: Formatters): Line[] {
  const { rates } = project
  if (!rates || day.kind !== 'production') return []
  const dateText = format.formatDate(day.start_at, 'short')
  const heading = `${project.title.slice(0, MAX_TITLE_LENGTH)}, ${dateText}`

  if (isCalledOff(day)) {
    const feeCents = day.is_fee_waived ? 0 : calculateCancellationFee(day, rates)
    const description = `${heading}: Cancellation fee ${rates.cancellation_fee_percent}%`
    const source = { source_type: 'cancellation_fee', source_id: day.id } as const
    return feeCents > 0 ? [{ description, qty: '1', unit_cents: feeCents, ...source }] : []
  }

  const times = getDayTimes(day)
  const hoursText = format.formatTimeRange(times.callAt, times.wrapAt)
  return listDayCharges(calculateDayPrice(day, rates, times), rates, format).map(
    ({ label, qty, unit_cents }, index) => ({
      description: index === 0 ? `${heading}: ${label}, ${hoursText}` : `${dateText}: ${label}`,
      qty,
      unit_cents,
      source_type: 'booking',
      source_id: day.id,
    }),
  )
}

/** A day rate covers the day's unpriced services, so they get no line. */
export function omitCoveredLines(serviceLines: Line[], rateLines: Line[]): Line[] {
  return rateLines.length > 0 ? serviceLines.filter((line) => line.unit_cents > 0) : serviceLines
}

/** The rate lines and services of `booking` that are on none of `documents`' invoices. */
export function listOpenLines(
  booking: Booking,
  project: Project,
  documents: Document[],
  format: Formatters,
): Line[] {
  if (findBookingInvoice(booking, documents)) return []
  const rateLines = listRateLines(booking, project, format)
  if (isCalledOff(booking)) return rateLines

  const ownDocuments = documents.filter(({ booking_ids }) => booking_ids.includes(booking.id))
  // Another booking's line for the same service must not count as this one's.
  const ownInvoices = listStandingInvoices(ownDocuments).map((invoice) => ({
    ...invoice,
    line_items: invoice.line_items.filter(({ source_id }) => source_id === null),
  }))
  const serviceLines = subtractInvoicedLines(listBookingLines(booking), ownInvoices).map(
    (line): Line => ({ ...line, source_type: 'booking', source_id: booking.id }),
  )
  return [...rateLines, ...omitCoveredLines(serviceLines, rateLines)]
}
