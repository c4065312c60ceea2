import type { ReactNode } from 'react'

import type { Booking } from '@/api/generated'
import { CardSkeleton, ListSkeleton } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import type { QueryResult } from '@/offline/queries'

type Props = {
  query: QueryResult<Booking>
  navigationTitle: string
  children: (booking: Booking) => ReactNode
}

/** Shows a whole screen for the loading, missing and error states of one booking. */
export function BookingBoundary({ query, navigationTitle, children }: Props) {
  if (query.data) return children(query.data)

  return (
    <RecordFallbackScreen
      query={query}
      navigationTitle={navigationTitle}
      notFound={{
        motif: 'calendar',
        title: 'This booking is gone',
        message: 'It may have been deleted along with its client.',
      }}
      skeleton={
        <>
          <ListSkeleton rowCount={2} />
          <CardSkeleton />
        </>
      }
    />
  )
}
