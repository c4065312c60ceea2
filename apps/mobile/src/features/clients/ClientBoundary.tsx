import type { ReactNode } from 'react'

import { useClientQuery } from '@/api/clients'
import type { Client } from '@/api/generated'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'

type Props = { clientId: string; navigationTitle: string; children: (client: Client) => ReactNode }

/** Gives a screen about one client its loading, missing and error states. */
export function ClientBoundary({ clientId, navigationTitle, children }: Props) {
  const clientQuery = useClientQuery(clientId)
  if (clientQuery.data) return children(clientQuery.data)

  return (
    <RecordFallbackScreen
      query={clientQuery}
      navigationTitle={navigationTitle}
      notFound={{
        motif: 'clients',
        title: 'This client is gone',
        message: 'They were deleted or merged with another client.',
      }}
    />
  )
}
