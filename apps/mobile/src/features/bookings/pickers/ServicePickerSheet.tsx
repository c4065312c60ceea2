import { View } from 'react-native'

import type { Service } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import { BottomSheet, Button, Icon, ListItem, QueryBoundary } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeDurationAndPrice } from '../bookingText'

type Props = {
  visible: boolean
  onClose: () => void
  onSelect: (service: Service) => void
  /** Asks for an item that is not on the service menu. */
  onSelectCustom: () => void
}

export function ServicePickerSheet({ visible, onClose, onSelect, onSelectCustom }: Props) {
  const format = useFormatters()
  const servicesQuery = useServicesQuery()

  function renderService(service: Service) {
    const price_cents = service.price_type === 'fixed' ? service.price_cents : null
    return (
      <ListItem
        key={service.id}
        title={service.name}
        subtitle={describeDurationAndPrice({ ...service, price_cents }, format)}
        trailing={<Icon name="add-circle-outline" size={24} color="primary" />}
        showChevron={false}
        onPress={() => {
          onClose()
          onSelect(service)
        }}
      />
    )
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Add a service"
      footer={
        <Button
          variant="outline"
          label="One-off service"
          onPress={() => {
            onClose()
            onSelectCustom()
          }}
        />
      }
    >
      <QueryBoundary compact query={servicesQuery}>
        {(services) => <View>{services.map(renderService)}</View>}
      </QueryBoundary>
    </BottomSheet>
  )
}
