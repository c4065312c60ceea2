import { useActivitiesQuery, useMarkActivitiesRead, useUnreadActivityCount } from '@/api/activities'
import { getErrorMessage } from '@/api/errorMessages'
import {
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
  ScreenList,
  useToast,
} from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { ActivityRow } from './ActivityRow'

export function ActivityScreen() {
  const query = useActivitiesQuery()
  const unread = useUnreadActivityCount()
  const markAllRead = useMarkActivitiesRead()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const refreshScreen = useRefreshScreen()
  const newestActivity = query.data?.[0]
  const hasUnread = unread.count > 0

  const showError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), tone: 'danger' })

  return (
    <ScreenLayout
      body="fixed"
      navigation="back"
      title="Activity"
      subtitle={
        hasUnread
          ? `${unread.count}${unread.hasMore ? '+' : ''} unread`
          : newestActivity && 'All caught up'
      }
      actions={
        hasUnread &&
        newestActivity && (
          <IconButton
            variant="inverse"
            icon="checkmark-done"
            label="Mark all as read"
            disabled={!isOnline || markAllRead.isPending}
            onPress={() => markAllRead.mutate(newestActivity.id, { onError: showError })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(activities) =>
          activities.length === 0 ? (
            <EmptyState
              motif="done"
              title="Nothing new yet"
              message="When a client books, signs, fills in a form or pays, you’ll see it here straight away."
            />
          ) : (
            <ScreenList
              grouped
              data={activities}
              keyExtractor={(activity) => activity.id}
              renderItem={({ item }) => <ActivityRow activity={item} />}
              onRefresh={refreshScreen}
              onEndReached={query.fetchNextPage}
              ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
            />
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  )
}
