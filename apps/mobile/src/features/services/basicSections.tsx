import { View } from 'react-native'

import {
  FormNumberField,
  FormSwitch,
  FormTextField,
  ListCard,
  SectionHeader,
  Text,
} from '@/components'
import { OfferedAtField } from '@/features/travel/OfferedAtField'

export function DescriptionSection() {
  return (
    <>
      <FormTextField name="name" label="Name" placeholder="Event makeup" maxLength={200} />
      <FormTextField
        multiline
        name="description"
        label="Description"
        placeholder="What’s included, and how to prepare"
      />
    </>
  )
}

export function TimeSection() {
  return (
    <>
      <SectionHeader title="Time" />
      <View className="flex-row gap-3">
        <FormNumberField name="duration_min" label="Duration" suffix="min" className="flex-1" />
        <FormNumberField name="buffer_min" label="Buffer" suffix="min" className="flex-1" />
      </View>
      <Text variant="small" color="textSecondary" className="-mt-1.5">
        The buffer stays free afterwards, for cleaning your kit.
      </Text>
    </>
  )
}

export function PageSection() {
  return (
    <>
      <SectionHeader title="Booking page" />
      <ListCard>
        <FormSwitch
          name="visible"
          label="Visible on page"
          subtitle="When it’s off, only you can book this."
        />
        <FormSwitch
          name="is_add_on"
          label="Add-on"
          subtitle="Clients can only add it to another service."
        />
      </ListCard>
      <OfferedAtField />
    </>
  )
}
