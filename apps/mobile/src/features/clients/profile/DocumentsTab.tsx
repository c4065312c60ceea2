import type { Client } from '@/api/generated'
import { EmptyState } from '@/components'

type Props = { client: Client }

export function DocumentsTab({ client }: Props) {
  return <EmptyState compact title={`No documents for ${client.name} yet`} />
}
