import { useClientBookingsQuery } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import type { Booking } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import { listStandingInvoices } from '@/features/documents/editor/bookingLines'
import { listClientIds } from '@/features/looks/people'
import { useStagePhotos } from '@/features/photos/useBookingPhotos'
import { getMinutesBetween } from '@/formatting/time'

export const STEP_LABELS = { photos: 'Photos', look: 'Look', balance: 'Balance', rebook: 'Rebook' }

export type StepName = keyof typeof STEP_LABELS

export const STEP_NAMES = Object.keys(STEP_LABELS) as StepName[]

/** The client's first open booking after `booking`. */
export function useNextBooking(booking: Booking): Booking | undefined {
  const bookings = useClientBookingsQuery(booking.client_id).data ?? []
  return bookings
    .filter(({ status }) => status === 'requested' || status === 'confirmed')
    .filter(({ start_at }) => getMinutesBetween(booking.start_at, start_at) > 0)
    .sort((left, right) => getMinutesBetween(right.start_at, left.start_at))[0]
}

/** Derived from the booking's records, so a step that was done elsewhere counts. */
export function useCompletedSteps(booking: Booking): Record<StepName, boolean> {
  const photos = useStagePhotos(booking, 'check_out')
  const looks = useClientLooksQuery(listClientIds(booking)).data ?? []
  const invoices = listStandingInvoices(useBookingDocumentsQuery(booking.id).data ?? [])
  const nextBooking = useNextBooking(booking)

  return {
    photos: photos.length > 0,
    look: looks.some(({ booking_id }) => booking_id === booking.id),
    balance: invoices.length > 0 && invoices.every(({ totals_cents }) => totals_cents.balance <= 0),
    rebook: nextBooking !== undefined,
  }
}
