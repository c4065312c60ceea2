import { makeBooking, makeInstant } from '@test/factories'

import transitionVectors from '../../../../vectors/transitions.json'
import { findConflicts, isTransitionAllowed, type BookingStatus } from './bookingRules'

const STATUSES = transitionVectors.map(({ status }) => status as BookingStatus)

test.each(transitionVectors)('$status allows exactly $expected_next_statuses', (vector) => {
  const nextStatuses = STATUSES.filter((next) =>
    isTransitionAllowed(vector.status as BookingStatus, next),
  )

  expect(nextStatuses.sort()).toEqual([...vector.expected_next_statuses].sort())
})

describe('findConflicts', () => {
  const atEleven = makeBooking({ start_at: makeInstant('11:00', 1) })

  test('ignores a booking that ends when the other starts', () => {
    expect(findConflicts(atEleven, [makeBooking()])).toEqual([])
  })

  test('counts the buffer', () => {
    const other = makeBooking({ items: [{ buffer_min: 15 }] })

    expect(findConflicts(atEleven, [other])).toEqual([other])
  })

  test('counts travel time', () => {
    const other = makeBooking()

    expect(findConflicts({ ...atEleven, travel_before_min: 10 }, [other])).toEqual([other])
  })

  test('ignores a cancelled booking', () => {
    expect(findConflicts(makeBooking(), [makeBooking({ status: 'cancelled' })])).toEqual([])
  })

  test('allows holds of different ranks to overlap', () => {
    const firstHold = makeBooking({ status: 'requested', hold_rank: 1 })
    const secondHold = makeBooking({ status: 'requested', hold_rank: 2 })

    expect(findConflicts(firstHold, [secondHold])).toEqual([])
  })
})
