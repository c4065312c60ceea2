import { router } from 'expo-router'
import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import type { Booking } from '@/api/generated'
import { Avatar, IconButton, ListCard, ListItem, SectionHeader } from '@/components'
import { describeContact } from '@/features/clients/clientText'

import { useClientContact } from '../useClientContact'
import { ManageLinkRow } from './ManageLinkRow'

type Props = { booking: Booking }

export function ClientSection({ booking }: Props) {
  const { client } = booking
  const { country } = useBusiness()
  const { call, message } = useClientContact(client)

  return (
    <>
      <SectionHeader title="Client" />
      <ListCard>
        <ListItem
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={describeContact(client, country) || 'No contact details yet'}
          accessibilityLabel={`Open ${client.name}’s profile`}
          onPress={() => router.push(`/clients/${client.id}`)}
          showChevron={!message}
          actions={
            <View className="flex-row gap-2">
              {call && (
                <IconButton
                  variant="tonal"
                  icon="call-outline"
                  label={`Call ${client.name}`}
                  onPress={call}
                />
              )}
              {message && (
                <IconButton
                  variant="tonal"
                  icon="chatbubble-outline"
                  label={`Message ${client.name}`}
                  onPress={message}
                />
              )}
            </View>
          }
        />
        <ManageLinkRow booking={booking} />
      </ListCard>
    </>
  )
}
