import { getDepositDue } from '@/api/documentChanges'
import type { Booking, ClientSummary, Document } from '@/api/generated'

/** What a manual payment is for. */
export type PaymentTarget = {
  ids: { document_id: string } | { booking_id: string }
  client: ClientSummary
  /** Null for a booking, which has no balance. */
  balanceCents: number | null
  depositDueCents: number
}

export function getDocumentTarget(document: Document): PaymentTarget {
  return {
    ids: { document_id: document.id },
    client: document.client,
    balanceCents: Math.max(0, document.totals_cents.balance),
    depositDueCents: getDepositDue(document),
  }
}

export function getBookingTarget(booking: Booking, paidCents = 0): PaymentTarget {
  return {
    ids: { booking_id: booking.id },
    client: booking.client,
    balanceCents: null,
    depositDueCents: Math.max(0, booking.deposit_cents - paidCents),
  }
}
