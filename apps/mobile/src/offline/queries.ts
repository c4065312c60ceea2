import {
  useInfiniteQuery,
  useQuery,
  type FetchStatus,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { ApiError, hasErrorCode } from '@/api/ApiError'

import { useAccountData } from './AccountDataContext'
import { mergeListDelta, type ListDelta } from './listDelta'
import type { MutationQueue } from './MutationQueue'
import { isCreate } from './mutations'
import type { Identified } from './patches'
import {
  createSnapshotKey,
  listCachedSnapshots,
  listChanges,
  resolveRecord,
  resolveRecords,
  type Embeds,
  type LocalChanges,
  type Snapshot,
} from './snapshots'
import { useQueueState } from './useMutationQueue'

const MAX_PAGE_SIZE = 200
const INFINITE_PAGE_SIZE = 50

export type QueryResult<Data> = {
  data: Data | undefined
  error: Error | null
  isPending: boolean
  isError: boolean
  isFetching: boolean
  /** The fetch waits for a connection. */
  isPaused: boolean
  fetchStatus: FetchStatus
  refetch: () => Promise<unknown>
}

type ResourceOptions = {
  /** The table name, as in socket events. */
  resourceType: string
  /** Further resource types whose changes alter the response. */
  invalidatedBy?: readonly string[]
  /** Embedded records that show their own queued edits: `{ client: 'clients' }`. */
  embeds?: Embeds
  enabled?: boolean
}

export type PageParams = { limit: number; cursor?: string }
type Page<Item> = { items: Item[]; next_cursor?: string | null; as_of?: string }

export type ListOptions<Item> = ResourceOptions & {
  /** Every value that `fetchPage`, `filter` or `compare` depends on. */
  params?: object
  fetchPage: (page: PageParams) => Promise<{ data: Page<Item> }>
  /** For a list of many pages: what changed since the `as_of` of the cached response. */
  fetchDelta?: (since: string) => Promise<{ data: ListDelta<Item> }>
  /** The server's filter for `params`, so that edited and cached records can be matched offline. */
  filter?: (item: Item) => boolean
  compare?: (left: Item, right: Item) => number
}

type RecordOptions<Item> = ResourceOptions & {
  id: string | undefined
  fetchRecord: (id: string) => Promise<{ data: Item }>
}

type BaseQuery = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>
}

function createMeta({ resourceType, invalidatedBy = [], embeds = {} }: ResourceOptions) {
  return { invalidatedBy: [resourceType, ...Object.values(embeds), ...invalidatedBy] }
}

function toQueryResult<Data>(
  query: BaseQuery,
  data?: Data,
  error = query.error,
): QueryResult<Data> {
  return {
    data,
    error,
    isPending: data === undefined && error === null,
    isError: error !== null,
    isFetching: query.fetchStatus === 'fetching',
    isPaused: query.fetchStatus === 'paused',
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
  }
}

function useLocalChanges({ resourceType, embeds }: ResourceOptions): LocalChanges {
  const stableEmbeds = useShallow((value?: Embeds) => value)(embeds)
  const resourceTypes = [resourceType, ...Object.values(embeds ?? {})]
  const entries = useQueueState(
    useShallow(({ syncedChanges, mutations }) =>
      [...syncedChanges, ...mutations].filter((entry) =>
        resourceTypes.includes(entry.resourceType),
      ),
    ),
  )
  return useMemo(
    () => ({ resourceType, embeds: stableEmbeds, changes: listChanges(entries) }),
    [resourceType, stableEmbeds, entries],
  )
}

async function fetchSnapshot<Item>(
  queue: MutationQueue,
  fetchPage: ListOptions<Item>['fetchPage'],
  page: PageParams,
): Promise<Snapshot<Item>> {
  const { syncCount } = queue.store.getState()
  const { data } = await fetchPage(page)
  return { records: data.items, syncCount, nextCursor: data.next_cursor, asOf: data.as_of }
}

async function fetchList<Item extends Identified>(
  queue: MutationQueue,
  { fetchPage, fetchDelta }: ListOptions<Item>,
  cached: Snapshot<Item> | undefined,
): Promise<Snapshot<Item>> {
  const { syncCount } = queue.store.getState()
  if (fetchDelta && cached?.asOf) {
    const { data: delta } = await fetchDelta(cached.asOf)
    const records = mergeListDelta(cached.records, delta)
    if (records) return { records, syncCount, asOf: delta.as_of }
  }

  let page = await fetchSnapshot(queue, fetchPage, { limit: MAX_PAGE_SIZE })
  const { asOf } = page
  const records = [...page.records]
  while (page.nextCursor) {
    page = await fetchSnapshot(queue, fetchPage, { limit: MAX_PAGE_SIZE, cursor: page.nextCursor })
    records.push(...page.records)
  }
  return { records, syncCount, asOf }
}

