import type { Client } from '@/api/generated'
import { Alert } from '@/components'

import { useClientArchiving } from './useClientArchiving'

type Props = { client: Client }

export function ArchivedAlert({ client }: Props) {
  const { restore } = useClientArchiving(client)
  if (client.archived_at === null) return null

  return (
    <Alert
      tone="neutral"
      icon="archive-outline"
      title="Archived."
      message="Everything is kept."
      action={{ label: 'Restore', onPress: restore }}
    />
  )
}
