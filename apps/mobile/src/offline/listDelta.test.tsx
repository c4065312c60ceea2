import { waitFor } from '@testing-library/react-native'

import { useClientsQuery } from '@/api/clients'
import { makeClient } from '@test/factories'
import { renderDataHook } from '@test/renderScreen'

import { mergeListDelta } from './listDelta'

const AS_OF = '2027-06-12T12:00:00Z'
const ada = makeClient({ name: 'Ada' })
const bea = makeClient({ name: 'Bea' })

test('a record that the ids omit is removed', () => {
  const delta = { as_of: AS_OF, ids: [bea.id], items: [], has_more: false }

  expect(mergeListDelta([ada, bea], delta)).toEqual([bea])
})

test('an unknown id requires a full fetch', () => {
  const delta = { as_of: AS_OF, ids: [ada.id, bea.id], items: [], has_more: false }

  expect(mergeListDelta([ada], delta)).toBeNull()
})

test('a truncated delta requires a full fetch', () => {
  const delta = { as_of: AS_OF, ids: [ada.id], items: [ada], has_more: true }

  expect(mergeListDelta([ada], delta)).toBeNull()
})

test('an edit on another device reaches the client list in one request', async () => {
  const { result, api } = await renderDataHook(useClientsQuery, {
    seed: (api) => api.insert('clients', ada),
  })
  await waitFor(() => expect(result.current.data).toHaveLength(1))
  const requestCount = api.requests.length

  api.update('clients', ada.id, { allergies: 'Latex' })

  await waitFor(() => expect(result.current.data?.[0]?.allergies).toBe('Latex'))
  expect(api.requests.slice(requestCount).map(({ path }) => path)).toEqual(['/clients/changes'])
})
