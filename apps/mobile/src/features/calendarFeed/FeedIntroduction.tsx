import { useRenewCalendarFeed } from '@/api/calendarFeed'
import { getErrorMessage } from '@/api/errorMessages'
import { Alert, Button, Card, EmptyState } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

export function FeedIntroduction() {
  const createFeed = useRenewCalendarFeed()
  const isOnline = useIsOnline()

  return (
    <Card className="gap-3">
      <EmptyState
        compact
        motif="calendar"
        title="Work and life in one calendar"
        message="Create a secret address, then subscribe to it in Apple Calendar, Google Calendar or Outlook."
      />
      {createFeed.error && <Alert tone="danger" message={getErrorMessage(createFeed.error)} />}
      <Button
        icon="link-outline"
        label={isOnline ? 'Create my address' : 'Needs a connection'}
        loading={createFeed.isPending}
        disabled={!isOnline}
        onPress={() => createFeed.mutate()}
      />
    </Card>
  )
}
