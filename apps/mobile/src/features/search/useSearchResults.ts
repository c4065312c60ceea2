import { useMemo } from 'react'

import { useClientsQuery } from '@/api/clients'
import type { SearchResult } from '@/api/generated'
import { SEARCHED_RESOURCE_TYPES, useSearchQuery } from '@/api/search'
import { useAccountData } from '@/offline/AccountDataContext'
import { listCachedSnapshots, listChanges, resolveRecords } from '@/offline/snapshots'
import { useIsOnline } from '@/offline/useIsOnline'

import { searchCachedRecords } from './cacheSearch'
import type { SearchableRecords } from './candidates'

type SearchResults = {
  /** Undefined while the server is searching and nothing on the device matches. */
  results: SearchResult[] | undefined
  /** The server cannot be reached, so only the records on the device were searched. */
  isCacheOnly: boolean
}

function useCachedRecords(): SearchableRecords {
  const { queryClient, queue } = useAccountData()
  return useMemo(() => {
    const { syncedChanges, mutations } = queue.store.getState()
    const changes = listChanges([...syncedChanges, ...mutations])
    const entries = SEARCHED_RESOURCE_TYPES.map((resourceType) => {
      const snapshots = listCachedSnapshots(queryClient, resourceType)
      return [resourceType, resolveRecords(queryClient, snapshots, { resourceType, changes })]
    })
    return Object.fromEntries(entries) as SearchableRecords
  }, [queryClient, queue])
}

/** Shows the device's matches until the server answers, and in its place when it cannot. */
export function useSearchResults(query: string): SearchResults {
  const searchQuery = useSearchQuery(query)
  const isCacheOnly = !useIsOnline() || searchQuery.isError
  const activeClients = useClientsQuery().data
  const archivedClients = useClientsQuery({ archived: true }).data
  const cachedRecords = useCachedRecords()

  if (query === '') return { results: [], isCacheOnly }
  if (!isCacheOnly && searchQuery.data) return { results: searchQuery.data, isCacheOnly }

  const clients = [...(activeClients ?? []), ...(archivedClients ?? [])]
  const results = searchCachedRecords({ ...cachedRecords, clients }, query)
  return { results: isCacheOnly || results.length > 0 ? results : undefined, isCacheOnly }
}
