import { useBusiness } from '@/api/business'
import { getAllergyAlert } from '@/api/clients'
import type { Client } from '@/api/generated'
import { Avatar, Badge, IconTile, ListItem } from '@/components'

import { describeContact } from './clientText'

type Props = { client: Client; onPress: () => void; subtitle?: string }

export function ClientRow({ client, onPress, subtitle }: Props) {
  const { country } = useBusiness()

  return (
    <ListItem
      title={client.name}
      subtitle={subtitle ?? describeContact(client, country)}
      leading={
        client.is_company ? (
          <IconTile icon="business-outline" size={40} round />
        ) : (
          <Avatar name={client.name} />
        )
      }
      trailing={
        getAllergyAlert(client) !== '' && <Badge tone="danger" icon="warning" label="Allergy" />
      }
      showChevron={false}
      onPress={onPress}
    />
  )
}
