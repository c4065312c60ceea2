import type { Booking, Client } from '@/api/generated'
import type { PhotoStage, PhotoTarget } from '@/api/photos'

import { STAGE_LABELS } from './photoGroups'

export function buildBookingTarget(booking: Booking, stage: PhotoStage): PhotoTarget {
  const label = `${STAGE_LABELS[stage]} photo of ${booking.client.name}`
  return { clientId: booking.client_id, bookingId: booking.id, stage, label }
}

export function buildClientTarget(client: Client): PhotoTarget {
  const label = `Photo of ${client.name}`
  return { clientId: client.id, bookingId: null, stage: 'finished', label }
}

/** A photo without a client exists only as part of a portfolio item. */
export const PORTFOLIO_TARGET: PhotoTarget = {
  clientId: null,
  bookingId: null,
  stage: 'finished',
  label: 'Portfolio photo',
}
