import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import type { ClientSummary } from '@/api/generated'
import { IconButton, ListItem } from '@/components'
import { useClientContact } from '@/features/bookings/useClientContact'
import { formatPhone } from '@/formatting/phone'

type Props = { contact: Pick<ClientSummary, 'name' | 'phone' | 'email'> }

/** The phone number and email of someone who may have no profile, with buttons to reach them. */
export function ContactRow({ contact }: Props) {
  const { country } = useBusiness()
  const { call, message } = useClientContact(contact)
  const { name, phone, email } = contact

  return (
    <ListItem
      icon="person-outline"
      title={phone ? formatPhone(phone, country) : (email ?? '')}
      subtitle={phone ? email : null}
      actions={
        <View className="flex-row gap-2">
          {call && (
            <IconButton variant="tonal" icon="call-outline" label={`Call ${name}`} onPress={call} />
          )}
          {message && (
            <IconButton
              variant="tonal"
              icon="chatbubble-outline"
              label={`Message ${name}`}
              onPress={message}
            />
          )}
        </View>
      }
    />
  )
}
