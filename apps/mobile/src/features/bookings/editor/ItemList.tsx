import { useFormikContext } from 'formik'
import { Fragment, useState } from 'react'
import { View } from 'react-native'

import { useServicesQuery } from '@/api/services'
import { Divider, Icon, IconButton, ListItem } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeDurationAndPrice } from '../bookingText'
import { ServicePickerSheet } from '../pickers/ServicePickerSheet'
import { createItem, type BookingFormValues, type ItemValues } from './bookingFormValues'
import { ItemSheet } from './ItemSheet'

type Props = {
  /** Null lists the items that belong to no party member. */
  memberId: string | null
  addLabel: string
}

export function ItemList({ memberId, addLabel }: Props) {
  const format = useFormatters()
  const { values, setFieldValue } = useFormikContext<BookingFormValues>()
  const hasNoServices = useServicesQuery().data?.length === 0
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [editedItem, setEditedItem] = useState<ItemValues | null>(null)
  const setItems = (items: ItemValues[]) => void setFieldValue('items', items)
  const addOneOffItem = () => setEditedItem(createItem(null, memberId))

  function saveItem(item: ItemValues) {
    const isListed = values.items.some(({ id }) => id === item.id)
    setItems(
      isListed
        ? values.items.map((other) => (other.id === item.id ? item : other))
        : [...values.items, item],
    )
    setEditedItem(null)
  }

  return (
    <View>
      {values.items
        .filter((item) => item.party_member_id === memberId)
        .map((item) => (
          <Fragment key={item.id}>
            <ListItem
              title={item.name}
              subtitle={describeDurationAndPrice(item, format)}
              trailing={<Icon name="create-outline" size={18} color="textSecondary" />}
              onPress={() => setEditedItem(item)}
              actions={
                <View className="-mr-3">
                  <IconButton
                    icon="close"
                    label={`Remove ${item.name}`}
                    onPress={() => setItems(values.items.filter(({ id }) => id !== item.id))}
                  />
                </View>
              }
            />
            <Divider />
          </Fragment>
        ))}
      <ListItem
        dense
        title="Add service"
        titleColor="primary"
        accessibilityLabel={addLabel}
        leading={<Icon name="add-circle-outline" size={22} color="primary" />}
        showChevron={false}
        onPress={hasNoServices ? addOneOffItem : () => setIsPickerOpen(true)}
      />
      <ServicePickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(service) => saveItem(createItem(service, memberId))}
        onSelectCustom={addOneOffItem}
      />
      {editedItem && (
        <ItemSheet item={editedItem} onSave={saveItem} onClose={() => setEditedItem(null)} />
      )}
    </View>
  )
}
