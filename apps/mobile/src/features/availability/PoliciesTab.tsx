import { router } from 'expo-router'

import { useBusiness } from '@/api/business'
import { Badge, ListCard, ListItem, SectionHeader, Text } from '@/components'

import { POLICIES } from './policies'

export function PoliciesTab() {
  const business = useBusiness()

  return (
    <>
      <SectionHeader title="Your policies" />
      <ListCard>
        {POLICIES.map(({ name, title, icon, prompt }) => (
          <ListItem
            key={name}
            icon={icon}
            title={title}
            subtitle={business[name] || prompt}
            trailing={business[name] ? null : <Badge tone="brand" label="Add" />}
            onPress={() => router.push({ pathname: '/availability/policy', params: { name } })}
          />
        ))}
      </ListCard>
      <Text variant="small" color="textSecondary" className="text-center">
        Clients accept these before they book. Each booking keeps the wording they accepted.
      </Text>
    </>
  )
}
