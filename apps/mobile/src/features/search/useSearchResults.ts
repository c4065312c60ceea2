import { useMemo } from 'react'

import { useClientsQuery } from '@/api/clients'
import type { Booking, Document, Project, SearchResult, SentDocument } from '@/api/generated'
import { useSearchQuery } from '@/api/search'
import { useAccountData } from '@/offline/AccountDataContext'
import { listCachedSnapshots, listChanges, resolveRecords } from '@/offline/snapshots'
import { useIsOnline } from '@/offline/useIsOnline'

import { searchCachedRecords } from './cacheSearch'

type SearchResults = {
  /** Undefined while the server is searching and nothing on the device matches. */
  results: SearchResult[] | undefined
  /** The server cannot be reached, so only the records on the device were searched. */
  isCacheOnly: boolean
}

function useCachedRecords<Item>(resourceType: string): Item[] {
  const { queryClient, queue } = useAccountData()
  return useMemo(() => {
    const { syncedChanges, mutations } = queue.store.getState()
    const changes = listChanges([...syncedChanges, ...mutations])
    const snapshots = listCachedSnapshots(queryClient, resourceType)
    return resolveRecords(queryClient, snapshots, { resourceType, changes }) as Item[]
  }, [queryClient, queue, resourceType])
}

/** Shows the device's matches until the server answers, and in its place when it cannot. */
export function useSearchResults(query: string): SearchResults {
  const searchQuery = useSearchQuery(query)
  const isCacheOnly = !useIsOnline() || searchQuery.isError
  const activeClients = useClientsQuery().data
  const archivedClients = useClientsQuery({ archived: true }).data
  const projects = useCachedRecords<Project>('projects')
  const bookings = useCachedRecords<Booking>('bookings')
  const documents = useCachedRecords<Document>('documents')
  const sentDocuments = useCachedRecords<SentDocument>('sent_documents')

  if (query === '') return { results: [], isCacheOnly }
  if (!isCacheOnly && searchQuery.data) return { results: searchQuery.data, isCacheOnly }

  const clients = [...(activeClients ?? []), ...(archivedClients ?? [])]
  const results = searchCachedRecords(
    { clients, projects, bookings, documents, sentDocuments },
    query,
  )
  return { results: isCacheOnly || results.length > 0 ? results : undefined, isCacheOnly }
}
