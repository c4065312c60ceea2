import { isUnpaidInvoice } from '@/api/documentChanges'
import { calculateDeposit } from '@/api/documentTotals'
import type { Booking, Business, Document, Payment } from '@/api/generated'
import { findSourceInvoice } from '@/api/lineSources'
import { listCharges, sumPrices } from '@/features/bookings/bookingText'
import { getMinutesBetween } from '@/formatting/time'

export type FeeOffer = {
  isNoShow: boolean
  feePercent: number
  feeCents: number
  /** What has been paid and would count towards the fee. */
  paidCents: number
  /** The unpaid invoices that the fee's invoice replaces. */
  replacedInvoices: Document[]
}

function isLateCancellation(booking: Booking, business: Business): boolean {
  const { status, previous_status, cancelled_at, start_at } = booking
  if (status !== 'cancelled' || previous_status !== 'confirmed' || !cancelled_at) return false
  return getMinutesBetween(cancelled_at, start_at) < business.change_cutoff_h * 60
}

/** Null when no fee applies, or once it has been charged, paid in full or waived. */
export function buildFeeOffer(
  booking: Booking,
  business: Business,
  documents: Document[],
  payments: Payment[],
): FeeOffer | null {
  const isNoShow = booking.status === 'no_show'
  const isSettled =
    booking.is_fee_waived ||
    findSourceInvoice(documents, 'cancellation_fee', booking.id) !== undefined ||
    documents.some(({ status }) => status === 'paid')
  if (isSettled || !(isNoShow || isLateCancellation(booking, business))) return null

  const replacedInvoices = documents.filter(
    (document) => isUnpaidInvoice(document) && document.booking_ids.length === 1,
  )
  const paidCents = payments
    .filter(
      ({ document_id }) =>
        document_id === null || replacedInvoices.some(({ id }) => id === document_id),
    )
    .reduce((sum, payment) => sum + payment.applied_cents, 0)
  const feePercent = isNoShow
    ? business.no_show_fee_percent
    : business.late_cancellation_fee_percent
  const feeCents = calculateDeposit(sumPrices(listCharges(booking)), {
    deposit_percent: feePercent,
  })
  return { isNoShow, feePercent, feeCents, paidCents, replacedInvoices }
}
