import { router } from 'expo-router'

import { useClientEdits } from '@/api/clients'
import type { Client } from '@/api/generated'
import { useToast } from '@/components'

import { useClientLimit } from '../useClientLimit'

export function useClientArchiving(client: Client) {
  const { archiveClient, restoreClient } = useClientEdits()
  const { isReached } = useClientLimit()
  const showToast = useToast()

  return {
    archive() {
      archiveClient(client)
      showToast({
        message: `${client.name} is archived`,
        action: { label: 'Undo', onPress: () => restoreClient(client) },
      })
    },
    restore() {
      if (isReached) router.push('/clients/limit')
      else restoreClient(client)
    },
  }
}
