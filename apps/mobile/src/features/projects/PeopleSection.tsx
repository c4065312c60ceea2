import { router } from 'expo-router'

import { useClientQuery } from '@/api/clients'
import type { Project } from '@/api/generated'
import { Avatar, ListCard, ListItem, SectionHeader } from '@/components'

type Props = { project: Project }

export function PeopleSection({ project }: Props) {
  const { id, client_id, payer_id } = project

  return (
    <>
      <SectionHeader title="People" />
      <ListCard>
        <PersonRow clientId={client_id} subtitle="Client" />
        {payer_id && <PersonRow clientId={payer_id} subtitle="Gets the quotes and invoices" />}
        {!payer_id && project.kind === 'wedding' && (
          <ListItem
            icon="card-outline"
            title="Someone else is paying"
            subtitle="Send quotes and invoices to them"
            onPress={() => router.push(`/projects/${id}/edit`)}
          />
        )}
      </ListCard>
    </>
  )
}

function PersonRow({ clientId, subtitle }: { clientId: string; subtitle: string }) {
  const name = useClientQuery(clientId).data?.name ?? 'Client'

  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      onPress={() => router.push(`/clients/${clientId}`)}
    />
  )
}
