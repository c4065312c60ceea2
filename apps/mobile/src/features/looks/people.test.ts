import { makeBooking, makeClient, makeInstant } from '@test/factories'
import { makeLook } from '@test/lookFactories'

import { identifyPerson, selectPersonLooks } from './people'

const client = makeClient({ name: 'Dana Reyes' })

function makeVisit(dayOffset: number, overrides = {}) {
  return makeBooking({ client, start_at: makeInstant('10:00', dayOffset), ...overrides })
}

function makeParty(dayOffset: number, name: string, overrides = {}) {
  const booking = makeVisit(dayOffset, { kind: 'party', party_members: [{ name }], ...overrides })
  return { booking, person: identifyPerson(booking, booking.party_members[0] ?? null) }
}

test('the bride repeats her trial, not a later visit outside the wedding', () => {
  const trialLook = makeLook(makeVisit(-30, { project_id: 'wedding' }))
  const laterLook = makeLook(makeVisit(-5))
  const { booking, person } = makeParty(0, 'Dana Reyes', { project_id: 'wedding' })

  expect(selectPersonLooks([laterLook, trialLook], booking, person).previousLook).toBe(trialLook)
})

test('a guest is matched across bookings by name, and not with the client', () => {
  const earlier = makeParty(-30, 'tess moreau')
  const guestLook = makeLook(earlier.booking, { party_member_id: earlier.person.member?.id })
  const { booking, person } = makeParty(0, 'Tess Moreau')

  const { otherLooks } = selectPersonLooks([makeLook(makeVisit(-5)), guestLook], booking, person)

  expect(otherLooks).toEqual([guestLook])
})

test('the look of a later visit is not the previous look', () => {
  const booking = makeVisit(0)

  const { previousLook } = selectPersonLooks(
    [makeLook(makeVisit(5))],
    booking,
    identifyPerson(booking, null),
  )

  expect(previousLook).toBeUndefined()
})
