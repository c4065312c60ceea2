import { useQuery } from '@tanstack/react-query'

import { getRegions } from './generated'

const STALE_TIME_MS = 24 * 60 * 60 * 1000

export function useRegionsQuery() {
  return useQuery({
    queryKey: ['regions'],
    queryFn: async () => (await getRegions()).data,
    staleTime: STALE_TIME_MS,
  })
}
