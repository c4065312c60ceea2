import { router } from 'expo-router'
import { useState } from 'react'

import type { Client } from '@/api/generated'
import { Alert, Button, EmptyState, QueryBoundary } from '@/components'

import { BookingSection } from './BookingSection'
import type { ClientHistory } from './clientHistory'
import { useClientHistoryQuery } from './useClientHistoryQuery'

const PAGE_SIZE = 20

type Props = { client: Client }

export function HistoryTab({ client }: Props) {
  const historyQuery = useClientHistoryQuery(client.id)

  return (
    <>
      {historyQuery.isPaused && historyQuery.data && !historyQuery.isComplete && (
        <Alert tone="info" message="Older bookings will show when you’re back online." />
      )}
      <QueryBoundary query={historyQuery} compact>
        {(history) => <Bookings client={client} history={history} />}
      </QueryBoundary>
    </>
  )
}

function Bookings({ client, history: { upcoming, past } }: Props & { history: ClientHistory }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)

  if (upcoming.length + past.length === 0) {
    return (
      <EmptyState
        compact
        motif="calendar"
        title="No bookings yet"
        message="Every appointment with this client will be listed here."
        action={{
          label: 'Add a booking',
          variant: 'tonal',
          onPress: () => router.push(`/bookings/new?client_id=${client.id}`),
        }}
      />
    )
  }
  return (
    <>
      <BookingSection title="Upcoming" bookings={upcoming} />
      <BookingSection title="Past" bookings={past.slice(0, visibleCount)} />
      {past.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show earlier bookings"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
