import { router } from 'expo-router'

import { getAllergyAlert } from '@/api/clients'
import type { Client } from '@/api/generated'
import { Card, IconTile, ListCard, ListItem, SectionHeader, Text } from '@/components'
import { LookHistorySection } from '@/features/looks/ClientLookSections'
import { ClientPatchTestsSection } from '@/features/patchTests/ClientPatchTestsSection'

import { DetailSection } from './DetailSections'

type Props = { client: Client }

export function SkinTab({ client }: Props) {
  return (
    <>
      <SkinSection client={client} />
      <LookHistorySection client={client} />
      <ProductsSection client={client} />
      <ClientPatchTestsSection client={client} />
    </>
  )
}

function SkinSection({ client }: Props) {
  return (
    <DetailSection
      client={client}
      title="Skin profile"
      editorSection="skin"
      items={[
        // The profile shows recorded allergies in a banner above every tab.
        { label: 'Allergies', value: getAllergyAlert(client) ? null : 'None recorded' },
        { label: 'Skin type', value: client.skin_type || 'Not recorded' },
        { label: 'Undertone', value: client.undertone },
        { label: 'Skin notes', value: client.skin_notes },
        { label: 'Preferences', value: client.preferences },
      ]}
    />
  )
}

function ProductsSection({ client }: Props) {
  const isEmpty = client.products_used.length === 0
  const label = isEmpty ? 'Add' : 'Edit'

  return (
    <>
      <SectionHeader
        title="Products used"
        action={{
          label,
          accessibilityLabel: `${label} products used`,
          onPress: () => router.push(`/clients/${client.id}/edit?section=products`),
        }}
      />
      {isEmpty ? (
        <Card>
          <Text color="textSecondary">Note the shades that worked, to match them next time.</Text>
        </Card>
      ) : (
        <ListCard>
          {client.products_used.map((product, index) => (
            <ListItem
              key={index}
              dense
              title={product}
              leading={<IconTile icon="brush-outline" size={32} />}
            />
          ))}
        </ListCard>
      )}
    </>
  )
}
