import { router } from 'expo-router'
import { View } from 'react-native'

import type { Client } from '@/api/generated'
import { Button } from '@/components'
import { useClientContact } from '@/features/bookings/useClientContact'

type Props = { client: Client }

export function ContactActions({ client }: Props) {
  const { call, message } = useClientContact({ phone: client.phone, email: null })
  const sendMail = useClientContact({ phone: null, email: client.email }).message

  return (
    <View className="flex-row flex-wrap gap-2">
      {call && (
        <Button size="small" variant="inverse" label="Call" onPress={call} className="grow" />
      )}
      {message && (
        <Button size="small" variant="inverse" label="Message" onPress={message} className="grow" />
      )}
      {sendMail && (
        <Button size="small" variant="inverse" label="Email" onPress={sendMail} className="grow" />
      )}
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
