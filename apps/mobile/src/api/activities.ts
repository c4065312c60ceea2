import { useInfiniteListQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import { listActivities, markActivitiesReadUpTo, type Activity } from './generated'

const compareNewestFirst = (left: Activity, right: Activity) =>
  Date.parse(right.created_at) - Date.parse(left.created_at)

export function useActivitiesQuery() {
  return useInfiniteListQuery({
    resourceType: 'activities',
    fetchPage: (page) => listActivities({ query: page }),
    compare: compareNewestFirst,
  })
}

/** Counts the first page only; `hasMore` says that there are further unread rows. */
export function useUnreadActivityCount() {
  const { data, hasNextPage } = useInfiniteListQuery({
    resourceType: 'activities',
    params: { unread: true },
    fetchPage: (page) => listActivities({ query: { unread: true, ...page } }),
    filter: (activity) => !activity.is_read,
  })
  return { count: data?.length ?? 0, hasMore: hasNextPage }
}

export function useActivityEdits() {
  const edits = useRecordEdits<Activity, never, never>('activities', '/activities')
  return {
    markRead({ id, is_read }: Activity) {
      if (is_read) return
      edits.runAction({
        id,
        action: 'read',
        fields: { is_read: true },
        label: 'Mark activity as read',
      })
    },
  }
}

/** Marks the given row and all older ones. */
export function useMarkActivitiesRead() {
  return useOnlineAction({
    run: (activity_id: string, headers) =>
      markActivitiesReadUpTo({ path: { activity_id }, headers }),
    invalidates: ['activities'],
  })
}
