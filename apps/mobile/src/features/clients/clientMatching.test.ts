import { makeClient } from '@test/factories'

import { filterClients, findDuplicatePairs } from './clientMatching'

describe('filterClients', () => {
  const zoe = makeClient({ name: 'Zoë Müller', email: 'z@studio.example', phone: '+447700900123' })

  test.each(['zoe', 'MULLER zo', '@studio', '07700 900-123'])('finds a client by "%s"', (query) => {
    expect(filterClients([zoe, makeClient({ name: 'Dana Reyes' })], query)).toEqual([zoe])
  })
})

describe('findDuplicatePairs', () => {
  const dana = makeClient({ name: 'Dana Reyes', email: 'dana@example.com', phone: '+15185550142' })
  const noContact = { email: null, phone: null }

  function listReasons(overrides: Parameters<typeof makeClient>[0]) {
    const pairs = findDuplicatePairs([dana, makeClient({ ...noContact, ...overrides })])
    return pairs.map(({ reason }) => reason)
  }

  test('pairs clients with the same name', () => {
    expect(listReasons({ name: 'dána  reyes' })).toEqual(['name'])
  })

  test('pairs clients with the same first name and phone number', () => {
    expect(listReasons({ name: 'Dana Cole', phone: dana.phone })).toEqual(['phone'])
  })

  test('pairs a client that the booking page marked', () => {
    expect(listReasons({ name: 'D R', possible_duplicate_of_id: dana.id })).toEqual([
      'booking_page',
    ])
  })

  test('does not pair relatives who share an email', () => {
    expect(listReasons({ name: 'Elena Reyes', email: dana.email })).toEqual([])
  })

  test('does not pair namesakes whose email and phone both differ', () => {
    expect(listReasons({ name: dana.name, email: 'b@example.com', phone: '+1212' })).toEqual([])
  })

  test('omits a dismissed suggestion', () => {
    expect(listReasons({ name: dana.name, is_duplicate_dismissed: true })).toEqual([])
  })
})
