import type { Client } from '@/api/generated'
import { EmptyState } from '@/components'

type Props = { client: Client }

export function PhotosTab({ client }: Props) {
  return <EmptyState compact motif="photos" title={`No photos of ${client.name} yet`} />
}
