import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { searchRecords } from './generated'

export function useSearchQuery(query: string) {
  return useQuery({
    queryKey: ['search', query],
    queryFn: async ({ signal }) =>
      (await searchRecords({ query: { q: query }, signal })).data.items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
    meta: { invalidatedBy: ['clients', 'projects', 'bookings', 'documents', 'sent_documents'] },
    // One stored query per keystroke would evict the records that are needed offline.
    persister: undefined,
    gcTime: 0,
    retry: false,
  })
}
