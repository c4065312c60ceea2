import { makeClient, makeService } from '@test/factories'

import { searchCachedRecords } from './cacheSearch'

test('a record without a search text is found by its title', () => {
  const service = makeService({ name: 'Airbrush' })

  const results = searchCachedRecords({ clients: [], services: [service] }, 'airb')

  expect(results).toEqual([
    {
      type: 'service',
      id: service.id,
      title: 'Airbrush',
      detail: '',
      status: null,
      dated_at: null,
    },
  ])
})

test('a record without a client is not found by a matching client', () => {
  const records = { clients: [makeClient({ name: 'Dana Reyes' })], services: [makeService()] }

  expect(searchCachedRecords(records, 'reyes').map(({ type }) => type)).toEqual(['client'])
})
