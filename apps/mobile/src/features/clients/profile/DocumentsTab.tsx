import type { Client } from '@/api/generated'
import { ClientMoneySection } from '@/features/documents/ClientMoneySection'
import { ClientPaperworkSection } from '@/features/paperwork/ClientPaperworkSection'

type Props = { client: Client }

export function DocumentsTab({ client }: Props) {
  return (
    <>
      <ClientMoneySection clientId={client.id} />
      <ClientPaperworkSection clientId={client.id} />
    </>
  )
}
