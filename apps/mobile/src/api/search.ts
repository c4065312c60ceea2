import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { searchRecords } from './generated'

/** The resource types that search finds besides clients. */
export const SEARCHED_RESOURCE_TYPES = [
  'projects',
  'bookings',
  'documents',
  'sent_documents',
  'inquiries',
  'payments',
  'expenses',
  'looks',
  'portfolio_items',
  'services',
  'templates',
]

export function useSearchQuery(query: string) {
  return useQuery({
    queryKey: ['search', query],
    queryFn: async ({ signal }) =>
      (await searchRecords({ query: { q: query }, signal })).data.items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
    meta: { invalidatedBy: ['clients', ...SEARCHED_RESOURCE_TYPES] },
    // One stored query per keystroke would evict the records that are needed offline.
    persister: undefined,
    gcTime: 0,
    retry: false,
  })
}
