import type { ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import type { Look } from '@/api/generated'
import { useLookQuery } from '@/api/looks'
import {
  CardSkeleton,
  EmptyState,
  ListSkeleton,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
} from '@/components'

type Props = { lookId: string; navigationTitle: string; children: (look: Look) => ReactNode }

/** Shows a whole screen for the loading, missing and error states of one look. */
export function LookBoundary({ lookId, navigationTitle, children }: Props) {
  const query = useLookQuery(lookId)
  if (query.data) return children(query.data)

  return (
    <ScreenLayout navigation="back" navigationTitle={navigationTitle}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          motif="palette"
          title="This look is gone"
          message="It was deleted, or its person left the booking."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <CardSkeleton />
              <ListSkeleton rowCount={4} />
            </>
          }
        >
          {children}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
