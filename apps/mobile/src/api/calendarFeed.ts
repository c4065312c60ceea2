import { useQuery } from '@tanstack/react-query'

import { useOnlineAction } from '@/offline/useOnlineAction'

import { getCalendarFeed, renewCalendarFeed, revokeCalendarFeed } from './generated'

const RESOURCE_TYPES = ['calendar_feeds']

export function useCalendarFeedQuery() {
  return useQuery({
    queryKey: ['calendar-feed'],
    queryFn: async () => (await getCalendarFeed()).data,
    meta: { invalidatedBy: RESOURCE_TYPES },
  })
}

/** Creates the first address, or replaces the current one. */
export function useRenewCalendarFeed() {
  return useOnlineAction({
    run: (_, headers) => renewCalendarFeed({ headers }),
    invalidates: RESOURCE_TYPES,
  })
}

export function useRevokeCalendarFeed() {
  return useOnlineAction({
    run: (_, headers) => revokeCalendarFeed({ headers }),
    invalidates: RESOURCE_TYPES,
  })
}
