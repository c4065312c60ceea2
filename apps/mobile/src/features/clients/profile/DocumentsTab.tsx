import type { Client } from '@/api/generated'
import { ClientMoneySection } from '@/features/documents/ClientMoneySection'

type Props = { client: Client }

export function DocumentsTab({ client }: Props) {
  return <ClientMoneySection clientId={client.id} />
}
