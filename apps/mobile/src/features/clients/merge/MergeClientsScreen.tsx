import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { useClientQuery } from '@/api/clients'

import { ClientBoundary } from '../ClientBoundary'
import { MergeCandidateList } from './MergeCandidateList'
import { MergeReview } from './MergeReview'

export function MergeClientsScreen() {
  const params = useLocalSearchParams<{ id: string; with?: string }>()
  const [otherClientId, setOtherClientId] = useState(params.with)
  const otherClient = useClientQuery(otherClientId).data

  return (
    <ClientBoundary clientId={params.id} navigationTitle="Merge clients">
      {(client) =>
        otherClient ? (
          <MergeReview
            client={client}
            otherClient={otherClient}
            onChangeClient={() => setOtherClientId(undefined)}
          />
        ) : (
          <MergeCandidateList client={client} onSelect={setOtherClientId} />
        )
      }
    </ClientBoundary>
  )
}
