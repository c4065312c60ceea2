import { makeBooking, makeInstant } from '@test/factories'

import { findFreeStart, getMovePatch } from './freeTime'

const booking = makeBooking({ start_at: makeInstant('13:30') })
const other = makeBooking({ start_at: makeInstant('13:00'), items: [{ buffer_min: 15 }] })

test('the free start follows the other booking’s buffer', () => {
  expect(findFreeStart(booking, [other])).toBe(makeInstant('14:15'))
})

test('the free start leaves room for the booking’s own travel', () => {
  expect(findFreeStart({ ...booking, travel_before_min: 30 }, [other])).toBe(makeInstant('14:45'))
})

test('the free start skips a gap that is too short', () => {
  const later = makeBooking({ start_at: makeInstant('15:00') })

  expect(findFreeStart(booking, [other, later])).toBe(makeInstant('16:00'))
})

test('a cancelled booking does not delay the free start', () => {
  expect(findFreeStart(booking, [{ ...other, status: 'cancelled' }])).toBe(booking.start_at)
})

test('a custom end moves with the start', () => {
  const party = { ...booking, end_at: makeInstant('16:30'), custom_duration_min: 180 }

  expect(getMovePatch(party, makeInstant('15:00')).end_at).toBe(makeInstant('18:00'))
})
