import type { Booking, Look, LookCreate } from '@/api/generated'
import { buildLook } from '@/api/looks'

export const LIPSTICK = {
  area: 'lips',
  name: 'Matte lipstick',
  shade: 'Rosewood',
  color: '#9C4A43',
} as const

export function makeLook(booking: Booking, values: Partial<LookCreate> = {}): Look {
  return buildLook({ booking_id: booking.id, products: [LIPSTICK], ...values }, booking)
}
