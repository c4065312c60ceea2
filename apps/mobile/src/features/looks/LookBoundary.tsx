import type { ReactNode } from 'react'

import type { Look } from '@/api/generated'
import { useLookQuery } from '@/api/looks'
import { CardSkeleton, ListSkeleton } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'

type Props = { lookId: string; navigationTitle: string; children: (look: Look) => ReactNode }

/** Shows a whole screen for the loading, missing and error states of one look. */
export function LookBoundary({ lookId, navigationTitle, children }: Props) {
  const query = useLookQuery(lookId)
  if (query.data) return children(query.data)

  return (
    <RecordFallbackScreen
      query={query}
      navigationTitle={navigationTitle}
      notFound={{
        motif: 'palette',
        title: 'This look is gone',
        message: 'It was deleted, or its person left the booking.',
      }}
      skeleton={
        <>
          <CardSkeleton />
          <ListSkeleton rowCount={4} />
        </>
      }
    />
  )
}
