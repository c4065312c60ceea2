import { waitFor } from '@testing-library/react-native'

import { useClientsQuery } from '@/api/clients'
import { makeClient } from '@test/factories'
import { renderDataHook } from '@test/renderScreen'

import { mergeListDelta } from './listDelta'

const AS_OF = '2027-06-12T12:00:00Z'
const ada = makeClient({ name: 'Ada' })
const bea = makeClient({ name: 'Bea' })
const EMPTY_DELTA = { as_of: AS_OF, items: [], removed_ids: [], total_count: 0, has_more: false }

test('a record in removed_ids is removed', () => {
  const delta = { ...EMPTY_DELTA, removed_ids: [ada.id], total_count: 1 }

  expect(mergeListDelta([ada, bea], delta)).toEqual([bea])
})

test('a different total_count requires a full fetch', () => {
  expect(mergeListDelta([ada], { ...EMPTY_DELTA, total_count: 2 })).toBeNull()
})

test('a truncated delta requires a full fetch', () => {
  const delta = { ...EMPTY_DELTA, items: [ada], total_count: 1, has_more: true }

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
