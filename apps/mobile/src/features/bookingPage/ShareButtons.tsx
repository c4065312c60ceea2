import { router } from 'expo-router'
import { View } from 'react-native'

import { Button, IconButton } from '@/components'

import { usePageLink } from './usePageLink'

export function ShareButtons() {
  const { copyLink, shareLink } = usePageLink()

  return (
    <View className="flex-row gap-2">
      <IconButton
        size="large"
        variant="outline"
        icon="link-outline"
        label="Copy link"
        onPress={() => void copyLink()}
      />
      <IconButton
        size="large"
        variant="outline"
        icon="qr-code-outline"
        label="QR code"
        onPress={() => router.push('/booking-page/qr-code')}
      />
      <Button
        className="flex-1"
        icon="share-outline"
        label="Share link"
        onPress={() => void shareLink()}
      />
    </View>
  )
}
