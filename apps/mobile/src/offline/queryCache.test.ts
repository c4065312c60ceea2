import { QueryObserver, type QueryClient } from '@tanstack/react-query'

import { createMemoryStorage } from '@test/fakeAdapters'

import { openQueryClient } from './queryCache'

function cacheQueries(queryClient: QueryClient, queryCount: number) {
  for (let index = 0; index < queryCount; index += 1) queryClient.setQueryData([index], index)
}

function fetchAnotherQuery(queryClient: QueryClient) {
  return queryClient.fetchQuery({ queryKey: ['another'], queryFn: () => 'data' })
}

test('the oldest unused query is evicted beyond 500', async () => {
  const queryClient = await openQueryClient(createMemoryStorage())
  queryClient.setQueryData(['oldest'], 'data', { updatedAt: 1 })
  cacheQueries(queryClient, 499)

  await fetchAnotherQuery(queryClient)

  expect(queryClient.getQueryData(['oldest'])).toBeUndefined()
})

test('a query in use is kept however old it is', async () => {
  const queryClient = await openQueryClient(createMemoryStorage())
  queryClient.setQueryData(['prefetched'], 'data', { updatedAt: 1 })
  const observer = new QueryObserver(queryClient, { queryKey: ['prefetched'], staleTime: Infinity })
  observer.subscribe(() => undefined)
  cacheQueries(queryClient, 500)

  await fetchAnotherQuery(queryClient)

  expect(queryClient.getQueryData(['prefetched'])).toBe('data')
})

test('the oldest unused list is evicted beyond 10,000 records', async () => {
  const queryClient = await openQueryClient(createMemoryStorage())
  const snapshot = { records: new Array(6000).fill({ id: 'record' }) }
  queryClient.setQueryData(['older'], snapshot, { updatedAt: 1 })
  queryClient.setQueryData(['newer'], snapshot, { updatedAt: 2 })

  await fetchAnotherQuery(queryClient)

  const queryKeys = queryClient.getQueriesData({}).map(([queryKey]) => queryKey)
  expect(queryKeys).toEqual([['newer'], ['another']])
})
