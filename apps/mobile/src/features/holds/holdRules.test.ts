import { makeInstant } from '@test/factories'
import { makeDay, makeHold } from '@test/productionFactories'

import { findFreeRank, getHoldDeadline, listPromotions } from './holdRules'

test('releasing the first hold promotes the second and the third', () => {
  const [first, second, third] = [makeHold(1), makeHold(2), makeHold(3)]

  expect(listPromotions([first], [third, first, second])).toEqual([
    { hold: second, rank: 1 },
    { hold: third, rank: 2 },
  ])
})

test('releasing the last hold promotes nothing', () => {
  const [first, second] = [makeHold(1), makeHold(2)]

  expect(listPromotions([second], [first, second])).toEqual([])
})

test('a hold stays second while another first hold overlaps it', () => {
  const morning = makeHold(1, { end_at: makeInstant('12:00', 1) })
  const afternoon = makeHold(1, { start_at: makeInstant('13:00', 1) })

  expect(listPromotions([morning], [morning, afternoon, makeHold(2)])).toEqual([])
})

test('a day with three holds has no free rank', () => {
  expect(findFreeRank(makeDay(), [makeHold(1), makeHold(2), makeHold(3)])).toBeNull()
})

test('an expiry before the challenge deadline is the deadline', () => {
  const hold = makeHold(1, {
    hold_expires_at: '2027-03-10T12:00:00Z',
    challenge_deadline_at: '2027-03-11T12:00:00Z',
  })

  expect(getHoldDeadline(hold)).toEqual({ type: 'expiry', dueAt: '2027-03-10T12:00:00Z' })
})
