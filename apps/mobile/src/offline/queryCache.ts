import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core'
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query'

import type { KeyValueStorage } from '@/adapters'
import { ApiError } from '@/api/ApiError'

import type { Snapshot } from './snapshots'

declare module '@tanstack/react-query' {
  interface Register {
    /** `invalidatedBy` lists the resource types whose changes make the query refetch. */
    queryMeta: { invalidatedBy?: readonly string[] }
  }
}

/** Raise this when cached responses of an earlier release would break a screen. */
const CACHE_FORMAT_VERSION = '1'
const KEY_PREFIX = 'query'
const MAX_UNUSED_QUERY_COUNT = 500
const MAX_UNUSED_RECORD_COUNT = 10_000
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

function countRecords({ state }: Query): number {
  return (state.data as Partial<Snapshot> | null | undefined)?.records?.length ?? 1
}

/**
 * Queries never expire by age, since a phone may be offline for weeks. The unused ones are capped
 * instead, because start-up loads them all. A prefetched query is always in use.
 */
function evictUnusedQueries(queryCache: QueryCache, storage: KeyValueStorage) {
  const unusedQueries = queryCache
    .findAll({ fetchStatus: 'idle' })
    .filter((query) => query.options.persister && query.getObserversCount() === 0)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
  let recordCount = 0
  for (const [index, query] of unusedQueries.entries()) {
    recordCount += countRecords(query)
    if (index < MAX_UNUSED_QUERY_COUNT && recordCount <= MAX_UNUSED_RECORD_COUNT) continue
    queryCache.remove(query)
    void storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`)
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
  // Only a response evicts, so a phone without a connection loses nothing.
  const queryCache: QueryCache = new QueryCache({
    onSuccess: (_data, query) => {
      if (query.options.persister) evictUnusedQueries(queryCache, storage)
    },
  })
  const queryClient = new QueryClient({
    queryCache,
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
  await queryClient.invalidateQueries()
  return queryClient
}

export function invalidateResources(queryClient: QueryClient, resourceTypes: readonly string[]) {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      query.meta?.invalidatedBy?.some((type) => resourceTypes.includes(type)) ?? false,
  })
}
