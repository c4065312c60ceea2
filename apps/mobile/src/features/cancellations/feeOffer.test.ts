import type { Booking } from '@/api/generated'
import { makeDocument } from '@test/documentFactories'
import { makeBooking, makeBusiness, makeClient, makeInstant } from '@test/factories'

import { buildFeeOffer } from './feeOffer'

const business = makeBusiness()

function makeCancelledBooking(
  overrides: Pick<Partial<Booking>, 'cancelled_at' | 'previous_status' | 'is_fee_waived'> = {},
) {
  const cancelled_at = makeInstant('10:00')
  return makeBooking({
    status: 'cancelled',
    previous_status: 'confirmed',
    cancelled_at,
    ...overrides,
  })
}

test('a no-show’s fee is its share of the services and travel', () => {
  const booking = makeBooking({ status: 'no_show', travel_fee_cents: 2500 })

  expect(buildFeeOffer(booking, business, [], [])?.feeCents).toBe(12500)
})

test('a cancellation inside the cut-off has the late fee', () => {
  expect(buildFeeOffer(makeCancelledBooking(), business, [], [])?.feeCents).toBe(5000)
})

test.each([
  ['an early cancellation', { cancelled_at: makeInstant('10:00', -3) }],
  ['a declined request', { previous_status: 'requested' }],
  ['a waived fee', { is_fee_waived: true }],
] as const)('%s has no offer', (_name, overrides) => {
  expect(buildFeeOffer(makeCancelledBooking(overrides), business, [], [])).toBeNull()
})

test('a fee that was invoiced is not offered again', () => {
  const booking = makeCancelledBooking()
  const invoice = makeDocument(makeClient(), {
    line_items: [{ unit_cents: 5000, source_type: 'cancellation_fee', source_id: booking.id }],
  })

  expect(buildFeeOffer(booking, business, [invoice], [])).toBeNull()
})
