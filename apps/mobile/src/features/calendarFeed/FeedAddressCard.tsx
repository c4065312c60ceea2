import { Linking, View } from 'react-native'

import { useAdapters } from '@/adapters'
import { Badge, Button, Card, IconButton, Text, useToast } from '@/components'

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid='

type Props = { url: string }

export function FeedAddressCard({ url }: Props) {
  const { clipboard } = useAdapters()
  const showToast = useToast()
  const webcalUrl = url.replace(/^https?:/, 'webcal:')

  async function copyAddress() {
    await clipboard.copyText(url)
    showToast({ message: 'Address copied' })
  }

  function openSubscription(subscriptionUrl: string) {
    void Linking.openURL(subscriptionUrl).catch(() =>
      showToast({
        tone: 'danger',
        message: 'No app could open it. Copy the address and add it in your calendar.',
      }),
    )
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="title2">
            Your secret address
          </Text>
          <Badge tone="success" icon="checkmark-circle" label="On" />
        </View>
        <Text variant="small" color="textSecondary">
          Anyone who has it can see your schedule.
        </Text>
      </View>
      <View className="flex-row items-center rounded-md bg-surfaceMuted pl-3">
        <Text variant="small" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {url}
        </Text>
        <IconButton icon="copy-outline" label="Copy address" onPress={() => void copyAddress()} />
      </View>
      <Button
        icon="calendar-outline"
        label="Subscribe on this phone"
        onPress={() => openSubscription(webcalUrl)}
      />
      <Button
        variant="outline"
        icon="logo-google"
        label="Add to Google Calendar"
        onPress={() => openSubscription(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
      />
    </Card>
  )
}
