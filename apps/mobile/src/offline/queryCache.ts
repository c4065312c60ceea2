import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core'
import { QueryClient } from '@tanstack/react-query'

import type { KeyValueStorage } from '@/adapters'
import { ApiError } from '@/api/ApiError'

declare module '@tanstack/react-query' {
  interface Register {
    /** `invalidatedBy` lists the resource types whose changes make the query refetch. */
    queryMeta: { invalidatedBy?: readonly string[] }
  }
}

/** Raise this when cached responses of an earlier release would break a screen. */
const CACHE_FORMAT_VERSION = '1'
const KEY_PREFIX = 'query'
const MAX_STORED_QUERY_COUNT = 500
const STALE_TIME_MS = 30_000

function shouldRetry(failureCount: number, error: Error): boolean {
  // After a timeout the user has waited 15 s already, and is asked instead.
  const isRetriable = error instanceof ApiError && error.isTransient && error.code !== 'timeout'
  return isRetriable && failureCount < 1
}

async function readQueryEntries(storage: KeyValueStorage): Promise<[string, string][]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${KEY_PREFIX}-`))
  return Promise.all(
    keys.map(async (key): Promise<[string, string]> => [key, (await storage.getItem(key)) ?? '']),
  )
}

// Queries never expire by age, since a phone may be offline for weeks; their number is capped.
async function evictOldestQueries(queryClient: QueryClient, storage: KeyValueStorage) {
  const queryCache = queryClient.getQueryCache()
  const evictedQueries = queryCache
    .getAll()
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(MAX_STORED_QUERY_COUNT)
  for (const query of evictedQueries) {
    queryCache.remove(query)
    await storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`)
  }
}

/** Creates a query client that holds, and from now on stores, the queries in `storage`. */
export async function openQueryClient(storage: KeyValueStorage): Promise<QueryClient> {
  const persister = experimental_createQueryPersister({
    storage: { ...storage, entries: () => readQueryEntries(storage) },
    prefix: KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  })
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'online',
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      // An online-only action fails at once when offline; it must not run unasked later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
  await persister.restoreQueries(queryClient)
  await evictOldestQueries(queryClient, storage)
  await queryClient.invalidateQueries()
  return queryClient
}

export function invalidateResources(queryClient: QueryClient, resourceTypes: readonly string[]) {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      query.meta?.invalidatedBy?.some((type) => resourceTypes.includes(type)) ?? false,
  })
}
