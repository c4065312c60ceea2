import { router } from 'expo-router'

import type { Service } from '@/api/generated'
import { useServiceEdits, useServicesQuery } from '@/api/services'
import {
  Badge,
  EmptyState,
  IconButton,
  ListItem,
  QueryBoundary,
  ReorderableList,
  ScreenLayout,
  Text,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { ServicePrice } from './ServicePrice'
import { describeServiceTerms } from './serviceText'

function openNewService() {
  router.push('/services/new')
}

export function ServiceListScreen() {
  const servicesQuery = useServicesQuery()

  return (
    <ScreenLayout
      title="Services"
      navigation="back"
      actions={
        <IconButton variant="accent" icon="add" label="New service" onPress={openNewService} />
      }
      onRefresh={servicesQuery.refetch}
    >
      <QueryBoundary query={servicesQuery}>
        {(services) => <ServiceList services={services} />}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function ServiceList({ services }: { services: Service[] }) {
  const { reorderServices } = useServiceEdits()

  if (services.length === 0) {
    return (
      <EmptyState
        motif="palette"
        title="No services yet"
        message="Add what you offer, with a set price or by quote. It becomes the menu on your page."
        action={{ label: 'Add a service', icon: 'add', onPress: openNewService }}
      />
    )
  }
  return (
    <>
      <ReorderableList
        items={services}
        getKey={(service) => service.id}
        getLabel={(service) => service.name}
        renderItem={(service) => <ServiceRow service={service} />}
        onReorder={reorderServices}
      />
      <Text variant="small" color="textSecondary" className="text-center">
        Clients see your services in this order. Drag to change it.
      </Text>
    </>
  )
}

function ServiceRow({ service }: { service: Service }) {
  const { moneyFormat } = useFormatters()
  const priceCents = service.price_type === 'quote' ? null : service.price_cents

  return (
    <ListItem
      title={service.name}
      subtitle={describeServiceTerms(service, moneyFormat)}
      trailing={<ServicePrice priceCents={priceCents} moneyFormat={moneyFormat} />}
      showChevron={false}
      onPress={() => router.push(`/services/${service.id}`)}
    >
      {service.is_add_on && <Badge tone="accent" label="Add-on" className="mt-1 self-start" />}
      {!service.visible && (
        <Badge tone="neutral" icon="eye-off" label="Hidden" className="mt-1 self-start" />
      )}
    </ListItem>
  )
}
