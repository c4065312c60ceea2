import { router } from 'expo-router'
import { useWindowDimensions, View } from 'react-native'

import type { Client } from '@/api/generated'
import { Button, IconButton, type IconName } from '@/components'

import { useClientContact } from '@/features/bookings/useClientContact'

// The window width in which three labelled buttons fit on one line, at a font scale of 1.
const MIN_LABELLED_WIDTH = 375

type Props = { client: Client }

export function ContactActions({ client }: Props) {
  const { call, message } = useClientContact(client)

  return (
    <View className="flex-row gap-2">
      {call && <ContactButton icon="call-outline" label="Call" onPress={call} />}
      {call && message && (
        <ContactButton icon="chatbubble-outline" label="Message" onPress={message} />
      )}
      {!call && message && <ContactButton icon="mail-outline" label="Email" onPress={message} />}
      <Button
        size="small"
        variant="accent"
        icon="add"
        label="Book"
        onPress={() => router.push(`/bookings/new?client_id=${client.id}`)}
        className="grow"
      />
    </View>
  )
}

function ContactButton(props: { icon: IconName; label: string; onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions()

  return width / fontScale >= MIN_LABELLED_WIDTH ? (
    <Button size="small" variant="inverse" className="grow" {...props} />
  ) : (
    <IconButton variant="inverse" {...props} />
  )
}
