import type { ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import type { Booking } from '@/api/generated'
import {
  CardSkeleton,
  EmptyState,
  ListSkeleton,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
} from '@/components'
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
    <ScreenLayout navigation="back" navigationTitle={navigationTitle}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          motif="calendar"
          title="This booking is gone"
          message="It may have been deleted along with its client."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <ListSkeleton rowCount={2} />
              <CardSkeleton />
            </>
          }
        >
          {children}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
