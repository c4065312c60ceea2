import { useBusiness } from '@/api/business'
import { useClientsQuery } from '@/api/clients'

export const FREE_CLIENT_LIMIT = 25

/** `limit` is null on a plan without one. */
export function useClientLimit() {
  const limit = useBusiness().plan === 'free' ? FREE_CLIENT_LIMIT : null
  const activeCount = useClientsQuery().data?.length ?? 0
  return { limit, activeCount, isReached: limit !== null && activeCount >= limit }
}
