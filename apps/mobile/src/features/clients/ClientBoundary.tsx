import type { ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import { useClientQuery } from '@/api/clients'
import type { Client } from '@/api/generated'
import { EmptyState, navigateBack, QueryBoundary, ScreenLayout } from '@/components'

type Props = { clientId: string; navigationTitle: string; children: (client: Client) => ReactNode }

/** Gives a screen about one client its loading, missing and error states. */
export function ClientBoundary({ clientId, navigationTitle, children }: Props) {
  const clientQuery = useClientQuery(clientId)
  if (clientQuery.data) return children(clientQuery.data)

  return (
    <ScreenLayout navigation="back" navigationTitle={navigationTitle}>
      {hasErrorCode(clientQuery.error, 'not_found') ? (
        <EmptyState
          motif="clients"
          title="This client is gone"
          message="They were deleted or merged with another client."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={clientQuery}>{() => null}</QueryBoundary>
      )}
    </ScreenLayout>
  )
}
