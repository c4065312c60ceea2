import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { Button, Card, FormTextField, IconButton, SectionHeader, Text } from '@/components'
import { createId } from '@/offline/ids'

import { describeHeadcount, getPartyTitle } from '../bookingText'
import { MAX_ITEM_COUNT, type BookingFormValues } from './bookingFormValues'
import { ItemList } from './ItemList'

export function PartyFields() {
  const { values, setValues } = useFormikContext<BookingFormValues>()
  const { kind, party_members: members, items } = values
  if (kind === 'single') return null

  /** The new member starts with the previous one's services, as most of a party books the same. */
  function addMember() {
    const member = { id: createId(), name: '' }
    const copiedItems = items
      .filter((item) => item.party_member_id === members.at(-1)?.id)
      .map((item) => ({ ...item, id: createId(), party_member_id: member.id }))
    void setValues({
      ...values,
      party_members: [...members, member],
      items: [...items, ...copiedItems],
    })
  }

  function removeMember(memberId: string) {
    void setValues({
      ...values,
      party_members: members.filter(({ id }) => id !== memberId),
      items: items.filter((item) => item.party_member_id !== memberId),
    })
  }

  return (
    <>
      <SectionHeader
        title={getPartyTitle(kind)}
        detail={members.length > 0 ? describeHeadcount(members.length) : undefined}
      />
      {members.length === 0 && (
        <Text variant="small" color="textSecondary">
          List everyone who will be in your chair, each with their own services.
        </Text>
      )}
      {members.map(({ id, name }, index) => {
        const label = `Person ${index + 1}`
        return (
          <Card key={id} padded={false} className="px-4 pb-1 pt-3">
            <FormTextField
              name={`party_members.${index}.name`}
              label={label}
              placeholder="Name"
              autoCapitalize="words"
              trailing={
                <View className="-mr-3">
                  <IconButton
                    icon="trash-outline"
                    label={`Remove ${name || label}`}
                    onPress={() => removeMember(id)}
                  />
                </View>
              }
            />
            <ItemList memberId={id} addLabel={`Add service for ${name || label}`} />
          </Card>
        )
      })}
      <Button
        variant="outline"
        icon="person-add-outline"
        label="Add person"
        disabled={members.length >= MAX_ITEM_COUNT}
        onPress={addMember}
      />
    </>
  )
}