/** Derives a list's records from its own `snapshots`, the rest of the cache and the queue. */
function useListRecords<Item extends Identified>(
  options: ListOptions<Item>,
  query: BaseQuery,
  snapshots: Snapshot[] | undefined,
): Item[] | undefined {
  const { queryClient } = useAccountData()
  const local = useLocalChanges(options)
  const { filter, compare, params, enabled = true } = options
  const isUnreachable = query.fetchStatus === 'paused' || query.error !== null
  const canMatchCache = enabled && (filter !== undefined || params === undefined)
  // While the list's own response is missing or cannot be refreshed, newer lists stand in for it.
  const usesOtherLists = canMatchCache && (snapshots === undefined || isUnreachable)
  const otherListsSince = usesOtherLists ? query.dataUpdatedAt : null
  const isPaused = query.fetchStatus === 'paused'

  const candidates = useMemo(() => {
    const otherLists =
      otherListsSince === null
        ? []
        : listCachedSnapshots(queryClient, local.resourceType).filter(
            ({ recordId, updatedAt }) => recordId === null && updatedAt > otherListsSince,
          )
    const sources = [...(snapshots ?? []), ...otherLists]
    const emptySource = { records: [], syncCount: 0 }
    const hasSource = sources.length > 0
    const records = resolveRecords(queryClient, hasSource ? sources : [emptySource], local)
    return { records: records as Item[], hasSource }
  }, [queryClient, snapshots, otherListsSince, local])

  const paramsJson = JSON.stringify(params)
  const records = useMemo(
    () => {
      const matches = candidates.records.filter((record) => filter?.(record) ?? true)
      return compare ? matches.sort(compare) : matches
    },
    // `filter` and `compare` are inline functions that depend on `params` alone.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [candidates, paramsJson],
  )

  if (snapshots) return records
  const isKnown = records.length > 0 || (isPaused && candidates.hasSource)
  return canMatchCache && isKnown ? records : undefined
}

/** Every page of a list, with queued edits applied. */
export function useListQuery<Item extends Identified>(
  options: ListOptions<Item>,
): QueryResult<Item[]> {
  const { queue } = useAccountData()
  const query = useQuery({
    queryKey: createSnapshotKey(options.resourceType, 'list', options.params),
    queryFn: ({ client, queryKey }): Promise<Snapshot<Item>> =>
      fetchList(queue, options, client.getQueryData<Snapshot<Item>>(queryKey)),
    meta: createMeta(options),
    enabled: options.enabled ?? true,
  })
  const snapshots = useMemo(() => query.data && [query.data], [query.data])
  return toQueryResult(query, useListRecords(options, query, snapshots))
}

/** A long list that loads page by page, with queued edits applied. */
export function useInfiniteListQuery<Item extends Identified>(options: ListOptions<Item>) {
  const { queue } = useAccountData()
  const query = useInfiniteQuery({
    queryKey: createSnapshotKey(options.resourceType, 'pages', options.params),
    queryFn: ({ pageParam }) =>
      fetchSnapshot(queue, options.fetchPage, {
        limit: INFINITE_PAGE_SIZE,
        cursor: pageParam ?? undefined,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    meta: createMeta(options),
    enabled: options.enabled ?? true,
  })
  return {
    ...toQueryResult(query, useListRecords(options, query, query.data?.pages)),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    /** Does nothing on the last page or during a fetch, so it can be a list's `onEndReached`. */
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
    },
  }
}

/** One record, from its own route, any cached list or a queued create. */
export function useRecordQuery<Item extends Identified>(
  options: RecordOptions<Item>,
): QueryResult<Item> {
  const { id = '', resourceType, enabled = true } = options
  const { queryClient, queue } = useAccountData()
  const local = useLocalChanges(options)
  const isUnsynced = useQueueState(({ mutations }) =>
    mutations.some((mutation) => mutation.recordId === id && isCreate(mutation)),
  )
  const query = useQuery({
    queryKey: createSnapshotKey(resourceType, 'record', id),
    queryFn: async (): Promise<Snapshot<Item>> => {
      const { syncCount } = queue.store.getState()
      try {
        return { records: [(await options.fetchRecord(id)).data], syncCount }
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return { records: [], syncCount }
        throw error
      }
    },
    meta: createMeta(options),
    enabled: enabled && id !== '' && !isUnsynced,
  })

  const { data: snapshot, dataUpdatedAt } = query
  const record = useMemo(
    () => resolveRecord(queryClient, id, local) as Item | undefined,
    // resolveRecord reads this query's snapshot through the cache.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [queryClient, id, local, snapshot, dataUpdatedAt],
  )

  // A record that is deleted while open stays on screen, so that an open form keeps its text.
  const [lastRecord, setLastRecord] = useState(record)
  if (record && record !== lastRecord) setLastRecord(record)
  const data = record ?? (lastRecord?.id === id ? lastRecord : undefined)

  const isMissing = record === undefined && snapshot !== undefined
  const missingError = useMemo(
    () => new ApiError('not_found', `${resourceType} has no record with id=${id}`, 404),
    [resourceType, id],
  )
  return toQueryResult(query, data, isMissing ? missingError : query.error)
}

/** Derives a query result's data, for example one record from a list. */
export function mapQueryResult<Data, Mapped>(
  result: QueryResult<Data>,
  mapData: (data: Data) => Mapped,
): QueryResult<Mapped> {
  return { ...result, data: result.data === undefined ? undefined : mapData(result.data) }
}
